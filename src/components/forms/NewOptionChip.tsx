import { newId } from "@dayjar/domain";
import { useEffect, useRef, type ReactElement } from "react";
import { useWords } from "../../i18n";
import Chip from "../Chip";

interface Props {
	existing: readonly { id: string }[];
	/** Opens the editor that creates a record with this id. */
	onCreate: (id: string) => void;
	onCreated: (id: string) => void;
}

/** Lets the user make a missing option without leaving the form, and chooses it once it exists. */
export default function NewOptionChip({ existing, onCreate, onCreated }: Props): ReactElement {
	const { t } = useWords();
	const awaited = useRef<string>(undefined);

	useEffect(() => {
		const created = existing.find(({ id }) => id === awaited.current);
		if (!created) return;
		awaited.current = undefined;
		onCreated(created.id);
	}, [existing, onCreated]);

	return <Chip icon="add" label={t("common.new")} onPress={() => onCreate((awaited.current = newId()))} />;
}

import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useWords } from "../../i18n";
import Label from "../Label";
import TileField from "./TileField";
import type { FieldBinding } from "./useField";

interface Props<Values extends FieldValues> extends FieldBinding<Values> {
	emoji: readonly string[];
}

export default function EmojiField<Values extends FieldValues>({
	emoji,
	...binding
}: Props<Values>): ReactElement {
	const { t } = useWords();
	const tiles = emoji.map((value) => ({
		value,
		name: value,
		face: (
			<Label size="title" allowFontScaling={false}>
				{value}
			</Label>
		),
	}));
	return <TileField {...binding} label={t("common.emoji")} tiles={tiles} />;
}

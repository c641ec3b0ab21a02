import { createContext } from "react";
import type { IconName } from "../components/Icon";
import { useWords } from "../i18n";
import { useProvided } from "../store/hooks";

export interface Choice<Value> {
	value: Value;
	label: string;
	detail?: string;
	icon?: IconName;
	/** A category's colour, shown as a dot. */
	color?: string;
	destructive?: boolean;
}

export interface Question<Value> {
	title: string;
	message?: string;
	choices: readonly Choice<Value>[];
	cancelLabel?: string;
}

/** Resolves once the sheet is gone, so that another may open. Undefined means that the user cancelled. */
export type Ask = <const Value>(question: Question<Value>) => Promise<Value | undefined>;

export const AskContext = createContext<Ask | undefined>(undefined);

export const useQuestion = (): Ask => useProvided(AskContext);

/** Asks whether to go ahead with something that cannot be taken back. */
export function useConfirmation(): (
	question: Omit<Question<true>, "choices"> & { action: string },
) => Promise<boolean> {
	const ask = useQuestion();
	return async ({ action, ...question }) =>
		(await ask({ ...question, choices: [{ value: true, label: action, destructive: true }] })) ?? false;
}

export function useDiscardQuestion(): () => Promise<boolean> {
	const { t } = useWords();
	const confirm = useConfirmation();
	return () =>
		confirm({
			title: t("common.discardTitle"),
			action: t("common.discard"),
			cancelLabel: t("common.keepEditing"),
		});
}

import { decimalsOf } from "@dayjar/domain";
import { useWords } from "../../i18n";
import type { InputProps } from "./Input";

/** The keypad that a currency needs, and how its amounts read between edits. */
export function useAmountTyping(currency: string): Pick<InputProps, "inputMode" | "atRest"> {
	const { money } = useWords();
	return {
		inputMode: decimalsOf(currency) > 0 ? "decimal" : "numeric",
		atRest: (text) => money.grouped(text, currency),
	};
}

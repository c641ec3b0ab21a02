import type { Language } from "@dayjar/domain";
import { createContext } from "react";
import { useProvided } from "../store/hooks";
import type { DateFormats } from "./dateFormats";
import type { MoneyFormats } from "./moneyFormats";
import type { Translate } from "./types";

export type { MessageKey, Translate } from "./types";

export interface Words {
	language: Language;
	t: Translate;
	dates: DateFormats;
	money: MoneyFormats;
}

export const WordsContext = createContext<Words | undefined>(undefined);

export const useWords = (): Words => useProvided(WordsContext);

import type { PropsWithChildren, ReactElement } from "react";
import { WordsContext, type Words } from ".";
import { useAppState } from "../store/hooks";
import { derive, selectCurrency, selectLanguage } from "../store/selectors";
import { createDateFormats } from "./dateFormats";
import { createMoneyFormats } from "./moneyFormats";
import { createTranslate } from "./translate";

const selectWords = derive(
	[selectLanguage, ({ system }) => system, selectCurrency],
	(language, system, currency): Words => ({
		language,
		t: createTranslate(language),
		dates: createDateFormats(language, system),
		money: createMoneyFormats(language, system, currency),
	}),
);

export default function WordsProvider({ children }: PropsWithChildren): ReactElement {
	return <WordsContext value={useAppState(selectWords)}>{children}</WordsContext>;
}

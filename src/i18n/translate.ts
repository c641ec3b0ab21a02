import type { Language } from "@dayjar/domain";
import { I18n } from "i18n-js";
import en from "./en";
import ja from "./ja";
import type { Translate } from "./types";

export function createTranslate(language: Language): Translate {
	const i18n = new I18n({ en, ja }, { locale: language });
	// The library fills placeholders one after another, which would also fill one that a user typed in a title.
	i18n.interpolate = (_, message, values: Record<string, unknown>) =>
		message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));
	return (key, ...[values]) => i18n.t(key, values);
}

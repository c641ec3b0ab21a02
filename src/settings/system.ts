import { dayAt, isCurrency, isTimeZone, LANGUAGES, type Day, type Language } from "@dayjar/domain";
import countryToCurrency from "country-to-currency";
import { getCalendars, getLocales } from "expo-localization";

/** What the device's own settings and clock say. */
export interface SystemSettings {
	today: Day;
	timeZone: string;
	language: Language;
	region: string | null;
	currency: string;
	decimalComma: boolean;
	uses24Hours: boolean | null;
	weekStart: number;
}

const CURRENCY_BY_REGION: Partial<Record<string, string>> = countryToCurrency;

export function readSystemSettings(now: number): SystemSettings {
	const locales = getLocales();
	const [{ regionCode, currencyCode, decimalSeparator }] = locales;
	const [calendar] = getCalendars();
	const timeZone = calendar.timeZone && isTimeZone(calendar.timeZone) ? calendar.timeZone : "UTC";
	const [language = "en"] = locales.flatMap(({ languageCode }) =>
		LANGUAGES.filter((each) => each === languageCode),
	);
	const region = regionCode ?? (language === "ja" ? "JP" : null);
	const currency = currencyCode ?? CURRENCY_BY_REGION[region ?? ""];

	return {
		today: dayAt(now, timeZone),
		timeZone,
		language,
		region,
		currency: currency && isCurrency(currency) ? currency : "USD",
		decimalComma: decimalSeparator === ",",
		uses24Hours: calendar.uses24hourClock,
		// expo-localization counts from Sunday.
		weekStart: (((calendar.firstWeekday ?? 1) + 5) % 7) + 1,
	};
}

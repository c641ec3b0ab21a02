import {
	currencySign,
	decimalMark,
	decimalsOf,
	formatAmount,
	formatAmountDigits,
	formatFigure,
	parseAmount,
	type Language,
	type ParsedAmount,
} from "@dayjar/domain";
import type { SystemSettings } from "../settings/system";

/** Largest first. Intl's compact notation is missing on iOS. */
const MAGNITUDES: Record<Language, [size: number, mark: string][]> = {
	en: [
		[1e9, "B"],
		[1e6, "M"],
		[1e3, "k"],
	],
	ja: [
		[1e8, "億"],
		[1e4, "万"],
	],
};

/** Where no currency is given, it is the user's. */
export interface MoneyFormats {
	full(amount: number, currency?: string): string;
	signed(amount: number, currency?: string): string;
	/** As an amount field holds it. */
	digits(amount: number, currency?: string): string;
	/** Typed text with its thousands marked, if it is an amount. */
	grouped(text: string, currency: string): string | undefined;
	/** A few characters without a currency sign, for a day cell or an axis. */
	short(amount: number, currency?: string): string;
	sign(currency?: string): string;
	parse(text: string, currency?: string): ParsedAmount;
}

function numberLocale(language: Language, { decimalComma, region }: SystemSettings): string {
	if (decimalComma) return "de";
	return language === "en" && region === "IN" ? "en-IN" : language;
}

export function createMoneyFormats(language: Language, system: SystemSettings, own: string): MoneyFormats {
	const locale = numberLocale(language, system);
	const full: MoneyFormats["full"] = (amount, currency = own) => formatAmount(amount, currency, locale);

	return {
		full,
		signed: (amount, currency) => (amount > 0 ? "+" : "") + full(amount, currency),
		digits: (amount, currency = own) => formatAmountDigits(amount, currency, locale),
		sign: (currency = own) => currencySign(currency, locale),
		parse: (text, currency = own) => parseAmount(text, currency, locale),
		grouped(text, currency) {
			const parsed = parseAmount(text, currency, locale);
			return parsed.ok ? formatFigure(parsed.amount, currency, locale) : undefined;
		},
		short(amount, currency = own) {
			const major = Math.abs(amount) / 10 ** decimalsOf(currency);
			const [size, mark] = MAGNITUDES[language].find(([each]) => major >= each * 0.9995) ?? [1, ""];
			const scaled = major / size;
			const placesBelowTen = size > 1 ? 1 : decimalsOf(currency);
			const places = scaled >= 10 ? 0 : placesBelowTen;
			const figure = scaled.toFixed(places).replace(/\.0+$/, "").replace(".", decimalMark(locale));
			return (amount < 0 ? "−" : "") + figure + mark;
		},
	};
}

import { getOrCreate } from "../collections";
import { decimalsOf } from "./currencies";

const STYLES = {
	full: { style: "currency" },
	narrow: { style: "currency", currencyDisplay: "narrowSymbol" },
	digits: { style: "decimal" },
} as const satisfies Record<string, Intl.NumberFormatOptions>;

const formats = new Map<string, Intl.NumberFormat>();

function format(amount: number, currency: string, locale: string, style: keyof typeof STYLES): string {
	const decimals = decimalsOf(currency);
	const createFormat = (): Intl.NumberFormat =>
		new Intl.NumberFormat(locale, {
			...STYLES[style],
			currency,
			numberingSystem: "latn",
			minimumFractionDigits: decimals,
			maximumFractionDigits: decimals,
		});
	return getOrCreate(formats, `${style} ${currency} ${locale}`, createFormat).format(amount / 10 ** decimals);
}

/** Minor units as people read them: `$1,234.56`, or `−¥500`. */
export const formatAmount = (amount: number, currency: string, locale: string): string =>
	(amount < 0 ? "−" : "") + format(Math.abs(amount), currency, locale, "full");

/** Minor units as an amount field holds them: `1,234.56`. */
export const formatAmountDigits = (amount: number, currency: string, locale: string): string =>
	format(amount, currency, locale, "digits");

export const currencySign = (currency: string, locale: string, style: "full" | "narrow" = "full"): string =>
	format(0, currency, locale, style)
		.replace(/0([.,]0+)?/, "")
		.trim();

export const decimalMark = (locale: string): string => format(110, "USD", locale, "digits").charAt(1);

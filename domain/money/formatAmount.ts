import { getOrCreate } from "../collections";
import { decimalsOf } from "./currencies";

type Display = "symbol" | "narrowSymbol";

const FIGURE = /\d(.*\d)?/;
const formats = new Map<string, Intl.NumberFormat>();

function format(
	amount: number,
	currency: string,
	locale: string,
	currencyDisplay: Display = "symbol",
): string {
	const decimals = decimalsOf(currency);
	const createFormat = (): Intl.NumberFormat =>
		new Intl.NumberFormat(locale, {
			style: "currency",
			currency,
			currencyDisplay,
			numberingSystem: "latn",
			minimumFractionDigits: decimals,
			maximumFractionDigits: decimals,
		});
	return getOrCreate(formats, `${currencyDisplay} ${currency} ${locale}`, createFormat).format(
		amount / 10 ** decimals,
	);
}

/** Minor units as people read them: `$1,234.56`, or `−¥500`. */
export const formatAmount = (amount: number, currency: string, locale: string): string =>
	(amount < 0 ? "−" : "") + format(Math.abs(amount), currency, locale);

/** Without the currency's sign: `1,234.56`. */
export const formatFigure = (amount: number, currency: string, locale: string): string =>
	FIGURE.exec(format(amount, currency, locale))?.[0] ?? "";

/** Read from an amount, as some locales punctuate money their own way. */
export const decimalMark = (locale: string): string => formatFigure(110, "USD", locale).charAt(1);

/** As an amount field holds it: `1234.56`. Thousands separators would be left astray by editing. */
export function formatAmountDigits(amount: number, currency: string, locale: string): string {
	const decimals = decimalsOf(currency);
	return (amount / 10 ** decimals).toFixed(decimals).replace(".", decimalMark(locale));
}

export const currencySign = (currency: string, locale: string, display?: Display): string =>
	format(0, currency, locale, display).replace(FIGURE, "").trim();

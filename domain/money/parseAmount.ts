import { LIMITS } from "../limits";
import { decimalsOf, isCurrency } from "./currencies";
import { currencySign, decimalMark } from "./formatAmount";

export type AmountProblem =
	| "empty"
	| "notANumber"
	| "negative"
	| "zero"
	| "tooLarge"
	| "tooManyDecimals"
	| "ambiguousSeparator"
	| "otherCurrency";

export type ParsedAmount = { ok: true; amount: number } | { ok: false; reason: AmountProblem };

const UNIT_WORDS: Partial<Record<string, string>> = { JPY: "円", KRW: "원", CNY: "元", TWD: "元" };
const LONGEST_TEXT = 64;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
const MINUS = /^\D*[-−–△▲(]|\d-$/;
/** The digits with their separators, and the text on either side. A dot after a letter ends a unit: `kr.5`. */
const FIGURE = /^(\D*?(?:\p{L}\.)?)([.,]?\d(?:[\d.,'’\s]*\d)?)[.,]?(\D*)$/u;
/** Plain digits, thousands, or India's lakhs and crores, with one separator throughout. */
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}(\D)(\d{3}\2)*\d{3}|[1-9]\d?(\D)(\d{2}\4)+\d{3})$/;

const refuse = (reason: AmountProblem): ParsedAmount => ({ ok: false, reason });

/** Full-width characters come from Japanese keyboards, and direction marks from pasted text. */
const tidy = (text: string): string =>
	text.normalize("NFKC").replace(DIRECTION_MARKS, "").replaceAll("。", ".").replaceAll("、", ",").trim();

const unitKey = (text: string): string =>
	tidy(text)
		.replace(/[\s.+]/g, "")
		.toUpperCase();

function unitsOf(currency: string, locale: string): string[] {
	const narrow = currencySign(currency, "en", "narrowSymbol");
	const signs = [
		narrow,
		currency.slice(0, 2) + narrow,
		currencySign(currency, "en"),
		currencySign(currency, locale),
	];
	return [currency, ...signs, UNIT_WORDS[currency] ?? ""].map(unitKey);
}

/** Where the decimals start, or the figure's length if it has none. */
function findDecimalMark(figure: string, decimals: number, locale: string): number | "ambiguous" {
	const at = Math.max(figure.lastIndexOf("."), figure.lastIndexOf(","));
	const mark = figure.charAt(at);
	if (at < 0 || figure.indexOf(mark) < at) return figure.length;
	if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(figure)) return at;

	// `1.234` reads both ways, so the locale and the currency have to settle it.
	if (mark !== decimalMark(locale) || (mark === "," && decimals === 0)) return figure.length;
	return decimals >= 3 ? at : "ambiguous";
}

/** Reads major units, as people type or paste them, into minor units. */
export function parseAmount(text: string, currency: string, locale: string): ParsedAmount {
	const typed = tidy(text);
	if (typed === "") return refuse("empty");
	if (typed.length > LONGEST_TEXT) return refuse(/^\d+$/.test(typed) ? "tooLarge" : "notANumber");

	const [, prefix = "", figure, suffix = ""] = FIGURE.exec(typed) ?? [];
	if (figure === undefined) return refuse("notANumber");
	if (MINUS.test(typed)) return refuse("negative");

	const stray = [prefix, suffix]
		.map(unitKey)
		.find((unit) => unit && !unitsOf(currency, locale).includes(unit));
	if (stray) return refuse(isCurrency(stray) || /\p{Sc}/u.test(stray) ? "otherCurrency" : "notANumber");

	const decimals = decimalsOf(currency);
	const markAt = findDecimalMark(figure, decimals, locale);
	if (markAt === "ambiguous") return refuse("ambiguousSeparator");

	const whole = figure.slice(0, markAt);
	const fraction = figure.slice(markAt + 1).padEnd(decimals, "0");
	if (!WHOLE_PART.test(whole) || /\D/.test(fraction)) return refuse("notANumber");
	if (/[^0]/.test(fraction.slice(decimals))) return refuse("tooManyDecimals");
	// `1,0000` is far more likely a slip in the thousands than one with surplus zeros.
	if (fraction.length > decimals && figure[markAt] !== decimalMark(locale))
		return refuse("ambiguousSeparator");

	const amount = Number(whole.replace(/\D/g, "") + fraction.slice(0, decimals));
	if (amount === 0) return refuse("zero");
	return amount > LIMITS.amount ? refuse("tooLarge") : { ok: true, amount };
}

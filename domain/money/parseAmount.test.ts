import * as fc from "fast-check";
import { expect, test } from "vitest";
import { CURRENCIES, formatAmount, formatAmountDigits, LIMITS, parseAmount } from "..";

test.each([
	["19.99", "USD", "en-US", 1999],
	["14,99", "EUR", "de-DE", 1499],
	["14,99", "EUR", "en-US", 1499],
	["1.234,56", "EUR", "de-DE", 123456],
	["1.234,56", "EUR", "en-US", 123456],
	["1 234,5 €", "EUR", "fr-FR", 123450],
	["1.234", "EUR", "de-DE", 123400],
	["4,444", "JPY", "ja-JP", 4444],
	["4,444", "JPY", "de-DE", 4444],
	["５００", "JPY", "ja-JP", 500],
	["¥1,200", "JPY", "en-US", 1200],
	["￥１，２００", "JPY", "ja-JP", 1200],
	[" 1200円 ", "JPY", "ja-JP", 1200],
	["500.00", "JPY", "en-US", 500],
	["99,999,999", "JPY", "en-US", 99_999_999],
	["1.234", "JOD", "en-US", 1234],
	["1,234", "JOD", "en-US", 1_234_000],
	[".5", "USD", "en-US", 50],
	["12.", "USD", "en-US", 1200],
	["usd 8.1", "USD", "en-US", 810],
	["+US$0.07", "USD", "en-US", 7],
	["$4.35", "CAD", "en-US", 435],
	["1’234.50", "CHF", "de-CH", 123450],
	["₹1,23,456", "INR", "en-IN", 12_345_600],
])("%s in %s (%s) is %i", (text, currency, locale, amount) => {
	expect(parseAmount(text, currency, locale)).toEqual({ ok: true, amount });
});

test.each([
	["60.25", "JPY", "tooManyDecimals"],
	["0", "JPY", "zero"],
	["-5", "JPY", "negative"],
	["−¥5", "JPY", "negative"],
	["(5.00)", "USD", "negative"],
	["1e3", "JPY", "notANumber"],
	["0x10", "JPY", "notANumber"],
	["1,2,3", "JPY", "notANumber"],
	["12 50", "USD", "notANumber"],
	["5k", "USD", "notANumber"],
	["100000000", "JPY", "tooLarge"],
	["1000000", "USD", "tooLarge"],
	["  ", "JPY", "empty"],
	["0.001", "USD", "tooManyDecimals"],
	["1.000", "USD", "ambiguousSeparator"],
	["1,0000", "JPY", "ambiguousSeparator"],
	["30,00", "JPY", "ambiguousSeparator"],
	["1,2000", "USD", "ambiguousSeparator"],
	["$5", "JPY", "otherCurrency"],
	["5 EUR", "USD", "otherCurrency"],
])("%s in %s is refused as %s", (text, currency, reason) => {
	expect(parseAmount(text, currency, "en-US")).toEqual({ ok: false, reason });
});

const anyCurrency = fc.oneof(fc.constantFrom("JPY", "USD", "JOD"), fc.constantFrom(...CURRENCIES));
const anyLocale = fc.constantFrom(
	"en",
	"en-DE",
	"en-IN",
	"ja",
	"de-DE",
	"de-CH",
	"fr-FR",
	"fr-CH",
	"es-ES",
	"pt-BR",
	"sv-SE",
	"da-DK",
	"ko-KR",
	"he-IL",
);

test("whatever the app shows in full parses back", () => {
	fc.assert(
		fc.property(
			fc.integer({ min: 1, max: LIMITS.amount }),
			fc.nat(7),
			anyCurrency,
			anyLocale,
			(large, shift, currency, locale) => {
				const amount = Math.ceil(large / 10 ** shift);
				for (const format of [formatAmount, formatAmountDigits]) {
					const text = format(amount, currency, locale);
					expect(parseAmount(text, currency, locale), text).toEqual({ ok: true, amount });
				}
			},
		),
		{ numRuns: 3000 },
	);
});

test("any text gives either a reason or a whole amount made of its own digits", () => {
	const likelyText = fc.string({ unit: fc.constantFrom(..."0123456789.,. '-+¥$€e０，円\0") });
	fc.assert(
		fc.property(
			fc.oneof(likelyText, fc.string({ unit: "binary" })),
			anyCurrency,
			anyLocale,
			(text, currency, locale) => {
				const parsed = parseAmount(text, currency, locale);
				if (!parsed.ok) return void expect(parsed.reason).toBeTypeOf("string");
				const significant = (digits) => digits.replace(/\D/g, "").replace(/^0+|0+$/g, "");
				expect(Number.isInteger(parsed.amount) && parsed.amount >= 1 && parsed.amount <= LIMITS.amount).toBe(
					true,
				);
				expect(significant(String(parsed.amount))).toBe(significant(text.normalize("NFKC")));
			},
		),
		{ numRuns: 5000 },
	);
});

test("a pasted page of digits is refused", () => {
	expect(parseAmount(`${"1 ".repeat(100_000)}x1`, "JPY", "en")).toEqual({ ok: false, reason: "notANumber" });
});

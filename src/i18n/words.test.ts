import { expect, test } from "vitest";
import { SYSTEM } from "../../test/support/storeWith";
import en from "./en";
import ja from "./ja";
import { createMoneyFormats } from "./moneyFormats";
import { createTranslate } from "./translate";

function placeholdersOf(node) {
	const text = node.other ?? node;
	if (typeof text === "string") return [...new Set(text.match(/%\{\w+\}/g))].sort();
	return Object.fromEntries(Object.entries(node).map(([key, child]) => [key, placeholdersOf(child)]));
}

test("Japanese has every message of English, with the same placeholders", () => {
	expect(placeholdersOf(ja)).toEqual(placeholdersOf(en));
});

test("a user's text is never read as a placeholder or a pattern", () => {
	const values = { member: "%{name} $& {{name}}", name: "$1" };
	expect(createTranslate("en")("sharing.notice.updated", values)).toBe("%{name} $& {{name}} updated “$1”");
});

test.each([
	["en", "JPY", [500, -1_240, 12_400, 999_600, 99_999_999], ["500", "−1.2k", "12k", "1M", "100M"]],
	["ja", "JPY", [9_800, -12_400, 99_999_999], ["9800", "−1.2万", "1億"]],
	["en", "USD", [5, 450, 500, 1_999, 123_456], ["0.05", "4.50", "5", "20", "1.2k"]],
])("in %s, %s amounts are shortened to fit a day cell", (language, currency, amounts, texts) => {
	const money = createMoneyFormats(language, SYSTEM, currency);
	expect(amounts.map((amount) => money.short(amount))).toEqual(texts);
});

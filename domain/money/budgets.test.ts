import { expect, test } from "vitest";
import { budgetLevel, limitIn, roundestWithin, setLimit, sliderEnd } from "..";
import { Notebook } from "../../test/support/Notebook";

test("a limit holds from its month until the next change, and only in its currency", () => {
	const book = new Notebook();
	const { records, budgetId } = book;
	book.commit([
		setLimit(budgetId, "2027-02", "JPY", 30_000),
		setLimit(budgetId, "2027-04", "JPY", 12_345),
		setLimit(budgetId, "2027-05", "JPY", null),
	]);
	const limit = (month, currency = "JPY") =>
		limitIn(
			month,
			currency,
			records.get("budgetCategory", budgetId),
			records.childrenOf("budgetLimit", budgetId),
		);

	expect(["01", "02", "03", "04", "05", "06"].map((month) => limit(`2027-${month}`))).toEqual([
		null,
		30_000,
		30_000,
		12_345,
		null,
		null,
	]);
	expect(limit("2027-03", "USD")).toBeNull();
});

test.each([
	[20_000, 0, 40_000],
	[12_345, 90_000, 24_700],
	[0, 0, 100_000],
	[0, 80_000, 160_000],
	[99_999_999, 0, 99_999_900],
])("with %i spent last month and %i this month, the slider ends at %i", (lastMonth, thisMonth, end) => {
	expect(sliderEnd(lastMonth, thisMonth)).toBe(end);
});

test.each([
	[29_100, 1_400, 30_000],
	[31_300, 1_400, 30_000],
	[32_400, 1_400, 32_000],
	[1_240, 20, 1_200],
	[300, 1_400, 0],
])("a finger at %i that covers %i either way settles on %i", (value, reach, figure) => {
	expect(roundestWithin(value, reach, 100)).toBe(figure);
});

test.each([
	[5_000, null, "unlimited"],
	[0, 0, "comfortable"],
	[699, 1_000, "comfortable"],
	[700, 1_000, "watchful"],
	[900, 1_000, "tight"],
	[1_000, 1_000, "tight"],
	[1, 0, "over"],
])("%i spent of %s is %s", (spent, limit, level) => {
	expect(budgetLevel(spent, limit)).toBe(level);
});

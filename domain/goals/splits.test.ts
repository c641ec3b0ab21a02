import * as fc from "fast-check";
import { expect, test } from "vitest";
import { SPLITS, sumBy, totalOf } from "..";

const claims = (...needs) =>
	needs.map((need, index) => {
		const { remaining = need, dueNow, deadline = null } = need;
		return { goal: { id: `goal${index}`, deadline }, remaining, pace: deadline && { dueNow } };
	});

const split = (how, amount, goals) => goals.map(({ goal }) => SPLITS[how](amount, goals)[goal.id]);

test("an even split gives the odd unit to the first goal", () => {
	expect(split("evenly", 100, claims(900, 900, 900))).toEqual([34, 33, 33]);
});

test("an even split passes on what a goal cannot hold", () => {
	expect(split("evenly", 3_000, claims(100, 9_000, 9_000))).toEqual([100, 1_450, 1_450]);
});

test("by priority fills the goals in order", () => {
	expect(split("byPriority", 3_000, claims(1_000, 5_000, 500))).toEqual([1_000, 2_000, 0]);
});

test("by deadline gives each goal this month's need, the soonest first", () => {
	const goals = claims(
		9_000,
		{ remaining: 9_000, dueNow: 2_000, deadline: "2027-09-01" },
		{ remaining: 9_000, dueNow: 1_500, deadline: "2027-03-01" },
	);
	expect(split("byDeadline", 3_000, goals)).toEqual([0, 1_500, 1_500]);
	expect(split("byDeadline", 8_000, goals)).toEqual([0, 2_000, 1_500]);
});

test.each(["evenly", "byPriority"])("splitting %s overfills no goal and loses no unit", (how) => {
	fc.assert(
		fc.property(fc.nat(5_000), fc.array(fc.integer({ min: 1, max: 2_000 })), (amount, needs) => {
			const goals = claims(...needs);
			expect(totalOf(SPLITS[how](amount, goals))).toBe(Math.min(amount, sumBy(needs, Number)));
			split(how, amount, goals).forEach((share, index) =>
				expect(Number.isInteger(share) && share >= 0 && share <= needs[index]).toBe(true),
			);
		}),
	);
});

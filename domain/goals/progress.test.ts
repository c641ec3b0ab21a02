import { expect, test } from "vitest";
import { earlierLeftovers, progressOf, savingsCurve } from "..";

const paid = (amount, localDate, purpose = "saving") => ({ amount, localDate, purpose, userId: "me" });

const progress = (goal, contributions, today = "2027-01-07") =>
	progressOf(
		{ target: 5_000, status: "active", deadline: null, createdAt: "2027-01-02T03:00:00.000Z", ...goal },
		contributions,
		today,
		"Asia/Tokyo",
	);

const BY_MARCH = { deadline: "2027-03-31" };

test("50.00 over three months is 16.67 a month", () => {
	expect(progress(BY_MARCH, []).pace).toEqual({ standing: "onTrack", perMonth: 1_667, dueNow: 1_667 });
});

test("paying this month's part shows it as done, and asks for no more", () => {
	expect(progress(BY_MARCH, [paid(1_000, "2027-01-05")]).pace).toMatchObject({
		perMonth: 1_667,
		dueNow: 667,
	});
	expect(progress(BY_MARCH, [paid(1_667, "2027-01-05")]).pace).toMatchObject({ perMonth: 1_667, dueNow: 0 });
	expect(progress(BY_MARCH, [paid(1_667, "2027-01-05")], "2027-02-01").pace).toEqual({
		standing: "onTrack",
		perMonth: 1_667,
		dueNow: 1_667,
	});
});

test("a deposit dated in a later month is not this month's part", () => {
	expect(progress(BY_MARCH, [paid(2_000, "2027-03-15")]).pace).toMatchObject({
		perMonth: 1_000,
		dueNow: 1_000,
	});
});

test("a missed month is behind, and a passed deadline is overdue", () => {
	expect(progress(BY_MARCH, [], "2027-02-01").pace).toEqual({
		standing: "behind",
		perMonth: 2_500,
		dueNow: 2_500,
	});
	expect(progress(BY_MARCH, [paid(4_000, "2027-01-05")], "2027-04-01").pace).toMatchObject({
		standing: "overdue",
		dueNow: 1_000,
	});
});

test("paying the higher part after a missed month is on track again", () => {
	expect(progress(BY_MARCH, [paid(2_500, "2027-02-01")], "2027-03-01").pace).toEqual({
		standing: "onTrack",
		perMonth: 2_500,
		dueNow: 2_500,
	});
});

test("per cent is rounded down, so 100 means reached, and money past the target is kept", () => {
	expect(progress({}, [paid(4_999, "2027-01-05")])).toMatchObject({ percent: 99, status: "active" });
	expect(progress({}, [paid(6_000, "2027-01-05")])).toMatchObject({
		percent: 100,
		status: "reached",
		saved: 6_000,
	});
	expect(progress({ status: "reached", target: 8_000 }, [paid(6_000, "2027-01-05")])).toMatchObject({
		percent: 75,
		status: "active",
	});
});

test("without a deadline, the recent pace gives a likely month", () => {
	const steady = ["2026-11-20", "2026-12-20", "2027-01-05"].map((day) => paid(1_000, day));
	expect(progress({}, steady).likelyMonth).toBe("2027-03");
	expect(progress({}, [paid(1_000, "2026-05-01")]).likelyMonth).toBeUndefined();
	expect(progress({}, [paid(1_000, "2027-01-05", "move")]).likelyMonth).toBeUndefined();
});

test("the savings curve ends at today's sum, and the needed pace at the target", () => {
	const contributions = [paid(1_000, "2027-01-05"), paid(700, "2027-02-03")];
	const points = savingsCurve(
		progress(BY_MARCH, contributions, "2027-02-10"),
		contributions,
		"2027-02-10",
		20,
	);
	expect(points[0]).toEqual({ day: "2027-01-01", saved: 0, needed: 0 });
	expect(points.findLast(({ saved }) => saved !== undefined)).toMatchObject({
		day: "2027-02-10",
		saved: 1_700,
	});
	expect(points.at(-1)).toEqual({ day: "2027-03-31", needed: 5_000 });
});

test("an earlier month's money is offered beside the deficits since", () => {
	const months = Object.entries({
		"2027-01": -200,
		"2026-12": 900,
		"2026-11": -300,
		"2026-10": 0,
		"2026-09": 50,
	});
	expect(earlierLeftovers(months.map(([month, leftover]) => ({ month, leftover })))).toEqual([
		{ month: "2026-12", leftover: 900, deficitSince: 200 },
		{ month: "2026-09", leftover: 50, deficitSince: 500 },
	]);
});

import * as fc from "fast-check";
import { RRuleTemporal } from "rrule-temporal";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { dayAt, occurrencesBetween, shiftDay, toTimestamp, upcomingDates } from "..";
import { anySeries, anyZone } from "../../test/support/arbitrarySeries";
import { asICalendar } from "../../test/support/asICalendar";

const [TOKYO, LONDON, NEW_YORK, LOS_ANGELES] = [
	"Asia/Tokyo",
	"Europe/London",
	"America/New_York",
	"America/Los_Angeles",
];

const allDay = (first, rule, last = first) => ({
	allDay: true,
	timeZone: TOKYO,
	startAt: `${first}T00:00:00.000Z`,
	endAt: `${last}T00:00:00.000Z`,
	...rule,
});

const timed = (utc, minutes, timeZone, rule) => ({
	allDay: false,
	timeZone,
	startAt: `${utc}:00.000Z`,
	endAt: toTimestamp(Date.parse(`${utc}Z`) + minutes * 60_000),
	...rule,
});

/** An expected occurrence: its date, its start in UTC, and the last day that it marks. */
const on = (date, utc = `${date}T00:00`, lastDay = date) => ({
	occurrenceDate: date,
	startAt: Date.parse(`${utc}Z`),
	firstDay: date,
	lastDay,
});
const onEach = (...dates) => dates.map((date) => on(date));

function expand(
	event,
	{ from = "2027-01-01", to = "2027-04-30", timeZone = event.timeZone, skipped = [], changed = [] } = {},
) {
	const exceptions = [
		...skipped.map((occurrenceDate) => ({ occurrenceDate, kind: "skipped" })),
		...changed.map((exception) => ({ ...exception, kind: "changed" })),
	];
	return occurrencesBetween(event, exceptions, { from, to, timeZone });
}

// The expected values agree with python-dateutil and zoneinfo.
describe.each(["UTC", TOKYO, LOS_ANGELES, "Pacific/Apia"])("on a machine set to %s", (machineZone) => {
	beforeEach(() => void vi.stubEnv("TZ", machineZone));
	afterEach(() => void vi.unstubAllEnvs());

	test("a series on the 31st takes the last day of a shorter month", () => {
		expect(expand(allDay("2027-01-31", { rrule: "monthly" }))).toMatchObject(
			onEach("2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"),
		);
	});

	test("a series on the 30th is back on the 30th in March", () => {
		expect(expand(allDay("2027-01-30", { rrule: "monthly" }))).toMatchObject(
			onEach("2027-01-30", "2027-02-28", "2027-03-30", "2027-04-30"),
		);
	});

	test("a morning on the 31st in Tokyo clamps to 29 February in a leap year", () => {
		const event = timed("2027-12-30T23:00", 60, TOKYO, { rrule: "monthly" });
		expect(expand(event, { from: "2028-02-01", to: "2028-03-31" })).toMatchObject([
			on("2028-02-29", "2028-02-28T23:00"),
			on("2028-03-31", "2028-03-30T23:00"),
		]);
	});

	test("skipping a clamped date removes only that one", () => {
		expect(expand(allDay("2027-01-31", { rrule: "monthly" }), { skipped: ["2027-02-28"] })).toMatchObject(
			onEach("2027-01-31", "2027-03-31", "2027-04-30"),
		);
	});

	test("a yearly leap day falls on the 28th in common years", () => {
		const event = allDay("2024-02-29", { rrule: "yearly", timeZone: LONDON });
		expect(expand(event, { from: "2025-01-01", to: "2028-12-31" })).toMatchObject(
			onEach("2025-02-28", "2026-02-28", "2027-02-28", "2028-02-29"),
		);
	});

	test("a series follows its own zone's clock change and not the viewer's", () => {
		const event = timed("2027-03-08T14:00", 60, NEW_YORK, { rrule: "weekly" });
		expect(expand(event, { from: "2027-03-01", to: "2027-03-31", timeZone: LONDON })).toMatchObject([
			on("2027-03-08", "2027-03-08T14:00"),
			...["2027-03-15", "2027-03-22", "2027-03-29"].map((date) => on(date, `${date}T13:00`)),
		]);
	});

	test("02:30 becomes 03:30 on the night that has none", () => {
		expect(
			expand(timed("2027-03-13T07:30", 20, NEW_YORK, { rrule: "daily" }), {
				from: "2027-03-13",
				to: "2027-03-15",
			}),
		).toMatchObject([
			on("2027-03-13", "2027-03-13T07:30"),
			on("2027-03-14", "2027-03-14T07:30"),
			on("2027-03-15", "2027-03-15T06:30"),
		]);
	});

	test("01:30 is the earlier one on the night that has two", () => {
		expect(
			expand(timed("2027-11-06T05:30", 20, NEW_YORK, { rrule: "daily" }), {
				from: "2027-11-06",
				to: "2027-11-08",
			}),
		).toMatchObject([
			on("2027-11-06", "2027-11-06T05:30"),
			on("2027-11-07", "2027-11-07T05:30"),
			on("2027-11-08", "2027-11-08T06:30"),
		]);
	});

	test("the last date counts, even for an evening that is the next day in UTC", () => {
		const event = timed("2026-06-06T04:30", 60, LOS_ANGELES, { rrule: "weekly", repeatUntil: "2026-08-14" });
		expect(expand(event, { from: "2026-08-01", to: "2026-08-31" })).toMatchObject([
			on("2026-08-07", "2026-08-08T04:30"),
			on("2026-08-14", "2026-08-15T04:30"),
		]);
	});

	test("an all-day event has the same date for every viewer", () => {
		const view = { from: "2027-05-01", to: "2027-05-31", timeZone: LOS_ANGELES };
		expect(expand(allDay("2027-05-10", { rrule: "none" }), view)).toMatchObject(onEach("2027-05-10"));
	});

	test("an occurrence of several days reaches into the view from before it", () => {
		expect(
			expand(allDay("2027-01-23", { rrule: "weekly" }, "2027-01-25"), {
				from: "2027-02-01",
				to: "2027-02-06",
			}),
		).toMatchObject([on("2027-01-30", undefined, "2027-02-01"), on("2027-02-06", undefined, "2027-02-08")]);
	});

	test("an evening that runs to 00:00 marks one day", () => {
		expect(expand(timed("2027-01-09T01:00", 240, NEW_YORK, { rrule: "none" }))).toMatchObject([
			on("2027-01-08", "2027-01-09T01:00"),
		]);
	});

	test("an instant at 00:00 marks the day that begins", () => {
		expect(expand(timed("2027-01-08T05:00", 0, NEW_YORK, { rrule: "none" }))).toMatchObject([
			on("2027-01-08", "2027-01-08T05:00"),
		]);
	});

	test("fortnights count from Monday, so Sunday closes a week", () => {
		const event = timed("2027-01-05T18:00", 90, LONDON, {
			rrule: "weekly",
			repeatEvery: 2,
			repeatWeekdays: [2, 7],
			repeatCount: 5,
		});
		expect(expand(event)).toMatchObject(
			["2027-01-05", "2027-01-10", "2027-01-19", "2027-01-24", "2027-02-02"].map((date) =>
				on(date, `${date}T18:00`),
			),
		);
	});

	test("a skip uses up one of the count", () => {
		expect(
			expand(allDay("2027-01-04", { rrule: "daily", repeatCount: 3 }), { skipped: ["2027-01-05"] }),
		).toMatchObject(onEach("2027-01-04", "2027-01-06"));
	});

	test.each([
		["weekday", ["2027-01-12", "2027-02-09", "2027-03-09", "2027-04-13"]],
		["lastWeekday", ["2027-01-29", "2027-02-26", "2027-03-26", "2027-04-30"]],
		["lastDay", ["2027-02-28", "2027-03-31", "2027-04-30"]],
	])("monthly by %s", (repeatMonthlyBy, dates) => {
		expect(expand(allDay(dates[0], { rrule: "monthly", repeatMonthlyBy }))).toMatchObject(onEach(...dates));
	});
});

test("the start is the first occurrence even when it is not one of the chosen weekdays", () => {
	const event = allDay("2027-01-06", { rrule: "weekly", repeatWeekdays: [1, 5], repeatCount: 3 });
	expect(expand(event)).toMatchObject(onEach("2027-01-06", "2027-01-08", "2027-01-11"));
});

test("an occurrence moved to another month shows there once, marked as changed", () => {
	const event = allDay("2027-01-15", { rrule: "monthly", title: "Club" });
	const changed = [{ occurrenceDate: "2027-01-15", title: "Late club", ...allDay("2027-03-02", {}) }];
	expect(expand(event, { to: "2027-01-31", changed })).toEqual([]);
	expect(expand(event, { from: "2027-03-01", to: "2027-03-31", changed })).toMatchObject([
		{ occurrenceDate: "2027-01-15", firstDay: "2027-03-02", title: "Late club", changed: true },
		{ occurrenceDate: "2027-03-15", title: "Club", changed: false },
	]);
});

test("the preview marks the clamped dates", () => {
	expect(upcomingDates("2027-02-28", { rrule: "monthly", repeatDay: 30 }, 2)).toEqual([
		{ day: "2027-02-28", clamped: true },
		{ day: "2027-03-30", clamped: false },
	]);
});

test("occurrences agree with rrule-temporal", () => {
	fc.assert(
		fc.property(anySeries, fc.nat(500), ({ event, day, minutes }, offset) => {
			// RFC 5545 drops a time that a clock change skips, where we move it. That has its own test above.
			fc.pre(event.allDay || minutes >= 180);
			const timeZone = event.allDay ? "UTC" : event.timeZone;
			const [from, to] = [shiftDay(day, offset - 30), shiftDay(day, offset + 90)];
			const last = event.repeatUntil && event.repeatUntil < to ? event.repeatUntil : to;

			const theirs = new RRuleTemporal({ rruleString: asICalendar(event, day, minutes) })
				.between(new Date(shiftDay(from, -2)), new Date(shiftDay(to, 3)), true)
				.map(({ epochMilliseconds }) => epochMilliseconds)
				.filter((instant) => dayAt(instant, timeZone) >= from && dayAt(instant, timeZone) <= last);
			const ours = expand(event, { from, to }).filter(({ firstDay }) => firstDay >= from);
			expect(ours.map(({ startAt }) => toTimestamp(startAt))).toEqual(theirs.map(toTimestamp));
		}),
		{ numRuns: 600 },
	);
});

test("splitting a range changes no occurrence", () => {
	fc.assert(
		fc.property(anySeries, anyZone, fc.nat(200), fc.nat(59), ({ event, day }, timeZone, offset, cut) => {
			const [from, middle, to] = [offset - 5, offset - 5 + cut, offset + 55].map((days) =>
				shiftDay(day, days),
			);
			const early = expand(event, { from, to: middle, timeZone });
			const late = expand(event, { from: shiftDay(middle, 1), to, timeZone });
			expect([...early, ...late.filter(({ firstDay }) => firstDay > middle)]).toEqual(
				expand(event, { from, to, timeZone }),
			);
			expect(late.filter(({ firstDay }) => firstDay <= middle)).toEqual(
				early.filter(({ lastDay }) => lastDay > middle),
			);
		}),
	);
});

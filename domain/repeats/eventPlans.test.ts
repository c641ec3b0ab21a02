import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
	deleteOccurrences,
	draftOf,
	endingAt,
	eventTimesOf,
	hourOn,
	isLive,
	localTimeAt,
	movedTo,
	occurrencesBetween,
	restoreOccurrence,
	reviseEvent,
	savingScopes,
	scheduleOf,
	seriesStartOf,
	shiftDay,
	subtaskTick,
	withAllDay,
} from "..";
import { anySeries } from "../../test/support/arbitrarySeries";
import { Notebook } from "../../test/support/Notebook";

const ZONE = "America/New_York";

function withSeries(day, fields, hour = 9) {
	const book = new Notebook();
	const { records } = book;
	const { id } = book.add("event", { ...eventTimesOf(hourOn(day, ZONE, hour)), ...fields });
	const event = () => records.get("event", id);

	function revision(occurrenceDate, edit) {
		const opened = draftOf(records, event(), occurrenceDate, ZONE);
		return { event: event(), occurrenceDate, opened, edited: { ...opened, ...edit(opened) } };
	}

	const shown = (from = "2027-01-01", to = "2027-04-30") =>
		records
			.all("event")
			.flatMap((each) =>
				occurrencesBetween(each, records.childrenOf("eventException", each.id), { from, to, timeZone: ZONE }),
			)
			.sort((a, b) => a.startAt - b.startAt || a.occurrenceDate.localeCompare(b.occurrenceDate));

	return {
		book,
		id,
		event,
		revision,
		shown,
		days: () => shown().map(({ firstDay }) => firstDay.slice(5)),
		hours: (...range) => shown(...range).map(({ startAt }) => localTimeAt(startAt, ZONE).minutes / 60),
		remove: (date, scope) => book.commit(deleteOccurrences(records, event(), date, scope)),
		save(date, scope, edit) {
			const plan = reviseEvent(records, revision(date, edit), scope, book.now);
			return { ...plan, ...book.commit(plan.changes) };
		},
	};
}

const retitled = () => ({ title: "Renamed" });
const startingAt =
	(start) =>
	({ times }) => ({ times: movedTo(times, { ...times.start, ...start }) });
const withRule =
	(changes) =>
	({ rule }) => ({ rule: { ...rule, ...changes } });

test.each([
	["all", [18, 18, 18]],
	["following", [9, 18, 18]],
])("a new hour for %s, saved from a moved occurrence, leaves it on its day", (scope, hours) => {
	const series = withSeries("2027-01-07", { rrule: "weekly", repeatCount: 3 });
	series.save("2027-01-14", "one", startingAt({ day: "2027-02-02" }));
	series.save("2027-01-14", scope, startingAt({ minutes: 18 * 60 }));
	expect([series.days(), series.hours()]).toEqual([["01-07", "01-21", "02-02"], hours]);
});

test("a new frequency with a new count counts from the split", () => {
	const series = withSeries("2027-01-07", { rrule: "weekly" });
	series.save("2027-01-21", "following", withRule({ rrule: "daily", repeatCount: 3 }));
	expect(series.days()).toEqual(["01-07", "01-14", "01-21", "01-22", "01-23"]);
});

describe("saving all", () => {
	test("from a clamped occurrence keeps the first date and the 31st", () => {
		const series = withSeries("2027-01-31", { rrule: "monthly" });
		series.save("2027-02-28", "all", startingAt({ minutes: 14 * 60 }));
		expect(series.days()).toEqual(["01-31", "02-28", "03-31", "04-30"]);
		expect(series.hours()).toEqual([14, 14, 14, 14]);
	});

	test("keeps a skip through a new title and a new hour", () => {
		const series = withSeries("2027-01-04", { rrule: "weekly", repeatCount: 3 });
		series.remove("2027-01-11", "one");
		expect(series.save("2027-01-18", "all", retitled).droppedExceptions).toBe(0);
		expect(series.save("2027-01-18", "all", startingAt({ minutes: 23 * 60 })).droppedExceptions).toBe(0);
		expect(series.days()).toEqual(["01-04", "01-18"]);
	});

	test("counts the exceptions that a new rule drops, and keeps the rest", () => {
		const series = withSeries("2027-01-04", { rrule: "daily", repeatUntil: "2027-01-18" });
		for (const date of ["2027-01-05", "2027-01-06", "2027-01-11"]) series.remove(date, "one");
		expect(series.save("2027-01-04", "all", withRule({ rrule: "weekly" })).droppedExceptions).toBe(2);
		expect(series.days()).toEqual(["01-04", "01-18"]);
	});

	test("sends only what the user touched, so a change made meanwhile stays", () => {
		const series = withSeries("2027-01-04", { rrule: "weekly" });
		const revision = series.revision("2027-01-11", retitled);
		series.book.commit({
			kind: "event",
			id: series.id,
			fields: { notes: "From another member", repeatEvery: 2 },
		});
		const { changes } = reviseEvent(series.book.records, { ...revision, event: series.event() }, "all", 0);
		expect(series.book.commit(changes).edits.map(({ fields }) => fields)).toEqual([{ title: "Renamed" }]);
	});

	test("gives the edited occurrence the series' new title in place of its own", () => {
		const series = withSeries("2027-01-04", { rrule: "weekly", repeatCount: 2 });
		series.save("2027-01-11", "one", () => ({ title: "Special" }));
		series.save("2027-01-11", "all", retitled);
		expect(series.shown()).toMatchObject([{ title: "Renamed" }, { title: "Renamed", changed: false }]);
	});
});

describe("saving one", () => {
	test("moves it to another month, and Restore brings it back", () => {
		const series = withSeries("2027-01-15", { rrule: "monthly", repeatCount: 2 });
		series.save("2027-01-15", "one", startingAt({ day: "2027-03-02" }));
		expect(series.days()).toEqual(["02-15", "03-02"]);
		series.book.commit(restoreOccurrence(series.book.records, series.id, "2027-01-15"));
		expect(series.days()).toEqual(["01-15", "02-15"]);
	});

	test("an occurrence with its own title still follows the series' hour", () => {
		const series = withSeries("2027-01-04", { rrule: "weekly", repeatCount: 2 });
		series.save("2027-01-11", "one", retitled);
		series.save("2027-01-04", "all", startingAt({ minutes: 600 }));
		expect(series.hours()).toEqual([10, 10]);
		expect(series.shown()[1]).toMatchObject({ title: "Renamed", changed: true });
	});

	test("a change after an undone skip does not skip the date again", () => {
		const series = withSeries("2027-01-04", { rrule: "weekly", repeatCount: 2 });
		series.book.commit(series.remove("2027-01-11", "one").undo);
		series.save("2027-01-11", "one", retitled);
		expect(series.days()).toEqual(["01-04", "01-11"]);
	});
});

describe("saving this and following", () => {
	test("a series on the 30th that is split on 28 February still falls on 30 March", () => {
		const series = withSeries("2027-01-30", { rrule: "monthly" });
		const { edits } = series.save("2027-02-28", "following", retitled);
		expect(series.days()).toEqual(["01-30", "02-28", "03-30", "04-30"]);
		expect(series.shown().map(({ title }) => title)).toEqual(["Lecture", "Renamed", "Renamed", "Renamed"]);
		expect([...new Set(edits.map(({ group }) => group))]).toEqual([expect.any(String)]);
	});

	test("a series at 02:00 that is split on the night without one stays at 02:00", () => {
		const series = withSeries("2027-03-13", { rrule: "daily", repeatCount: 3 }, 2);
		series.save("2027-03-14", "following", retitled);
		expect(series.hours()).toEqual([2, 3, 2]);
	});

	test("moving one of several weekdays moves it in every later week", () => {
		const series = withSeries("2027-01-04", { rrule: "weekly", repeatWeekdays: [1, 3], repeatCount: 4 });
		series.save("2027-01-06", "following", startingAt({ day: "2027-01-07" }));
		expect(series.days()).toEqual(["01-04", "01-07", "01-11", "01-14"]);
	});

	test("later exceptions, subtasks and ticks go with the new half, and the count stays right", () => {
		const series = withSeries("2027-01-04", { rrule: "weekly", repeatCount: 5 });
		const { book } = series;
		const subtask = book.add("subtask", { eventId: series.id });
		for (const date of ["2027-01-04", "2027-01-11", "2027-02-01"]) {
			book.commit(subtaskTick(book.records, subtask.id, true, { date, done: true, now: book.now }));
		}
		series.remove("2027-01-18", "one");
		series.save("2027-01-11", "following", retitled);

		expect(series.days()).toEqual(["01-04", "01-11", "01-25", "02-01"]);
		expect(book.records.all("event").map(({ repeatCount }) => repeatCount)).toEqual([1, 4]);
		const ticks = series
			.shown()
			.map(({ event, occurrenceDate }) => draftOf(book.records, event, occurrenceDate, ZONE).subtasks);
		expect(ticks).toMatchObject([true, true, false, true].map((done) => [{ title: subtask.title, done }]));
	});

	test("splitting a series changes no occurrence", () => {
		fc.assert(
			fc.property(
				anySeries,
				fc.nat(),
				fc.array(fc.tuple(fc.nat(), fc.boolean()), { maxLength: 4 }),
				({ event, day }, cut, exceptions) => {
					const series = withSeries(day, event);
					const dates = scheduleOf(series.event()).next(day, 30);
					const splitAt = dates[cut % dates.length];
					for (const [index, skip] of exceptions) {
						const date = dates[index % dates.length];
						if (!skip) series.save(date, "one", startingAt({ day: shiftDay(date, 3), minutes: 777 }));
						else if (date !== splitAt) series.remove(date, "one");
					}

					const everything = () =>
						series
							.shown(day, shiftDay(dates.at(-1), 400))
							.map(({ occurrenceDate, startAt, endAt, changed }) => [
								occurrenceDate,
								startAt,
								endAt,
								changed,
							]);
					const before = everything();
					expect(series.save(splitAt, "following", () => ({ notes: "Split" })).droppedExceptions).toBe(0);
					expect(everything()).toEqual(before);
					expect(series.book.records.all("event").filter(isLive)).toHaveLength(
						splitAt === seriesStartOf(event) ? 1 : 2,
					);
				},
			),
			{ numRuns: 400 },
		);
	});
});

test("deleting this and following ends the series, and Undo restores it", () => {
	const series = withSeries("2027-01-31", { rrule: "monthly" });
	const { undo } = series.remove("2027-03-31", "following");
	expect(series.days()).toEqual(["01-31", "02-28"]);
	series.book.commit(undo);
	expect(series.days()).toHaveLength(4);
});

test.each([
	["a title", "2027-01-11", retitled, ["one", "following", "all"]],
	["the first occurrence", "2027-01-04", retitled, ["one", "all"]],
	["a rule", "2027-01-11", withRule({ repeatEvery: 2 }), ["following", "all"]],
	[
		"a later date, which must not move the first",
		"2027-01-11",
		startingAt({ day: "2027-01-12" }),
		["one", "following"],
	],
	["a count that ends before this date", "2027-01-18", withRule({ repeatCount: 2 }), ["all"]],
	[
		"a later date and a count that ends before it",
		"2027-01-18",
		(draft) => ({ ...withRule({ repeatCount: 2 })(draft), ...startingAt({ day: "2027-01-19" })(draft) }),
		[],
	],
	["nothing", "2027-01-11", () => ({}), undefined],
])("the scopes offered after changing %s", (_, date, edit, scopes) => {
	expect(savingScopes(withSeries("2027-01-04", { rrule: "weekly" }).revision(date, edit))).toEqual(scopes);
});

test("an end in the small hours is the next day's, but a slightly early one is not", () => {
	const day = "2027-01-07";
	expect(endingAt(hourOn(day, ZONE, 22), { day, minutes: 2 * 60 }).end.day).toBe("2027-01-08");
	expect(endingAt(hourOn(day, ZONE, 22), { day, minutes: 21 * 60 }).end.day).toBe(day);
});

test("moving a start keeps the length", () => {
	const times = { ...hourOn("2027-01-07", ZONE), end: { day: "2027-01-07", minutes: 11 * 60 + 30 } };
	expect(movedTo(times, { day: "2027-02-28", minutes: 23 * 60 }).end).toEqual({
		day: "2027-03-01",
		minutes: 90,
	});
});

test("an event that ends at midnight stays one day long as all-day, and comes back as it was", () => {
	const lateHour = hourOn("2027-01-07", ZONE, 23);
	expect(withAllDay(lateHour, true).end.day).toBe("2027-01-07");
	expect(withAllDay(withAllDay(lateHour, true), false)).toEqual(lateHour);
});

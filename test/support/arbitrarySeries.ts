import {
	eventTimesOf,
	monthlyChoicesFor,
	monthRange,
	shiftDay,
	shiftMonth,
	tidyRule,
	weekdayOf,
} from "@dayjar/domain";
import * as fc from "fast-check";

export const anyZone = fc.constantFrom(
	"Asia/Tokyo",
	"America/New_York",
	"Europe/London",
	"Australia/Lord_Howe",
	"Pacific/Kiritimati",
	"America/Santiago",
);

/** Leans towards month ends, where the trouble is. */
const anyStart = fc
	.tuple(fc.nat(36), fc.oneof(fc.nat(3), fc.nat(27)))
	.map(([months, back]) => shiftDay(monthRange(shiftMonth("2024-01", months)).to, -back));

/** A repeating event as the editor could make it. */
export const anySeries = fc
	.record({
		day: anyStart,
		minutes: fc.oneof(fc.constantFrom(0, 90, 150), fc.nat(1439)),
		days: fc.nat(2),
		allDay: fc.boolean(),
		timeZone: anyZone,
		rrule: fc.constantFrom("daily", "weekly", "monthly", "monthly", "yearly"),
		repeatEvery: fc.constantFrom(1, 1, 2, 3, 5),
		weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
		choice: fc.nat(),
		ending: fc.constantFrom("never", "date", "count"),
		extent: fc.integer({ min: 1, max: 40 }),
	})
	.map(({ day, minutes, days, allDay, timeZone, rrule, repeatEvery, weekdays, choice, ending, extent }) => {
		const choices = monthlyChoicesFor(day);
		const end = { day: shiftDay(day, days), minutes: Math.min(1439, minutes + 120) };
		const event = {
			title: "Series",
			notes: "",
			...eventTimesOf({ allDay, timeZone, start: { day, minutes }, end }),
			...tidyRule({
				rrule,
				repeatEvery,
				repeatWeekdays: [...new Set([weekdayOf(day), ...weekdays])],
				repeatMonthlyBy: choices[choice % choices.length],
				repeatUntil: ending === "date" ? shiftDay(day, extent * 20) : null,
				repeatCount: ending === "count" ? extent : null,
			}),
		};
		return { event, day, minutes };
	});

import { dayOfMonth, monthOf, monthRange, weekdayOf, type Day } from "../time/days";
import { NO_REPEAT, type DraftRule } from "./drafts";
import { aimedDay, Schedule, type RepeatRule } from "./schedule";

export type MonthlyBy = DraftRule["repeatMonthlyBy"];

/** Which of its weekday a day is within its month, from 1 to 5. */
export const weekOfMonth = (day: Day): number => Math.ceil(dayOfMonth(day) / 7);

/** The monthly rules of which this day could be an occurrence. */
export function monthlyChoicesFor(day: Day): MonthlyBy[] {
	const daysLeft = dayOfMonth(monthRange(monthOf(day)).to) - dayOfMonth(day);
	const fits: Record<MonthlyBy, boolean> = {
		date: true,
		weekday: weekOfMonth(day) <= 4,
		lastWeekday: daysLeft < 7,
		lastDay: daysLeft === 0,
	};
	return (Object.keys(fits) as MonthlyBy[]).filter((choice) => fits[choice]);
}

export const weekdaysOf = (start: Day, { repeatWeekdays = [] }: RepeatRule): readonly number[] =>
	repeatWeekdays.length > 0 ? repeatWeekdays : [weekdayOf(start)];

/** Clears the parts that a rule's frequency does not use, so that equal rules compare as equal. */
export function tidyRule(rule: DraftRule): DraftRule {
	if (rule.rrule === "none") return NO_REPEAT;
	return {
		...rule,
		repeatWeekdays: rule.rrule === "weekly" ? [...rule.repeatWeekdays].sort((a, b) => a - b) : [],
		repeatMonthlyBy: rule.rrule === "monthly" ? rule.repeatMonthlyBy : "date",
	};
}

export const repeatsByDate = ({ rrule, repeatMonthlyBy = "date" }: RepeatRule): boolean =>
	rrule === "yearly" || (rrule === "monthly" && repeatMonthlyBy === "date");

export interface UpcomingDate {
	day: Day;
	/** The month is too short for the day aimed at, so it falls on the last. */
	clamped: boolean;
}

export function upcomingDates(start: Day, rule: RepeatRule, most: number): UpcomingDate[] {
	const aimed = repeatsByDate(rule) ? aimedDay(start, rule) : 0;
	return new Schedule(start, rule)
		.next(start, most)
		.map((day) => ({ day, clamped: dayOfMonth(day) < aimed }));
}

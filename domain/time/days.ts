import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getOrCreate } from "../collections";

/** A calendar day, `YYYY-MM-DD`. It has no time zone. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;

/** Both ends are included. */
export interface DayRange {
	from: Day;
	to: Day;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Days since 1970-01-01. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;

const spelledDays = new Map<number, Day>();
const spellDay = (number: number): Day => new Date(number * DAY_MS).toISOString().slice(0, 10);

export const dayFromNumber = (number: number): Day => getOrCreate(spelledDays, number, spellDay);

export const shiftDay = (day: Day, days: number): Day => dayFromNumber(dayNumber(day) + days);

export const daysApart = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

/** Monday is 1 and Sunday 7. */
export const weekdayOfNumber = (number: number): number => ((((number + 3) % 7) + 7) % 7) + 1;

export const weekdayOf = (day: Day): number => weekdayOfNumber(dayNumber(day));

export const dayOfMonth = (day: Day): number => Number(day.slice(8));

export const monthOf = (day: Day): Month => day.slice(0, 7);

/** The day for something added while a month is in view. */
export const defaultDayIn = (month: Month, today: Day): Day =>
	month === monthOf(today) ? today : `${month}-01`;

export function daysIn({ from, to }: DayRange): Day[] {
	const first = dayNumber(from);
	return Array.from({ length: dayNumber(to) - first + 1 }, (_, index) => dayFromNumber(first + index));
}

/** Months since January 1970. */
export const monthNumber = (month: Month): number =>
	(Number(month.slice(0, 4)) - 1970) * 12 + Number(month.slice(5, 7)) - 1;

export interface MonthSpan {
	/** The day number of the 1st. */
	first: number;
	length: number;
}

const monthSpans = new Map<number, MonthSpan>();

const measureMonth = (number: number): MonthSpan => ({
	first: Date.UTC(1970, number) / DAY_MS,
	length: differenceInCalendarDays(new Date(1970, number + 1), new Date(1970, number)),
});

export const monthSpan = (number: number): MonthSpan => getOrCreate(monthSpans, number, measureMonth);

export const shiftMonth = (month: Month, months: number): Month =>
	monthOf(dayFromNumber(monthSpan(monthNumber(month) + months).first));

export const monthsApart = (from: Month, to: Month): number => monthNumber(to) - monthNumber(from);

export function monthRange(month: Month): DayRange {
	return { from: `${month}-01`, to: `${month}-${monthSpan(monthNumber(month)).length}` };
}

export function monthsIn({ from, to }: DayRange): Month[] {
	const first = monthOf(from);
	return Array.from({ length: monthsApart(first, monthOf(to)) + 1 }, (_, index) => shiftMonth(first, index));
}

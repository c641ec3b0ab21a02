import { LIMITS } from "../limits";
import {
	dayFromNumber,
	dayNumber,
	dayOfMonth,
	monthNumber,
	monthOf,
	monthSpan,
	weekdayOfNumber,
	type Day,
	type DayRange,
	type MonthSpan,
} from "../time/days";

export interface RepeatRule {
	rrule: "none" | "daily" | "weekly" | "monthly" | "yearly";
	repeatEvery?: number;
	repeatWeekdays?: readonly number[];
	repeatMonthlyBy?: "date" | "weekday" | "lastWeekday" | "lastDay";
	repeatDay?: number | null;
	repeatUntil?: Day | null;
	repeatCount?: number | null;
}

/** An endless, rising run of day numbers. Any step is computed directly, so a series' age costs nothing. */
interface Pattern {
	dayAt: (step: number) => number;
	/** A step shortly before the first that falls on or after the day. */
	stepNear: (day: number) => number;
}

const LAST_SUPPORTED_DAY = dayNumber(`${LIMITS.lastYear}-12-31`);

const monthOfNumber = (day: number): number => monthNumber(monthOf(dayFromNumber(day)));

function everyDays(start: number, days: number): Pattern {
	return { dayAt: (step) => start + step * days, stepNear: (day) => Math.floor((day - start) / days) };
}

function onWeekdays(start: number, weeks: number, chosen: readonly number[]): Pattern {
	const weekdays = [1, 2, 3, 4, 5, 6, 7].filter((weekday) => chosen.includes(weekday));
	const mondays = everyDays(start - weekdayOfNumber(start) + 1, weeks * 7);
	return {
		dayAt: (step) =>
			mondays.dayAt(Math.floor(step / weekdays.length)) + (weekdays[step % weekdays.length] ?? 1) - 1,
		stepNear: (day) => mondays.stepNear(day) * weekdays.length,
	};
}

function everyMonths(start: number, months: number, pick: (month: MonthSpan) => number): Pattern {
	const firstMonth = monthOfNumber(start);
	return {
		dayAt: (step) => pick(monthSpan(firstMonth + step * months)),
		stepNear: (day) => Math.floor((monthOfNumber(day) - firstMonth) / months),
	};
}

/** The day of the month that a series by date aims at. It is past the start's when that was clamped. */
export function aimedDay(start: Day, { repeatDay }: Pick<RepeatRule, "repeatDay">): number {
	const date = dayOfMonth(start);
	const endsMonth = date === monthSpan(monthNumber(monthOf(start))).length;
	return endsMonth ? Math.max(date, repeatDay ?? date) : date;
}

function dayPicker(start: number, rule: RepeatRule): (month: MonthSpan) => number {
	const startDay = dayFromNumber(start);
	const clampedTo =
		(date: number) =>
		({ first, length }: MonthSpan): number =>
			first + Math.min(date, length) - 1;
	const weekdayUpTo =
		(date: number) =>
		(month: MonthSpan): number => {
			const latest = clampedTo(date)(month);
			return latest - ((latest - start) % 7);
		};

	switch (rule.rrule === "monthly" ? (rule.repeatMonthlyBy ?? "date") : "date") {
		case "date":
			return clampedTo(aimedDay(startDay, rule));
		case "lastDay":
			return clampedTo(31);
		case "weekday":
			return weekdayUpTo(Math.ceil(dayOfMonth(startDay) / 7) * 7);
		case "lastWeekday":
			return weekdayUpTo(31);
	}
}

function patternOf(start: number, rule: RepeatRule): Pattern {
	const { repeatEvery: every = 1, repeatWeekdays: weekdays = [] } = rule;
	switch (rule.rrule) {
		case "none":
		case "daily":
			return everyDays(start, every);
		case "weekly":
			return weekdays.length > 0 ? onWeekdays(start, every, weekdays) : everyDays(start, every * 7);
		case "monthly":
			return everyMonths(start, every, dayPicker(start, rule));
		case "yearly":
			return everyMonths(start, every * 12, dayPicker(start, rule));
	}
}

/** The days on which a rule falls. The start is always the first, whether or not it fits the pattern. */
export class Schedule {
	private readonly start: number;
	private readonly pattern: Pattern;
	/** The pattern's first step after the start. */
	private readonly secondStep: number;
	private readonly count: number;
	private readonly until: number;

	constructor(start: Day, rule: RepeatRule) {
		const repeats = rule.rrule !== "none";
		this.start = dayNumber(start);
		this.pattern = patternOf(this.start, rule);
		this.secondStep = this.firstStepFrom(this.start + 1);
		this.count = repeats ? (rule.repeatCount ?? Infinity) : 1;
		this.until = repeats && rule.repeatUntil ? dayNumber(rule.repeatUntil) : LAST_SUPPORTED_DAY;
	}

	/** Day numbers from one to another, both included. */
	numbersBetween(from: number, to: number, most = Infinity): number[] {
		const days: number[] = [];
		const last = Math.min(to, this.until);
		for (let index = this.indexFrom(from); index < this.count && days.length < most; index++) {
			const day = index === 0 ? this.start : this.pattern.dayAt(this.secondStep + index - 1);
			if (day > last) break;
			days.push(day);
		}
		return days;
	}

	between({ from, to }: DayRange): Day[] {
		return this.numbersBetween(dayNumber(from), dayNumber(to)).map(dayFromNumber);
	}

	next(from: Day, most: number): Day[] {
		return this.numbersBetween(dayNumber(from), Infinity, most).map(dayFromNumber);
	}

	includes(day: Day): boolean {
		return this.between({ from: day, to: day }).length > 0;
	}

	/** How many dates come before a day, were the series endless. */
	countBefore(day: Day): number {
		return this.indexFrom(dayNumber(day));
	}

	private indexFrom(day: number): number {
		return day <= this.start ? 0 : this.firstStepFrom(day) - this.secondStep + 1;
	}

	private firstStepFrom(day: number): number {
		let step = this.pattern.stepNear(day);
		while (this.pattern.dayAt(step) < day) step++;
		return step;
	}
}

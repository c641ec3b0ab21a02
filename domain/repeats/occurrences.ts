import { DAY_MS, MINUTE_MS, dayFromNumber, dayNumber, type Day, type DayRange } from "../time/days";
import { dayAt, fromWallClock, toWallClock } from "../time/zones";
import { Schedule, type RepeatRule } from "./schedule";

export interface EventTimes {
	allDay: boolean;
	startAt: string;
	endAt: string;
	timeZone: string;
	repeatMinutes?: number | null;
}

export interface Series extends EventTimes, RepeatRule {
	title: string;
	notes: string;
	deleted?: boolean;
}

export interface SeriesException {
	occurrenceDate: Day;
	kind: "skipped" | "changed";
	title?: string | null;
	notes?: string | null;
	allDay?: boolean | null;
	startAt?: string | null;
	endAt?: string | null;
	deleted?: boolean;
}

export interface View extends DayRange {
	timeZone: string;
}

/** Instants in milliseconds. All-day spans hold their first and last day as UTC midnights. */
export interface Span {
	allDay: boolean;
	startAt: number;
	endAt: number;
}

export interface Occurrence<Event extends Series = Series> extends Span {
	event: Event;
	/** The day, in the event's zone, on which the rule put it. */
	occurrenceDate: Day;
	title: string;
	notes: string;
	/** In the viewer's zone. */
	firstDay: Day;
	lastDay: Day;
	changed: boolean;
}

/** Two zones' clocks can be 26 hours apart. */
const ZONE_MARGIN_DAYS = 2;

const utcDay = (instant: number): Day => dayFromNumber(Math.floor(instant / DAY_MS));

export function seriesStartOf({ allDay, startAt, timeZone }: Omit<EventTimes, "endAt">): Day {
	return allDay ? startAt.slice(0, 10) : dayAt(Date.parse(startAt), timeZone);
}

export const scheduleOf = (event: EventTimes & RepeatRule): Schedule =>
	new Schedule(seriesStartOf(event), event);

export const endsBefore = (event: EventTimes & RepeatRule, date: Day): boolean =>
	event.rrule !== "none" && scheduleOf(event).next(date, 1).length === 0;

/** The days that a span marks. One that ends at midnight does not touch the new day. */
export function daysTouched({ allDay, startAt, endAt }: Span, timeZone: string): DayRange {
	if (allDay) return { from: utcDay(startAt), to: utcDay(endAt) };
	return { from: dayAt(startAt, timeZone), to: dayAt(Math.max(startAt, endAt - 1), timeZone) };
}

/** `repeatMinutes` counts only while it leads to the stored start, so a stale one cannot move a series. */
function aimedWallClock(start: number, { timeZone, repeatMinutes }: EventTimes): number {
	const wallClock = toWallClock(start, timeZone);
	if (typeof repeatMinutes !== "number") return wallClock;
	const aimed = Math.floor(wallClock / DAY_MS) * DAY_MS + repeatMinutes * MINUTE_MS;
	return fromWallClock(aimed, timeZone) === start ? aimed : wallClock;
}

/** Moves an event's span to another day number, keeping its wall-clock time and its length. */
function spanPlacer(event: EventTimes): (day: number) => Span {
	const { allDay, timeZone } = event;
	const first = Date.parse(event.startAt);
	const length = Date.parse(event.endAt) - first;
	const wallClock = allDay ? first : aimedWallClock(first, event);
	const firstDay = Math.floor(wallClock / DAY_MS);

	return (day) => {
		const shift = (day - firstDay) * DAY_MS;
		const startAt = allDay || shift === 0 ? first + shift : fromWallClock(wallClock + shift, timeZone);
		return { allDay, startAt, endAt: startAt + length };
	};
}

/** When the series puts an occurrence, before any exception. */
export const plannedSpan = (event: EventTimes, occurrenceDate: Day): Span =>
	spanPlacer(event)(dayNumber(occurrenceDate));

export function changedSpan(planned: Span, exception: SeriesException | undefined): Span {
	const { allDay, startAt, endAt } = exception ?? {};
	if (!startAt) return planned;
	const start = Date.parse(startAt);
	const end = endAt ? Date.parse(endAt) : start + planned.endAt - planned.startAt;
	return { allDay: allDay ?? planned.allDay, startAt: start, endAt: end };
}

/** The occurrences that touch the days in view, in order of their start. */
export function occurrencesBetween<Event extends Series>(
	event: Event,
	exceptions: readonly SeriesException[],
	view: View,
): Occurrence<Event>[] {
	if (event.deleted) return [];

	const schedule = scheduleOf(event);
	const place = spanPlacer(event);
	const excepted = new Map<Day, SeriesException>();
	for (const exception of exceptions)
		if (!exception.deleted) excepted.set(exception.occurrenceDate, exception);

	const occurrences: Occurrence<Event>[] = [];
	const addIfInView = (occurrenceDate: Day, span: Span, change?: SeriesException): void => {
		const { from: firstDay, to: lastDay } = daysTouched(span, view.timeZone);
		if (firstDay > view.to || lastDay < view.from) return;
		occurrences.push({
			event,
			occurrenceDate,
			title: change?.title ?? event.title,
			notes: change?.notes ?? event.notes,
			allDay: span.allDay,
			startAt: span.startAt,
			endAt: span.endAt,
			firstDay,
			lastDay,
			changed: change !== undefined,
		});
	};

	const lengthInDays = Math.ceil((Date.parse(event.endAt) - Date.parse(event.startAt)) / DAY_MS);
	const earliest = dayNumber(view.from) - lengthInDays - ZONE_MARGIN_DAYS;
	for (const day of schedule.numbersBetween(earliest, dayNumber(view.to) + ZONE_MARGIN_DAYS)) {
		const occurrenceDate = dayFromNumber(day);
		if (!excepted.has(occurrenceDate)) addIfInView(occurrenceDate, place(day));
	}
	if (excepted.size === 0) return occurrences;

	// A changed occurrence may have been moved here from any date, as long as the rule still has that date.
	for (const [occurrenceDate, exception] of excepted) {
		if (exception.kind === "changed" && schedule.includes(occurrenceDate)) {
			addIfInView(occurrenceDate, changedSpan(place(dayNumber(occurrenceDate)), exception), exception);
		}
	}
	return occurrences.sort((a, b) => a.startAt - b.startAt);
}

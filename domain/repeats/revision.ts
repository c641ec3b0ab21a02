import { dequal } from "dequal/lite";
import type { CalendarEvent, FieldsOf } from "../records/types";
import { dayOfMonth, shiftDay, weekdayOf, type Day } from "../time/days";
import { toTimestamp } from "../time/zones";
import { aimingAt, eventTimesOf, movedTo, startMinutesOf, type EventDraft } from "./drafts";
import { plannedSpan, scheduleOf, seriesStartOf, type EventTimes } from "./occurrences";
import { repeatsByDate, tidyRule, weekOfMonth } from "./ruleChoices";
import { aimedDay } from "./schedule";

export type Scope = "one" | "following" | "all";

/** What the user did to one occurrence in the editor. */
export interface Revision {
	event: CalendarEvent;
	occurrenceDate: Day;
	opened: EventDraft;
	edited: EventDraft;
}

type Touched = Record<"title" | "notes" | "category" | "times" | "day" | "rule" | "subtaskList", boolean>;

/** Only what was touched is written, so whatever another member changed meanwhile stays. */
export function touchedIn({ opened, edited }: Pick<Revision, "opened" | "edited">): Touched {
	const differs = (read: (draft: EventDraft) => unknown): boolean => !dequal(read(opened), read(edited));
	return {
		title: differs(({ title }) => title),
		notes: differs(({ notes }) => notes),
		category: differs(({ categoryId }) => categoryId),
		times: differs(({ times }) => eventTimesOf(times)),
		day: differs(({ times }) => times.start.day),
		rule: differs(({ rule }) => tidyRule(rule)),
		subtaskList: differs(({ subtasks }) => subtasks.map(({ id, title }) => [id, title])),
	};
}

export const isFirstOccurrence = (event: CalendarEvent, date: Day): boolean => date <= seriesStartOf(event);

/** The day on which the rule is to put the edited occurrence. */
export const anchorOf = (revision: Omit<Revision, "event">): Day =>
	touchedIn(revision).day ? revision.edited.times.start.day : revision.occurrenceDate;

function timesFrom(revision: Revision, day: Day): Required<EventTimes> {
	const { event, edited } = revision;
	const touched = touchedIn(revision);
	// An event that begins to repeat does so by the clock that the editor showed.
	if (touched.times || (touched.rule && event.rrule === "none"))
		return eventTimesOf(movedTo(edited.times, { ...edited.times.start, day }));

	const { allDay, startAt, endAt } = plannedSpan(event, day);
	const times = {
		allDay,
		startAt: toTimestamp(startAt),
		endAt: toTimestamp(endAt),
		timeZone: event.timeZone,
	};
	return aimingAt(event.repeatMinutes ?? startMinutesOf(event), times);
}

/** The revised series, were it to begin on `day`. */
function revisedFrom(revision: Revision, day: Day): FieldsOf<"event"> {
	const { event, edited } = revision;
	const touched = touchedIn(revision);
	const series = { ...event, ...(touched.rule && tidyRule(edited.rule)) };
	const oldStart = seriesStartOf(event);

	// Beginning on a clamped date must not turn the 31st into the 28th, or a fifth Friday into a fourth.
	const keepsAim =
		!touched.day && series.rrule === event.rrule && series.repeatMonthlyBy === event.repeatMonthlyBy;
	const aimed = keepsAim && repeatsByDate(series) ? aimedDay(oldStart, event) : 0;
	const aimsAtFifth =
		keepsAim && day !== oldStart && series.repeatMonthlyBy === "weekday" && weekOfMonth(oldStart) === 5;

	// Moving Wednesday's class to Thursday, for good, trades that weekday for the other.
	const [was, now] = [weekdayOf(revision.occurrenceDate), weekdayOf(day)];
	const trades = touched.day && !touched.rule && !series.repeatWeekdays.includes(now);

	return {
		...series,
		repeatWeekdays: series.repeatWeekdays.map((weekday) => (trades && weekday === was ? now : weekday)),
		...timesFrom(revision, day),
		title: touched.title ? edited.title : event.title,
		notes: touched.notes ? edited.notes : event.notes,
		categoryId: touched.category ? edited.categoryId : event.categoryId,
		repeatDay: aimed > dayOfMonth(day) ? aimed : null,
		repeatMonthlyBy: aimsAtFifth ? "lastWeekday" : series.repeatMonthlyBy,
	};
}

/** The whole series, revised. Only a revision of its first occurrence moves its first date. */
export function revisedSeries(revision: Revision): FieldsOf<"event"> {
	const { event, occurrenceDate } = revision;
	const touched = touchedIn(revision);
	if (event.rrule === "none" && (touched.times || touched.rule))
		return revisedFrom(revision, revision.edited.times.start.day);
	const moves = touched.day && isFirstOccurrence(event, occurrenceDate);
	return revisedFrom(revision, moves ? anchorOf(revision) : seriesStartOf(event));
}

/** The series from the edited occurrence on, revised. Its count is what is left, which may be nothing. */
export function revisedTail(revision: Revision): FieldsOf<"event"> {
	const tail = revisedFrom(revision, anchorOf(revision));
	const { event, occurrenceDate } = revision;
	const startsAfresh = tail.rrule !== event.rrule && tail.repeatCount !== event.repeatCount;
	const passed = startsAfresh ? 0 : scheduleOf(event).countBefore(occurrenceDate);
	return { ...tail, repeatCount: tail.repeatCount && Math.max(tail.repeatCount - passed, 0) };
}

/** Ends a series just before one of its dates. One that ends by count still does. */
export function endingBefore(event: CalendarEvent, date: Day): Partial<FieldsOf<"event">> {
	if (event.repeatCount)
		return { repeatCount: Math.min(event.repeatCount, scheduleOf(event).countBefore(date)) };
	return event.repeatUntil && event.repeatUntil < date ? {} : { repeatUntil: shiftDay(date, -1) };
}

export function deletionScopes(event: CalendarEvent, date: Day): Scope[] {
	if (event.rrule === "none") return ["all"];
	return isFirstOccurrence(event, date) ? ["one", "all"] : ["one", "following", "all"];
}

/** The scopes in which a revision makes sense, which may be none. Undefined if there is nothing to ask. */
export function savingScopes(revision: Revision): Scope[] | undefined {
	const { event, occurrenceDate } = revision;
	const touched = touchedIn(revision);
	if (event.rrule === "none" || !Object.values(touched).includes(true)) return undefined;

	const anchor = anchorOf(revision);
	const hasTail = scheduleOf(revisedTail(revision)).includes(anchor);
	const fits: Record<Scope, boolean> = {
		one: !touched.rule && !touched.category && (touched.title || touched.notes || touched.times),
		following: hasTail,
		all: !touched.day || (hasTail && isFirstOccurrence(event, occurrenceDate)),
	};
	return deletionScopes(event, occurrenceDate).filter((scope) => fits[scope]);
}

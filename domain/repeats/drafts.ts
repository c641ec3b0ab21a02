import { bySortOrder, isLive } from "../records/order";
import type { RecordSource } from "../records/RecordSet";
import type { CalendarEvent, EventException } from "../records/types";
import { dayNumber, DAY_MS, daysApart, shiftDay, type Day } from "../time/days";
import { instantOf, localTimeAt, toTimestamp, type LocalTime } from "../time/zones";
import { changedSpan, plannedSpan, type EventTimes } from "./occurrences";
import { isSubtaskDone } from "./ticks";

export type DraftRule = Pick<
	CalendarEvent,
	"rrule" | "repeatEvery" | "repeatWeekdays" | "repeatMonthlyBy" | "repeatUntil" | "repeatCount"
>;

/** Wall-clock times. An all-day draft keeps its minutes, for when the user switches back. */
export interface DraftTimes {
	allDay: boolean;
	start: LocalTime;
	end: LocalTime;
	timeZone: string;
}

export interface SubtaskDraft {
	id: string;
	title: string;
	done: boolean;
}

/** One occurrence as the editor holds it. */
export interface EventDraft {
	title: string;
	categoryId: string;
	notes: string;
	times: DraftTimes;
	rule: DraftRule;
	subtasks: SubtaskDraft[];
}

export const NO_REPEAT: DraftRule = {
	rrule: "none",
	repeatEvery: 1,
	repeatWeekdays: [],
	repeatMonthlyBy: "date",
	repeatUntil: null,
	repeatCount: null,
};

const MORNING = 9 * 60;

/** One hour, from the given one. */
export function hourOn(day: Day, timeZone: string, hour = MORNING / 60): DraftTimes {
	const end = { day: shiftDay(day, Math.floor((hour + 1) / 24)), minutes: ((hour + 1) % 24) * 60 };
	return { allDay: false, start: { day, minutes: hour * 60 }, end, timeZone };
}

export const startMinutesOf = ({ startAt, timeZone }: EventTimes): number =>
	localTimeAt(Date.parse(startAt), timeZone).minutes;

/** Notes the time of day that was meant, if a clock change pushed the start away from it. */
export function aimingAt(minutes: number, times: EventTimes): Required<EventTimes> {
	return { ...times, repeatMinutes: times.allDay || minutes === startMinutesOf(times) ? null : minutes };
}

export function eventTimesOf({ allDay, start, end, timeZone }: DraftTimes): Required<EventTimes> {
	const stored = (time: LocalTime): string =>
		toTimestamp(allDay ? dayNumber(time.day) * DAY_MS : instantOf(time, timeZone));
	return aimingAt(start.minutes, { allDay, startAt: stored(start), endAt: stored(end), timeZone });
}

/** Keeps the length: in days for an all-day event, and in elapsed time for any other. */
export function movedTo(times: DraftTimes, start: LocalTime): DraftTimes {
	const zone = times.allDay ? "UTC" : times.timeZone;
	const length = instantOf(times.end, zone) - instantOf(times.start, zone);
	const end = localTimeAt(instantOf(start, zone) + Math.max(length, 0), zone);
	return { ...times, start, end };
}

/** 22:00 to 02:00 is a night shift. Only a longer stretch is taken for a mistake, and left to be refused. */
export function endingAt(times: DraftTimes, end: LocalTime): DraftTimes {
	const { start } = times;
	const overnight =
		end.day === start.day && end.day === times.end.day && start.minutes - end.minutes >= 12 * 60;
	return { ...times, end: overnight ? { ...end, day: shiftDay(end.day, 1) } : end };
}

/** An event that ends at midnight does not touch the new day, so it does not gain that day by becoming all-day. */
export function withAllDay(times: DraftTimes, allDay: boolean): DraftTimes {
	const { start, end } = times;
	if (end.minutes > 0 || allDay === times.allDay) return { ...times, allDay };
	const shift = allDay ? -Math.min(1, Math.max(0, daysApart(start.day, end.day))) : 1;
	return { ...times, allDay, end: { ...end, day: shiftDay(end.day, shift) } };
}

export const liveExceptionsOf = (source: RecordSource, eventId: string): EventException[] =>
	source.childrenOf("eventException", eventId).filter(isLive);

export const exceptionOn = (source: RecordSource, eventId: string, date: Day): EventException | undefined =>
	liveExceptionsOf(source, eventId).find(({ occurrenceDate }) => occurrenceDate === date);

export function draftOf(
	source: RecordSource,
	event: CalendarEvent,
	occurrenceDate: Day,
	deviceZone: string,
): EventDraft {
	const exception = exceptionOn(source, event.id, occurrenceDate);
	const { allDay, startAt, endAt } = changedSpan(plannedSpan(event, occurrenceDate), exception);
	// A series follows the clock of its own zone, so that is the clock by which it is edited.
	const timeZone = event.rrule !== "none" && !event.allDay ? event.timeZone : deviceZone;
	const local = (instant: number, minutes: number): LocalTime =>
		allDay ? { ...localTimeAt(instant, "UTC"), minutes } : localTimeAt(instant, timeZone);

	const { rrule, repeatEvery, repeatWeekdays, repeatMonthlyBy, repeatUntil, repeatCount } = event;
	const subtasks = source.childrenOf("subtask", event.id).filter(isLive).sort(bySortOrder);
	return {
		title: exception?.title ?? event.title,
		categoryId: event.categoryId,
		notes: exception?.notes ?? event.notes,
		times: { allDay, start: local(startAt, MORNING), end: local(endAt, MORNING + 60), timeZone },
		rule: { rrule, repeatEvery, repeatWeekdays, repeatMonthlyBy, repeatUntil, repeatCount },
		subtasks: subtasks.map((subtask) => ({
			id: subtask.id,
			title: subtask.title,
			done: isSubtaskDone(event, subtask, source.childrenOf("subtaskCompletion", subtask.id), occurrenceDate),
		})),
	};
}

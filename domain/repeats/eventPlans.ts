import type { Change } from "../edits/changes";
import { goesOnAsBefore } from "../edits/premises";
import { exceptionId, newId } from "../ids";
import type { RecordSource } from "../records/RecordSet";
import type { CalendarEvent, EventException, FieldsOf } from "../records/types";
import type { Day } from "../time/days";
import { eventTimesOf, liveExceptionsOf, type EventDraft } from "./drafts";
import {
	changeOccurrence,
	overridesGivenUp,
	overridesNothing,
	removeException,
	skipOccurrence,
} from "./exceptionPlans";
import { endsBefore, scheduleOf } from "./occurrences";
import {
	anchorOf,
	endingBefore,
	isFirstOccurrence,
	revisedSeries,
	revisedTail,
	touchedIn,
	type Revision,
	type Scope,
} from "./revision";
import { tidyRule } from "./ruleChoices";
import { copySubtasks, saveSubtasks } from "./subtaskPlans";

export interface EventPlan {
	changes: Change[];
	/** How many skipped or changed dates the new rule no longer has. */
	droppedExceptions: number;
}

export function scheduleEvent(source: RecordSource, id: string, draft: EventDraft, now: number): Change[] {
	const { title, categoryId, notes, times, rule, subtasks } = draft;
	const target = { eventId: id, repeats: rule.rrule !== "none", date: times.start.day, now };
	return [
		{ kind: "event", id, fields: { title, categoryId, notes, ...eventTimesOf(times), ...tidyRule(rule) } },
		...saveSubtasks(source, { opened: [], edited: subtasks }, target),
	];
}

/** Which of a series' exceptions still mean something under its revised rule. */
function sortOut(
	exceptions: EventException[],
	revision: Revision,
	revised: FieldsOf<"event">,
): { kept: EventException[]; dropped: number } {
	const [before, after] = [scheduleOf(revision.event), scheduleOf(revised)];
	const meaningful = exceptions
		.map((each) =>
			each.occurrenceDate === revision.occurrenceDate ? { ...each, ...overridesGivenUp(revision) } : each,
		)
		.filter((each) => before.includes(each.occurrenceDate) && !overridesNothing(each));
	const kept = meaningful.filter(
		({ occurrenceDate }) => revised.rrule !== "none" && after.includes(occurrenceDate),
	);
	return { kept, dropped: meaningful.length - kept.length };
}

const subtaskLists = ({ opened, edited }: Revision): Parameters<typeof saveSubtasks>[1] => ({
	opened: opened.subtasks,
	edited: edited.subtasks,
});

/** Leaves out ticks past the revised ending. */
const fitsIn =
	(series: FieldsOf<"event">) =>
	({ kind, fields }: Change): boolean =>
		!(kind === "subtaskCompletion" && fields.date && endsBefore(series, fields.date));

function reviseOne(source: RecordSource, revision: Revision, now: number): EventPlan {
	const target = { eventId: revision.event.id, repeats: true, date: revision.occurrenceDate, now };
	const changes = [
		...changeOccurrence(source, revision),
		...saveSubtasks(source, subtaskLists(revision), target),
	];
	return { changes, droppedExceptions: 0 };
}

function reviseAll(source: RecordSource, revision: Revision, now: number): EventPlan {
	const { event } = revision;
	const fields = revisedSeries(revision);
	const exceptions = liveExceptionsOf(source, event.id);
	const { kept, dropped } = sortOut(exceptions, revision, fields);

	const repeats = fields.rrule !== "none";
	const ticksMove = touchedIn(revision).day || repeats !== (event.rrule !== "none");
	const target = { eventId: event.id, repeats, date: anchorOf(revision), now };
	const changes: Change[] = [
		{ kind: "event", id: event.id, fields },
		...exceptions.map((exception): Change => {
			const revised = kept.find(({ id }) => id === exception.id);
			return revised
				? { kind: "eventException", id: revised.id, fields: revised }
				: removeException(exception);
		}),
		...saveSubtasks(source, subtaskLists(revision), target, ticksMove).filter(fitsIn(fields)),
	];
	return { changes, droppedExceptions: dropped };
}

const cutShort = (event: CalendarEvent, date: Day): Change => ({
	kind: "event",
	id: event.id,
	fields: endingBefore(event, date),
});

function reviseFollowing(source: RecordSource, revision: Revision, now: number): EventPlan {
	const { event, occurrenceDate: date } = revision;
	if (isFirstOccurrence(event, date)) return reviseAll(source, revision, now);

	const eventId = newId();
	const fields = revisedTail(revision);
	const later = liveExceptionsOf(source, event.id).filter(({ occurrenceDate }) => occurrenceDate >= date);
	const { kept, dropped } = sortOut(later, revision, fields);

	const target = { eventId, repeats: fields.rrule !== "none", date: anchorOf(revision), now };
	const changes: Change[] = [
		{
			kind: "event",
			id: eventId,
			fields,
			premise: goesOnAsBefore(source, { kind: "event", id: event.id }, date),
		},
		cutShort(event, date),
		...later.map(removeException),
		...kept.map((exception): Change => {
			const id = exceptionId(eventId, exception.occurrenceDate);
			return { kind: "eventException", id, fields: { ...exception, eventId } };
		}),
		...copySubtasks(source, subtaskLists(revision), { eventId: event.id, date }, target).filter(
			fitsIn(fields),
		),
	];
	return { changes, droppedExceptions: dropped };
}

const REVISERS = { one: reviseOne, following: reviseFollowing, all: reviseAll };

export const reviseEvent = (source: RecordSource, revision: Revision, scope: Scope, now: number): EventPlan =>
	REVISERS[scope](source, revision, now);

export function deleteOccurrences(
	source: RecordSource,
	event: CalendarEvent,
	date: Day,
	scope: Scope,
): Change[] {
	if (scope === "one") return [skipOccurrence(source, event.id, date)];
	const keepsEarlier = scope === "following" && !isFirstOccurrence(event, date);
	return [keepsEarlier ? cutShort(event, date) : { kind: "event", id: event.id, fields: { deleted: true } }];
}

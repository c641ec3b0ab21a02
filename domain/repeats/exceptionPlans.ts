import type { Change } from "../edits/changes";
import { exceptionId } from "../ids";
import type { RecordSource } from "../records/RecordSet";
import type { EventException } from "../records/types";
import type { Day } from "../time/days";
import { eventTimesOf, exceptionOn, liveExceptionsOf } from "./drafts";
import { plannedSpan } from "./occurrences";
import { anchorOf, touchedIn, type Revision } from "./revision";

type Overrides = Pick<EventException, "title" | "notes" | "allDay" | "startAt" | "endAt">;

const PLANNED_TIMES = { allDay: null, startAt: null, endAt: null };
const AS_IN_SERIES: Overrides = { title: null, notes: null, ...PLANNED_TIMES };

export const overridesNothing = ({
	kind,
	title,
	notes,
	startAt,
}: Overrides & Pick<EventException, "kind">): boolean =>
	kind === "changed" && (title ?? notes ?? startAt) === null;

function setException(
	source: RecordSource,
	eventId: string,
	date: Day,
	fields: Partial<EventException>,
): Change {
	const id = exceptionOn(source, eventId, date)?.id ?? exceptionId(eventId, date);
	// An exception that was undone still holds what it said, and none of that may come back with it.
	const blank = source.get("eventException", id)?.deleted && { ...AS_IN_SERIES, kind: "changed" as const };
	return {
		kind: "eventException",
		id,
		fields: { eventId, occurrenceDate: date, deleted: false, ...blank, ...fields },
	};
}

/** Blanked as well as deleted, because a device that never saw it may revive it by changing the same date. */
export const removeException = ({ id }: Pick<EventException, "id">): Change => ({
	kind: "eventException",
	id,
	fields: { ...AS_IN_SERIES, kind: "changed", deleted: true },
});

export const skipOccurrence = (source: RecordSource, eventId: string, date: Day): Change =>
	setException(source, eventId, date, { kind: "skipped" });

export const restoreOccurrence = (source: RecordSource, eventId: string, date: Day): Change[] =>
	liveExceptionsOf(source, eventId)
		.filter(({ occurrenceDate }) => occurrenceDate === date)
		.map(removeException);

/** What the user has just given the series, the edited occurrence takes too. One that was moved keeps its day. */
export function overridesGivenUp(revision: Revision): Partial<Overrides> {
	const { title, notes, times } = touchedIn(revision);
	const { allDay, startAt, endAt } = eventTimesOf(revision.edited.times);
	const moved = revision.edited.times.start.day !== anchorOf(revision);
	return {
		...(title && { title: null }),
		...(notes && { notes: null }),
		...(times && (moved ? { allDay, startAt, endAt } : PLANNED_TIMES)),
	};
}

/** Records how one occurrence differs from its series. One that no longer differs loses its exception. */
export function changeOccurrence(source: RecordSource, revision: Revision): Change[] {
	const { event, occurrenceDate, edited } = revision;
	const touched = touchedIn(revision);
	const planned = plannedSpan(event, occurrenceDate);
	const { allDay, startAt, endAt } = eventTimesOf(edited.times);
	const asPlanned =
		allDay === planned.allDay &&
		Date.parse(startAt) === planned.startAt &&
		Date.parse(endAt) === planned.endAt;

	const overrides = overridesGivenUp(revision);
	if (touched.title && edited.title !== event.title) overrides.title = edited.title;
	if (touched.notes && edited.notes !== event.notes) overrides.notes = edited.notes;
	if (touched.times && !asPlanned) Object.assign(overrides, { allDay, startAt, endAt });

	const existing = exceptionOn(source, event.id, occurrenceDate);
	return overridesNothing({ kind: "changed", ...AS_IN_SERIES, ...existing, ...overrides })
		? restoreOccurrence(source, event.id, occurrenceDate)
		: [setException(source, event.id, occurrenceDate, overrides)];
}

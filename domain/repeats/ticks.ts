import { compareCodes } from "../collections";
import type { Change } from "../edits/changes";
import { newId } from "../ids";
import type { RecordSource } from "../records/RecordSet";
import type { CalendarEvent, Subtask, SubtaskCompletion, TodoCompletion } from "../records/types";
import type { Day } from "../time/days";
import { toTimestamp } from "../time/zones";

type Completion = TodoCompletion | SubtaskCompletion;

export interface Tick {
	date: Day;
	done: boolean;
	now: number;
}

/** The entry that stands for a day, among one to-do's or one subtask's completions. */
export function latestCompletion<Entry extends Completion>(
	entries: readonly Entry[],
	date: Day,
): Entry | undefined {
	return entries
		.filter((entry) => entry.date === date)
		.sort((a, b) => compareCodes(b.completedAt, a.completedAt) || compareCodes(b.id, a.id))[0];
}

/** A repeating event's subtasks are ticked per occurrence. */
export function isSubtaskDone(
	event: Pick<CalendarEvent, "rrule">,
	subtask: Subtask,
	completions: readonly SubtaskCompletion[],
	occurrenceDate: Day,
): boolean {
	return event.rrule === "none"
		? subtask.done
		: (latestCompletion(completions, occurrenceDate)?.done ?? false);
}

/** A new entry always comes after the one that it overrules, even if that came from a faster clock. */
function nextEntry(
	entries: readonly Completion[],
	{ date, done, now }: Tick,
): Pick<Completion, "date" | "done" | "completedAt"> {
	const latest = latestCompletion(entries, date);
	return {
		date,
		done,
		completedAt: toTimestamp(Math.max(now, latest ? Date.parse(latest.completedAt) + 1 : 0)),
	};
}

export function todoTick(source: RecordSource, todoId: string, tick: Tick): Change {
	const entry = nextEntry(source.childrenOf("todoCompletion", todoId), tick);
	return { kind: "todoCompletion", id: newId(), fields: { todoId, ...entry } };
}

export function subtaskTick(source: RecordSource, id: string, repeats: boolean, tick: Tick): Change {
	if (!repeats) return { kind: "subtask", id, fields: { done: tick.done } };
	const entry = nextEntry(source.childrenOf("subtaskCompletion", id), tick);
	return { kind: "subtaskCompletion", id: newId(), fields: { subtaskId: id, ...entry } };
}

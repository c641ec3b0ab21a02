import { dequal } from "dequal/lite";
import { groupBy } from "../collections";
import { changedFields, type Change } from "../edits/changes";
import { newId } from "../ids";
import { bySortOrder, isLive } from "../records/order";
import type { RecordSource } from "../records/RecordSet";
import type { Day } from "../time/days";
import type { SubtaskDraft } from "./drafts";
import { latestCompletion, subtaskTick } from "./ticks";

/** The occurrence whose subtasks the editor showed, as it will be once saved. */
export interface TickTarget {
	eventId: string;
	repeats: boolean;
	date: Day;
	now: number;
}

interface SubtaskLists {
	opened: readonly SubtaskDraft[];
	edited: readonly SubtaskDraft[];
}

function setTick(
	source: RecordSource,
	{ id, done }: SubtaskDraft,
	{ repeats, date, now }: TickTarget,
): Change[] {
	const stored = repeats
		? latestCompletion(source.childrenOf("subtaskCompletion", id), date)
		: source.get("subtask", id);
	return done === (stored?.done ?? false) ? [] : [subtaskTick(source, id, repeats, { date, done, now })];
}

/** `ticksMove` says that the ticks are now kept elsewhere, as the event changed its day or began to repeat. */
export function saveSubtasks(
	source: RecordSource,
	{ opened, edited }: SubtaskLists,
	target: TickTarget,
	ticksMove = false,
): Change[] {
	const idsOf = (list: readonly SubtaskDraft[]): string[] => list.map(({ id }) => id);
	const reordered = !dequal(idsOf(opened), idsOf(edited));

	const removals = idsOf(opened)
		.filter((id) => !idsOf(edited).includes(id))
		.map((id): Change => ({ kind: "subtask", id, fields: { deleted: true } }));

	const saves = edited.flatMap((subtask, sortOrder): Change[] => {
		const { id, title, done } = subtask;
		const was = opened.find((each) => each.id === id);
		const fields = {
			...(was ? changedFields("subtask", was, { title }) : { eventId: target.eventId, title }),
			...(reordered && { sortOrder }),
		};
		return [
			{ kind: "subtask", id, fields },
			...(ticksMove || done !== was?.done ? setTick(source, subtask, target) : []),
		];
	});
	return [...removals, ...saves];
}

/** Gives the new half of a split series its own subtasks, with the ticks made after the split. */
export function copySubtasks(
	source: RecordSource,
	{ opened, edited }: SubtaskLists,
	split: { eventId: string; date: Day },
	target: TickTarget,
): Change[] {
	const addedMeanwhile = source
		.childrenOf("subtask", split.eventId)
		.filter((subtask) => isLive(subtask) && !opened.some(({ id }) => id === subtask.id))
		.sort(bySortOrder)
		.map(({ id, title }) => ({ id, title, done: false }));

	return [...edited, ...addedMeanwhile].flatMap(({ id, title, done }, sortOrder): Change[] => {
		const subtaskId = newId();
		const later = source
			.childrenOf("subtaskCompletion", id)
			.filter(({ date }) => date > split.date && date !== target.date);
		const laterTicks = Array.from(groupBy(later, ({ date }) => date)).flatMap(([date, entries]): Change[] => {
			const { done: ticked, completedAt } = latestCompletion(entries, date) ?? {};
			return ticked
				? [{ kind: "subtaskCompletion", id: newId(), fields: { subtaskId, date, completedAt } }]
				: [];
		});
		return [
			{ kind: "subtask", id: subtaskId, fields: { eventId: target.eventId, title, sortOrder } },
			...setTick(source, { id: subtaskId, title, done }, target),
			...laterTicks,
		];
	});
}

import { groupBy } from "../collections";
import { changedFields, changedNames, pickFields, type Change } from "../edits/changes";
import { goesOnAsBefore } from "../edits/premises";
import { newId } from "../ids";
import type { RecordSource } from "../records/RecordSet";
import type { FieldsOf, Todo } from "../records/types";
import { shiftDay, type Day } from "../time/days";
import { Schedule } from "./schedule";
import { latestCompletion, todoTick } from "./ticks";

/** One day's to-do as the editor holds it: `date` is the day that was opened. */
export type TodoDraft = Omit<FieldsOf<"todo">, "deleted">;

export const todoSchedule = ({ date, repeat, repeatUntil }: TodoDraft): Schedule =>
	new Schedule(date, { rrule: repeat, repeatUntil });

function lastTickedDay(source: RecordSource, todo: Todo): Day | undefined {
	const schedule = todoSchedule(todo);
	const byDay = groupBy(source.childrenOf("todoCompletion", todo.id), ({ date }) => date);
	const ticked = Array.from(byDay).filter(
		([date, entries]) => schedule.includes(date) && latestCompletion(entries, date)?.done,
	);
	return ticked
		.map(([date]) => date)
		.sort()
		.at(-1);
}

/** A one-off to-do is as done on its new date as it was on its old one. */
function carryTick(source: RecordSource, todo: Todo, date: Day): Change[] {
	const ticks = source.childrenOf("todoCompletion", todo.id);
	const [before, there] = [latestCompletion(ticks, todo.date), latestCompletion(ticks, date)];
	const done = before?.done ?? false;
	if (done === (there?.done ?? false)) return [];
	return [todoTick(source, todo.id, { date, done, now: before ? Date.parse(before.completedAt) : 0 })];
}

/** The first day that a new schedule governs. It comes after the last day ticked. */
export function rescheduledFrom(source: RecordSource, todo: Todo, opened: Day, chosen: Day): Day {
	const wanted = opened < chosen ? opened : chosen;
	const ticked = lastTickedDay(source, todo);
	return ticked && ticked >= wanted ? shiftDay(ticked, 1) : wanted;
}

/** A new schedule starts a new to-do, so the old one's history stays as it was. */
export function reviseTodo(source: RecordSource, todo: Todo, opened: TodoDraft, edited: TodoDraft): Change[] {
	const { id } = todo;
	const touched: Partial<TodoDraft> = pickFields(edited, changedNames("todo", opened, edited));
	const inPlace: Change[] = [{ kind: "todo", id, fields: touched }];
	if (todo.repeat === "none")
		return touched.date ? [...inPlace, ...carryTick(source, todo, touched.date)] : inPlace;
	if (!(touched.date ?? touched.repeat)) return inPlace;

	const from = rescheduledFrom(source, todo, opened.date, edited.date);
	const repeatUntil = shiftDay(from, -1);
	if (repeatUntil < todo.date) return inPlace;

	const { title, note, categoryId } = edited;
	const wording = changedFields("todo", opened, { title, note, categoryId });
	const ended: Change = { kind: "todo", id, fields: { ...wording, repeatUntil } };

	const movedOneOff =
		edited.repeat === "none" && !todoSchedule({ ...todo, repeatUntil }).includes(edited.date);
	const [date] = movedOneOff ? [edited.date] : todoSchedule(edited).next(from, 1);
	if (!date) return [ended];
	const premise = goesOnAsBefore(source, { kind: "todo", id }, from);
	return [{ kind: "todo", id: newId(), fields: { ...todo, ...touched, date }, premise }, ended];
}

export function stopTodoFrom({ id, date }: Todo, day: Day): Change {
	return { kind: "todo", id, fields: day > date ? { repeatUntil: shiftDay(day, -1) } : { deleted: true } };
}

import {
	deleteGoal,
	deleteOccurrences,
	deposit,
	dissolveCategory,
	draftOf,
	eventTimesOf,
	hourOn,
	isLive,
	newId,
	recordPurchase,
	reorderList,
	restoreOccurrence,
	reviseEvent,
	reviseTodo,
	saveMoneyRecord,
	scheduleOf,
	setLimit,
	shiftDay,
	standingEntries,
	subtaskTick,
	takeOut,
	todoTick,
	undoContribution,
} from "@dayjar/domain";
import { DAY, sampleFields } from "../support/samples";

class NothingToEdit extends Error {}

/** One thing that a user might do, given what their device holds. It may well be against the rules. */
export function randomEdit(records, userId, dice, now) {
	function oneOf(items) {
		if (items.length === 0) throw new NothingToEdit();
		return dice.pick(items);
	}
	const some = (kind) => oneOf(records.all(kind).filter(isLive));
	const text = () => `Text ${dice.int(1_000_000)}`;
	const day = shiftDay(DAY, dice.int(4));
	const tick = { date: day, done: dice.chance(0.7), now };
	const anyCategory = () => (dice.chance(0.3) ? null : some("category").id);
	const transfer = () => ({
		goalId: some("goal").id,
		amount: 1 + dice.int(500),
		currency: "JPY",
		localDate: day,
	});
	const create = (kind, fields) => ({ kind, id: newId(), fields: { ...sampleFields(kind), ...fields } });
	const update = (kind, fields) => ({ kind, id: some(kind).id, fields });

	function revise(scope) {
		const event = some("event");
		const occurrenceDate = oneOf(scheduleOf(event).next(DAY, 4));
		const opened = draftOf(records, event, occurrenceDate, event.timeZone);
		return reviseEvent(
			records,
			{ event, occurrenceDate, opened, edited: { ...opened, title: text() } },
			scope,
			now,
		).changes;
	}

	function reschedule() {
		const todo = some("todo");
		const opened = { ...todo, date: day };
		return reviseTodo(records, todo, opened, { ...opened, repeat: dice.pick(["daily", "weekly"]) });
	}

	function toggleDeleted() {
		const kind = dice.pick(["event", "subtask", "todo", "moneyRecord", "budgetCategory"]);
		const { id, deleted } = oneOf(records.all(kind));
		return { kind, id, fields: { deleted: !deleted } };
	}

	const edits = [
		() => create("category", { name: text() }),
		() => create("event", { categoryId: some("category").id, rrule: "daily" }),
		() => create("subtask", { eventId: some("event").id }),
		() => create("todo", { categoryId: some("category").id, repeat: "daily" }),
		() => create("budgetCategory", { name: text() }),
		() => create("moneyRecord", { categoryId: anyCategory(), budgetCategoryId: some("budgetCategory").id }),
		() => create("goal", { sharedCategoryId: anyCategory(), target: 600 }),
		() => update("profile", { displayName: text() }),
		() => update(dice.pick(["category", "budgetCategory", "goal"]), { name: text() }),
		() => update(dice.pick(["event", "subtask", "todo"]), { title: text() }),
		() => update("event", { title: text() }),
		() => update("event", { notes: text() }),
		() => update("event", eventTimesOf(hourOn(DAY, "Asia/Tokyo", dice.int(23)))),
		() => saveMoneyRecord(records, userId, some("moneyRecord").id, { amount: 1 + dice.int(9_999) }),
		() => update(dice.pick(["event", "todo"]), { categoryId: some("category").id }),
		() => update("moneyRecord", { categoryId: anyCategory() }),
		() => update("goal", { sharedCategoryId: anyCategory() }),
		toggleDeleted,
		() => revise(dice.pick(["one", "following", "all"])),
		() => deleteOccurrences(records, some("event"), day, dice.pick(["one", "following"])),
		reschedule,
		() => restoreOccurrence(records, some("event").id, day),
		() => subtaskTick(records, some("subtask").id, true, tick),
		() => todoTick(records, some("todo").id, tick),
		() => setLimit(records.all("budgetCategory")[0].id, "2027-01", "JPY", dice.int(9_999)),
		() => reorderList(userId, "categories", [some("category")]),
		() => deposit(transfer()),
		() => deposit(transfer()),
		() =>
			takeOut(
				{ ...transfer(), goalId: some("contribution").goalId },
				{ to: "goal", goalId: some("goal").id },
			),
		() => undoContribution(records, oneOf(standingEntries(records.all("contribution")))),
		() =>
			recordPurchase(records, userId, some("goal"), {
				amount: 300,
				localDate: day,
				budgetCategoryId: some("budgetCategory").id,
			}),
		() =>
			dice.chance(0.5)
				? deleteGoal(records, userId, some("goal"), day, { to: "leftover" })
				: dissolveCategory(records, userId, some("category").id, null),
	];

	try {
		return [dice.pick(edits)()].flat();
	} catch (error) {
		if (error instanceof NothingToEdit) return [];
		throw error;
	}
}

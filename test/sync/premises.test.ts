import {
	deleteMoneyRecord,
	deleteOccurrences,
	dissolveCategory,
	draftOf,
	leftoverIn,
	movedTo,
	newId,
	occurrencesBetween,
	recordPurchase,
	refilableEdit,
	refusedItems,
	reviseEvent,
	reviseTodo,
	savedIn,
	saveMoneyRecord,
	stopTodoFrom,
	subtaskTick,
	takeOut,
	todoSchedule,
	todoTick,
	undoContribution,
} from "@dayjar/domain";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { registerCouple } from "../support/ApiUser";
import { backendForSuite } from "../support/onEachStore";
import { syncInTurn, TestDevice, unreachable } from "../support/TestDevice";

// On PostgreSQL, because a digest must survive the trip through its columns.
const backend = backendForSuite("postgres");
let owner, member, family, a: TestDevice, b: TestDevice;

beforeEach(async () => {
	({ owner, member, family } = await registerCouple(backend));
	[a, b] = [await TestDevice.signedIn(backend, owner), await TestDevice.signedIn(backend, member)];
	return () => Promise.all([a.close(), b.close()]);
});

const on = (date) => `2027-01-${String(date).padStart(2, "0")}`;
const asDates = (days) => days.map((day) => Number(day.slice(8))).sort((one, other) => one - other);

/** The second plan is made later, by a device that has not heard of the first. Gives whether it was refused. */
async function race(first, second, other = b) {
	await syncInTurn(a, other);
	await a.commit(first);
	backend.clock.ahead += 1_000;
	await other.commit(second);
	await syncInTurn(a, other, a);
	expect(a.unsent).toEqual([]);
	return other.unsent.some(({ refusal }) => refusal === "changedMeanwhile");
}

describe("a repeating event", () => {
	const VIEW = { from: on(7), to: on(12), timeZone: "Asia/Tokyo" };
	const ALL = [7, 8, 9, 10, 11, 12];
	let eventId, subtaskId;

	const remove = (scope, date) => (records) =>
		deleteOccurrences(records, records.get("event", eventId), on(date), scope);
	const revise = (scope, date, change, id?) => (records) => {
		const event = records.get("event", id ?? eventId);
		const opened = draftOf(records, event, on(date), VIEW.timeZone);
		const edited = { ...opened, ...change(opened) };
		return reviseEvent(records, { event, occurrenceDate: on(date), opened, edited }, scope, 0).changes;
	};
	const retime = (scope, date) =>
		revise(scope, date, ({ times }) => ({ times: movedTo(times, { day: on(date), minutes: 1_000 + date }) }));
	const split = (date) => retime("following", date);
	const rename = (date, id?) => revise("all", date, () => ({ title: "Seminar" }), id);
	const extend = revise("all", 8, ({ rule }) => ({ rule: { ...rule, repeatUntil: "2027-02-28" } }));
	const addSubtask = () => [{ kind: "subtask", id: newId(), fields: { eventId, title: "Bring a pen" } }];
	const tick = (date) => (records) => [
		subtaskTick(records, subtaskId, true, { date: on(date), done: true, now: 0 }),
	];

	const datesOn = ({ records }) =>
		asDates(
			records
				.all("event")
				.flatMap((event) => occurrencesBetween(event, records.childrenOf("eventException", event.id), VIEW))
				.map(({ firstDay }) => firstDay),
		);

	beforeEach(async () => {
		eventId = await a.add("event", { categoryId: family, rrule: "daily", repeatUntil: on(31) });
		subtaskId = await a.add("subtask", { eventId });
		await a.commit(retime("one", 12));
		await a.commit(tick(12));
	});

	test.each([
		["a split", "a new hour for all", split(10), retime("all", 8), ALL, false],
		["a split", "the same split", split(10), split(10), ALL, true],
		["a split", "an earlier split", split(11), split(9), ALL, true],
		["a split", "a later skip", split(9), remove("one", 11), ALL, true],
		["a split", "a later tick", split(9), tick(11), ALL, true],
		["a split", "a later cut", split(9), remove("following", 11), ALL, true],
		["a split", "a later ending", split(9), extend, ALL, true],
		["a skip", "an earlier split", remove("one", 11), split(9), [7, 8, 9, 10, 12], true],
		["a skip", "a later split", remove("one", 8), split(10), [7, 9, 10, 11, 12], false],
		["skipping a changed date", "a split", remove("one", 12), split(9), [7, 8, 9, 10, 11], true],
		["a tick", "an earlier split", tick(11), split(9), ALL, true],
		["a tick", "a later split", tick(8), split(9), ALL, false],
		["a new title", "a split", rename(8), split(9), ALL, true],
		["a new subtask", "a split", addSubtask, split(9), ALL, true],
		["a new title", "a cut", rename(8), remove("following", 10), [7, 8, 9], false],
		["a cut", "a new hour for all", remove("following", 10), retime("all", 8), [7, 8, 9], false],
		["deleting all", "a split", remove("all", 7), split(10), [], true],
	])("after %s, %s doubles, revives and loses nothing", async (_, __, first, second, dates, refused) => {
		expect(await race(first, second)).toBe(refused);
		expect([datesOn(a), datesOn(b)]).toEqual([dates, dates]);
	});

	test("the Undo of a refused cut does not take a split back", async () => {
		await syncInTurn(a, b);
		await a.commit(split(9));
		backend.clock.ahead += 1_000;
		await b.commit(await b.commit(remove("following", 11)));
		await syncInTurn(a, b);
		expect(datesOn(b)).toEqual(ALL);
	});

	test("a refused split cannot be refiled, even once its new half was edited", async () => {
		await syncInTurn(a, b);
		await a.commit(split(9));
		await b.commit(split(11));
		await b.commit(rename(11, b.records.all("event").find(({ id }) => id !== eventId).id));
		await syncInTurn(a, b);
		expect(refusedItems(b.unsent).map((item) => refilableEdit(item, member.id))).toEqual([undefined]);
	});

	test("a split that ends before a ticked date leaves that tick behind", async () => {
		await a.commit(revise("following", 9, ({ rule }) => ({ rule: { ...rule, repeatUntil: on(10) } })));
		await a.sync();
		expect([datesOn(a), a.unsent]).toEqual([[7, 8, 9, 10], []]);
	});

	test("a split whose reply is lost is not taken for a conflict with itself", async () => {
		await a.commit(remove("one", 11));
		await a.commit(split(10));
		a.network = (_, send) => send().then(unreachable);
		await expect(a.sync()).rejects.toThrow("unreachable");
		a.reconnect();
		await a.sync();
		expect([datesOn(a), a.unsent]).toEqual([[7, 8, 9, 10, 12], []]);
	});
});

describe("a weekly to-do", () => {
	let todoId;
	beforeEach(async () => void (todoId = await a.add("todo", { categoryId: family, repeat: "weekly" })));

	function toFridays(records) {
		const opened = { ...records.get("todo", todoId), date: on(14) };
		return reviseTodo(records, records.get("todo", todoId), opened, { ...opened, date: on(15) });
	}
	const stop = (records) => [stopTodoFrom(records.get("todo", todoId), on(28))];
	const tick = (records) => [todoTick(records, todoId, { date: on(14), done: true, now: 0 })];

	test.each([
		["rescheduled twice", toFridays, toFridays, [7, 15, 22, 29]],
		["rescheduled, then stopped later", toFridays, stop, [7, 15, 22, 29]],
		["ticked, then rescheduled", tick, toFridays, [7, 14, 21, 28]],
	])("%s falls on each day once", async (_, first, second, dates) => {
		expect(await race(first, second)).toBe(true);
		const days = b.records
			.all("todo")
			.flatMap((todo) => todoSchedule(todo).between({ from: on(1), to: on(31) }));
		expect(asDates(days)).toEqual(dates);
	});
});

describe("a goal's money, on two devices of one user", () => {
	let tablet: TestDevice, goalId, expenseId;
	const saved = () => savedIn(a.records.childrenOf("contribution", goalId));

	beforeEach(async () => {
		tablet = await TestDevice.signedIn(backend, owner);
		onTestFinished(() => tablet.close());
		goalId = await a.add("goal");
		await a.add("contribution", { goalId, amount: 9_000 });
	});

	const refund = (records) => deleteMoneyRecord(records, expenseId);
	const correct = (fields) => (records) => saveMoneyRecord(records, owner.id, expenseId, fields);
	const toFebruary = correct({ localDate: "2027-02-01" });

	test.each([
		["deleted and moved", refund, toFebruary, 9_000],
		["moved and deleted", toFebruary, refund, 6_000],
		["moved twice", toFebruary, toFebruary, 6_000],
		["corrected and moved", correct({ amount: 2_000 }), toFebruary, 7_000],
		["deleted twice", refund, refund, 9_000],
	])("pays once for a purchase that is %s", async (_, first, second, left) => {
		const purchase = { amount: 3_000, localDate: on(7), budgetCategoryId: owner.budgets.Groceries };
		await a.commit((records) => recordPurchase(records, owner.id, records.get("goal", goalId), purchase));
		expenseId = a.records.all("moneyRecord")[0].id;
		await race(first, second, tablet);

		const purse = { userId: owner.id, currency: "JPY" };
		const leftovers = ["2027-01", "2027-02"].map((month) => leftoverIn(a.records, month, purse).leftover);
		expect([saved(), ...leftovers]).toEqual([left, 0, 0]);
	});

	test("is not entered again by taking back an Undo that was refused", async () => {
		await syncInTurn(a, tablet);
		await a.commit(takeOut({ goalId, amount: 500, currency: "JPY", localDate: on(7) }, { to: "outside" }));
		const [deposit] = tablet.records.all("contribution");
		await tablet.commit(await tablet.commit(undoContribution(tablet.records, deposit)));
		await syncInTurn(a, tablet, a);
		expect(saved()).toBe(8_500);
	});
});

test("a category whose items were to be kept is not deleted over one that a member added meanwhile", async () => {
	await b.add("todo", { categoryId: family });
	await a.add("event", { categoryId: family });
	const moveTo = await a.add("category");
	await a.commit((records) => dissolveCategory(records, owner.id, family, moveTo), { atomic: false });
	await syncInTurn(b, a);

	expect(a.records.get("category", family).deleted).toBe(false);
	expect(a.unsent).toMatchObject([{ kind: "category", refusal: "changedMeanwhile" }]);
});

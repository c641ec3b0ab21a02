import { beforeEach, describe, expect, test } from "vitest";
import {
	allocate,
	deleteGoal,
	deleteMoneyRecord,
	deposit,
	leftoverIn,
	recordPurchase,
	savedIn,
	saveMoneyRecord,
	takeBack,
	takeOut,
	undoContribution,
} from "..";
import { Notebook } from "../../test/support/Notebook";
import { DAY } from "../../test/support/samples";

let book, records, purse, laptop, trip;

const leftover = (month = "2027-01") => leftoverIn(records, month, purse);
const saved = (goal) => savedIn(records.childrenOf("contribution", goal.id));
const give = (shares, day = DAY) => book.commit(allocate(records, purse, "2027-01", shares, day));
const transfer = (goal, amount, localDate = DAY) => ({ goalId: goal.id, amount, currency: "JPY", localDate });
const undoLatest = () => book.commit(undoContribution(records, records.all("contribution").at(-1)));

beforeEach(() => {
	book = new Notebook();
	({ records, purse } = book);
	book.add("moneyRecord", { type: "income", amount: 10_000 });
	book.add("moneyRecord", { amount: 7_000 });
	[laptop, trip] = [book.add("goal"), book.add("goal", { name: "Trip" })];
});

test("an allocation cannot pass the leftover, but a plain deposit can", () => {
	give({ [laptop.id]: 2_000 });
	expect(() => give({ [laptop.id]: 1_500 })).toThrow("pastLeftover");
	book.commit(deposit(transfer(laptop, 1_500)));
	expect([saved(laptop), leftover().leftover]).toEqual([3_500, 1_000]);
});

test("an allocation counts against the month it came from, whatever its date", () => {
	give({ [laptop.id]: 2_000 }, "2027-03-01");
	expect([leftover().leftover, leftover("2027-03").leftover]).toEqual([1_000, 0]);
});

test("undoing one part of an allocation undoes all of it, and undoing twice counts once", () => {
	const { undo } = give({ [laptop.id]: 2_000, [trip.id]: 500 });
	undoLatest();
	expect(book.commit(undo).edits).toEqual([]);
	expect([saved(laptop), saved(trip), leftover().leftover]).toEqual([0, 0, 3_000]);
});

test("a late expense shows as over-allocation, which can be taken back even after the money has moved on", () => {
	give({ [laptop.id]: 3_000 });
	book.add("moneyRecord", { amount: 500 });
	expect([saved(laptop), leftover().overAllocated]).toEqual([3_000, 500]);

	book.commit(takeOut(transfer(laptop, 2_800), { to: "goal", goalId: trip.id }));
	book.commit(takeBack(records, purse, "2027-01", DAY));
	expect([saved(laptop), saved(trip), leftover().leftover]).toEqual([0, 2_500, 0]);
});

test("nothing takes a balance below zero, not even an undo", () => {
	const { undo } = give({ [laptop.id]: 2_000 });
	expect(() => book.commit(takeOut(transfer(laptop, 2_001), { to: "outside" }))).toThrow("overdrawn");
	book.commit(takeOut(transfer(laptop, 1), { to: "leftover" }));
	expect(() => book.commit(undo)).toThrow("overdrawn");
	expect(leftover().leftover).toBe(1_001);
});

test("a purchase charges the leftover only with what the savings do not cover, and can be undone whole", () => {
	give({ [laptop.id]: 3_000 });
	book.commit(
		recordPurchase(records, purse.userId, laptop, {
			amount: 3_400,
			budgetCategoryId: book.budgetId,
			localDate: "2027-02-10",
		}),
	);
	expect(leftover("2027-02")).toMatchObject({ expense: 3_400, leftover: -400 });
	expect(records.get("goal", laptop.id)).toMatchObject({ status: "archived", boughtOn: "2027-02-10" });

	undoLatest();
	expect(leftover("2027-02")).toMatchObject({ expense: 0, leftover: 0 });
	expect([saved(laptop), records.get("goal", laptop.id).status]).toEqual([3_000, "active"]);
});

test("deleting a purchase's expense returns the savings, and Undo spends them again", () => {
	give({ [laptop.id]: 3_000 });
	book.commit(
		recordPurchase(records, purse.userId, laptop, {
			amount: 3_000,
			budgetCategoryId: book.budgetId,
			localDate: DAY,
		}),
	);
	const deleteExpense = () => book.commit(deleteMoneyRecord(records, records.all("moneyRecord").at(-1).id));

	book.commit(deleteExpense().undo);
	expect([saved(laptop), leftover().leftover]).toEqual([0, 0]);
	deleteExpense();
	expect([saved(laptop), leftover().leftover]).toEqual([3_000, 0]);
	expect(records.get("goal", laptop.id).boughtOn).toBeNull();
});

test("a purchase from one goal does not hide an over-allocation to another", () => {
	give({ [laptop.id]: 3_000 });
	book.add("moneyRecord", { amount: 500 });
	book.commit(deposit(transfer(trip, 9_000)));
	book.commit(
		recordPurchase(records, purse.userId, trip, {
			amount: 9_000,
			budgetCategoryId: book.budgetId,
			localDate: DAY,
		}),
	);
	expect(leftover()).toMatchObject({
		allocated: 3_000,
		fromGoals: 9_000,
		leftover: -500,
		overAllocated: 500,
	});
});

describe("correcting a purchase of 2,500 from savings of 3,000", () => {
	function correct(fields) {
		give({ [laptop.id]: 3_000 });
		const purchase = { amount: 2_500, budgetCategoryId: book.budgetId, localDate: "2027-03-01" };
		book.commit(recordPurchase(records, purse.userId, laptop, purchase));
		book.commit(saveMoneyRecord(records, purse.userId, records.all("moneyRecord").at(-1).id, fields));
		return {
			february: leftover("2027-02").leftover,
			march: leftover("2027-03").leftover,
			saved: saved(laptop),
		};
	}

	test.each([
		[{ localDate: "2027-02-28" }, { february: 0, march: 0, saved: 500 }],
		[{ amount: 2_000 }, { february: 0, march: 0, saved: 1_000 }],
		[{ amount: 3_200 }, { february: 0, march: -200, saved: 0 }],
	])("to %o takes the savings along", (fields, expected) => {
		expect(correct(fields)).toEqual(expected);
	});

	test("into income is refused", () => {
		expect(() => correct({ type: "income" })).toThrow("invalid");
	});
});

test("deleting a goal hands its money on and leaves past months as they were", () => {
	give({ [laptop.id]: 3_000 });
	const { undo } = book.commit(deleteGoal(records, purse.userId, laptop, "2027-03-05", { to: "leftover" }));
	expect([leftover().leftover, leftover("2027-03").leftover]).toEqual([0, 3_000]);
	book.commit(undo);
	expect([saved(laptop), leftover("2027-03").leftover, records.get("goal", laptop.id).deleted]).toEqual([
		3_000,
		0,
		false,
	]);
});

test("a balance larger than the largest amount still moves whole", () => {
	book.commit([...deposit(transfer(laptop, 99_999_999)), ...deposit(transfer(laptop, 5))]);
	book.commit(deleteGoal(records, purse.userId, laptop, DAY, { to: "goal", goalId: trip.id }));
	expect([saved(laptop), saved(trip)]).toEqual([0, 100_000_004]);
});

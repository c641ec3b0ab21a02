import { compareCodes, groupBy } from "../collections";
import { changedNames, type Change } from "../edits/changes";
import { EditRefused } from "../edits/refusals";
import { newId } from "../ids";
import { LIMITS } from "../limits";
import { summarize } from "../money/summary";
import { leftoverOf, type Leftover, type Purse } from "../money/totals";
import type { RecordSet } from "../records/RecordSet";
import type { Contribution, FieldsOf, Goal } from "../records/types";
import { monthOf, type Day, type Month } from "../time/days";
import { balanceOf, reversalOf, savedIn } from "./balances";
import { standingEntries } from "./history";
import { totalOf, type Shares } from "./splits";

export type Transfer = Pick<Contribution, "goalId" | "amount" | "currency" | "localDate">;

/** A balance can outgrow the largest single amount, and then moves in several entries. */
function entries({ amount, ...fields }: Transfer & Partial<FieldsOf<"contribution">>): Change[] {
	if (amount === 0) return [];
	const part = Math.sign(amount) * Math.min(Math.abs(amount), LIMITS.amount);
	return [
		{ kind: "contribution", id: newId(), fields: { ...fields, amount: part } },
		...entries({ ...fields, amount: amount - part }),
	];
}

export function leftoverIn(records: RecordSet, month: Month, purse: Purse): Leftover {
	const ofMonth = records.all("moneyRecord").filter(({ localDate }) => localDate.startsWith(month));
	return leftoverOf(month, summarize(ofMonth, purse), records.all("contribution"), purse);
}

/** Money from outside the monthly figures, so no leftover changes. */
export const deposit = (transfer: Transfer): Change[] => entries(transfer);

export function allocate(
	records: RecordSet,
	purse: Purse,
	month: Month,
	shares: Shares,
	localDate: Day,
): Change[] {
	if (totalOf(shares) > leftoverIn(records, month, purse).leftover) throw new EditRefused("pastLeftover");
	const common = { currency: purse.currency, localDate, fromLeftoverMonth: month, batchId: newId() };
	return Object.entries(shares).flatMap(([goalId, amount]) => entries({ ...common, goalId, amount }));
}

/** Where money that leaves a goal goes. */
export type Destination = { to: "leftover" } | { to: "outside" } | { to: "goal"; goalId: string };

export function takeOut(transfer: Transfer, destination: Destination): Change[] {
	const out = { ...transfer, amount: -transfer.amount, batchId: newId() };
	switch (destination.to) {
		case "outside":
			return entries(out);
		case "leftover":
			return entries({ ...out, fromLeftoverMonth: monthOf(transfer.localDate) });
		case "goal":
			return [
				...entries({ ...out, purpose: "move" }),
				...entries({ ...out, purpose: "move", goalId: destination.goalId, amount: transfer.amount }),
			];
	}
}

/** Covers a month's over-allocation: first from what it gave to each goal, the latest first, then from any balance. */
export function takeBack(records: RecordSet, purse: Purse, month: Month, localDate: Day): Change[] {
	const own = records
		.all("contribution")
		.filter(({ userId, currency }) => userId === purse.userId && currency === purse.currency)
		.sort((a, b) => compareCodes(b.id, a.id));
	const goals = Array.from(groupBy(own, ({ goalId }) => goalId)).map(([goalId, ofGoal]) => ({
		goalId,
		balance: savedIn(ofGoal),
		given: savedIn(ofGoal.filter(({ fromLeftoverMonth }) => fromLeftoverMonth === month)),
		taken: 0,
	}));

	let owed = leftoverIn(records, month, purse).overAllocated;
	for (const cap of ["given", "balance"] as const) {
		for (const goal of goals) {
			const amount = Math.max(0, Math.min(owed, goal[cap], goal.balance - goal.taken));
			goal.taken += amount;
			owed -= amount;
		}
	}

	const common = { currency: purse.currency, localDate, fromLeftoverMonth: month, batchId: newId() };
	return goals.flatMap(({ goalId, taken }) => entries({ ...common, goalId, amount: -taken }));
}

export const markBought = ({ id, boughtOn }: Goal, day: Day): Change => ({
	kind: "goal",
	id,
	fields: { status: "archived", boughtOn: boughtOn ?? day },
});

export const archiveGoal = (id: string): Change => ({ kind: "goal", id, fields: { status: "archived" } });

export const reopenGoal = (id: string): Change => ({
	kind: "goal",
	id,
	fields: { status: "active", boughtOn: null },
});

export type Purchase = Pick<FieldsOf<"moneyRecord">, "amount" | "budgetCategoryId" | "localDate">;

/** The savings return to the month of the expense, so the leftover pays only what they do not cover. */
export function recordPurchase(records: RecordSet, userId: string, goal: Goal, purchase: Purchase): Change[] {
	const { id: goalId, name, currency, sharedCategoryId } = goal;
	const { localDate } = purchase;
	const expenseId = newId();
	const fromSavings = Math.min(
		purchase.amount,
		balanceOf(userId, records.childrenOf("contribution", goalId)),
	);
	const expense = {
		...purchase,
		type: "expense",
		currency,
		note: name,
		fromSavings: fromSavings > 0,
		categoryId: sharedCategoryId,
	} as const;
	const spent = { goalId, currency, localDate, amount: -Math.max(0, fromSavings) };
	return [
		markBought(goal, localDate),
		{ kind: "moneyRecord", id: expenseId, fields: expense },
		...entries({ ...spent, fromLeftoverMonth: monthOf(localDate), purpose: "purchase", batchId: expenseId }),
	];
}

const paymentFor = (records: RecordSet, expenseId: string): Contribution | undefined =>
	records.get("moneyRecord", expenseId)?.fromSavings
		? standingEntries(records.all("contribution")).find(({ batchId }) => batchId === expenseId)
		: undefined;

/** When a purchase's expense changes its amount or its month, the savings that paid for it follow. */
export function saveMoneyRecord(
	records: RecordSet,
	userId: string,
	id: string,
	fields: Partial<FieldsOf<"moneyRecord">>,
): Change[] {
	const saved: Change = { kind: "moneyRecord", id, fields };
	const expense = records.get("moneyRecord", id);
	const payment = expense && (fields.amount ?? fields.localDate) && paymentFor(records, id);
	if (!payment || payment.userId !== userId) return [saved];

	const { amount, localDate } = { ...expense, ...fields };
	const available = balanceOf(userId, records.childrenOf("contribution", payment.goalId)) - payment.amount;
	const revised = { amount: -Math.min(amount, available), fromLeftoverMonth: monthOf(localDate) };
	if (changedNames("contribution", payment, revised).length === 0) return [saved];
	return [saved, reversalOf(payment), ...entries({ ...payment, ...revised, localDate, deleted: false })];
}

export function deleteGoal(
	records: RecordSet,
	userId: string,
	goal: Goal,
	day: Day,
	destination: Destination,
): Change[] {
	const amount = Math.max(0, balanceOf(userId, records.childrenOf("contribution", goal.id)));
	return [
		...takeOut({ goalId: goal.id, amount, currency: goal.currency, localDate: day }, destination),
		{ kind: "goal", id: goal.id, fields: { deleted: true } },
	];
}

/** Reverses an entry along with every other part of its allocation, move or purchase. */
export function undoContribution(records: RecordSet, entry: Contribution): Change[] {
	const { batchId, userId, purpose, goalId } = entry;
	const parts = batchId
		? records.all("contribution").filter((each) => each.batchId === batchId && each.userId === userId)
		: [entry];
	const changes: Change[] = parts.map(reversalOf);
	if (purpose !== "purchase" || !batchId) return changes;

	if (records.get("moneyRecord", batchId))
		changes.push({ kind: "moneyRecord", id: batchId, fields: { deleted: true } });
	const othersPaid = standingEntries(records.childrenOf("contribution", goalId)).some(
		(each) => each.purpose === "purchase" && each.batchId !== batchId,
	);
	if (records.get("goal", goalId) && !othersPaid) changes.push(reopenGoal(goalId));
	return changes;
}

/** Deleting a purchase's expense undoes the purchase, or its savings would turn up in the leftover. */
export function deleteMoneyRecord(records: RecordSet, id: string): Change[] {
	const payment = paymentFor(records, id);
	return payment
		? undoContribution(records, payment)
		: [{ kind: "moneyRecord", id, fields: { deleted: true } }];
}

import { balanceOf, holdsOthersMoney, reversalOf } from "../goals/balances";
import { budgetLimitId, exceptionId, isDerivedId, listOrderId, reversalId } from "../ids";
import { LIMITS } from "../limits";
import { fieldsClosedTo, parentKeyOf, traitsOf } from "../records/kinds";
import { isLive } from "../records/order";
import type { RecordSource } from "../records/RecordSet";
import type { RecordOf, WritableKind } from "../records/types";
import { endsBefore } from "../repeats/occurrences";
import { monthOf, type Day } from "../time/days";
import { canSee } from "./access";
import { changedNames } from "./changes";
import type { Refusal } from "./refusals";

export interface Attempt<K extends WritableKind = WritableKind> {
	source: RecordSource;
	userId: string;
	kind: K;
	before: RecordOf<K> | undefined;
	after: RecordOf<K>;
	changed: readonly string[];
}

type Rule<K extends WritableKind> = (attempt: Attempt<K>) => Refusal | undefined;

const unless = (allowed: boolean, refusal: Refusal): Refusal | undefined => (allowed ? undefined : refusal);

const claimsOwnId = (id: string, derived: string | null): Refusal | undefined =>
	unless(!isDerivedId(id) || id === derived, "invalid");

function checkParent({ source, userId, kind, after, changed }: Attempt): Refusal | undefined {
	const link = traitsOf(kind).parent;
	const parent = parentKeyOf(kind, after);
	if (!link || !parent || !changed.includes(link.field)) return undefined;
	if (!canSee(source, userId, parent)) return "noAccess";
	// Anything filed in a deleted category would vanish, so the user gets to refile it instead.
	return unless(
		!(parent.kind === "category" && source.get("category", parent.id)?.deleted),
		"categoryDeleted",
	);
}

function checkReversal({ source, userId, after }: Attempt<"contribution">): Refusal | undefined {
	if (after.reverses === null) return claimsOwnId(after.id, null);
	const original = source.get("contribution", after.reverses);
	if (original?.userId !== userId) return "noAccess";
	const mirrors = changedNames("contribution", after, reversalOf(original).fields).length === 0;
	return unless(mirrors && after.id === reversalId(original.id), "invalid");
}

function checkContribution(attempt: Attempt<"contribution">): Refusal | undefined {
	const { source, userId, after } = attempt;
	const isDeposit = after.amount > 0 && after.reverses === null;
	const entries = isDeposit ? [] : source.childrenOf("contribution", after.goalId);
	const earlier = entries.find((entry) => entry.userId === userId);
	return (
		// People keep their own money for good, so they can take it out of a goal that they no longer see.
		(earlier ? undefined : checkParent(attempt)) ??
		checkReversal(attempt) ??
		unless(after.currency === (earlier ?? source.get("goal", after.goalId))?.currency, "wrongCurrency") ??
		unless(balanceOf(userId, entries) + after.amount >= 0, "overdrawn")
	);
}

function checkSpendingCategory({ source, after, changed }: Attempt<"moneyRecord">): Refusal | undefined {
	if (!changed.includes("budgetCategoryId")) return undefined;
	return unless(source.get("budgetCategory", after.budgetCategoryId)?.ownerId === after.ownerId, "noAccess");
}

/** The savings that paid for a purchase have to change month with it, and only their owner can move them. */
function checkPurchaseMonth({ userId, before, after }: Attempt<"moneyRecord">): Refusal | undefined {
	const moved = before?.fromSavings && monthOf(before.localDate) !== monthOf(after.localDate);
	return unless(!moved || after.ownerId === userId, "ownerOnly");
}

/** An exception or a tick past the end of its series would show nowhere: it was split or cut short meanwhile. */
function checkSeriesReaches(
	source: RecordSource,
	eventId: string | undefined,
	date: Day,
): Refusal | undefined {
	const series = eventId && source.get("event", eventId);
	return unless(!series || !endsBefore(series, date), "changedMeanwhile");
}

function checkTodoReaches({ source, after }: Attempt<"todoCompletion">): Refusal | undefined {
	const { repeat, repeatUntil } = source.get("todo", after.todoId) ?? {};
	return unless(repeat === "none" || !repeatUntil || after.date <= repeatUntil, "changedMeanwhile");
}

function checkSubtaskCount({ source, after, changed }: Attempt<"subtask">): Refusal | undefined {
	if (after.deleted || !(changed.includes("eventId") || changed.includes("deleted"))) return undefined;
	const siblings = source.childrenOf("subtask", after.eventId).filter(isLive);
	return unless(siblings.length < LIMITS.subtasksPerEvent, "tooManySubtasks");
}

function checkGoal({ source, userId, after, changed }: Attempt<"goal">): Refusal | undefined {
	if (!(changed.includes("deleted") && after.deleted)) return undefined;
	return unless(!holdsOthersMoney(userId, source.childrenOf("contribution", after.id)), "holdsOthersMoney");
}

const RULES: { [K in WritableKind]: Rule<K>[] } = {
	profile: [({ userId, after }) => unless(after.id === userId, "noAccess")],
	listOrder: [({ after }) => unless(after.id === listOrderId(after.ownerId, after.list), "invalid")],
	category: [],
	event: [checkParent],
	eventException: [
		checkParent,
		({ source, after }) =>
			after.deleted ? undefined : checkSeriesReaches(source, after.eventId, after.occurrenceDate),
		({ after }) => claimsOwnId(after.id, exceptionId(after.eventId, after.occurrenceDate)),
	],
	subtask: [checkParent, checkSubtaskCount],
	subtaskCompletion: [
		checkParent,
		({ source, after }) =>
			checkSeriesReaches(source, source.get("subtask", after.subtaskId)?.eventId, after.date),
	],
	todo: [checkParent],
	todoCompletion: [checkParent, checkTodoReaches],
	budgetCategory: [],
	budgetLimit: [
		checkParent,
		({ after }) => claimsOwnId(after.id, budgetLimitId(after.budgetCategoryId, after.month, after.currency)),
	],
	moneyRecord: [
		({ after }) => unless(!after.fromSavings || after.type === "expense", "invalid"),
		checkPurchaseMonth,
		checkParent,
		checkSpendingCategory,
	],
	goal: [checkGoal, checkParent],
	contribution: [checkContribution],
};

/** Judges a well-formed edit by someone who sees the record, or is making it. */
export function refusalOf<K extends WritableKind>(attempt: Attempt<K>): Refusal | undefined {
	const { appendOnly, fixed = [] } = traitsOf(attempt.kind);
	if (attempt.before && (appendOnly ?? fixed.some((name) => attempt.changed.includes(name))))
		return "unchangeable";

	if (
		fieldsClosedTo(attempt.userId, attempt.kind, attempt.after).some((name) => attempt.changed.includes(name))
	)
		return "ownerOnly";

	for (const rule of RULES[attempt.kind]) {
		const refusal = rule(attempt);
		if (refusal) return refusal;
	}
	return undefined;
}

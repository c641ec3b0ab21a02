import {
	canSee,
	compareCodes,
	goalStatus,
	isLive,
	savedIn,
	type Kind,
	type RecordKey,
	type RecordOf,
} from "@dayjar/domain";
import { detachOnDeletion, reattachOnRevival } from "../sharing/detachment";
import { addMember } from "../sharing/members";
import type { Draft } from "./Draft";

interface Written<K extends Kind> {
	before: RecordOf<K> | undefined;
	after: RecordOf<K>;
}

function written<K extends Kind>(draft: Draft, kind: K): Written<K>[] {
	return draft.writtenRecords(kind).map((after) => ({ before: draft.stored.get(kind, after.id), after }));
}

async function followCategories(draft: Draft): Promise<void> {
	for (const { before, after } of written(draft, "category")) {
		if (!before) await addMember(draft, after, after.ownerId);
		if (before?.deleted && !after.deleted) await reattachOnRevival(draft, after.id);
		if (after.deleted && !before?.deleted) {
			await detachOnDeletion(draft, after.id);
			await draft.tables.invites.cancelOpen(after.id);
		}
	}
}

async function spreadDisplayNames(draft: Draft): Promise<void> {
	for (const { after } of written(draft, "profile")) {
		for (const { id } of await draft.load("membership", "userId", [after.id])) {
			draft.derive("membership", id, { displayName: after.displayName });
		}
	}
}

/** Members never see a spending category, so a shared record carries its name and emoji. */
async function labelSharedMoney(draft: Draft): Promise<void> {
	const renamed = written(draft, "budgetCategory")
		.filter(({ before, after }) => before && (before.name !== after.name || before.icon !== after.icon))
		.map(({ after }) => after.id);
	const records = [
		...draft.writtenRecords("moneyRecord"),
		...(await draft.load("moneyRecord", "budgetCategoryId", renamed)),
	].filter(({ categoryId, budgetName }) => categoryId ?? budgetName);

	await draft.load("budgetCategory", "id", [
		...new Set(records.map(({ budgetCategoryId }) => budgetCategoryId)),
	]);
	for (const { id, categoryId, budgetCategoryId } of records) {
		const budget = categoryId ? draft.get("budgetCategory", budgetCategoryId) : undefined;
		draft.derive("moneyRecord", id, { budgetName: budget?.name ?? null, budgetIcon: budget?.icon ?? null });
	}
}

async function mirrorLatestLimits(draft: Draft): Promise<void> {
	const budgetIds = [...new Set(draft.writtenRecords("budgetLimit").map((limit) => limit.budgetCategoryId))];
	await draft.load("budgetLimit", "budgetCategoryId", budgetIds);
	for (const id of budgetIds) {
		const [latest] = draft
			.childrenOf("budgetLimit", id)
			.filter(isLive)
			.sort((a, b) => compareCodes(b.month, a.month) || compareCodes(b.updatedAt, a.updatedAt));
		const mirrored = latest
			? { monthlyLimit: latest.amount, currency: latest.currency }
			: { monthlyLimit: null };
		draft.derive("budgetCategory", id, mirrored);
	}
}

async function settleGoalStatuses(draft: Draft): Promise<void> {
	const goalIds = new Set([
		...draft.writtenRecords("goal").map(({ id }) => id),
		...draft.writtenRecords("contribution").map(({ goalId }) => goalId),
	]);
	await draft.load("contribution", "goalId", [...goalIds]);
	for (const id of goalIds) {
		const goal = draft.get("goal", id);
		if (goal)
			draft.derive("goal", id, { status: goalStatus(goal, savedIn(draft.childrenOf("contribution", id))) });
	}
}

/** Someone who stops seeing a goal keeps their contributions, under the name that it had until now. */
async function nameLostGoals(draft: Draft): Promise<void> {
	const goals = draft.stored.all("goal");
	await draft.loadLineage(goals.map(({ id }) => ({ kind: "goal", id })));
	for (const goal of goals) {
		const key: RecordKey = { kind: "goal", id: goal.id };
		for (const { id, userId } of draft.childrenOf("contribution", goal.id)) {
			if (userId && !canSee(draft, userId, key) && canSee(draft.stored, userId, key)) {
				draft.derive("contribution", id, { goalName: goal.name, goalIcon: goal.icon });
			}
		}
	}
}

const CONSEQUENCES = [
	followCategories,
	spreadDisplayNames,
	labelSharedMoney,
	mirrorLatestLimits,
	settleGoalStatuses,
	nameLostGoals,
];

/** Brings the records and fields that only the server writes into line with the draft. */
export async function drawConsequences(draft: Draft): Promise<void> {
	for (const follow of CONSEQUENCES) await follow(draft);
}

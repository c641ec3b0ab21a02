import { compareCodes, groupBy } from "../collections";
import type { Contribution, Goal } from "../records/types";
import { daysApart, shiftDay, type Day } from "../time/days";
import { balanceOf, savedIn } from "./balances";
import type { GoalProgress } from "./progress";

export interface GoalEntry {
	contribution: Contribution;
	undone: boolean;
}

/** Newest first. An undo is not listed itself: it marks the entry that it reversed. */
export function historyOf(contributions: readonly Contribution[]): GoalEntry[] {
	const reversed = new Set(contributions.map(({ reverses }) => reverses));
	return contributions
		.filter(({ reverses }) => reverses === null)
		.sort((a, b) => compareCodes(b.localDate, a.localDate) || compareCodes(b.id, a.id))
		.map((contribution) => ({ contribution, undone: reversed.has(contribution.id) }));
}

/** The entries that still count, newest first. */
export const standingEntries = (contributions: readonly Contribution[]): Contribution[] =>
	historyOf(contributions).flatMap(({ contribution, undone }) => (undone ? [] : [contribution]));

/** Someone has bought the goal, and this user has savings in it but has not recorded their part. */
export function owesPurchaseRecord(
	goal: Goal,
	contributions: readonly Contribution[],
	userId: string,
): boolean {
	if (!goal.boughtOn || balanceOf(userId, contributions) <= 0) return false;
	const own = standingEntries(contributions).filter((entry) => entry.userId === userId);
	// Money saved after an earlier purchase belongs to a goal that was reopened and has been bought again.
	const latest = own
		.sort((a, b) => compareCodes(b.id, a.id))
		.find(({ amount, purpose }) => amount > 0 || purpose === "purchase");
	return latest?.purpose !== "purchase";
}

export interface StrandedBalance {
	goalId: string;
	name: string | null;
	icon: string | null;
	amount: number;
	currency: string;
}

/** A user's money in goals that were deleted or are no longer shared with them. `goals` includes deleted ones. */
export function strandedBalances(
	goals: readonly Goal[],
	contributions: readonly Contribution[],
	userId: string,
): StrandedBalance[] {
	const known = new Map(goals.map((goal) => [goal.id, goal]));
	const stranded = contributions.filter(
		(entry) => entry.userId === userId && (known.get(entry.goalId)?.deleted ?? true),
	);

	return Array.from(groupBy(stranded, ({ goalId }) => goalId)).flatMap(([goalId, entries]) => {
		const named = entries.find(({ goalName }) => goalName) ?? entries[0];
		const amount = savedIn(entries);
		if (!named || amount <= 0) return [];
		const { name = named.goalName, icon = named.goalIcon } = known.get(goalId) ?? {};
		return [{ goalId, name, icon, amount, currency: named.currency }];
	});
}

export interface SavingsPoint {
	day: Day;
	/** Absent for days still to come. */
	saved?: number;
	/** On the straight line from the start to the deadline, if there is one. */
	needed?: number;
}

/** Evenly spaced points from the day before the start to the deadline, or to today if that is later. */
export function savingsCurve(
	{ goal, startedOn, saved }: GoalProgress,
	contributions: readonly Contribution[],
	today: Day,
	most: number,
): SavingsPoint[] {
	const origin = shiftDay(startedOn < today ? startedOn : today, -1);
	const toDeadline = goal.deadline ? Math.max(1, daysApart(origin, goal.deadline)) : undefined;
	const span = Math.max(daysApart(origin, today), toDeadline ?? 0);
	const steps = Math.min(span, most - 1);
	const todayStep = Math.max(1, Math.round((daysApart(origin, today) * steps) / span));

	return Array.from({ length: steps + 1 }, (_, step): SavingsPoint => {
		const elapsed = Math.round((step * span) / steps);
		const day = step === todayStep ? today : shiftDay(origin, elapsed);
		const point: SavingsPoint = {
			day,
			needed: toDeadline && Math.ceil(goal.target * Math.min(1, elapsed / toDeadline)),
		};
		if (step < todayStep) point.saved = savedIn(contributions.filter(({ localDate }) => localDate <= day));
		if (step === todayStep) point.saved = saved;
		return point;
	});
}

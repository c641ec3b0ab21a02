import { groupBy } from "../collections";
import type { Contribution, Goal } from "../records/types";
import { monthOf, monthsApart, shiftMonth, type Day, type Month } from "../time/days";
import { dayAt } from "../time/zones";
import { goalStatus, savedIn } from "./balances";

const RECENT_MONTHS = 3;
const FORECAST_HORIZON_MONTHS = 50 * 12;

export interface DeadlinePace {
	standing: "onTrack" | "behind" | "overdue";
	/** Worked out from what was saved when the month began, so that paying it does not change it. */
	perMonth: number;
	/** What is still missing from this month's part. */
	dueNow: number;
}

export interface GoalProgress {
	goal: Goal;
	status: Goal["status"];
	saved: number;
	remaining: number;
	/** What has left the goal to pay for it. */
	spent: number;
	/** Rounded down, so 100 means reached. */
	percent: number;
	/** When the goal was made, or its first contribution's date if that is earlier. */
	startedOn: Day;
	/** What each contributor holds, largest first. The id is null for deleted accounts. */
	parts: { userId: string | null; amount: number }[];
	pace?: DeadlinePace;
	/** Without a deadline: when the recent pace would get there. */
	likelyMonth?: Month;
}

const savedSince = (month: Month, contributions: readonly Contribution[]): number =>
	savedIn(contributions.filter(({ localDate }) => monthOf(localDate) >= month));

function paceToward(
	deadline: Day,
	progress: GoalProgress,
	contributions: readonly Contribution[],
	today: Day,
): DeadlinePace {
	const { goal, saved, remaining, startedOn } = progress;
	if (today > deadline) return { standing: "overdue", perMonth: remaining, dueNow: remaining };

	const month = monthOf(today);
	const monthsLeft = monthsApart(month, monthOf(deadline)) + 1;
	// Money taken out this month is spread over the months left, not asked back at once.
	const paid = Math.max(0, savedSince(month, contributions));
	const perMonth = Math.ceil((remaining + paid) / monthsLeft);
	const dueNow = Math.max(0, perMonth - paid);

	// Whoever paid what was last asked is on track, whatever they missed before.
	const paidSinceLastMonth = savedSince(shiftMonth(month, -1), contributions);
	const keptUp = dueNow === 0 || paidSinceLastMonth >= (remaining + paidSinceLastMonth) / (monthsLeft + 1);
	const monthsPassed = Math.max(0, monthsApart(monthOf(startedOn), month));
	const expectedByNow = Math.floor((goal.target * monthsPassed) / (monthsPassed + monthsLeft));
	return { standing: keptUp || saved >= expectedByNow ? "onTrack" : "behind", perMonth, dueNow };
}

/** Money moved over from another goal says nothing about how fast someone saves. */
function forecast(
	{ remaining, startedOn }: GoalProgress,
	contributions: readonly Contribution[],
	month: Month,
): Month | undefined {
	const months = Math.min(RECENT_MONTHS, Math.max(1, monthsApart(monthOf(startedOn), month) + 1));
	const savings = contributions.filter(({ purpose }) => purpose === "saving");
	const recent = savedSince(shiftMonth(month, 1 - months), savings);
	const needed = Math.ceil((remaining * months) / recent);
	return recent > 0 && needed <= FORECAST_HORIZON_MONTHS ? shiftMonth(month, needed) : undefined;
}

export const percentOf = (saved: number, target: number): number =>
	Math.max(0, Math.min(100, Math.floor((saved * 100) / target)));

export function progressOf(
	goal: Goal,
	contributions: readonly Contribution[],
	today: Day,
	timeZone: string,
): GoalProgress {
	const saved = savedIn(contributions);
	const createdOn = dayAt(Date.parse(goal.createdAt), timeZone);
	const progress: GoalProgress = {
		goal,
		status: goalStatus(goal, saved),
		saved,
		remaining: Math.max(0, goal.target - saved),
		spent: -savedIn(contributions.filter(({ purpose }) => purpose === "purchase")),
		percent: percentOf(saved, goal.target),
		startedOn: contributions.reduce(
			(first, { localDate }) => (localDate < first ? localDate : first),
			createdOn,
		),
		parts: Array.from(groupBy(contributions, ({ userId }) => userId))
			.map(([userId, entries]) => ({ userId, amount: savedIn(entries) }))
			.filter(({ amount }) => amount > 0)
			.sort((a, b) => b.amount - a.amount),
	};
	if (progress.status !== "active") return progress;

	const month = monthOf(today);
	// An entry dated in a later month counts as saved, but says nothing of this month's pace.
	const soFar = contributions.filter(({ localDate }) => monthOf(localDate) <= month);
	return goal.deadline
		? { ...progress, pace: paceToward(goal.deadline, progress, soFar, today) }
		: { ...progress, likelyMonth: forecast(progress, soFar, month) };
}

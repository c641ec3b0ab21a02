import { groupBy, sumBy } from "../collections";
import { savedIn } from "../goals/balances";
import type { Contribution, MoneyRecord } from "../records/types";
import type { Month } from "../time/days";

/** Whose money is counted, and in what. Nothing is ever summed across currencies. */
export interface Purse {
	userId: string;
	currency: string;
}

export interface Totals {
	income: number;
	expense: number;
	net: number;
}

export interface Leftover extends Totals {
	month: Month;
	allocated: number;
	/** What goals gave to the month, as for a purchase. It is netted goal by goal, so it hides no allocation. */
	fromGoals: number;
	/** Negative when the month is overspent or over-allocated. */
	leftover: number;
	/** The part of a shortfall that went to goals, and so can be taken back. */
	overAllocated: number;
}

export const noTotals = (): Totals => ({ income: 0, expense: 0, net: 0 });

export const countsFor = ({ userId, currency }: Purse, record: MoneyRecord): boolean =>
	!record.deleted && record.ownerId === userId && record.currency === currency;

export function addTo(totals: Totals, { type, amount }: MoneyRecord): void {
	totals[type] += amount;
	totals.net += type === "income" ? amount : -amount;
}

/** Contributions count by the month that they were taken from, whatever their date. */
export function leftoverOf(
	month: Month,
	{ income, expense, net }: Totals,
	contributions: readonly Contribution[],
	purse: Purse,
): Leftover {
	const flagged = contributions.filter(
		({ userId, currency, fromLeftoverMonth }) =>
			userId === purse.userId && currency === purse.currency && fromLeftoverMonth === month,
	);
	const perGoal = Array.from(groupBy(flagged, ({ goalId }) => goalId).values(), savedIn);
	const allocated = sumBy(perGoal, (amount) => Math.max(0, amount));
	const fromGoals = sumBy(perGoal, (amount) => Math.max(0, -amount));
	const leftover = net - allocated + fromGoals;
	return {
		month,
		income,
		expense,
		net,
		allocated,
		fromGoals,
		leftover,
		overAllocated: Math.max(0, Math.min(allocated, -leftover)),
	};
}

export interface EarlierLeftover extends Pick<Leftover, "month" | "leftover" | "overAllocated"> {
	/** What the months since have fallen short by, which this money may already have covered. */
	deficitSince: number;
}

/** Takes the months from the current one backwards, and gives the earlier ones that hold money or gave too much. */
export function earlierLeftovers(newestFirst: readonly Leftover[]): EarlierLeftover[] {
	let deficitSince = 0;
	return newestFirst.flatMap(({ month, leftover, overAllocated }, index) => {
		deficitSince += Math.max(0, -leftover);
		const unsettled = leftover > 0 || overAllocated > 0;
		return index > 0 && unsettled ? [{ month, leftover, overAllocated, deficitSince }] : [];
	});
}

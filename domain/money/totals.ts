import { sumBy } from "../collections";
import type { Contribution, MoneyRecord } from "../records/types";
import type { Month } from "../time/days";

/** Whose money is counted, and in what. Nothing is ever summed across people or currencies. */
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
	allocated: number;
	/** Negative when the month is overspent or over-allocated. */
	leftover: number;
}

export const countsFor = ({ userId, currency }: Purse, record: MoneyRecord): boolean =>
	!record.deleted && record.ownerId === userId && record.currency === currency;

export function totalsOf(records: readonly MoneyRecord[], purse: Purse): Totals {
	const sums = { income: 0, expense: 0 };
	for (const record of records) if (countsFor(purse, record)) sums[record.type] += record.amount;
	return { ...sums, net: sums.income - sums.expense };
}

/** `records` are the month's. Contributions count by the month they were taken from, whatever their date. */
export function leftoverOf(
	month: Month,
	records: readonly MoneyRecord[],
	contributions: readonly Contribution[],
	purse: Purse,
): Leftover {
	const totals = totalsOf(records, purse);
	const allocated = sumBy(contributions, ({ userId, currency, fromLeftoverMonth, amount }) =>
		userId === purse.userId && currency === purse.currency && fromLeftoverMonth === month ? amount : 0,
	);
	return { ...totals, allocated, leftover: totals.net - allocated };
}

import { getOrCreate, groupBy } from "../collections";
import type { MoneyRecord } from "../records/types";
import { daysIn, monthRange, type Day, type Month } from "../time/days";
import { addTo, countsFor, noTotals, type Purse, type Totals } from "./totals";

export interface MonthSummary extends Totals {
	byDay: Map<Day, Totals>;
	byBudget: Map<string, Totals>;
	/** How many of the user's records are in each other currency, and so are not counted. */
	leftOut: Map<string, number>;
}

/** The one pass over a month's records behind the calendar's figures, the chart, the budgets and the leftover. */
export function summarize(records: readonly MoneyRecord[], purse: Purse): MonthSummary {
	const summary: MonthSummary = { ...noTotals(), byDay: new Map(), byBudget: new Map(), leftOut: new Map() };
	for (const record of records) {
		if (countsFor(purse, record)) {
			addTo(summary, record);
			addTo(getOrCreate(summary.byDay, record.localDate, noTotals), record);
			addTo(getOrCreate(summary.byBudget, record.budgetCategoryId, noTotals), record);
		} else if (!record.deleted && record.ownerId === purse.userId) {
			summary.leftOut.set(record.currency, (summary.leftOut.get(record.currency) ?? 0) + 1);
		}
	}
	return summary;
}

export interface BalancePoint {
	day: Day;
	balance: number;
}

/** The running balance. In the current month it stops at today, or at the last record if that is later. */
export function runningBalance(month: Month, { byDay }: MonthSummary, today: Day): BalancePoint[] {
	const { from, to } = monthRange(month);
	const last = today < from || today > to ? to : ([today, ...byDay.keys()].sort().at(-1) ?? to);
	let balance = 0;
	return daysIn({ from, to: last }).map((day) => ({ day, balance: (balance += byDay.get(day)?.net ?? 0) }));
}

export interface PurseRecords extends Purse, Totals {
	records: MoneyRecord[];
}

/** Records by whose they are and in what currency, each with its own totals. */
export function byPurse(records: readonly MoneyRecord[]): PurseRecords[] {
	const purses = new Map<string, PurseRecords>();
	for (const record of records) {
		if (record.deleted) continue;
		const { ownerId: userId, currency } = record;
		const purse = getOrCreate(purses, userId + currency, () => ({
			userId,
			currency,
			records: [],
			...noTotals(),
		}));
		purse.records.push(record);
		addTo(purse, record);
	}
	return Array.from(purses.values());
}

export interface CurrencyTotals extends Totals {
	currency: string;
	purses: PurseRecords[];
}

/** Everyone's money together, one total for each currency, with each person's part. */
export function byCurrency(records: readonly MoneyRecord[]): CurrencyTotals[] {
	return Array.from(
		groupBy(byPurse(records), ({ currency }) => currency),
		([currency, purses]) => {
			const totals = noTotals();
			for (const purse of purses) for (const record of purse.records) addTo(totals, record);
			return { ...totals, currency, purses };
		},
	);
}

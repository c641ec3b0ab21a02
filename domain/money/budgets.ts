import { compareCodes } from "../collections";
import type { Change } from "../edits/changes";
import { budgetLimitId } from "../ids";
import { LIMITS } from "../limits";
import type { BudgetCategory, BudgetLimit } from "../records/types";
import type { Month } from "../time/days";

export const SLIDER_STEP = 100;
const SLIDER_END_WITHOUT_HISTORY = 100_000;

/** The limit in force in a month: the latest set for it or before it. Null is no limit, which 0 is not. */
export function limitIn(
	month: Month,
	currency: string,
	budget: BudgetCategory,
	limits: readonly BudgetLimit[],
): number | null {
	if (limits.length === 0) return budget.currency === currency ? budget.monthlyLimit : null;
	const inForce = limits.filter(
		(limit) => !limit.deleted && limit.currency === currency && limit.month <= month,
	);
	return inForce.sort((a, b) => compareCodes(b.month, a.month))[0]?.amount ?? null;
}

export function setLimit(
	budgetCategoryId: string,
	month: Month,
	currency: string,
	amount: number | null,
): Change {
	const id = budgetLimitId(budgetCategoryId, month, currency);
	return { kind: "budgetLimit", id, fields: { budgetCategoryId, month, currency, amount, deleted: false } };
}

export type BudgetLevel = "unlimited" | "comfortable" | "watchful" | "tight" | "over";

export function budgetLevel(spent: number, limit: number | null): BudgetLevel {
	if (limit === null) return "unlimited";
	if (spent > limit) return "over";
	if (spent === 0 || spent * 10 < limit * 7) return "comfortable";
	return spent * 10 < limit * 9 ? "watchful" : "tight";
}

export function sliderEnd(spentLastMonth: number, spentThisMonth: number): number {
	const end =
		spentLastMonth > 0 ? 2 * spentLastMonth : Math.max(SLIDER_END_WITHOUT_HISTORY, 2 * spentThisMonth);
	return Math.min(Math.ceil(end / SLIDER_STEP), Math.floor(LIMITS.amount / SLIDER_STEP)) * SLIDER_STEP;
}

/** The roundest figure within a finger's reach, or else the nearest whole step. `step` is a power of ten. */
export function roundestWithin(value: number, reach: number, step: number): number {
	const nearest = (unit: number): number => Math.round(value / unit) * unit;
	for (let unit = LIMITS.amount + 1; unit > step; unit /= 10) {
		const round = [nearest(unit), nearest(unit / 2)].find((figure) => Math.abs(figure - value) <= reach);
		if (round !== undefined) return round;
	}
	return nearest(step);
}

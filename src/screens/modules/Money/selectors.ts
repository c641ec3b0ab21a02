import {
	bySortOrder,
	compareCodes,
	groupBy,
	limitIn,
	shiftMonth,
	type BudgetCategory,
	type Day,
	type MoneyRecord,
	type Month,
} from "@dayjar/domain";
import {
	derive,
	selectBudgetsById,
	selectCategories,
	selectCurrency,
	selectMoneyRecords,
	selectMonthSummary,
	selectUserId,
} from "../../../store/selectors";
import { shelf } from "../../../store/shelves";

export interface BudgetLine {
	budget: BudgetCategory;
	spent: number;
	spentLastMonth: number;
	limit: number | null;
}

export const selectBudgetLines = derive(
	[
		selectBudgetsById,
		({ records }) => records.budgetLimit,
		selectCurrency,
		selectMonthSummary,
		(state, month: Month) => selectMonthSummary(state, shiftMonth(month, -1)),
		(_, month: Month) => month,
	],
	(budgets, limits, currency, summary, previous, month): BudgetLine[] =>
		Array.from(budgets.values())
			.sort(bySortOrder)
			.map((budget) => ({
				budget,
				spent: summary.byBudget.get(budget.id)?.expense ?? 0,
				spentLastMonth: previous.byBudget.get(budget.id)?.expense ?? 0,
				limit: limitIn(month, currency, budget, shelf(limits, budget.id)),
			}))
			// An offline device can still file an expense under a deleted category, and the bars must add up.
			.filter(({ budget, spent }) => spent > 0 || (budget.type === "expense" && !budget.deleted)),
);

export const selectOwnRecords = derive([selectMoneyRecords, selectUserId], (records, userId) =>
	records.filter(({ ownerId }) => ownerId === userId),
);

/** The shared categories with money in the month. */
export const selectHouseholds = derive([selectCategories, selectMoneyRecords], (categories, all) => {
	const byCategory = groupBy(all, ({ categoryId }) => categoryId);
	return categories.flatMap((category) => {
		const records = byCategory.get(category.id);
		return category.isShared && records ? [{ category, records }] : [];
	});
});

export const newestFirst = (records: readonly MoneyRecord[]): MoneyRecord[] =>
	[...records].sort((a, b) => compareCodes(b.localDate, a.localDate) || compareCodes(b.id, a.id));

export const byDay = (records: readonly MoneyRecord[]): [Day, MoneyRecord[]][] =>
	Array.from(groupBy(records, ({ localDate }) => localDate));

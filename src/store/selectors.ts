import {
	bySortOrder,
	inUserOrder,
	isLive,
	leftoverOf,
	summarize,
	type Contribution,
	type Day,
	type Language,
	type MoneyRecord,
	type Month,
	type Purse,
} from "@dayjar/domain";
import { createSelector } from "@reduxjs/toolkit";
import { HOLIDAY_REGIONS, type HolidayRegion } from "../services/holidays";
import { ALWAYS, shelf } from "./shelves";
import type { AppState } from "./state";

export const derive = createSelector.withTypes<AppState>();

export const selectToday = ({ system }: AppState): Day => system.today;

export const selectTimeZone = ({ system }: AppState): string => system.timeZone;

export const selectLanguage = ({ devicePreferences, system }: AppState): Language =>
	devicePreferences.language ?? system.language;

export const selectWeekStart = ({ devicePreferences, system }: AppState): number =>
	devicePreferences.weekStart ?? system.weekStart;

export const selectHolidayRegion = ({ devicePreferences, system }: AppState): HolidayRegion | undefined =>
	devicePreferences.holidayRegion ?? HOLIDAY_REGIONS.find((region) => region === system.region);

export const selectIsOffline = ({ sync }: AppState): boolean => sync.trouble === "offline";

export const selectUserId = ({ account }: AppState): string => account.user?.id ?? "";

/** Until the first sync, the profile is known only from the sign-in. */
const profileOf = ({ records, account }: AppState): { displayName: string; currency: string } | null =>
	shelf(records.profile, ALWAYS)[0] ?? account.user;

export const selectDisplayName = (state: AppState): string => profileOf(state)?.displayName ?? "";

export const selectCurrency = (state: AppState): string =>
	profileOf(state)?.currency ?? state.system.currency;

export const selectPurse = derive([selectUserId, selectCurrency], (userId, currency): Purse => ({
	userId,
	currency,
}));

const byId = <Item extends { id: string }>(items: readonly Item[]): ReadonlyMap<string | null, Item> =>
	new Map(items.map((item) => [item.id, item]));

export const selectCategories = derive(
	[({ records }) => records.category, ({ records }) => shelf(records.listOrder, "categories")[0]],
	(categories, order) => inUserOrder(shelf(categories, ALWAYS).filter(isLive), order),
);

export const selectCategoriesById = derive([selectCategories], (categories) => byId(categories));

export const selectMemberNames = derive(
	[({ records }) => shelf(records.membership, ALWAYS)],
	(memberships): ReadonlyMap<string | null, string> =>
		new Map(memberships.map(({ userId, displayName }) => [userId, displayName])),
);

/** Includes deleted ones. */
export const selectBudgetsById = derive([({ records }) => shelf(records.budgetCategory, ALWAYS)], (all) =>
	byId(all),
);

export const selectBudgets = derive(
	[({ records }) => shelf(records.budgetCategory, ALWAYS), (_, type: MoneyRecord["type"]) => type],
	(budgets, type) => budgets.filter((budget) => isLive(budget) && budget.type === type).sort(bySortOrder),
);

/** Includes deleted ones. */
export const selectGoalsById = derive([({ records }) => shelf(records.goal, ALWAYS)], (goals) => byId(goals));

export const selectContributions = ({ records }: AppState): readonly Contribution[] =>
	shelf(records.contribution, ALWAYS);

/** Other members' shared records are among them. */
export const selectMoneyRecords = ({ records }: AppState, month: Month): readonly MoneyRecord[] =>
	shelf(records.moneyRecord, month);

export const selectMonthSummary = derive([selectMoneyRecords, selectPurse], summarize);

export const selectLeftover = derive(
	[(_, month: Month) => month, selectMonthSummary, selectContributions, selectPurse],
	leftoverOf,
);

import {
	earlierLeftovers,
	inUserOrder,
	isLive,
	leftoverOf,
	groupBy,
	monthOf,
	progressOf,
	strandedBalances,
	type GoalProgress,
} from "@dayjar/domain";
import { weakMapMemoize } from "@reduxjs/toolkit";
import {
	derive,
	selectContributions,
	selectMonthSummary,
	selectPurse,
	selectTimeZone,
	selectToday,
	selectUserId,
} from "../../../store/selectors";
import { ALWAYS, shelf } from "../../../store/shelves";
import type { AppState } from "../../../store/state";

/** A goal that did not change keeps its object, so its card does not render again. */
const rememberedProgressOf = weakMapMemoize(progressOf);

/** In the user's order of priority. */
export const selectGoals = derive(
	[
		({ records }) => shelf(records.goal, ALWAYS),
		({ records }) => shelf(records.listOrder, "goals")[0],
		({ records }) => records.contribution,
		selectToday,
		selectTimeZone,
	],
	(goals, order, contributions, today, timeZone) =>
		inUserOrder(goals.filter(isLive), order).map((goal) =>
			rememberedProgressOf(goal, shelf(contributions, goal.id), today, timeZone),
		),
);

export const selectGoal = (state: AppState, goalId: string): GoalProgress | undefined =>
	selectGoals(state).find(({ goal }) => goal.id === goalId);

/** The goals that money can be added or moved to. */
export const selectOpenGoals = derive([selectGoals], (goals) =>
	goals.filter(({ status }) => status !== "archived"),
);

export const selectAllocatableGoals = derive([selectGoals, selectPurse], (goals, { currency }) =>
	goals.filter(({ status, goal }) => status === "active" && goal.currency === currency),
);

export const selectStrandedBalances = derive(
	[({ records }) => shelf(records.goal, ALWAYS), selectContributions, selectUserId],
	strandedBalances,
);

export const selectEarlierLeftovers = derive(
	[
		({ records }) => records.moneyRecord,
		selectContributions,
		selectPurse,
		(state) => monthOf(selectToday(state)),
	],
	(money, contributions, purse, thisMonth) => {
		const drawn = groupBy(contributions, ({ fromLeftoverMonth }) => fromLeftoverMonth ?? thisMonth);
		const months = Array.from(new Set([thisMonth, ...Object.keys(money), ...drawn.keys()]));
		const newestFirst = months
			.filter((month) => month <= thisMonth)
			.sort()
			.reverse();
		const summarize = selectMonthSummary.memoizedResultFunc;
		return earlierLeftovers(
			newestFirst.map((month) =>
				leftoverOf(month, summarize(shelf(money, month), purse), drawn.get(month) ?? [], purse),
			),
		);
	},
);

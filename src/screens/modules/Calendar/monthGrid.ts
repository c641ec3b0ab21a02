import {
	daysIn,
	monthsIn,
	shiftDay,
	weekdayOf,
	type Category,
	type Day,
	type DayRange,
	type Month,
} from "@dayjar/domain";
import { derive, selectWeekStart } from "../../../store/selectors";
import type { AppState } from "../../../store/state";
import { DEVICE_LAYER } from "./layers";
import {
	selectDeadlines,
	selectDeviceOccurrences,
	selectHolidayLookup,
	selectOccurrences,
	selectScheduledTodos,
	selectShownCategories,
	selectShownMoney,
	selectShownSummary,
} from "./selectors";

export interface GridDay {
	day: Day;
	categories: Category[];
	hasDeviceEvents: boolean;
	holidays: string[];
	/** The names of the goals that are due. */
	deadlines: string[];
	/** Absent on a day without money of the user's own. */
	net: number | undefined;
}

/** Always six weeks, so that the page does not jump from month to month. */
const GRID_DAYS = 42;

const selectGridRange = derive(
	[selectWeekStart, (_, month: Month) => month],
	(weekStart, month): DayRange => {
		const from = shiftDay(`${month}-01`, -((weekdayOf(`${month}-01`) - weekStart + 7) % 7));
		return { from, to: shiftDay(from, GRID_DAYS - 1) };
	},
);

const overGrid =
	<Result>(select: (state: AppState, from: Day, to: Day) => Result) =>
	(state: AppState, month: Month): Result => {
		const { from, to } = selectGridRange(state, month);
		return select(state, from, to);
	};

/** A grid touches up to three months. */
const overGridMonths = <Result>(
	select: (state: AppState, month: Month) => Result,
): ((state: AppState, month: Month) => Result[]) =>
	derive(
		[0, 1, -1].map(
			(index) => (state: AppState, month: Month) =>
				select(state, monthsIn(selectGridRange(state, month)).at(index) ?? month),
		),
		(...results) => Array.from(new Set(results)) as Result[],
	);

/** For each day of the grid, the layers that have something on it. */
const selectMarks = derive(
	[
		selectGridRange,
		overGrid(selectOccurrences),
		overGrid(selectDeviceOccurrences),
		overGrid(selectScheduledTodos),
		overGridMonths(selectShownMoney),
	],
	(range, occurrences, fromDevice, todos, money) => {
		const days = daysIn(range);
		const marks = new Map(days.map((day) => [day, new Set<string | null>()]));
		function mark(layer: string | null, first: Day, last = first): void {
			for (const day of first === last ? [first] : days.filter((each) => each >= first && each <= last))
				marks.get(day)?.add(layer);
		}

		for (const { event, firstDay, lastDay } of occurrences) mark(event.categoryId, firstDay, lastDay);
		for (const { firstDay, lastDay } of fromDevice) mark(DEVICE_LAYER, firstDay, lastDay);
		for (const { todo, days: due } of todos) for (const day of due) mark(todo.categoryId, day);
		for (const { categoryId, localDate } of money.flat()) mark(categoryId, localDate);
		return marks;
	},
);

export const selectGrid = derive(
	[
		selectMarks,
		selectShownCategories,
		overGridMonths(selectShownSummary),
		selectHolidayLookup,
		selectDeadlines,
	],
	(marks, shown, summaries, holidaysOn, deadlines) =>
		Array.from(marks, ([day, layers]): GridDay => ({
			day,
			categories: Array.from(shown.values()).filter(({ id }) => layers.has(id)),
			hasDeviceEvents: layers.has(DEVICE_LAYER),
			holidays: holidaysOn(day),
			deadlines: deadlines.get(day)?.map(({ name }) => name) ?? [],
			net: summaries.map(({ byDay }) => byDay.get(day)).find(Boolean)?.net,
		})),
);

import {
	byPurse,
	bySortOrder,
	compareCodes,
	daysTouched,
	groupBy,
	latestCompletion,
	monthOf,
	monthsIn,
	occurrencesBetween,
	standingEntries,
	summarize,
	todoSchedule,
	type CalendarEvent,
	type Category,
	type Day,
	type Occurrence,
	type Todo,
	type TodoCompletion,
} from "@dayjar/domain";
import { holidayNames } from "../../../services/holidays";
import { spanOfDeviceEvent } from "../../../store/DeviceCalendarMirror";
import {
	derive,
	selectCategories,
	selectContributions,
	selectHolidayRegion,
	selectLanguage,
	selectMoneyRecords,
	selectPurse,
	selectTimeZone,
} from "../../../store/selectors";
import { ALWAYS, shelf, type Shelves } from "../../../store/shelves";
import type { AppState } from "../../../store/state";
import { DEVICE_LAYER, HOLIDAYS_LAYER } from "./layers";

export type Timed = Pick<Occurrence, "title" | "allDay" | "startAt" | "endAt" | "firstDay" | "lastDay">;

export interface DeviceOccurrence extends Timed {
	key: string;
	sourceCalendarId: string;
}

export type DayEvent = Occurrence<CalendarEvent> | DeviceOccurrence;

export interface DayTodo {
	todo: Todo;
	category: Category;
	completion: TodoCompletion | undefined;
}

const firstDay = (_: AppState, from: Day): Day => from;
const lastDay = (_: AppState, from: Day, to: Day = from): Day => to;

function shelvedAround<Item>(shelves: Shelves<Item>, from: Day, to: Day): Item[] {
	return Array.from(new Set([ALWAYS, ...monthsIn({ from, to })].flatMap((name) => shelf(shelves, name))));
}

const selectHiddenLayers = ({ userPreferences }: AppState): readonly (string | null)[] =>
	userPreferences.hiddenLayers;

/** In the user's order. */
export const selectShownCategories = derive(
	[selectCategories, selectHiddenLayers],
	(categories, hidden) =>
		new Map(categories.filter(({ id }) => !hidden.includes(id)).map((each) => [each.id, each])),
);

export const selectOccurrences = derive(
	[
		({ records }) => records.event,
		({ records }) => records.eventException,
		selectTimeZone,
		firstDay,
		lastDay,
	],
	(events, exceptions, timeZone, from, to) =>
		shelvedAround(events, from, to).flatMap((event) =>
			occurrencesBetween(event, shelf(exceptions, event.id), { from, to, timeZone }),
		),
);

export const selectScheduledTodos = derive(
	[({ records }) => records.todo, firstDay, lastDay],
	(todos, from, to) =>
		shelvedAround(todos, from, to)
			.map((todo) => ({ todo, days: todoSchedule(todo).between({ from, to }) }))
			.filter(({ days }) => days.length > 0),
);

export const selectDeviceOccurrences = derive(
	[({ deviceCalendar }) => deviceCalendar.events, selectHiddenLayers, selectTimeZone, firstDay, lastDay],
	(byMonth, hidden, timeZone, from, to) => {
		const found = new Map<string, DeviceOccurrence>();
		const months = hidden.includes(DEVICE_LAYER) ? [] : monthsIn({ from, to });
		for (const event of months.flatMap((month) => byMonth[month] ?? [])) {
			const span = spanOfDeviceEvent(event);
			const days = daysTouched(span, timeZone);
			// The occurrences of a repeat share one id.
			const key = `${event.sourceCalendarId} ${event.sourceEventId} ${event.startAt}`;
			if (days.from <= to && days.to >= from)
				found.set(key, { ...event, ...span, key, firstDay: days.from, lastDay: days.to });
		}
		return Array.from(found.values());
	},
);

export const selectHolidayLookup = derive(
	[
		selectHolidayRegion,
		selectLanguage,
		selectHiddenLayers,
		({ devicePreferences }) => devicePreferences.showHolidays,
	],
	(region, language, hidden, shown) =>
		(day: Day): string[] =>
			region && shown && !hidden.includes(HOLIDAYS_LAYER) ? holidayNames(region, day, language) : [],
);

/** Takes a month. */
export const selectShownMoney = derive([selectMoneyRecords, selectHiddenLayers], (records, hidden) =>
	records.filter(({ categoryId }) => !hidden.includes(categoryId)),
);

export const selectShownSummary = derive([selectShownMoney, selectPurse], summarize);

export const selectDeadlines = derive(
	[({ records }) => shelf(records.goal, ALWAYS), selectHiddenLayers],
	(goals, hidden) =>
		groupBy(
			goals.filter(
				({ deleted, status, sharedCategoryId }) =>
					!deleted && status !== "archived" && !hidden.includes(sharedCategoryId),
			),
			({ deadline }) => deadline,
		),
);

export const selectDayEvents = derive(
	[selectOccurrences, selectDeviceOccurrences, selectShownCategories],
	(own, fromDevice, shown): DayEvent[] =>
		[...own.filter(({ event }) => shown.has(event.categoryId)), ...fromDevice].sort(
			(a, b) =>
				Number(b.allDay) - Number(a.allDay) || a.startAt - b.startAt || compareCodes(a.title, b.title),
		),
);

export const selectDayTodos = derive(
	[
		selectScheduledTodos,
		({ records }, day: Day) => shelf(records.todoCompletion, day),
		selectShownCategories,
		firstDay,
	],
	(scheduled, completions, shown, day) => {
		const byTodo = groupBy(completions, ({ todoId }) => todoId);
		const todos = scheduled.map(({ todo }) => todo).sort(bySortOrder);
		return todos.flatMap((todo): DayTodo[] => {
			const category = shown.get(todo.categoryId);
			return category
				? [{ todo, category, completion: latestCompletion(byTodo.get(todo.id) ?? [], day) }]
				: [];
		});
	},
);

/** The user's own money in their own currency comes first. */
export const selectDayMoney = derive(
	[(state, day: Day) => selectShownMoney(state, monthOf(day)), selectPurse, firstDay],
	(records, own, day) => {
		const rank = ({ userId, currency }: typeof own): number =>
			2 * Number(userId !== own.userId) + Number(currency !== own.currency);
		return byPurse(records.filter(({ localDate }) => localDate === day).sort(bySortOrder)).sort(
			(a, b) => rank(a) - rank(b),
		);
	},
);

export const selectDayContributions = derive(
	[selectContributions, ({ records }) => shelf(records.goal, ALWAYS), selectHiddenLayers, firstDay],
	(contributions, goals, hidden, day) => {
		const hiddenGoals = goals
			.filter(({ sharedCategoryId }) => hidden.includes(sharedCategoryId))
			.map(({ id }) => id);
		return standingEntries(
			contributions.filter(({ localDate, goalId }) => localDate === day && !hiddenGoals.includes(goalId)),
		);
	},
);

import { daysIn, monthRange, newId, runningBalance, shiftDay, sumBy } from "@dayjar/domain";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { Notebook } from "../../../../test/support/Notebook";
import { storeWith } from "../../../../test/support/storeWith";
import { selectLeftover, selectMonthSummary } from "../../../store/selectors";
import { recordsChanged, userPreferencesChanged } from "../../../store/state";
import { selectGrid } from "../Calendar/monthGrid";
import { selectDayMoney } from "../Calendar/selectors";
import { selectBudgetLines } from "./selectors";

const MONTH = "2027-01";
const DAYS = daysIn(monthRange(MONTH));

/** Writes to a dozen records, so that later ones move, change and delete earlier ones. */
const anyWrite = fc.record({
	slot: fc.nat(11),
	type: fc.constantFrom("income", "expense"),
	amount: fc.integer({ min: 1, max: 99_999_999 }),
	localDate: fc.integer({ min: -4, max: 34 }).map((days) => shiftDay(DAYS[0], days)),
	currency: fc.constantFrom("JPY", "JPY", "JPY", "USD"),
	own: fc.constantFrom(true, true, true, false),
	deleted: fc.constantFrom(false, false, false, true),
	attached: fc.boolean(),
});

function storeAfter(writes) {
	const book = new Notebook();
	const store = storeWith(book);
	const slots = new Map();
	for (const { slot, own, attached, ...fields } of writes) {
		const before = slots.get(slot);
		const filing = { budgetCategoryId: book.budgetId, categoryId: attached ? book.categoryId : null };
		slots.set(slot, {
			...fields,
			...filing,
			id: before?.id ?? newId(),
			ownerId: own ? book.userId : "another member",
		});
		store.dispatch(recordsChanged([{ kind: "moneyRecord", before, after: slots.get(slot) }]));
		selectGrid(store.getState(), MONTH);
	}
	const counted = [...slots.values()].filter(
		({ ownerId, currency, deleted }) => ownerId === book.userId && currency === "JPY" && !deleted,
	);
	return { book, store, counted };
}

const netByDay = (records) =>
	DAYS.map((day) =>
		sumBy(
			records,
			({ localDate, type, amount }) => Number(localDate === day) * (type === "income" ? amount : -amount),
		),
	);

function shownByDay(state, { userId, currency }) {
	const grid = selectGrid(state, MONTH);
	return {
		cells: DAYS.map((day) => grid.find((cell) => cell.day === day).net ?? 0),
		details: DAYS.map(
			(day) =>
				selectDayMoney(state, day).find((each) => each.userId === userId && each.currency === currency)
					?.net ?? 0,
		),
	};
}

test("the calendar's day figures, Day Detail, the chart's last point and the dashboard agree", () => {
	fc.assert(
		fc.property(fc.array(anyWrite, { maxLength: 30, size: "max" }), (writes) => {
			const { book, store, counted } = storeAfter(writes);
			const state = store.getState();
			const expected = netByDay(counted);
			const dashboard = selectLeftover(state, MONTH);

			expect(shownByDay(state, book.purse)).toEqual({ cells: expected, details: expected });
			expect(dashboard.leftover).toBe(sumBy(expected, Number));
			expect(runningBalance(MONTH, selectMonthSummary(state, MONTH), state.system.today).at(-1).balance).toBe(
				dashboard.leftover,
			);
			expect(sumBy(selectBudgetLines(state, MONTH), ({ spent }) => spent)).toBe(dashboard.expense);
		}),
	);
});

test("a filter chip changes the calendar and Day Detail, never the dashboard", () => {
	fc.assert(
		fc.property(fc.array(anyWrite), (writes) => {
			const { book, store, counted } = storeAfter(writes);
			const dashboard = selectLeftover(store.getState(), MONTH);
			store.dispatch(userPreferencesChanged({ hiddenLayers: [book.categoryId] }));

			const expected = netByDay(counted.filter(({ categoryId }) => categoryId === null));
			expect(shownByDay(store.getState(), book.purse)).toEqual({ cells: expected, details: expected });
			expect(selectLeftover(store.getState(), MONTH)).toEqual(dashboard);
		}),
	);
});

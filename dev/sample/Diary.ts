import {
	daysIn,
	eventTimesOf,
	monthOf,
	newId,
	setLimit,
	shiftDay,
	shiftMonth,
	toTimestamp,
	weekdayOf,
	type BudgetCategory,
	type Change,
	type Day,
	type FieldsOf,
	type WritableKind,
} from "@dayjar/domain";

export const SAMPLE_CURRENCY = "JPY";
const MONTHS_BACK = 3;

type Fields<K extends WritableKind> = Partial<FieldsOf<K>>;

/** Collects one sample user's records, with short ways to say the usual things. */
export class Diary {
	readonly changes: Change[] = [];
	readonly firstDay: Day;
	private draws = 0;

	constructor(
		readonly today: Day,
		private readonly timeZone: string,
		private readonly budgets: BudgetCategory[],
	) {
		this.firstDay = `${shiftMonth(monthOf(today), -MONTHS_BACK)}-01`;
	}

	get pastDays(): Day[] {
		return daysIn({ from: this.firstDay, to: this.today });
	}

	inDays(days: number): Day {
		return shiftDay(this.today, days);
	}

	firstWeekday(weekday: number): Day {
		return shiftDay(this.firstDay, (weekday - weekdayOf(this.firstDay) + 7) % 7);
	}

	/** A price that varies, but is the same on every run. */
	price(low: number, high: number): number {
		return Math.round((low + ((++this.draws * Math.SQRT2) % 1) * (high - low)) / 10) * 10;
	}

	add<K extends WritableKind>(kind: K, fields: Fields<K>, id = newId()): string {
		this.changes.push({ kind, id, fields } as Change);
		return id;
	}

	/** All-day unless it has hours. */
	event(
		categoryId: string,
		title: string,
		day: Day,
		hours?: [number, number],
		more?: Fields<"event">,
	): string {
		const [start = 0, end = 0] = hours ?? [];
		const { timeZone } = this;
		const times = eventTimesOf({
			allDay: !hours,
			start: { day, minutes: start * 60 },
			end: { day, minutes: end * 60 },
			timeZone,
		});
		return this.add("event", { categoryId, title, ...times, ...more });
	}

	subtasks(eventId: string, done: number, ...titles: string[]): void {
		titles.forEach((title, sortOrder) =>
			this.add("subtask", { eventId, title, sortOrder, done: sortOrder < done }),
		);
	}

	money(
		budgetName: string,
		amount: number,
		localDate: Day,
		note = "",
		categoryId: string | null = null,
	): void {
		const budget = this.budget(budgetName);
		this.add("moneyRecord", {
			type: budget.type,
			budgetCategoryId: budget.id,
			amount,
			localDate,
			note,
			categoryId,
		});
	}

	limit(budgetName: string, amount: number): void {
		this.changes.push(setLimit(this.budget(budgetName).id, monthOf(this.firstDay), SAMPLE_CURRENCY, amount));
	}

	goal(fields: Fields<"goal">, id?: string): string {
		return this.add(
			"goal",
			{ createdAt: toTimestamp(Date.parse(shiftDay(this.firstDay, 3))), ...fields },
			id,
		);
	}

	/** One amount from the leftover of each month that is over. */
	saveMonthly(goalId: string, ...amounts: number[]): void {
		amounts.forEach((amount, index) => {
			const month = shiftMonth(monthOf(this.firstDay), index);
			this.add("contribution", { goalId, amount, localDate: `${month}-28`, fromLeftoverMonth: month });
		});
	}

	private budget(name: string): BudgetCategory {
		const budget = this.budgets.find((each) => each.name === name);
		if (!budget) throw new Error(`There is no starter category called ${name}.`);
		return budget;
	}
}

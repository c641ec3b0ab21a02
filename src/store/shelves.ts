import {
	DAY_MS,
	dayFromNumber,
	getOrCreate,
	groupBy,
	KINDS,
	monthOf,
	type AnyRecord,
	type CalendarEvent,
	type Kind,
	type RecordOf,
} from "@dayjar/domain";
import type { RecordDelta } from "../sync/Replica";

/**
 * One kind's records, on shelves named after a month, a day or a parent. An edit replaces only
 * the shelves that it touches, so its cost and the work it causes do not grow with the account.
 */
export type Shelves<Item> = Readonly<Record<string, readonly Item[]>>;
export type RecordsState = { readonly [K in Kind]: Shelves<RecordOf<K>> };

/** The shelf of the records that can matter on any day. */
export const ALWAYS = "always";

export const NO_RECORDS = Object.fromEntries(KINDS.map((kind) => [kind, {}])) as RecordsState;

const EMPTY_SHELF: readonly never[] = [];

export const shelf = <Item>(shelves: Shelves<Item>, name: string): readonly Item[] =>
	shelves[name] ?? EMPTY_SHELF;

/** With a day's margin on either side, since the viewer's zone is not known here. */
function monthsNear({ rrule, startAt, endAt }: CalendarEvent): string[] {
	const first = Math.floor(Date.parse(startAt) / DAY_MS) - 1;
	const last = Math.floor(Date.parse(endAt) / DAY_MS) + 1;
	if (rrule !== "none" || last - first > 28) return [ALWAYS];
	return Array.from(new Set([first, last].map((day) => monthOf(dayFromNumber(day)))));
}

const always = (): string[] => [ALWAYS];

/** Deleted goals and spending categories stay, because money that is filed under them still needs a name. */
const KEEPS_DELETED: readonly Kind[] = ["goal", "budgetCategory"];

const SHELF_NAMES: { [K in Kind]: (record: RecordOf<K>) => string[] } = {
	profile: always,
	listOrder: ({ list }) => [list],
	category: always,
	membership: always,
	event: monthsNear,
	eventException: ({ eventId }) => [eventId],
	subtask: ({ eventId }) => [eventId],
	subtaskCompletion: ({ date }) => [date],
	todo: ({ repeat, date }) => [repeat === "none" ? monthOf(date) : ALWAYS],
	todoCompletion: ({ date }) => [date],
	budgetCategory: always,
	budgetLimit: ({ budgetCategoryId }) => [budgetCategoryId],
	moneyRecord: ({ localDate }) => [monthOf(localDate)],
	goal: always,
	contribution: ({ goalId }) => [ALWAYS, goalId],
};

function shelfNames<K extends Kind>(kind: K, record: RecordOf<K> | undefined): string[] {
	return record && (!record.deleted || KEEPS_DELETED.includes(kind)) ? SHELF_NAMES[kind](record) : [];
}

export function reshelve(state: RecordsState, deltas: readonly RecordDelta[]): RecordsState {
	const next: Record<Kind, Shelves<AnyRecord>> = { ...state };
	for (const [kind, ofKind] of groupBy(deltas, (delta) => delta.kind)) {
		const leaving = new Set<string>();
		const arriving = new Map<string, AnyRecord[]>();
		const arrivalsAt = (name: string): AnyRecord[] => getOrCreate(arriving, name, () => []);
		for (const { before, after } of ofKind) {
			if (before) leaving.add(before.id);
			for (const name of shelfNames(kind, before)) arrivalsAt(name);
			for (const name of shelfNames(kind, after)) if (after) arrivalsAt(name).push(after);
		}

		const shelves = { ...next[kind] };
		for (const [name, records] of arriving) {
			shelves[name] = [...shelf(shelves, name).filter(({ id }) => !leaving.has(id)), ...records];
		}
		next[kind] = shelves;
	}
	return next as RecordsState;
}

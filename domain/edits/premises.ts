import { z } from "zod";
import { compareCodes } from "../collections";
import { digestOf, reversalId } from "../ids";
import { childKindsOf, fieldOf } from "../records/kinds";
import { isLive } from "../records/order";
import type { RecordSource } from "../records/RecordSet";
import type { AnyRecord, Kind, RecordKey } from "../records/types";
import { dayValue, idValue } from "../records/values";
import type { Day } from "../time/days";

const series = z.object({ kind: z.enum(["event", "todo"]), id: idValue });
type Series = z.output<typeof series>;

/**
 * What an edit took for granted about a record. Most edits merge field by field. One that would then double
 * or lose what someone else did meanwhile, as a split series would, states its premise and is refused instead.
 */
export const premiseSchema = z.discriminatedUnion("that", [
	z.object({ that: z.literal("isEmpty"), kind: z.literal("category"), id: idValue }),
	z.object({ that: z.enum(["stands", "isUndone"]), kind: z.literal("contribution"), id: idValue }),
	series.extend({ that: z.literal("endsAsBefore"), digest: idValue }),
	series.extend({ that: z.literal("goesOnAsBefore"), from: dayValue, digest: idValue }),
]);

export type Premise = z.output<typeof premiseSchema>;

// Spelled out and not read from the schemas, so that an app and a server of different releases agree.
const ENDING = ["repeatUntil", "repeatCount"];
const CONTENTS = [
	...["id", "deleted", "kind", "categoryId", "title", "notes", "note", "date", "startAt", "endAt", "allDay"],
	...["repeat", "rrule", "repeatEvery", "repeatWeekdays", "repeatMonthlyBy", ...ENDING],
];

function valuesOf(source: RecordSource, { kind, id }: RecordKey, names: string[]): unknown[] {
	const record = source.get(kind, id) ?? {};
	return names.map((name) => fieldOf(record, name));
}

function concernsEarlierDay(record: AnyRecord, from: Day): boolean {
	if ("occurrenceDate" in record) return record.occurrenceDate < from;
	return "date" in record && record.date < from;
}

function contentsFrom(source: RecordSource, key: RecordKey, from: Day): unknown[] {
	const children = childKindsOf(key.kind).flatMap((kind) =>
		source
			.childrenOf(kind, key.id)
			.filter((child) => isLive(child) && !concernsEarlierDay(child, from))
			.sort((a, b) => compareCodes(a.id, b.id))
			.map(({ id }) => contentsFrom(source, { kind, id }, from)),
	);
	return [valuesOf(source, key, CONTENTS), children];
}

export const endsAsBefore = (source: RecordSource, key: Series): Premise => ({
	that: "endsAsBefore",
	...key,
	digest: digestOf(valuesOf(source, key, ENDING)),
});

/** Covers all that a split copies: the series, its subtasks, and its exceptions and ticks from a day on. */
export const goesOnAsBefore = (source: RecordSource, key: Series, from: Day): Premise => ({
	that: "goesOnAsBefore",
	...key,
	from,
	digest: digestOf(contentsFrom(source, key, from)),
});

export const countFiled = (source: RecordSource, categoryId: string, ...kinds: Kind[]): number =>
	kinds.flatMap((kind) => source.childrenOf(kind, categoryId)).filter(isLive).length;

export function stillHolds(source: RecordSource, premise: Premise): boolean {
	switch (premise.that) {
		case "isEmpty":
			return countFiled(source, premise.id, "event", "todo") === 0;
		case "stands":
			return source.get("contribution", reversalId(premise.id)) === undefined;
		case "isUndone":
			return source.get("contribution", reversalId(premise.id)) !== undefined;
		case "endsAsBefore":
			return premise.digest === digestOf(valuesOf(source, premise, ENDING));
		case "goesOnAsBefore":
			return premise.digest === digestOf(contentsFrom(source, premise, premise.from));
	}
}

import { dequal } from "dequal/lite";
import { z } from "zod";
import { isLive } from "../records/order";
import type { RecordSource } from "../records/RecordSet";
import type { Kind, RecordKey } from "../records/types";
import { dayValue, idValue } from "../records/values";

/**
 * What an edit took for granted. Most edits merge field by field, but cutting a series short or deleting
 * an emptied category would double or lose what someone else did meanwhile, so those are refused instead.
 */
export const premiseSchema = z.discriminatedUnion("that", [
	z.object({ that: z.literal("categoryIsEmpty"), id: idValue }),
	z.object({
		that: z.literal("seriesGoesOn"),
		id: idValue,
		from: dayValue,
		repeatUntil: dayValue.nullable(),
		repeatCount: z.int().nullable(),
		exceptions: z.int(),
	}),
]);

export type Premise = z.output<typeof premiseSchema>;

/** How a series goes on from a date: to what end, and with how many exceptions. */
export function seriesGoesOn(source: RecordSource, id: string, from: string): Premise {
	const { repeatUntil = null, repeatCount = null } = source.get("event", id) ?? {};
	const later = source
		.childrenOf("eventException", id)
		.filter((each) => isLive(each) && each.occurrenceDate >= from);
	return { that: "seriesGoesOn", id, from, repeatUntil, repeatCount, exceptions: later.length };
}

export const countFiled = (source: RecordSource, categoryId: string, ...kinds: Kind[]): number =>
	kinds.flatMap((kind) => source.childrenOf(kind, categoryId)).filter(isLive).length;

export function stillHolds(source: RecordSource, premise: Premise): boolean {
	if (premise.that === "categoryIsEmpty") return countFiled(source, premise.id, "event", "todo") === 0;
	return (
		!source.get("event", premise.id)?.deleted &&
		dequal(premise, seriesGoesOn(source, premise.id, premise.from))
	);
}

export const subjectOf = ({ that, id }: Premise): RecordKey => ({
	kind: that === "seriesGoesOn" ? "event" : "category",
	id,
});

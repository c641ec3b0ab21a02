import {
	daysTouched,
	fieldOf,
	parentKeyOf,
	type AnyRecord,
	type Day,
	type Kind,
	type RecordSource,
} from "@dayjar/domain";

export interface RecordOutline {
	name?: string;
	day?: Day;
	note?: string;
}

const firstText = (record: AnyRecord, ...fields: string[]): string | undefined =>
	fields
		.map((field) => fieldOf(record, field))
		.find((value): value is string => typeof value === "string" && value !== "");

function startDayOf(record: AnyRecord, timeZone: string): Day | undefined {
	if (!("startAt" in record) || !record.startAt) return undefined;
	const startAt = Date.parse(record.startAt);
	return daysTouched({ allDay: record.allDay ?? false, startAt, endAt: startAt }, timeZone).from;
}

/** What to call a record of any kind, and which day it is about. What it lacks, its parent supplies. */
export function describeRecord(
	source: RecordSource,
	kind: Kind,
	record: AnyRecord,
	timeZone: string,
): RecordOutline {
	const parentKey = parentKeyOf(kind, record);
	const parent = parentKey && parentKey.kind !== "category" && source.get(parentKey.kind, parentKey.id);
	const inherited = parent ? describeRecord(source, parentKey.kind, parent, timeZone) : {};
	const budget =
		"budgetCategoryId" in record ? source.get("budgetCategory", record.budgetCategoryId) : undefined;
	return {
		name: firstText(record, "title", "name", "budgetName", "displayName") ?? budget?.name ?? inherited.name,
		day:
			startDayOf(record, timeZone) ??
			firstText(record, "localDate", "date", "occurrenceDate") ??
			inherited.day,
		note: firstText(record, "notes", "note"),
	};
}

/** What someone must have done to leave a record as it is. */
export function deedBehind(
	kind: Kind,
	record: AnyRecord,
): "added" | "updated" | "deleted" | "ticked" | "saved" {
	if ("completedAt" in record) return record.done ? "ticked" : "updated";
	if ("goalId" in record) return record.amount > 0 ? "saved" : "updated";
	if (kind === "eventException") return "updated";
	if (record.deleted) return "deleted";
	return record.version === 1 ? "added" : "updated";
}

import { ownerOf, parentKeyOf } from "../records/kinds";
import type { RecordSource } from "../records/RecordSet";
import type { RecordKey } from "../records/types";

/** Everyone who sees a record: its owner, a category's members, and whoever sees its parent. */
export function audienceOf(source: RecordSource, { kind, id }: RecordKey): Set<string> {
	const record = source.get(kind, id);
	if (!record) return new Set();

	const parent = parentKeyOf(kind, record);
	const audience = parent ? audienceOf(source, parent) : new Set<string>();
	const owner = ownerOf(kind, record);
	if (owner) audience.add(owner);
	if (kind === "category") for (const { userId } of source.childrenOf("membership", id)) audience.add(userId);
	return audience;
}

export const canSee = (source: RecordSource, userId: string, key: RecordKey): boolean =>
	audienceOf(source, key).has(userId);

/** The category that a record is filed in, directly or through its parents. */
export function categoryIdOf(source: RecordSource, { kind, id }: RecordKey): string | null {
	if (kind === "category") return id;
	const record = source.get(kind, id);
	const parent = record && parentKeyOf(kind, record);
	return parent ? categoryIdOf(source, parent) : null;
}

/** Deleted, or beneath something that is. */
export function isBuried(source: RecordSource, { kind, id }: RecordKey): boolean {
	const record = source.get(kind, id);
	const parent = record && parentKeyOf(kind, record);
	return record?.deleted === true || (parent !== undefined && isBuried(source, parent));
}

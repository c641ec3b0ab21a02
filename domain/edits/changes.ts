import { dequal } from "dequal/lite";
import { bundleOf, fieldOf } from "../records/kinds";
import { FIELD_SCHEMAS } from "../records/schemas";
import type { FieldsOf, WritableKind } from "../records/types";
import type { Premise } from "./premises";

/** A wish to create a record, or to set some fields of the one that has this id. */
export type Change<K extends WritableKind = WritableKind> = {
	[Each in K]: { kind: Each; id: string; fields: Partial<FieldsOf<Each>>; premise?: Premise };
}[K];

export type LooseFields = Record<string, unknown>;

/** A change as it travels to the server. Nothing is assumed about its fields. */
export interface Edit {
	kind: WritableKind;
	id: string;
	fields: LooseFields;
	updatedAt: string;
	/** Edits that share a group commit or fail together. */
	group?: string;
	premise?: Premise;
}

export const pickFields = (record: object, names: readonly string[]): LooseFields =>
	Object.fromEntries(names.map((name) => [name, fieldOf(record, name)]));

/** The writable fields that `after` sets to something other than `before`. */
export function changedNames(kind: WritableKind, before: object | undefined, after: object): string[] {
	return Object.keys(FIELD_SCHEMAS[kind].shape).filter((name) => {
		const value = fieldOf(after, name);
		return value !== undefined && !(before && dequal(fieldOf(before, name), value));
	});
}

/**
 * What an edit has to carry to turn `before` into `after`: the fields that differ, and those that travel
 * with them. Editors compare with the record as it was opened, so they never undo someone else's change.
 */
export function changedFields<K extends WritableKind>(
	kind: K,
	before: object | undefined,
	after: Partial<FieldsOf<K>>,
): Partial<FieldsOf<K>> {
	const names = changedNames(kind, before, after);
	return pickFields(
		{ ...before, ...after },
		before ? names.flatMap((name) => bundleOf(kind, name)) : names,
	) as Partial<FieldsOf<K>>;
}

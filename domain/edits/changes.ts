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

/** The most UTF-8 bytes that an edit can take up in a push. */
export const editBytes = ({ fields, premise }: Edit): number =>
	JSON.stringify([fields, premise]).length * 3 + 200;

export const pickFields = (record: object, names: readonly string[]): LooseFields =>
	Object.fromEntries(names.map((name) => [name, fieldOf(record, name)]));

export const writableNamesIn = (kind: WritableKind, fields: object): string[] =>
	Object.keys(FIELD_SCHEMAS[kind].shape).filter((name) => fieldOf(fields, name) !== undefined);

/** The writable fields that `after` sets to something other than `before`. */
export function changedNames(kind: WritableKind, before: object | undefined, after: object): string[] {
	const names = writableNamesIn(kind, after);
	return before ? names.filter((name) => !dequal(fieldOf(before, name), fieldOf(after, name))) : names;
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

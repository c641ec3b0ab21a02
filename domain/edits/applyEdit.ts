import { parentKeyOf } from "../records/kinds";
import type { RecordSource } from "../records/RecordSet";
import { FIELD_SCHEMAS } from "../records/schemas";
import type { FieldsOf, RecordOf, Synced, WritableKind } from "../records/types";
import { canSee } from "./access";
import { changedNames, pickFields, type Edit, type LooseFields } from "./changes";
import type { Refusal } from "./refusals";
import { refusalOf } from "./rules";

type WritableRecord = RecordOf<WritableKind>;

export interface Applied {
	ok: true;
	before: WritableRecord | undefined;
	/** The very same object as `before` when the edit changes nothing. */
	after: WritableRecord;
}

export type Outcome = Applied | { ok: false; reason: Refusal };

type Assigned<K extends WritableKind> = Omit<RecordOf<K>, keyof FieldsOf<K> | keyof Synced>;

/** The fields that no edit can set, as a new record starts with them. */
const ASSIGNED_FIELDS: { [K in WritableKind]?: (userId: string) => Assigned<K> } = {
	listOrder: (ownerId) => ({ ownerId }),
	category: (ownerId) => ({ ownerId, isShared: false }),
	subtaskCompletion: (completedBy) => ({ completedBy }),
	todoCompletion: (completedBy) => ({ completedBy }),
	budgetCategory: (ownerId) => ({ ownerId }),
	moneyRecord: (ownerId) => ({ ownerId, budgetName: null, budgetIcon: null }),
	goal: (ownerId) => ({ ownerId }),
	contribution: (userId) => ({ userId, goalName: null, goalIcon: null }),
};

const CREATION_TIMES = ["createdAt", "completedAt"];

function withDefaults(source: RecordSource, userId: string, { kind, fields, updatedAt }: Edit): LooseFields {
	const parent = parentKeyOf(kind, fields);
	const payee = parent?.kind === "goal" ? source.get("goal", parent.id) : undefined;
	const currency = (payee ?? source.get("profile", userId))?.currency;
	return { currency, createdAt: updatedAt, completedAt: updatedAt, ...fields };
}

/**
 * Works out the record that an edit leads to, or why it is refused. The device runs this before it
 * stores an edit and the server runs it again, so the two cannot disagree about a rule.
 */
export function applyEdit(source: RecordSource, userId: string, edit: Edit): Outcome {
	const { kind, id } = edit;
	const before = source.get(kind, id);
	if (before && !canSee(source, userId, edit)) return { ok: false, reason: "noAccess" };

	const parsed = FIELD_SCHEMAS[kind].safeParse(
		before
			? { ...before, ...edit.fields, ...pickFields(before, CREATION_TIMES) }
			: withDefaults(source, userId, edit),
	);
	if (!parsed.success) return { ok: false, reason: "invalid" };

	const changed = changedNames(kind, before, parsed.data);
	if (before && changed.length === 0) return { ok: true, before, after: before };

	const updatedAt = before && before.updatedAt > edit.updatedAt ? before.updatedAt : edit.updatedAt;
	const start = before ?? { id, version: 0, ...ASSIGNED_FIELDS[kind]?.(userId) };
	const after = Object.assign({}, start, parsed.data, { updatedAt }) as WritableRecord;

	const reason = refusalOf({ source, userId, kind, before, after, changed });
	return reason ? { ok: false, reason } : { ok: true, before, after };
}

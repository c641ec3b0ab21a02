import { sumBy } from "../collections";
import { isDerivedId, newId } from "../ids";
import { LIMITS } from "../limits";
import { Overlay } from "../records/Overlay";
import type { RecordSource } from "../records/RecordSet";
import type { AnyRecord } from "../records/types";
import { toTimestamp } from "../time/zones";
import { applyEdit, type Applied } from "./applyEdit";
import {
	changedFields,
	editBytes,
	pickFields,
	writableNamesIn,
	type Change,
	type Edit,
	type LooseFields,
} from "./changes";
import { endsAsBefore, type Premise } from "./premises";
import { EditRefused, type Refusal } from "./refusals";
import { undoOf } from "./undo";

/** An edit on the device, until the server accepts it. */
export interface UnsentEdit extends Edit {
	/** Rises in the order in which edits were made. */
	key: number;
	/** The whole record as the edit left it, so that a refused edit can be refiled even if the record is gone. */
	record: AnyRecord;
	creates: boolean;
	refusal?: Refusal;
}

export interface Author {
	userId: string;
	now: number;
	firstKey: number;
	/** Whether the server must take all of the edits or none. */
	atomic: boolean;
}

function fieldsToSend({ kind, id, fields }: Change, { before, after }: Applied): LooseFields {
	if (before) return changedFields(kind, before, after as Change["fields"]);
	// The user's currency may change before this is sent, and a derived id may name a record deleted elsewhere.
	const implied = [...("currency" in after ? ["currency"] : []), ...(isDerivedId(id) ? ["deleted"] : [])];
	return pickFields(after, [...writableNamesIn(kind, fields), ...implied]);
}

/** Laid over a split made elsewhere, any new ending would let both halves of the series cover the same days. */
function premiseOf(
	source: RecordSource,
	{ kind, id, premise }: Change,
	sent: LooseFields,
): Premise | undefined {
	const movesEnding = (kind === "event" || kind === "todo") && "repeatUntil" in sent && source.get(kind, id);
	return premise ?? (movesEnding ? endsAsBefore(source, { kind, id }) : undefined);
}

/** Checks changes against the rules and turns them into edits, along with the changes that would undo them. */
export function prepareEdits(
	source: RecordSource,
	changes: readonly Change[],
	{ userId, now, firstKey, atomic }: Author,
): { edits: UnsentEdit[]; undo: Change[] } {
	const trial = new Overlay(source);
	const group = atomic && changes.length > 1 ? newId() : undefined;
	const edits: UnsentEdit[] = [];
	const undo: Change[] = [];

	for (const change of changes) {
		const { kind, id } = change;
		const current = trial.get(kind, id);
		const updatedAt = toTimestamp(Math.max(now, current ? Date.parse(current.updatedAt) + 1 : 0));
		const outcome = applyEdit(trial, userId, { ...change, updatedAt });
		if (!outcome.ok) throw new EditRefused(outcome.reason);
		if (outcome.after === current) continue;

		const fields = fieldsToSend(change, outcome);
		const edit = { kind, id, fields, updatedAt, group, premise: premiseOf(trial, change, fields) };
		edits.push({ ...edit, key: firstKey + edits.length, record: outcome.after, creates: !current });
		trial.set(kind, id, outcome.after);
		const inverse = undoOf(trial, edit, outcome);
		if (inverse) undo.push(inverse);
	}

	const bytes = group ? sumBy(edits, editBytes) : 0;
	if (group && (edits.length > LIMITS.editsPerPush || bytes > LIMITS.pushBytes))
		throw new EditRefused("tooManyEdits");
	return { edits, undo: undo.reverse() };
}

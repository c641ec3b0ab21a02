import type { RecordSource } from "../records/RecordSet";
import type { Kind, RecordOf } from "../records/types";

/** Why an edit is not applied. `noAccess` covers "does not exist" too, so strangers learn nothing. */
export type Refusal =
	| "invalid"
	| "noAccess"
	| "ownerOnly"
	| "unchangeable"
	| "categoryDeleted"
	| "changedMeanwhile"
	| "tooManySubtasks"
	| "wrongCurrency"
	| "overdrawn"
	| "holdsOthersMoney"
	| "pastLeftover"
	| "tooManyEdits";

export class EditRefused extends Error {
	constructor(readonly reason: Refusal) {
		super(`The edit was refused: ${reason}`);
	}
}

/** The record as it is now, for a form that may have outlived the user's access to it. */
export function stillInSight<K extends Kind>(source: RecordSource, kind: K, id: string): RecordOf<K> {
	const record = source.get(kind, id);
	if (!record) throw new EditRefused("noAccess");
	return record;
}

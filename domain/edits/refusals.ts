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

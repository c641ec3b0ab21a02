import {
	applyEdit,
	canSee,
	fieldOf,
	fieldsClosedTo,
	keyText,
	Overlay,
	stillHolds,
	traitsOf,
	type AnyRecord,
	type Edit,
	type Outcome,
	type Refusal,
} from "@dayjar/domain";
import type { Stamps } from "../store/Store";
import type { Draft } from "./Draft";
import { settleConflicts } from "./stamps";

/** A member who only repeats a field that is the owner's to change must not take its stamp. */
function withoutClosedEchoes(edit: Edit, userId: string, before: AnyRecord): Edit {
	const closed = fieldsClosedTo(userId, edit.kind, before);
	if (closed.length === 0) return edit;
	const meant = Object.entries(edit.fields).filter(
		([name, value]) => !closed.includes(name) || value !== fieldOf(before, name),
	);
	return { ...edit, fields: Object.fromEntries(meant) };
}

interface Trial {
	draft: Draft;
	userId: string;
	records: Overlay;
	stamps: Map<string, Stamps>;
}

function tryEdit({ draft, userId, records, stamps }: Trial, sent: Edit): Outcome {
	const { kind, id } = sent;
	const before = records.get(kind, id);
	// Nothing about an append-only record can change, so there is no conflict to settle.
	if (before && traitsOf(kind).appendOnly) return applyEdit(records, userId, sent);

	const settled = before
		? settleConflicts(
				withoutClosedEchoes(sent, userId, before),
				stamps.get(keyText(sent)) ?? draft.stampsOf(sent),
				Math.max(draft.now, Date.parse(before.updatedAt)),
			)
		: settleConflicts(sent, undefined, draft.now);
	const outcome = applyEdit(records, userId, settled.edit);
	if (!outcome.ok) return outcome;

	// A device stamps its next edit after `updatedAt`, so that must keep up even when no value changes.
	const { updatedAt } = settled.edit;
	records.set(
		kind,
		id,
		updatedAt > outcome.after.updatedAt ? { ...outcome.after, updatedAt } : outcome.after,
	);
	stamps.set(keyText(sent), settled.stamps);
	return outcome;
}

const restsOnThePast = ({ userId, records }: Trial, { premise }: Edit): boolean =>
	premise !== undefined && !(canSee(records, userId, premise) && stillHolds(records, premise));

/** Applies all of a group's edits to the draft, or none of them. */
export function applyGroup(draft: Draft, userId: string, edits: (Edit | undefined)[]): Refusal | undefined {
	const trial: Trial = { draft, userId, records: new Overlay(draft), stamps: new Map() };
	let outdated = false;
	let changesAnything = false;

	for (const sent of edits) {
		if (!sent) return "invalid";
		outdated ||= restsOnThePast(trial, sent);
		const outcome = tryEdit(trial, sent);
		if (!outcome.ok) return outdated && outcome.reason !== "noAccess" ? "changedMeanwhile" : outcome.reason;
		changesAnything ||= outcome.after !== outcome.before;
	}
	// A group that is sent again has broken its own premise, but changes nothing.
	if (outdated && changesAnything) return "changedMeanwhile";

	for (const key of trial.records.writtenKeys()) {
		draft.set(key.kind, key.id, trial.records.get(key.kind, key.id));
		draft.stamp(key, trial.stamps.get(keyText(key)) ?? draft.stampsOf(key));
	}
	return undefined;
}

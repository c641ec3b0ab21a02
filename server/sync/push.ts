import {
	applyEdit,
	canSee,
	editSchema,
	FIELD_SCHEMAS,
	fieldOf,
	fieldsClosedTo,
	groupBy,
	idValue,
	keyText,
	Overlay,
	subjectOf,
	traitsOf,
	type AnyRecord,
	type Edit,
	type Kind,
	type RecordKey,
	type Refusal,
} from "@dayjar/domain";
import type { Stamps } from "../store/Store";
import type { Draft } from "./Draft";
import { settleConflicts } from "./stamps";

/** Either why an edit was refused, or which record it went to. */
export type Verdict = Refusal | RecordKey;

/** Records besides its parent that an edit's rules look at. */
const REFERENCES: Partial<Record<Kind, { field: string; kind: Kind }>> = {
	moneyRecord: { field: "budgetCategoryId", kind: "budgetCategory" },
	contribution: { field: "reverses", kind: "contribution" },
};

function linkedKeys({ kind, fields }: Edit): RecordKey[] {
	return [traitsOf(kind).parent, REFERENCES[kind]].flatMap((link) => {
		const id = link && fields[link.field] ? idValue.safeParse(fields[link.field]).data : undefined;
		return link && id ? [{ kind: link.kind, id }] : [];
	});
}

async function loadForRules(draft: Draft, userId: string, edits: Edit[]): Promise<void> {
	const assumed = edits.flatMap(({ premise }) => (premise ? subjectOf(premise) : []));
	const keys: RecordKey[] = [...edits, ...edits.flatMap(linkedKeys), ...assumed];
	await draft.loadLineage(keys);
	await draft.loadDescendants(assumed.filter((key) => canSee(draft, userId, key)));

	const needsCurrency = edits.some(
		({ kind, id, fields }) =>
			"currency" in FIELD_SCHEMAS[kind].shape && !fields.currency && !draft.get(kind, id),
	);
	if (needsCurrency) await draft.load("profile", "id", [userId]);

	const idsOf = (kind: Kind): string[] => draft.stored.all(kind).map(({ id }) => id);
	if (edits.some(({ kind }) => kind === "subtask")) await draft.load("subtask", "eventId", idsOf("event"));
	const goalIds = keys.filter(({ kind }) => kind === "goal").map(({ id }) => id);
	await draft.load("contribution", "goalId", goalIds);
}

/** A member who only repeats a field that is the owner's to change must not take its stamp. */
function withoutClosedEchoes(edit: Edit, userId: string, before: AnyRecord): Edit {
	const closed = fieldsClosedTo(userId, edit.kind, before);
	if (closed.length === 0) return edit;
	const meant = Object.entries(edit.fields).filter(
		([name, value]) => !closed.includes(name) || value !== fieldOf(before, name),
	);
	return { ...edit, fields: Object.fromEntries(meant) };
}

/** Applies all of a group's edits to the draft, or none of them. */
function applyGroup(draft: Draft, userId: string, edits: (Edit | undefined)[]): Refusal | undefined {
	const trial = new Overlay(draft);
	const stamps = new Map<string, Stamps>();

	for (const sent of edits) {
		if (!sent) return "invalid";
		const { kind, id } = sent;
		const before = trial.get(kind, id);

		// Nothing about an append-only record can change, so there is no conflict to settle.
		const settled =
			before && traitsOf(kind).appendOnly
				? undefined
				: settleConflicts(
						before ? withoutClosedEchoes(sent, userId, before) : sent,
						before && (stamps.get(keyText(sent)) ?? draft.stampsOf(sent)),
						Math.max(draft.now, before ? Date.parse(before.updatedAt) : 0),
					);

		const outcome = applyEdit(trial, userId, settled?.edit ?? sent);
		if (!outcome.ok) return outcome.reason;
		if (!settled) continue;

		// A device stamps its next edit after `updatedAt`, so that must keep up even when no value changes.
		const { updatedAt } = settled.edit;
		trial.set(
			kind,
			id,
			updatedAt > outcome.after.updatedAt ? { ...outcome.after, updatedAt } : outcome.after,
		);
		stamps.set(keyText(sent), settled.stamps);
	}

	for (const key of trial.writtenKeys()) {
		draft.set(key.kind, key.id, trial.get(key.kind, key.id));
		draft.stamp(key, stamps.get(keyText(key)) ?? draft.stampsOf(key));
	}
	return undefined;
}

/** Read apart from the rest, so that a malformed edit still takes its group down with it. */
function groupOf(raw: unknown): string | undefined {
	const group = typeof raw === "object" && raw ? fieldOf(raw, "group") : undefined;
	return typeof group === "string" || typeof group === "number" ? String(group) : undefined;
}

/** Judges each edit on its own, so that one bad edit never fails its batch. */
export async function applyPush(draft: Draft, userId: string, sent: readonly unknown[]): Promise<Verdict[]> {
	const items = sent.map((raw, index) => ({
		index,
		group: groupOf(raw),
		edit: editSchema.safeParse(raw).data,
	}));
	await loadForRules(
		draft,
		userId,
		items.flatMap(({ edit }) => edit ?? []),
	);

	const verdicts = new Array<Verdict>(sent.length);
	for (const members of groupBy(items, ({ group, index }) => group ?? index).values()) {
		const edits = members.map(({ edit }) => edit);
		const refusal = applyGroup(draft, userId, edits);
		for (const { index, edit } of members) verdicts[index] = refusal ?? edit ?? "invalid";
	}
	return verdicts;
}

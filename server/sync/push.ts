import {
	canSee,
	editSchema,
	FIELD_SCHEMAS,
	fieldOf,
	groupBy,
	idValue,
	traitsOf,
	type Edit,
	type Kind,
	type RecordKey,
	type Refusal,
} from "@dayjar/domain";
import { applyGroup } from "./applyGroup";
import type { Draft } from "./Draft";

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
	const assumed = edits.flatMap(({ premise }) => premise ?? []);
	const keys: RecordKey[] = [...edits, ...edits.flatMap(linkedKeys), ...assumed];
	await draft.loadLineage(keys);
	await draft.loadDescendants(
		assumed.filter((premise) => premise.that !== "endsAsBefore" && canSee(draft, userId, premise)),
	);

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

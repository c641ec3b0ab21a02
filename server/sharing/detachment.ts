import { HOUR_MS, membershipId, parentKeyOf, toTimestamp, type Goal, type MoneyRecord } from "@dayjar/domain";
import type { Draft } from "../sync/Draft";

/** These belong to people, so they outlive their category. */
const ATTACHMENTS = [
	{ kind: "moneyRecord", field: "categoryId" },
	{ kind: "goal", field: "sharedCategoryId" },
] as const;

/** Later than this, members may have come to rely on their things being private. */
const UNDO_MS = HOUR_MS;

/** Makes money records and goals personal again, and gives their ids. */
export async function detachFrom(
	draft: Draft,
	categoryId: string,
	leaves: (record: MoneyRecord | Goal) => boolean,
): Promise<string[]> {
	const detached: string[] = [];
	for (const { kind, field } of ATTACHMENTS) {
		await draft.load(kind, field, [categoryId]);
		for (const { id } of draft.childrenOf(kind, categoryId).filter(leaves)) {
			draft.overrule(kind, id, { [field]: null });
			detached.push(id);
		}
	}
	return detached;
}

export async function detachOnDeletion(draft: Draft, id: string): Promise<void> {
	const category = { kind: "category", id } as const;
	const ids = await detachFrom(draft, id, () => true);
	draft.stamp(category, { ...draft.stampsOf(category), detached: { at: draft.now, ids } });
}

/** Undoing a deletion brings back whatever it detached that has not been touched since. */
export async function reattachOnRevival(draft: Draft, id: string): Promise<void> {
	const category = { kind: "category", id } as const;
	const { detached, ...stamps } = draft.stampsOf(category);
	draft.stamp(category, stamps);
	if (!detached || draft.now - detached.at > UNDO_MS) return;

	for (const { kind, field } of ATTACHMENTS) {
		for (const record of await draft.load(kind, "id", detached.ids)) {
			const untouched = record.updatedAt === toTimestamp(detached.at) && !parentKeyOf(kind, record);
			if (untouched && draft.get("membership", membershipId(id, record.ownerId)))
				draft.overrule(kind, record.id, { [field]: id });
		}
	}
}

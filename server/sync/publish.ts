import { isDeepStrictEqual } from "node:util";
import { audienceOf, categoryIdOf, groupBy, isBuried, keyText, KINDS, type RecordKey } from "@dayjar/domain";
import type { FeedEntry, StoredRecord } from "../store/Store";
import type { Draft } from "./Draft";

/** Asks for the transaction to be rolled back and run again. */
export class Restart extends Error {
	constructor(readonly alsoLock: string[]) {
		super("The transaction kept meeting other writers.");
	}
}

type Delivery = Omit<FeedEntry, "position"> & { userId: string };

function isChanged(draft: Draft, key: RecordKey): boolean {
	const { kind, id } = key;
	return (
		!isDeepStrictEqual(draft.stored.get(kind, id), draft.get(kind, id)) ||
		!isDeepStrictEqual(draft.storedStampsOf(key), draft.stampsOf(key))
	);
}

function changesAudience(draft: Draft, key: RecordKey): boolean {
	const existed = draft.stored.get(key.kind, key.id) !== undefined;
	return existed && !isDeepStrictEqual(audienceOf(draft.stored, key), audienceOf(draft, key));
}

const isRevived = (draft: Draft, key: RecordKey): boolean =>
	isBuried(draft.stored, key) && !isBuried(draft, key);

/** Unchanged records that someone may gain or lose: a parent moved or was revived, or a member came or went. */
async function carriedAlong(draft: Draft, changed: RecordKey[]): Promise<RecordKey[]> {
	const categoryIds = new Set(
		changed.filter(({ kind }) => kind === "membership").map((key) => filedIn(draft, key)),
	);
	const categories = [...categoryIds].flatMap((id): RecordKey[] => (id ? [{ kind: "category", id }] : []));
	const roots = [...categories, ...changed].filter(
		(key) => changesAudience(draft, key) || isRevived(draft, key),
	);
	if (roots.length === 0) return [];

	const reached = roots.concat(await draft.loadDescendants(roots));
	const unchanged = new Map(reached.map((key) => [keyText(key), key]));
	for (const key of changed) unchanged.delete(keyText(key));
	return [...unchanged.values()];
}

const filedIn = (draft: Draft, key: RecordKey): string | null =>
	categoryIdOf(draft, key) ?? categoryIdOf(draft.stored, key);

function deliveriesOf(draft: Draft, key: RecordKey, changed: boolean): Delivery[] {
	const { kind, id } = key;
	const before = audienceOf(draft.stored, key);
	const after = audienceOf(draft, key);
	const json = JSON.stringify(draft.get(kind, id));

	// What was deleted before someone could see it is kept from them, until it is revived.
	const toNewcomers = before.size === 0 || !isBuried(draft, key);
	const toOthers = changed || isRevived(draft, key);

	const deliveries: Delivery[] = [];
	for (const userId of after) {
		if (before.has(userId) ? toOthers : toNewcomers) {
			deliveries.push({ userId, kind, id, categoryId: categoryIdOf(draft, key), json });
		}
	}
	for (const userId of before) {
		if (!after.has(userId))
			deliveries.push({ userId, kind, id, categoryId: categoryIdOf(draft.stored, key), json: null });
	}
	return deliveries;
}

async function save(draft: Draft, changed: RecordKey[]): Promise<void> {
	const { records } = draft.tables;
	const byKind = groupBy(changed, ({ kind }) => kind);

	for (const kind of KINDS) {
		const rows = (byKind.get(kind) ?? []).flatMap((key): StoredRecord[] => {
			const record = draft.get(kind, key.id);
			return record ? [{ record, stamps: draft.stampsOf(key) }] : [];
		});
		if (rows.length > 0 && !(await records.save(kind, rows))) throw new Restart([]);
	}
	for (const kind of KINDS.toReversed()) {
		const erased = (byKind.get(kind) ?? []).map(({ id }) => id).filter((id) => !draft.get(kind, id));
		if (erased.length > 0) await records.erase(kind, erased);
	}
}

/** Saves the draft, and writes to each user's feed what that means for them. `heads` are the locked feeds'. */
export async function publish(draft: Draft, heads: Map<string, number>): Promise<void> {
	const changed = draft.writtenKeys().filter((key) => isChanged(draft, key));
	if (changed.length === 0) return;

	await draft.loadLineage(changed);
	for (const { kind, id } of changed) {
		draft.derive(kind, id, { version: (draft.stored.get(kind, id)?.version ?? 0) + 1 });
	}

	const carried = await carriedAlong(draft, changed);
	const deliveries = [
		...changed.flatMap((key) => deliveriesOf(draft, key, true)),
		...carried.flatMap((key) => deliveriesOf(draft, key, false)),
	];
	const unlocked = new Set(deliveries.map(({ userId }) => userId).filter((userId) => !heads.has(userId)));
	if (unlocked.size > 0) throw new Restart([...unlocked]);

	await save(draft, changed);
	await draft.tables.feeds.append(
		deliveries.map((delivery) => {
			const position = (heads.get(delivery.userId) ?? 0) + 1;
			heads.set(delivery.userId, position);
			return { ...delivery, position };
		}),
	);
}

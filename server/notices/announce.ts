import { audienceOf, categoryIdOf, groupBy, keyText, parentKeyOf, type RecordKey } from "@dayjar/domain";
import type { Context } from "../context";
import type { Draft } from "../sync/Draft";
import type { Verdict } from "../sync/push";

/** The records that a push really changed. An event saved with its subtasks is one piece of news. */
function newsIn(published: Draft, verdicts: Verdict[]): RecordKey[] {
	const changed = new Map<string, RecordKey>();
	for (const key of verdicts) {
		if (typeof key === "string" || !published.get("category", categoryIdOf(published, key) ?? "")?.isShared)
			continue;
		const { kind, id } = key;
		if (published.get(kind, id)?.version !== published.stored.get(kind, id)?.version) {
			changed.set(keyText(key), { kind, id });
		}
	}

	return [...changed.values()].filter(({ kind, id }) => {
		const parent = parentKeyOf(kind, published.get(kind, id) ?? {});
		return !parent || parent.kind === "category" || !changed.has(keyText(parent));
	});
}

/** Tells the other members' devices, where they asked for it, about a push to shared categories. */
export async function announceEdits(
	{ store, notifier }: Context,
	published: Draft,
	actorId: string,
	verdicts: Verdict[],
): Promise<void> {
	for (const [categoryId, news] of groupBy(newsIn(published, verdicts), (key) =>
		categoryIdOf(published, key),
	)) {
		const latest = news.at(-1);
		if (!categoryId || !latest) continue;

		const others = [...audienceOf(published, { kind: "category", id: categoryId })].filter(
			(id) => id !== actorId,
		);
		for (const session of await store.run(({ sessions }) => sessions.wantingNotices(others))) {
			await notifier.notify(session.id, { ...latest, categoryId, actorId, count: news.length });
		}
	}
}

import { audienceOf, categoryIdOf, groupBy, keyText, parentKeyOf, type RecordKey } from "@dayjar/domain";
import type { Context } from "../context";
import type { Draft } from "../sync/Draft";
import type { Verdict } from "../sync/push";

interface News extends RecordKey {
	categoryId: string;
}

/** What a push really changed in shared categories. An event saved with its subtasks is one piece of news. */
function newsIn(published: Draft, verdicts: Verdict[]): News[] {
	const changed = new Map<string, News[]>();
	for (const key of verdicts) {
		if (typeof key === "string") continue;
		const { kind, id } = key;
		// A record that moved is news where it was, too.
		const shared = [...new Set([categoryIdOf(published.stored, key), categoryIdOf(published, key)])].flatMap(
			(categoryId) =>
				categoryId && published.get("category", categoryId)?.isShared ? { kind, id, categoryId } : [],
		);
		if (shared.length > 0 && published.get(kind, id)?.version !== published.stored.get(kind, id)?.version)
			changed.set(keyText(key), shared);
	}

	return [...changed.values()].flat().filter(({ kind, id }) => {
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
	for (const [categoryId, news] of groupBy(newsIn(published, verdicts), (each) => each.categoryId)) {
		const latest = news.at(-1);
		if (!latest) continue;

		const others = [...audienceOf(published, { kind: "category", id: categoryId })].filter(
			(id) => id !== actorId,
		);
		for (const session of await store.run(({ sessions }) => sessions.wantingNotices(others))) {
			await notifier.notify(session.id, { ...latest, actorId, count: news.length });
		}
	}
}

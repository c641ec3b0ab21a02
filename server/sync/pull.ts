import { LIMITS, toTimestamp, type PullReply } from "@dayjar/domain";
import type { Context } from "../context";
import { Refused } from "../errors";
import type { FeedEntry, FeedHead } from "../store/Store";

function positionOf(cursor: string | undefined, { epoch, head }: FeedHead): number {
	if (!cursor) return 0;
	const [, cursorEpoch, position] = /^(\w+)\.(\d+)$/.exec(cursor) ?? [];
	if (cursorEpoch !== epoch || Number(position) > head) throw new Refused("unknownCursor");
	return Number(position);
}

function fittingOnePage(entries: FeedEntry[]): FeedEntry[] {
	let characters = 0;
	for (const [index, { json }] of entries.entries()) {
		characters += json?.length ?? 0;
		if (characters > LIMITS.pageCharacters) return entries.slice(0, index);
	}
	return entries;
}

/** Adds a member that is JSON already, which spares parsing thousands of records only to write them again. */
export const withRawMember = (object: object, name: string, json: string): string =>
	`${JSON.stringify(object).slice(0, -1)},"${name}":${json}}`;

/** The next page of a user's feed, as the JSON of a `PullReply`. */
export function pull({ store, now }: Context, userId: string, since: string | undefined): Promise<string> {
	return store.run(async ({ feeds }) => {
		const feed = await feeds.head(userId);
		if (!feed) throw new Refused("unauthorized");

		const after = positionOf(since, feed);
		const page =
			after < feed.head ? fittingOnePage(await feeds.read(userId, after, LIMITS.changesPerPage)) : [];
		const position = page.at(-1)?.position ?? after;
		const reply: Omit<PullReply, "changes"> = {
			cursor: `${feed.epoch}.${position}`,
			more: position < feed.head,
			position,
			head: Math.max(position, feed.head),
			serverTime: toTimestamp(now()),
		};
		const changes = page.map(({ kind, id, json }) => withRawMember({ kind, id }, "record", json ?? "null"));
		return withRawMember(reply, "changes", `[${changes.join(",")}]`);
	});
}

import { LIMITS } from "@dayjar/domain";
import type { Context } from "../context";
import { Refused } from "../errors";
import { drawConsequences } from "./consequences";
import { Draft } from "./Draft";
import { publish, Restart } from "./publish";

/** Each restart means that someone joined meanwhile, which happens only so many times. */
const MOST_ATTEMPTS = 2 * LIMITS.membersPerCategory;

/**
 * Runs `work` in a transaction and publishes what it drafted. The first user is the one acting.
 *
 * A record is written only while the feed of everyone who sees it is locked. Two writers of one record
 * therefore take turns, and each feed's positions commit in order, so a reader never skips one. The locks
 * are taken at once, in id order; if the work turns out to reach further, it starts again with more.
 */
export async function writeRecords<Result>(
	{ store, now }: Context,
	[userId, ...others]: [string, ...string[]],
	work: (draft: Draft) => Promise<Result>,
): Promise<Result> {
	const userIds = [userId, ...others];
	for (let attempt = 1; ; attempt++) {
		try {
			return await store.transaction(async (tables) => {
				const heads = await tables.feeds.lock(userIds);
				if (!heads.has(userId)) throw new Refused("unauthorized");

				const draft = new Draft(tables, now());
				const result = await work(draft);
				await drawConsequences(draft);
				await publish(draft, heads);
				await draft.afterSave?.(tables);
				return result;
			});
		} catch (error) {
			if (!(error instanceof Restart) || attempt === MOST_ATTEMPTS) throw error;
			userIds.push(...error.alsoLock);
		}
	}
}

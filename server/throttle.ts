import { LIMITS, MINUTE_MS, toTimestamp } from "@dayjar/domain";
import { sha256 } from "./codes";
import type { Context } from "./context";
import { Refused } from "./errors";

interface Guess {
	/** What is being guessed. Each has its own counts. */
	secret: "password" | "recoveryCode" | "invite";
	account: string;
	address: string;
}

/**
 * Limits refused guesses per account and per address. The counts are in the store, so they hold across
 * processes, and a guess is counted before it is tried, so a parallel burst cannot slip past.
 */
export async function throttled<Result>(
	{ store, now }: Context,
	{ secret, account, address }: Guess,
	attempt: () => Promise<Result>,
): Promise<Result> {
	const started = now();
	const resetAt = toTimestamp(started + LIMITS.failureWindowMinutes * MINUTE_MS);
	const counted: string[] = [];

	async function count(subject: string, limit: number): Promise<void> {
		const key = sha256(`${secret} ${subject}`);
		const tally = await store.run(({ attempts }) => attempts.add(key, toTimestamp(started), resetAt));
		counted.push(key);
		if (tally.count <= limit) return;
		const retryAfterSeconds = Math.ceil((Date.parse(tally.resetAt) - started) / 1000);
		throw new Refused("tooManyAttempts", { retryAfterSeconds });
	}

	let guessedWrong = false;
	try {
		await count(`address ${address}`, LIMITS.failuresPerAddress);
		await count(`account ${account}`, LIMITS.failuresPerAccount);
		return await attempt();
	} catch (error) {
		guessedWrong = error instanceof Refused && error.reason !== "tooManyAttempts";
		throw error;
	} finally {
		await store.run(async ({ attempts }) => {
			if (guessedWrong) await attempts.prune(toTimestamp(started));
			else for (const key of counted) await attempts.takeBack(key);
		});
	}
}

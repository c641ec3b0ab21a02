import { HOUR_MS } from "@dayjar/domain";
import { storedJson, type StoredJson } from "../services/storedJson";
import type { KeyValueStore } from "../services/types";

interface QueueState {
	keys: number[];
	failures: number;
	/** When the server's `Retry-After` runs out, by the device's clock. */
	heldUntil: number;
}

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;

/** Doubles with each failure. The jitter keeps devices from all returning to a restarted server at once. */
export const backoffAfter = (failures: number): number =>
	Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.75 + Math.random() / 4);

export const storedQueue = (storage: KeyValueStore, userId: string): StoredJson<QueueState> =>
	storedJson(storage, `queue.${userId}`);

/**
 * Which edits wait, in what order, and how sending them has gone. The edits themselves are in SQLite,
 * because Android caps AsyncStorage at 6 MB.
 */
export class SendQueue {
	private state: QueueState = { keys: [], failures: 0, heldUntil: 0 };

	constructor(
		private readonly stored: StoredJson<QueueState>,
		private readonly now: () => number,
	) {}

	get keys(): readonly number[] {
		return this.state.keys;
	}

	/** How much longer the server wants to be left alone. */
	get heldFor(): number {
		const remaining = this.state.heldUntil - this.now();
		// More than the longest hold means that the clock was set back meanwhile.
		return remaining > 0 && remaining <= HOUR_MS ? remaining : 0;
	}

	/** The database decides which edits wait, as the app may have died between writing there and writing here. */
	async restore(waitingKeys: number[]): Promise<void> {
		this.update({ ...(await this.stored.read()), keys: waitingKeys });
	}

	revise(added: readonly number[], removed: readonly number[]): void {
		const gone = new Set(removed);
		this.update({ keys: this.keys.filter((key) => !gone.has(key)).concat(added) });
	}

	/** Gives the time to wait before the next try. */
	noteFailure(retryAfterMs: number): number {
		this.update({
			failures: this.state.failures + 1,
			heldUntil: this.now() + Math.min(retryAfterMs, HOUR_MS),
		});
		return Math.max(this.heldFor, backoffAfter(this.state.failures));
	}

	noteSuccess(): void {
		if (this.state.failures > 0) this.update({ failures: 0, heldUntil: 0 });
	}

	private update(fields: Partial<QueueState>): void {
		this.state = { ...this.state, ...fields };
		// A failed write loses nothing: `restore` makes it good.
		this.stored.write(this.state).catch(() => undefined);
	}
}

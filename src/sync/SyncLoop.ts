import { Mutex } from "async-mutex";
import { createNanoEvents } from "nanoevents";
import { StorageFailure } from "../database/Database";
import { ApiFailure } from "../services/api/ApiFailure";
import type { SyncParts } from "./parts";
import { pullChanges } from "./pull";
import { pushWaiting } from "./push";

export interface SyncStatus {
	/** Why the last round failed: the server is out of reach, or this device cannot store what it sent. */
	trouble: "offline" | "storage" | null;
	/** How far a long download has come, from 0 to 1. */
	progress: number | null;
	/** Whether this device has ever heard from the server, and so knows if the account is really empty. */
	primed: boolean;
}

interface LoopEvents {
	status: (status: SyncStatus) => void;
	/** A round went through. `advanced` says whether the feed had anything new. */
	synced: (advanced: boolean) => void;
}

/** Decides when to push and pull. Rounds never overlap, so replies are taken in the order they were made. */
export class SyncLoop {
	readonly events = createNanoEvents<LoopEvents>();
	status: SyncStatus;
	private readonly turn = new Mutex();
	private upcoming: Promise<void> | undefined;
	private retry: ReturnType<typeof setTimeout> | undefined;
	private automatic = false;

	constructor(private readonly parts: SyncParts) {
		const primed = parts.ledger.bookmark !== undefined;
		this.status = { trouble: null, progress: primed ? null : 0, primed };
	}

	start(): void {
		this.automatic = true;
		this.hurry();
	}

	stop(): void {
		this.automatic = false;
		this.retryIn(undefined);
	}

	/** Asks for a round soon, unless a retry is already timed. */
	request(): void {
		if (!this.automatic || this.retry !== undefined) return;
		// A failure shows in `status`, and times its own retry.
		this.sync().catch(() => undefined);
	}

	/** Cuts the backoff short, because something suggests that the server is in reach again. */
	hurry(): void {
		this.retryIn(undefined);
		this.request();
	}

	/** Sends every edit made before this call, then pulls. Callers during one round share the next. */
	sync(): Promise<void> {
		return (this.upcoming ??= this.turn.runExclusive(() => {
			this.upcoming = undefined;
			return this.round();
		}));
	}

	private async round(): Promise<void> {
		const { queue, ledger } = this.parts;
		if (queue.heldFor > 0) {
			this.retryIn(queue.heldFor);
			throw new ApiFailure("tooManyAttempts", queue.heldFor);
		}

		const cursor = ledger.bookmark?.cursor;
		const pull = (): Promise<void> =>
			pullChanges(this.parts, (progress) => this.report({ progress, trouble: null }));
		try {
			await pushWaiting(this.parts).catch(async (error: unknown) => {
				// A push that the server chokes on must not keep other people's edits away as well.
				if (error instanceof ApiFailure && error.reason === "serverError" && !error.retryAfterMs)
					await pull();
				throw error;
			});
			await pull();
		} catch (error) {
			this.report({ trouble: error instanceof StorageFailure ? "storage" : "offline", progress: null });
			if (this.automatic)
				this.retryIn(queue.noteFailure(error instanceof ApiFailure ? error.retryAfterMs : 0));
			throw error;
		}

		queue.noteSuccess();
		this.retryIn(undefined);
		this.report({ trouble: null, progress: null, primed: true });
		this.events.emit("synced", ledger.bookmark?.cursor !== cursor);
		if (queue.keys.length > 0) this.request();
	}

	private retryIn(delay: number | undefined): void {
		clearTimeout(this.retry);
		this.retry = delay !== undefined && this.automatic ? setTimeout(() => this.hurry(), delay) : undefined;
	}

	private report(fields: Partial<SyncStatus>): void {
		this.status = { ...this.status, ...fields };
		this.events.emit("status", this.status);
	}
}

import { LIMITS, LIVE_UNAUTHORIZED, type LiveFrame } from "@dayjar/domain";
import type { WebSocket } from "@fastify/websocket";
import type { Caller } from "../accounts/tokens";
import type { Store, Tables, Topic } from "../store/Store";
import { withRawMember } from "../sync/pull";

export const TRY_AGAIN_LATER = 1013;
const MOST_UNSENT_BYTES = 4 * 1024 * 1024;

/**
 * Streams one user's feed to one socket. Reading the feed, rather than passing edits on,
 * means that a socket can only ever receive what a pull would.
 */
export class LiveConnection {
	/** Unknown until the first read, which only finds the feed's end. */
	private position: number | undefined;
	private readonly due = new Set<Topic>();
	private working = false;
	private answeredPing = true;

	constructor(
		private readonly socket: WebSocket,
		private readonly store: Store,
		private readonly caller: Caller,
	) {
		socket.on("pong", () => (this.answeredPing = true));
	}

	/** Signals that arrive during a read are folded into one more. */
	wake(...topics: Topic[]): void {
		for (const topic of topics) this.due.add(topic);
		if (!this.working) void this.work();
	}

	beat(): void {
		if (!this.answeredPing || this.socket.bufferedAmount > MOST_UNSENT_BYTES) return this.socket.terminate();
		this.answeredPing = false;
		this.socket.ping();
		// An app cannot see protocol pings, so it gets a frame as well.
		this.send({ type: "ping" });
	}

	private async work(): Promise<void> {
		this.working = true;
		try {
			while (this.due.size > 0 && this.socket.readyState === this.socket.OPEN) {
				if (this.due.delete("sessions")) await this.store.run((tables) => this.closeIfSignedOut(tables));
				else if (this.due.delete("feed")) await this.store.run((tables) => this.sendNews(tables));
			}
		} catch {
			this.socket.close(TRY_AGAIN_LATER);
		}
		this.working = false;
	}

	private async closeIfSignedOut({ sessions }: Tables): Promise<void> {
		if (!(await sessions.exists(this.caller.sessionId))) this.socket.close(LIVE_UNAUTHORIZED);
	}

	private async sendNews({ feeds }: Tables): Promise<void> {
		const { userId } = this.caller;
		const most = LIMITS.changesPerSocketBurst;
		const entries =
			this.position === undefined ? undefined : await feeds.read(userId, this.position, most + 1);

		if (!entries || entries.length > most) {
			this.position = (await feeds.head(userId))?.head ?? 0;
			return this.send({ type: entries ? "pull" : "ready" });
		}
		for (const { json, ...entry } of entries) {
			this.position = entry.position;
			this.socket.send(withRawMember({ type: "change", ...entry }, "record", json ?? "null"));
		}
	}

	private send(frame: LiveFrame): void {
		this.socket.send(JSON.stringify(frame));
	}
}

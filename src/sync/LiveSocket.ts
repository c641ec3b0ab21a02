import { LIVE_UNAUTHORIZED, type LiveFrame } from "@dayjar/domain";
import type { TokenKeeper } from "../services/api/TokenKeeper";
import { backoffAfter } from "./SendQueue";

/** The server pings every 15 s, so a socket that is silent for longer than two of those is dead. */
const SILENCE_MS = 35_000;

interface Handlers {
	onFrame(frame: LiveFrame): void;
	/** A socket that was working has gone. */
	onLost(): void;
}

/** Keeps one authenticated socket open, reconnecting with backoff. */
export class LiveSocket {
	ready = false;
	private socket: WebSocket | undefined;
	/** Times the silence while there is a socket, and the next attempt while there is none. */
	private timer: ReturnType<typeof setTimeout> | undefined;
	private failures = 0;

	constructor(
		private readonly open: () => WebSocket,
		private readonly keeper: TokenKeeper,
		private readonly handlers: Handlers,
	) {}

	connect(): void {
		this.close();
		const socket = (this.socket = this.open());
		let accessToken = "";
		this.after(SILENCE_MS, () => this.drop());

		socket.onopen = () => {
			({ accessToken } = this.keeper.tokens);
			socket.send(JSON.stringify({ accessToken }));
		};
		socket.onmessage = ({ data }: MessageEvent<string>) => {
			this.after(SILENCE_MS, () => this.drop());
			this.ready = true;
			this.failures = 0;
			this.handlers.onFrame(JSON.parse(data) as LiveFrame);
		};
		// Every error is followed by a close.
		socket.onerror = () => undefined;
		socket.onclose = ({ code }) => {
			this.drop();
			// If this fails, the next attempt is refused and tries again.
			if (code === LIVE_UNAUTHORIZED) this.keeper.renew(accessToken).catch(() => undefined);
		};
	}

	close(): void {
		clearTimeout(this.timer);
		this.ready = false;
		if (!this.socket) return;
		this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
		this.socket.close();
		this.socket = undefined;
	}

	private drop(): void {
		const wasReady = this.ready;
		this.close();
		this.after(backoffAfter(++this.failures), () => this.connect());
		if (wasReady) this.handlers.onLost();
	}

	private after(delay: number, act: () => void): void {
		clearTimeout(this.timer);
		this.timer = setTimeout(act, delay);
	}
}

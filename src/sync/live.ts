import type { LiveChange } from "@dayjar/domain";
import type { TokenKeeper } from "../services/api/TokenKeeper";
import type { Ledger } from "./Ledger";
import { LiveSocket } from "./LiveSocket";
import type { SyncLoop } from "./SyncLoop";

const POLL_MS = 5_000;
const CONFIRM_MS = 1_000;

export interface Live {
	reconnect(): void;
	stop(): void;
}

/** Follows other devices' edits: over the socket while it is up, and by polling while it is not. */
export function followLive(
	openSocket: () => WebSocket,
	keeper: TokenKeeper,
	ledger: Ledger,
	loop: SyncLoop,
): Live {
	const arrived: LiveChange[] = [];
	let storing = false;
	let confirmation: ReturnType<typeof setTimeout> | undefined;

	async function store(): Promise<void> {
		storing = true;
		// Frames that arrive during a write share the next. One that cannot be stored comes again with the pull.
		while (arrived.length > 0) await ledger.receiveLive(arrived.splice(0)).catch(() => undefined);
		storing = false;
	}

	function take(change: LiveChange): void {
		arrived.push(change);
		if (!storing) void store();
		confirmation ??= setTimeout(() => {
			confirmation = undefined;
			loop.request();
		}, CONFIRM_MS);
	}

	const socket = new LiveSocket(openSocket, keeper, {
		onFrame(frame) {
			if (frame.type === "change") take(frame);
			else if (frame.type !== "ping") loop.hurry();
		},
		onLost: () => loop.request(),
	});
	socket.connect();

	const poll = setInterval(() => {
		if (!socket.ready) loop.request();
	}, POLL_MS);

	return {
		reconnect: () => socket.connect(),
		stop() {
			clearInterval(poll);
			clearTimeout(confirmation);
			socket.close();
		},
	};
}

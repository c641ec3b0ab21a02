import { getOrCreate, LIVE_UNAUTHORIZED } from "@dayjar/domain";
import type { WebSocket } from "@fastify/websocket";
import { z } from "zod";
import { authenticate } from "../accounts/sessions";
import type { Context, Server } from "../context";
import { Refused } from "../errors";
import { LiveConnection, TRY_AGAIN_LATER } from "./LiveConnection";

const HEARTBEAT_MS = 15_000;
const GREETING_MS = 10_000;

const greetingSchema = z.object({ accessToken: z.string() });

function tokenIn(greeting: Buffer): string {
	try {
		return greetingSchema.parse(JSON.parse(greeting.toString())).accessToken;
	} catch {
		throw new Refused("unauthorized");
	}
}

export async function liveRoutes(server: Server, context: Context): Promise<void> {
	const byUser = new Map<string, Set<LiveConnection>>();
	const everyConnection = (): LiveConnection[] =>
		[...byUser.values()].flatMap((connections) => [...connections]);

	function closeAfter(socket: WebSocket, delay: number): NodeJS.Timeout {
		const timer = setTimeout(() => socket.close(LIVE_UNAUTHORIZED), delay);
		socket.once("close", () => clearTimeout(timer));
		return timer;
	}

	async function admit(socket: WebSocket, greeting: Buffer): Promise<void> {
		const caller = await authenticate(context, tokenIn(greeting));
		if (socket.readyState !== socket.OPEN) return;

		const connection = new LiveConnection(socket, context.store, caller);
		const connections = getOrCreate(byUser, caller.userId, () => new Set()).add(connection);
		socket.once("close", () => {
			connections.delete(connection);
			if (connections.size === 0) byUser.delete(caller.userId);
		});
		closeAfter(socket, caller.expiresAt - context.now());
		connection.wake("sessions", "feed");
	}

	// The token comes as the first message, because an address would end up in proxies' logs.
	server.get("/live", { websocket: true }, (socket) => {
		const patience = closeAfter(socket, GREETING_MS);
		socket.once("message", (greeting: Buffer) => {
			clearTimeout(patience);
			admit(socket, greeting).catch((error: unknown) => {
				socket.close(error instanceof Refused ? LIVE_UNAUTHORIZED : TRY_AGAIN_LATER);
			});
		});
	});

	const stopListening = await context.store.listen({
		onSignal: (topic, userId) => byUser.get(userId)?.forEach((connection) => connection.wake(topic)),
		onResume: () => everyConnection().forEach((connection) => connection.wake("sessions", "feed")),
	});
	const heartbeat = setInterval(
		() => everyConnection().forEach((connection) => connection.beat()),
		HEARTBEAT_MS,
	);

	server.addHook("onClose", async () => {
		clearInterval(heartbeat);
		await stopListening();
	});
}

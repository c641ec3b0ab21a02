import { once } from "node:events";
import { WebSocket } from "ws";

/** A bare socket on /live that keeps what it receives. Resolves on the first frame, or on the close. */
export async function listenLive(serverUrl, accessToken) {
	const socket = new WebSocket(`${serverUrl.replace("http", "ws")}/live`);
	const client = { socket, frames: [] as any[], closeCode: undefined as number | undefined };
	socket.on("message", (data) => client.frames.push(JSON.parse(String(data))));
	socket.on("close", (code) => (client.closeCode = code));

	await once(socket, "open");
	socket.send(JSON.stringify({ accessToken }));
	await Promise.race([once(socket, "message"), once(socket, "close")]);
	return client;
}

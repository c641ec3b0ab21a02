import type { Context, Server } from "../context";

/** A registration belongs to a session, so it ends when its device signs out. */
export function noticeRoutes(server: Server, { store }: Context): void {
	server.put("/notices/registration", async ({ caller: { sessionId } }) => {
		await store.run(({ sessions }) => sessions.update(sessionId, { wantsNotices: true }));
		return { token: sessionId };
	});

	server.delete("/notices/registration", async ({ caller: { sessionId } }, reply) => {
		await store.run(async ({ sessions, notices }) => {
			await sessions.update(sessionId, { wantsNotices: false });
			await notices.take(sessionId);
		});
		return reply.status(204).send();
	});

	server.post("/notices/collect", async ({ caller: { sessionId } }) => ({
		notices: await store.run(({ notices }) => notices.take(sessionId)),
	}));
}

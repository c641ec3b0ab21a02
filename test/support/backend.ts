import sirv from "sirv";
import { buildDevServer } from "../../dev/backend/devServer";
import { withClient } from "../../dev/backend/localPostgres";
import { createMemoryStore } from "../../dev/backend/memoryStore";
import { openPostgresStore } from "../../server/store/postgres";
import { createHttp } from "../../src/services/api/http";
import { createTestDatabase } from "./postgres";

export const STORE_KINDS = ["memory", "postgres"] as const;
export const TOKEN_SECRET = "a secret that only the tests ever use";

/** The real server on a loopback port, with a store of its own and a clock that tests can move. */
export async function startBackend(
	kind: (typeof STORE_KINDS)[number],
	{ webBuild, dump, ...options } = {} as any,
) {
	const database = kind === "postgres" ? await createTestDatabase() : undefined;
	if (dump) await withClient(database.url, (client) => client.query(dump));
	const store = database ? await openPostgresStore(database.url) : createMemoryStore();
	const clock = { ahead: 0, now: () => Date.now() + clock.ahead };
	const server = await buildDevServer({ store, tokenSecret: TOKEN_SECRET, now: clock.now, ...options });

	if (webBuild) {
		const serveFile = sirv(webBuild, { maxAge: 3600 });
		server.addHook("onRequest", (request, reply, next) => serveFile(request.raw, reply.raw, next));
	}
	const url = await server.listen({ host: "127.0.0.1", port: 0 });

	return {
		url,
		server,
		store,
		clock,
		databaseUrl: database?.url,
		http: createHttp(url),
		async close() {
			const closed = server.close();
			server.server.closeAllConnections();
			await closed;
			await store.close();
			await database?.drop();
		},
	};
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

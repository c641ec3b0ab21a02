import { publicIssuers } from "./accounts/identity";
import { buildServer } from "./app";
import { readSettings } from "./config";
import { inboxNotifier } from "./notices/notifier";
import { openPostgresStore } from "./store/postgres";

async function main(): Promise<void> {
	const settings = readSettings(process.env);
	const store = await openPostgresStore(settings.DATABASE_URL);
	const server = await buildServer({
		store,
		notifier: inboxNotifier(store),
		issuers: publicIssuers({ apple: settings.APPLE_CLIENT_IDS, google: settings.GOOGLE_CLIENT_IDS }),
		tokenSecret: settings.TOKEN_SECRET,
		trustedProxies: settings.TRUSTED_PROXIES,
		log: process.stdout,
	});

	// Closing lets the requests under way finish before the database goes.
	const drain = (): void => void server.close().then(() => store.close());
	process.once("SIGTERM", drain).once("SIGINT", drain);

	await server.listen({ host: settings.HOST, port: settings.PORT });
}

function explain(error: unknown): string {
	if (error instanceof AggregateError) return error.errors.map(explain).join("\n");
	if (!(error instanceof Error)) return String(error);
	return error.cause ? `${error.message}\n${explain(error.cause)}` : error.message;
}

main().catch((error: unknown) => {
	console.error(`The Dayjar server cannot start.\n${explain(error)}`);
	process.exit(1);
});

import type { Notice } from "@dayjar/domain";
import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Account, Attempts, FeedEntry, Invite, Session } from "../Store";

interface Schema {
	users: Account;
	sessions: Session;
	attempts: Attempts;
	invites: Invite;
	notices: Notice & { sessionId: string };
	feeds: { userId: string; head: number };
	feedEntries: FeedEntry & { userId: string };
}

export type Database = Kysely<Schema>;

export const connectionSettings = (connectionString: string): pg.ClientConfig => ({
	connectionString,
	application_name: "dayjar",
	// Every statement here is a short index look-up, which compiling would only slow down.
	options: "-c jit=off",
	keepAlive: true,
	connectionTimeoutMillis: 10_000,
	// A process that vanishes in mid-transaction must not hold its users' locks for long.
	idle_in_transaction_session_timeout: 30_000,
});

/** By default pg reads a date as midnight in the server's zone, and a bigint as text. */
function typeParsers(): pg.TypeOverrides {
	const { builtins, getTypeParser } = pg.types;
	const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;
	const parsers = new pg.TypeOverrides();
	parsers.setTypeParser(builtins.DATE, String);
	parsers.setTypeParser(builtins.INT8, Number);
	parsers.setTypeParser(builtins.TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
	return parsers;
}

export function connect(connectionString: string): Database {
	const pool = new pg.Pool({ ...connectionSettings(connectionString), types: typeParsers() });
	// A cut connection fails its own query and leaves the pool. Unheard, its event would end the process.
	const letQueryReport = (): void => undefined;
	pool.on("error", letQueryReport).on("connect", (client) => client.on("error", letQueryReport));

	return new Kysely({
		dialect: new PostgresDialect({ pool }),
		plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
	});
}

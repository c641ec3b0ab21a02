import { userInfo } from "node:os";
import pg from "pg";

/** The local server's maintenance database. The usual `PG…` variables adjust it, as they do for psql. */
export function localPostgresUrl(): string {
	const { PGHOST = "127.0.0.1", PGPORT = "5432", PGUSER = userInfo().username } = process.env;
	return `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(PGHOST)}:${PGPORT}/postgres`;
}

export async function withClient<Result>(
	url: string,
	work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
	const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 3_000 });
	await client.connect();
	try {
		return await work(client);
	} finally {
		await client.end();
	}
}

/** Creates the database unless it exists, and gives its address. */
export async function ensureDatabase(serverUrl: string, name: string): Promise<string> {
	await withClient(serverUrl, async (client) => {
		const { rowCount } = await client.query("select from pg_database where datname = $1", [name]);
		if (rowCount) return;
		// Spelled out, because a server set up without a locale would otherwise count bytes and not characters.
		await client.query(
			`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8' locale 'C'`,
		);
	});
	const url = new URL(serverUrl);
	url.pathname = `/${name}`;
	return url.href;
}

import { randomBytes } from "node:crypto";
import { ensureDatabase, localPostgresUrl, withClient } from "../../dev/backend/localPostgres";

/** A new, empty database on the server at DATABASE_URL, or else on the local one. */
export async function createTestDatabase() {
	const serverUrl = process.env.DATABASE_URL ?? localPostgresUrl();
	const name = `dayjar_test_${randomBytes(6).toString("hex")}`;
	const url = await ensureDatabase(serverUrl, name).catch((cause) => {
		throw new Error(
			`PostgreSQL is missing, or refused to create a database (${cause.message}). Start it, or set DATABASE_URL to a server where you may create databases.`,
		);
	});
	return {
		url,
		name,
		drop: () => withClient(serverUrl, (client) => client.query(`drop database ${name} with (force)`)),
	};
}

import type { SqlConnection } from "../services/types";

/** SQLite's `user_version` counts how many have run. A released migration is never edited: add the next one. */
const MIGRATIONS = [
	`
	-- Records as the server last gave them.
	create table records (
		account text not null,
		kind text not null,
		id text not null,
		json text not null,
		primary key (account, kind, id)
	) strict;

	-- Edits that the server has not accepted: those waiting to be sent, and those refused.
	create table unsent_edits (
		account text not null,
		key integer not null,
		json text not null,
		primary key (account, key)
	) strict;

	create table bookmarks (
		account text primary key,
		cursor text not null,
		position integer not null
	) strict;

	create table device_events (
		account text not null,
		month text not null,
		json text not null,
		primary key (account, month)
	) strict;
	`,
];

export class DatabaseTooNew extends Error {}

export async function migrate(connection: SqlConnection): Promise<void> {
	const [row] = await connection.getAllAsync<{ user_version: number }>("pragma user_version", []);
	const applied = row?.user_version ?? 0;
	if (applied > MIGRATIONS.length) throw new DatabaseTooNew("A later release of Dayjar wrote this database.");

	for (const [index, migration] of MIGRATIONS.entries()) {
		if (index < applied) continue;
		await connection.withTransactionAsync(() =>
			connection.execAsync(`${migration}; pragma user_version = ${index + 1}`),
		);
	}
}

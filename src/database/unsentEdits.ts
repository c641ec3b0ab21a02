import type { UnsentEdit } from "@dayjar/domain";
import type { AccountSql } from "./Database";

export async function readUnsentEdits(sql: AccountSql): Promise<UnsentEdit[]> {
	const rows = await sql.all<{ json: string }>(
		"select json from unsent_edits where account = ?1 order by key",
	);
	return rows.map(({ json }) => JSON.parse(json) as UnsentEdit);
}

export async function writeUnsentEdits(sql: AccountSql, edits: readonly UnsentEdit[]): Promise<void> {
	if (edits.length === 0) return;
	await sql.run(
		"insert or replace into unsent_edits select ?1, value ->> 'key', value from json_each(?2)",
		JSON.stringify(edits),
	);
}

export async function deleteUnsentEdits(sql: AccountSql, edits: readonly UnsentEdit[]): Promise<void> {
	if (edits.length === 0) return;
	await sql.run(
		"delete from unsent_edits where account = ?1 and key in (select value from json_each(?2))",
		JSON.stringify(edits.map(({ key }) => key)),
	);
}

export async function eraseUnsentEdits(sql: AccountSql): Promise<void> {
	await sql.run("delete from unsent_edits where account = ?1");
}

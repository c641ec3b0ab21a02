import { groupBy, type AnyRecord, type Kind, type PullReply, type RecordUpdate } from "@dayjar/domain";
import type { AccountSql } from "./Database";

/** How far the stored records have followed the user's feed. */
export type Bookmark = Pick<PullReply, "cursor" | "position">;

// Rows cross into and out of SQLite as a single JSON text, which is some fifty times faster than one by one.

export async function readRecords(sql: AccountSql): Promise<{ kind: Kind; records: AnyRecord[] }[]> {
	const rows = await sql.all<{ kind: Kind; list: string }>(
		"select kind, group_concat(json) as list from records where account = ?1 group by kind",
	);
	return rows.map(({ kind, list }) => ({ kind, records: JSON.parse(`[${list}]`) as AnyRecord[] }));
}

/** Each record may appear once. */
export async function storeRecords(sql: AccountSql, updates: readonly RecordUpdate[]): Promise<void> {
	for (const [kind, ofKind] of groupBy(updates, (update) => update.kind)) {
		const kept = ofKind.filter(({ record }) => record).map(({ id, record }) => [id, record]);
		const dropped = ofKind.filter(({ record }) => !record).map(({ id }) => id);
		if (kept.length > 0) {
			await sql.run(
				"insert or replace into records select ?1, ?2, key, value from json_each(?3)",
				kind,
				JSON.stringify(Object.fromEntries(kept)),
			);
		}
		if (dropped.length > 0) {
			await sql.run(
				"delete from records where account = ?1 and kind = ?2 and id in (select value from json_each(?3))",
				kind,
				JSON.stringify(dropped),
			);
		}
	}
}

export async function readBookmark(sql: AccountSql): Promise<Bookmark | undefined> {
	const [bookmark] = await sql.all<Bookmark>("select cursor, position from bookmarks where account = ?1");
	return bookmark;
}

export async function writeBookmark(sql: AccountSql, { cursor, position }: Bookmark): Promise<void> {
	await sql.run("insert or replace into bookmarks values (?1, ?2, ?3)", cursor, position);
}

import { sql } from "kysely";
import type { FeedTable } from "../Store";
import type { Database } from "./database";
import { signal } from "./signals";

/**
 * A restored database may be behind the devices' cursors, so it must not recognise them. Restoring
 * a dump gives the table a new object id, and recovering to a point in time starts a new timeline.
 */
const EPOCH = sql<string>`
	left(md5(concat(user_id, 'feeds'::regclass::oid, left(pg_walfile_name(pg_current_wal_lsn()), 8))), 12)`;

export const feedTable = (db: Database): FeedTable => ({
	async lock(userIds) {
		const { rows } = await sql<{ userId: string; head: number }>`
			select user_id, head from feeds
			where user_id = any(${userIds}::uuid[] || array(
				select fellow.user_id from memberships own join memberships fellow using (category_id)
				where own.user_id = any(${userIds})))
			order by user_id
			for no key update`.execute(db);
		return new Map(rows.map(({ userId, head }) => [userId, head]));
	},

	async append(entries) {
		await sql`
			with added as (
				insert into feed_entries (user_id, id, kind, position, category_id, json)
				select * from json_to_recordset(${JSON.stringify(entries)})
					as entry("userId" uuid, id uuid, kind text, position bigint, "categoryId" uuid, json text)
				on conflict (user_id, id, kind) do update
					set position = excluded.position, category_id = excluded.category_id, json = excluded.json
				returning user_id, position
			)
			update feeds set head = latest.position
			from (select user_id, max(position) as position from added group by user_id) latest
			where feeds.user_id = latest.user_id
				and feeds.user_id = any(${[...new Set(entries.map(({ userId }) => userId))]})
			returning ${signal("feed", sql`feeds.user_id`)}`.execute(db);
	},

	head: (userId) =>
		db
			.selectFrom("feeds")
			.select(["head", EPOCH.as("epoch")])
			.where("userId", "=", userId)
			.executeTakeFirst(),

	read: (userId, after, limit) =>
		db
			.selectFrom("feedEntries")
			.select(["kind", "id", "position", "categoryId", "json"])
			.where("userId", "=", userId)
			.where("position", ">", after)
			.orderBy("position")
			.limit(limit)
			.execute(),
});

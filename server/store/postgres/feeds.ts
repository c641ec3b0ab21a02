import { sql } from "kysely";
import type { FeedEntry, FeedTable } from "../Store";
import type { Database } from "./database";
import { CHANNELS } from "./signals";
import { batched, execute } from "./statements";

/**
 * A restored database may be behind the devices' cursors, so it must not recognise them. A restored dump
 * is on another cluster or has a new table id, and recovering to a point in time starts a new timeline.
 */
const EPOCH = sql<string>`left(md5(concat_ws(' ',
	user_id,
	(pg_control_system()).system_identifier,
	'feeds'::regclass::oid,
	left(pg_walfile_name(pg_current_wal_lsn()), 8)
)), 12)`;

const LOCK = `
	select user_id, head from feeds
	where user_id = any($1::uuid[] || array(
		select fellow.user_id from memberships own join memberships fellow using (category_id)
		where own.user_id = any($1)))
	order by user_id
	for no key update`;

const APPEND = `
	with added as (
		insert into feed_entries (user_id, id, kind, position, category_id, json)
		select * from json_to_recordset($1)
			as entry("userId" uuid, id uuid, kind text, position bigint, "categoryId" uuid, json text)
		on conflict (user_id, id, kind) do update
			set position = excluded.position, category_id = excluded.category_id, json = excluded.json
	)
	update feeds set head = ($3::bigint[])[array_position($2::uuid[], user_id)]
	where user_id = any($2)
	returning pg_notify('${CHANNELS.feed}', user_id::text)`;

const READ = `
	select request::integer - 1 as request, entry.*
	from rows from (json_to_recordset($1) as ("userId" uuid, after bigint, "limit" integer))
		with ordinality as asked(user_id, after, most, request)
	cross join lateral (
		select kind, id, position, category_id, json from feed_entries
		where user_id = asked.user_id and position > asked.after
		order by position limit asked.most
	) entry`;

export function feedTable(db: Database): FeedTable {
	const read = batched(async (requests: readonly { userId: string; after: number; limit: number }[]) => {
		const { rows } = await execute<FeedEntry & { request: number }>(db, READ, JSON.stringify(requests));
		const pages = requests.map((): FeedEntry[] => []);
		for (const { request, ...entry } of rows) pages[request]?.push(entry);
		return pages.map((page) => page.sort((a, b) => a.position - b.position));
	});

	return {
		async lock(userIds) {
			const { rows } = await execute<{ userId: string; head: number }>(db, LOCK, userIds);
			return new Map(rows.map(({ userId, head }) => [userId, head]));
		},

		async append(entries) {
			const heads = new Map(entries.map(({ userId, position }) => [userId, position]));
			await execute(db, APPEND, JSON.stringify(entries), [...heads.keys()], [...heads.values()]);
		},

		head: (userId) =>
			db
				.selectFrom("feeds")
				.select(["head", EPOCH.as("epoch")])
				.where("userId", "=", userId)
				.executeTakeFirst(),

		read: (userId, after, limit) => read({ userId, after, limit }),
	};
}

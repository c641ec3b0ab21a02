import { sql } from "kysely";
import type { Session, SessionTable } from "../Store";
import type { Database } from "./database";
import { CHANNELS } from "./signals";
import { batched, execute } from "./statements";

export const sessionTable = (db: Database): SessionTable => ({
	async create(session, now) {
		await db
			.deleteFrom("sessions")
			.where("userId", "=", session.userId)
			.where("expiresAt", "<", now)
			.execute();
		await db.insertInto("sessions").values(session).execute();
	},

	exists: batched(async (ids) => {
		const { rows } = await execute<{ id: string }>(db, "select id from sessions where id = any($1)", ids);
		return ids.map((id) => rows.some((row) => row.id === id));
	}),

	findByToken: (hash) =>
		db
			.selectFrom("sessions")
			.selectAll()
			.where((where) => where.or({ tokenHash: hash, previousHash: hash }))
			.executeTakeFirst(),

	async update(id, fields) {
		await db.updateTable("sessions").set(fields).where("id", "=", id).execute();
	},

	wantingNotices: batched(async (groups) => {
		const { rows } = await execute<Session>(
			db,
			"select * from sessions where wants_notices and user_id = any($1)",
			groups.flat(),
		);
		return groups.map((userIds) => rows.filter(({ userId }) => userIds.includes(userId)));
	}),

	async end(userId, { only, except } = {}) {
		let ending = db.deleteFrom("sessions").where("userId", "=", userId);
		if (only) ending = ending.where("id", "=", only);
		if (except) ending = ending.where("id", "<>", except);
		await ending.returning(sql`pg_notify(${CHANNELS.sessions}, ${userId})`.as("signal")).execute();
	},
});

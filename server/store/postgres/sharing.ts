import { sql } from "kysely";
import type { InviteTable, NoticeTable } from "../Store";
import type { Database } from "./database";

export const inviteTable = (db: Database): InviteTable => ({
	async create(invite) {
		const { numInsertedOrUpdatedRows } = await db
			.insertInto("invites")
			.values(invite)
			.onConflict((conflict) => conflict.doNothing())
			.executeTakeFirst();
		return numInsertedOrUpdatedRows === 1n;
	},

	find: (code) => db.selectFrom("invites").selectAll().where("code", "=", code).executeTakeFirst(),

	async redeem(code, userId) {
		const { numUpdatedRows } = await db
			.updateTable("invites")
			.set({ usedBy: userId })
			.where("code", "=", code)
			.where("usedBy", "is", null)
			.executeTakeFirst();
		return numUpdatedRows === 1n;
	},

	async cancelOpen(categoryId) {
		await db.deleteFrom("invites").where("categoryId", "=", categoryId).where("usedBy", "is", null).execute();
	},
});

export const noticeTable = (db: Database): NoticeTable => ({
	async add(sessionId, notice) {
		const { kind, id, count } = notice;
		await db
			.insertInto("notices")
			.values({ ...notice, sessionId })
			.onConflict((conflict) =>
				conflict
					.columns(["sessionId", "categoryId", "actorId"])
					.doUpdateSet({ kind, id, count: sql`notices.count + ${count}` }),
			)
			.execute();
	},

	take: (sessionId) =>
		db
			.deleteFrom("notices")
			.where("sessionId", "=", sessionId)
			.returning(["categoryId", "actorId", "kind", "id", "count"])
			.execute(),
});

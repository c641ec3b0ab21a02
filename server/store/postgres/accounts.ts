import { sql } from "kysely";
import type { AccountTable, AttemptTable } from "../Store";
import type { Database } from "./database";

export const accountTable = (db: Database): AccountTable => ({
	async create(account) {
		const created = await db
			.insertInto("users")
			.values(account)
			.onConflict((conflict) => conflict.doNothing())
			.returning("id")
			.executeTakeFirst();
		if (created) await db.insertInto("feeds").values({ userId: account.id, head: 0 }).execute();
		return created !== undefined;
	},

	find: (field, value) => db.selectFrom("users").selectAll().where(field, "=", value).executeTakeFirst(),

	async update(id, secrets) {
		await db.updateTable("users").set(secrets).where("id", "=", id).execute();
	},

	spendRecoveryCode: (authId, recoveryHash) =>
		db
			.updateTable("users")
			.set({ recoveryHash: null })
			.where("authId", "=", authId)
			.where("recoveryHash", "=", recoveryHash)
			.returningAll()
			.executeTakeFirst(),

	async erase(id) {
		await db.deleteFrom("users").where("id", "=", id).execute();
	},
});

export const attemptTable = (db: Database): AttemptTable => ({
	add: (key, now, resetAt) =>
		db
			.insertInto("attempts")
			.values({ key, count: 1, resetAt })
			.onConflict((conflict) =>
				conflict.column("key").doUpdateSet({
					count: sql`case when attempts.reset_at > ${now} then attempts.count + 1 else 1 end`,
					resetAt: sql`case when attempts.reset_at > ${now} then attempts.reset_at else excluded.reset_at end`,
				}),
			)
			.returningAll()
			.executeTakeFirstOrThrow(),

	async takeBack(key) {
		await db
			.updateTable("attempts")
			.set({ count: sql`greatest(count - 1, 0)` })
			.where("key", "=", key)
			.execute();
	},

	async prune(now) {
		await db.deleteFrom("attempts").where("resetAt", "<=", now).execute();
	},
});

import { sql } from "kysely";
import type { Store, Tables } from "../Store";
import { accountTable, attemptTable } from "./accounts";
import { connect, type Database } from "./database";
import { feedTable } from "./feeds";
import { migrate } from "./migrate";
import { recordTable } from "./records";
import { sessionTable } from "./sessions";
import { inviteTable, noticeTable } from "./sharing";
import { listenForSignals } from "./signals";

const tablesOf = (db: Database): Tables => ({
	records: recordTable(db),
	feeds: feedTable(db),
	accounts: accountTable(db),
	sessions: sessionTable(db),
	invites: inviteTable(db),
	attempts: attemptTable(db),
	notices: noticeTable(db),
});

/** Connects, and brings the database up to date. */
export async function openPostgresStore(url: string): Promise<Store> {
	const db = connect(url);
	try {
		await migrate(db);
	} catch (error) {
		await db.destroy();
		throw error;
	}

	const tables = tablesOf(db);
	return {
		run: (work) => work(tables),
		transaction: (work) => db.transaction().execute((transaction) => work(tablesOf(transaction))),
		listen: (listener) => listenForSignals(url, listener),
		ping: async () => void (await sql`select 1`.execute(db)),
		close: () => db.destroy(),
	};
}

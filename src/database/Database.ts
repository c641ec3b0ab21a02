import { Mutex } from "async-mutex";
import type { SqlConnection } from "../services/types";
import { migrate } from "./migrations";

/** The device could not store something, as when its disk is full. Nothing was changed. */
export class StorageFailure extends Error {}

/** Statements about one account, whose id is bound to `?1`. No other account's rows are in reach. */
export interface AccountSql {
	run(sql: string, ...parameters: (string | number)[]): Promise<unknown>;
	all<Row>(sql: string): Promise<Row[]>;
}

export type Transact = <Result>(work: (sql: AccountSql) => Promise<Result>) => Promise<Result>;

/** What can be fetched again. */
const COPIES = ["records", "bookmarks", "device_events"];

export class Database {
	/** Transactions that overlap on one connection fail, so they take turns. */
	private readonly turn = new Mutex();

	private constructor(private readonly connection: SqlConnection) {}

	static async open(connection: SqlConnection): Promise<Database> {
		// Every record is read at launch, which large pages do in far fewer reads.
		await connection.execAsync(
			"pragma page_size = 32768; pragma journal_mode = wal; pragma secure_delete = on",
		);
		await migrate(connection);
		return new Database(connection);
	}

	forAccount(account: string): Transact {
		const { connection, turn } = this;
		const sql: AccountSql = {
			run: (text, ...parameters) => connection.runAsync(text, [account, ...parameters]),
			all: (text) => connection.getAllAsync(text, [account]),
		};

		return <Result>(work: (sql: AccountSql) => Promise<Result>) =>
			turn.runExclusive(async () => {
				let result!: Result;
				try {
					await connection.withTransactionAsync(async () => void (result = await work(sql)));
				} catch (cause) {
					throw new StorageFailure("The device's database refused a transaction.", { cause });
				}
				return result;
			});
	}

	/** Leaves only the unsent edits of everyone but the given account. */
	eraseCopiesExcept(account = ""): Promise<void> {
		return this.forAccount(account)(async (sql) => {
			// Spelled as two ranges, because `<>` would read every row at each launch.
			for (const table of COPIES) await sql.run(`delete from ${table} where account < ?1 or account > ?1`);
		});
	}
}

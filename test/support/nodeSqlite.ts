import { Database } from "node-sqlite3-wasm";

/** Kept from before any test fakes the timers. */
const nextTurn = setImmediate;

/** Real SQLite behind expo-sqlite's interface. `beforeWrite` may throw, as a full disk or a crash would. */
export function sqlConnection(db = new Database(), beforeWrite: () => void = () => undefined) {
	return {
		execAsync: async (sql) => db.exec(sql),
		getAllAsync: async (sql, parameters) => db.all(sql, parameters),
		async runAsync(sql, parameters) {
			beforeWrite();
			return db.run(sql, parameters);
		},
		async withTransactionAsync(work) {
			// The real one works on another thread, which lets the network go on meanwhile.
			await new Promise(nextTurn);
			db.exec("begin");
			try {
				await work();
				db.exec("commit");
			} catch (error) {
				db.exec("rollback");
				throw error;
			}
		},
	};
}

export function keyValueStore(values = new Map(), beforeWrite: () => void = () => undefined) {
	return {
		getItem: async (key) => values.get(key) ?? null,
		async setItem(key, value) {
			beforeWrite();
			values.set(key, value);
		},
		async removeItem(key) {
			beforeWrite();
			values.delete(key);
		},
	};
}

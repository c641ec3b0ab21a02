import { Mutex } from "async-mutex";
import type { SignalListener, Store, Tables } from "../../../server/store/Store";
import { accountTable, attemptTable, sessionTable } from "./accounts";
import { Memory, type Immediate } from "./Memory";
import { inviteTable, noticeTable } from "./sharing";
import { feedTable, recordTable } from "./sync";

type Method = (...parameters: unknown[]) => unknown;

function promising<Table>(table: Immediate<Table>): Table {
	const methods = Object.entries<Method>(table as Record<string, Method>).map(
		([name, method]): [string, Method] => [name, (...parameters) => Promise.resolve(method(...parameters))],
	);
	return Object.fromEntries(methods) as Table;
}

/** The server's store without PostgreSQL. One piece of work runs at a time, which stands in for its locks. */
export function createMemoryStore(): Store {
	const memory = new Memory();
	const { journal } = memory;
	const turn = new Mutex();
	const listeners = new Set<SignalListener>();
	const tables: Tables = {
		records: promising(recordTable(memory)),
		feeds: promising(feedTable(memory)),
		accounts: promising(accountTable(memory)),
		sessions: promising(sessionTable(memory)),
		invites: promising(inviteTable(memory)),
		attempts: promising(attemptTable(memory)),
		notices: promising(noticeTable(memory)),
	};

	const run: Store["run"] = (work) =>
		turn.runExclusive(async () => {
			journal.begin();
			try {
				return await work(tables);
			} finally {
				for (const signal of journal.signals) for (const listener of listeners) listener.onSignal(...signal);
			}
		});

	return {
		run,
		transaction: (work) =>
			run(() =>
				work(tables).catch((error: unknown) => {
					journal.rollBack();
					throw error;
				}),
			),
		listen(listener) {
			listeners.add(listener);
			return Promise.resolve(() => Promise.resolve(void listeners.delete(listener)));
		},
		ping: () => Promise.resolve(),
		close: () => Promise.resolve(),
	};
}

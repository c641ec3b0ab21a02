import { KINDS } from "@dayjar/domain";
import type { Unsubscribe } from "../services/types";
import type { Session } from "../sync/Session";
import { recordsChanged, syncChanged, type AppStore } from "./state";

/** Fills the store from a session, and keeps it in step. */
export function mirrorSession({ ledger, loop }: Session, store: AppStore): Unsubscribe[] {
	const { dispatch } = store;

	function countUnsent(): void {
		const refused = Array.from(ledger.unsent.values()).filter(({ refusal }) => refusal);
		const stillNone = refused.length + store.getState().sync.refused.length === 0;
		dispatch(syncChanged({ waiting: ledger.unsent.size - refused.length, ...(!stillNone && { refused }) }));
	}

	dispatch(
		recordsChanged(KINDS.flatMap((kind) => ledger.records.all(kind).map((after) => ({ kind, after })))),
	);
	dispatch(syncChanged(loop.status));
	countUnsent();

	return [
		ledger.events.on("changed", (deltas) => dispatch(recordsChanged(deltas))),
		ledger.events.on("unsentChanged", countUnsent),
		loop.events.on("status", (status) => dispatch(syncChanged(status))),
	];
}

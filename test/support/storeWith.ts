import { KINDS } from "@dayjar/domain";
import { accountChanged, createAppStore, recordsChanged } from "../../src/store/state";
import { DAY } from "./samples";

export const SYSTEM = {
	today: DAY,
	timeZone: "Asia/Tokyo",
	language: "en",
	region: "US",
	currency: "USD",
	decimalComma: false,
	uses24Hours: null,
	weekStart: 7,
};

/** The app's store, holding a notebook's records. */
export function storeWith({ records, userId }) {
	const store = createAppStore(SYSTEM);
	store.dispatch(accountChanged({ user: { id: userId } }));
	store.dispatch(
		recordsChanged(KINDS.flatMap((kind) => records.all(kind).map((after) => ({ kind, after })))),
	);
	return store;
}

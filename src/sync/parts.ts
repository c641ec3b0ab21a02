import type { UserApi } from "../services/api/userApi";
import type { Ledger } from "./Ledger";
import type { SendQueue } from "./SendQueue";
import type { ServerClock } from "./ServerClock";

/** What each phase of sync works with. */
export interface SyncParts {
	api: UserApi;
	ledger: Ledger;
	queue: SendQueue;
	clock: ServerClock;
}

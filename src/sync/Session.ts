import type { UnsentEdit, User } from "@dayjar/domain";
import type { Transact } from "../database/Database";
import type { TokenKeeper } from "../services/api/TokenKeeper";
import { createUserApi, type UserApi } from "../services/api/userApi";
import type { SyncServices } from "../services/types";
import { Ledger } from "./Ledger";
import { followLive, type Live } from "./live";
import { SendQueue, storedQueue } from "./SendQueue";
import { ServerClock } from "./ServerClock";
import { SyncLoop } from "./SyncLoop";

const keyOf = ({ key }: UnsentEdit): number => key;
const waitingKeys = (edits: readonly UnsentEdit[]): number[] =>
	edits.filter(({ refusal }) => !refusal).map(keyOf);

/** One signed-in user's data and the means to keep it in step with the server. */
export interface Session {
	user: User;
	api: UserApi;
	keeper: TokenKeeper;
	ledger: Ledger;
	loop: SyncLoop;
	transact: Transact;
	/** The time by the server's clock. */
	now: () => number;
	/** From here on it syncs by itself. */
	start(): void;
	/** Tries the server at once, as after a change of network or a return to the foreground. */
	wake(): void;
	close(): Promise<void>;
}

/** Needs no network. */
export async function openSession(
	services: SyncServices,
	user: User,
	keeper: TokenKeeper,
	transact: Transact,
): Promise<Session> {
	const api = createUserApi(keeper.authorize(services.http));
	const clock = new ServerClock(services);
	const ledger = new Ledger(user.id, transact, clock.now);
	const queue = new SendQueue(storedQueue(services.storage, user.id), services.now);
	await Promise.all([clock.restore(), ledger.load()]);
	await queue.restore(waitingKeys(Array.from(ledger.unsent.values())));

	const loop = new SyncLoop({ api, ledger, queue, clock });
	ledger.events.on("unsentChanged", ({ added = [], removed = [] }) => {
		const queued = waitingKeys(added);
		queue.revise(queued, removed.map(keyOf));
		if (queued.length > 0) loop.request();
	});

	let live: Live | undefined;
	return {
		user,
		api,
		keeper,
		ledger,
		loop,
		transact,
		now: clock.now,
		start() {
			loop.start();
			live = followLive(services.openSocket, keeper, ledger, loop);
		},
		wake() {
			live?.reconnect();
			loop.hurry();
		},
		close() {
			live?.stop();
			live = undefined;
			loop.stop();
			return ledger.close();
		},
	};
}

import type { Notice } from "@dayjar/domain";
import type { Store } from "../store/Store";

export interface Notifier {
	/** `token` is what the device was given when it registered. */
	notify(token: string, notice: Notice): Promise<void>;
}

/** Keeps notices in our own store until the device collects them, so no push vendor is involved. */
export const inboxNotifier = (store: Store): Notifier => ({
	notify: (token, notice) => store.run(({ notices }) => notices.add(token, notice)),
});

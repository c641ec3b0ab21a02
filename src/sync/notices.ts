import type { Notice } from "@dayjar/domain";
import type { Unsubscribe } from "../services/types";
import type { Session } from "./Session";

/** Longer than the gap between pulls during a burst of edits, so that the burst folds into one notice. */
const QUIET_MS = 2_000;

/** Collects the notices that wait on the server, once the records that they point to have arrived. */
export function watchNotices(
	{ api, loop, ledger }: Session,
	inBackground: () => boolean,
	onNotice: (notice: Notice) => void,
): Unsubscribe {
	let timer: ReturnType<typeof setTimeout> | undefined;
	let mayBeWaiting = true;

	function collect(): void {
		api.collectNotices().then(
			({ notices }) => notices.forEach(onNotice),
			() => (mayBeWaiting = true),
		);
	}

	const stopSynced = loop.events.on("synced", (advanced) => {
		if (!advanced && !mayBeWaiting) return;
		mayBeWaiting = false;
		clearTimeout(timer);
		timer = setTimeout(collect, QUIET_MS);
	});

	// A phone stops an app's timers in the background, while its socket may go on for a while.
	const stopChanged = ledger.events.on("changed", () => inBackground() && collect());

	return () => {
		stopSynced();
		stopChanged();
		clearTimeout(timer);
	};
}

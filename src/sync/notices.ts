import type { Notice } from "@dayjar/domain";
import type { Unsubscribe } from "../services/types";
import type { Session } from "./Session";

/** Longer than the gap between pulls during a burst of edits, so that the burst folds into one notice. */
const QUIET_MS = 2_000;

/** Collects the notices that wait on the server, once the records that they point to have arrived. */
export function watchNotices({ api, loop }: Session, onNotice: (notice: Notice) => void): Unsubscribe {
	let timer: ReturnType<typeof setTimeout> | undefined;
	let mayBeWaiting = true;

	function collect(): void {
		api.collectNotices().then(
			({ notices }) => notices.forEach(onNotice),
			() => (mayBeWaiting = true),
		);
	}

	const unsubscribe = loop.events.on("synced", (advanced) => {
		if (!advanced && !mayBeWaiting) return;
		mayBeWaiting = false;
		clearTimeout(timer);
		timer = setTimeout(collect, QUIET_MS);
	});

	return () => {
		unsubscribe();
		clearTimeout(timer);
	};
}

import type { PullReply } from "@dayjar/domain";
import { failedWith } from "../services/api/ApiFailure";
import { meanwhile } from "./meanwhile";
import type { SyncParts } from "./parts";

type TakePage = (page: PullReply) => Promise<void>;

async function forEachPage(
	{ api, clock }: SyncParts,
	since: string | undefined,
	take: TakePage,
): Promise<void> {
	async function fetchPage(cursor: string | undefined): Promise<PullReply> {
		const page = await api.pull(cursor);
		await clock.observe(page.serverTime);
		return page;
	}

	let page = await fetchPage(since);
	// The next page downloads while this one is stored.
	while (page.more) page = await meanwhile(fetchPage(page.cursor), take(page));
	await take(page);
}

/** `onProgress` gets a fraction after each page that is not the last. */
export async function pullChanges(parts: SyncParts, onProgress: (fraction: number) => void): Promise<void> {
	const { ledger } = parts;
	try {
		await forEachPage(parts, ledger.bookmark?.cursor, async ({ changes, cursor, position, head, more }) => {
			await ledger.receivePage(changes, { cursor, position });
			if (more) onProgress(position / head);
		});
	} catch (error) {
		if (!failedWith(error, "unknownCursor")) throw error;

		// The old records stay on screen until all of the new ones are here.
		const pages: PullReply["changes"][] = [];
		await forEachPage(parts, undefined, async ({ changes, cursor, position, head, more }) => {
			pages.push(changes);
			if (more) onProgress(position / head);
			else await ledger.replaceAll(pages.flat(), { cursor, position });
		});
	}
}

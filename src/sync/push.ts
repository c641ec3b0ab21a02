import { editBytes, groupBy, sumBy, type Edit, type UnsentEdit } from "@dayjar/domain";
import { meanwhile } from "./meanwhile";
import type { SyncParts } from "./parts";

// Well under the server's limits, so that a push fits through a slow link and a proxy's usual 1 MB.
const BATCH_EDITS = 1_000;
const BATCH_BYTES = 1_000_000;

function waitingGroups({ queue, ledger }: SyncParts): Iterable<UnsentEdit[]> {
	const edits = queue.keys.flatMap((key) => ledger.unsent.get(key) ?? []);
	return groupBy(edits, ({ group, key }) => group ?? key).values();
}

/** Groups are never split. One that is larger than a batch travels alone. */
function* waitingBatches(parts: SyncParts): Generator<UnsentEdit[]> {
	let batch: UnsentEdit[] = [];
	let bytes = 0;
	for (const group of waitingGroups(parts)) {
		const groupBytes = sumBy(group, editBytes);
		if (batch.length > 0 && (batch.length + group.length > BATCH_EDITS || bytes + groupBytes > BATCH_BYTES)) {
			yield batch;
			[batch, bytes] = [[], 0];
		}
		batch.push(...group);
		bytes += groupBytes;
	}
	if (batch.length > 0) yield batch;
}

const forWire = ({ kind, id, fields, updatedAt, group }: UnsentEdit): Edit => ({
	kind,
	id,
	fields,
	updatedAt,
	group,
});

/** Sends what waits now, in order. Each batch's answers are stored while the next batch travels. */
export async function pushWaiting(parts: SyncParts): Promise<void> {
	const { api, clock, ledger } = parts;
	let storeAnswers = (): Promise<void> => Promise.resolve();
	for (const batch of waitingBatches(parts)) {
		const { results, serverTime } = await meanwhile(api.push(batch.map(forWire)), storeAnswers());
		await clock.observe(serverTime);
		storeAnswers = () => ledger.settle(batch, results);
	}
	await storeAnswers();
}

import { editBytes, groupBy, sumBy, type Edit, type EditResult, type UnsentEdit } from "@dayjar/domain";
import { failedWith } from "../services/api/ApiFailure";
import { meanwhile } from "./meanwhile";
import type { SyncParts } from "./parts";

// Well under the server's limits, so that a push fits through a slow link and a proxy's usual 1 MB.
const BATCH_EDITS = 1_000;
const BATCH_BYTES = 1_000_000;

const groupsIn = (edits: UnsentEdit[]): UnsentEdit[][] =>
	Array.from(groupBy(edits, ({ group, key }) => group ?? key).values());

/** Groups are never split. One that is larger than a batch travels alone. */
function* inBatches(edits: UnsentEdit[]): Generator<UnsentEdit[]> {
	let batch: UnsentEdit[] = [];
	let bytes = 0;
	for (const group of groupsIn(edits)) {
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

const forWire = ({ kind, id, fields, updatedAt, group, premise }: UnsentEdit): Edit => ({
	kind,
	id,
	fields,
	updatedAt,
	group,
	premise,
});

/** A batch that something on the way finds too large is halved, so that it never blocks the queue. */
async function send(parts: SyncParts, batch: UnsentEdit[]): Promise<EditResult[]> {
	try {
		const { results, serverTime } = await parts.api.push(batch.map(forWire));
		await parts.clock.observe(serverTime);
		return results;
	} catch (error) {
		if (!failedWith(error, "requestTooLarge")) throw error;
		const groups = groupsIn(batch);
		if (groups.length === 1) return batch.map(() => ({ status: "rejected", reason: "tooManyEdits" }));
		const firstHalf = groups.splice(0, groups.length / 2).flat();
		return [...(await send(parts, firstHalf)), ...(await send(parts, groups.flat()))];
	}
}

/** Sends what waits now, in order. Each batch's answers are stored while the next batch travels. */
export async function pushWaiting(parts: SyncParts): Promise<void> {
	const { queue, ledger } = parts;
	let storeAnswers = (): Promise<void> => Promise.resolve();
	for (const batch of inBatches(queue.keys.flatMap((key) => ledger.unsent.get(key) ?? []))) {
		const results = await meanwhile(send(parts, batch), storeAnswers());
		storeAnswers = () => ledger.settle(batch, results);
	}
	await storeAnswers();
}

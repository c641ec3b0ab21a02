import { editBytes, type Edit, type UnsentEdit } from "@dayjar/domain";
import type { SyncParts } from "./parts";

// Well under the server's limits, so that a push fits through a slow link and a proxy's usual 1 MB.
const BATCH_EDITS = 1_000;
const BATCH_BYTES = 1_000_000;

function* waitingGroups({ queue, ledger }: SyncParts): Generator<UnsentEdit[]> {
	let group: UnsentEdit[] = [];
	for (const key of queue.keys) {
		const edit = ledger.unsent.get(key);
		if (!edit) continue;
		if (group.length > 0 && (!edit.group || edit.group !== group[0]?.group)) {
			yield group;
			group = [];
		}
		group.push(edit);
	}
	yield group;
}

/** Groups are never split. One that is larger than a batch travels alone. */
function nextBatch(parts: SyncParts): UnsentEdit[] {
	const batch: UnsentEdit[] = [];
	let bytes = 0;
	for (const group of waitingGroups(parts)) {
		for (const edit of group) bytes += editBytes(edit);
		if (batch.length > 0 && (batch.length + group.length > BATCH_EDITS || bytes > BATCH_BYTES)) break;
		batch.push(...group);
	}
	return batch;
}

const forWire = ({ kind, id, fields, updatedAt, group }: UnsentEdit): Edit => ({
	kind,
	id,
	fields,
	updatedAt,
	group,
});

export async function pushWaiting(parts: SyncParts): Promise<void> {
	for (let batch = nextBatch(parts); batch.length > 0; batch = nextBatch(parts)) {
		const { results, serverTime } = await parts.api.push(batch.map(forWire));
		await parts.clock.observe(serverTime);
		await parts.ledger.settle(batch, results);
	}
}

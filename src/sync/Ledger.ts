import {
	keyText,
	prepareEdits,
	type Change,
	type EditResult,
	type LiveChange,
	type RecordSet,
	type RecordUpdate,
	type UnsentEdit,
} from "@dayjar/domain";
import { Mutex } from "async-mutex";
import { createNanoEvents } from "nanoevents";
import type { Transact } from "../database/Database";
import { readBookmark, readRecords, writeBookmark, storeRecords, type Bookmark } from "../database/records";
import { deleteUnsentEdits, readUnsentEdits, writeUnsentEdits } from "../database/unsentEdits";
import { Replica, type RecordDelta, type Step } from "./Replica";

/** As a function, a plan is made from the records as they are at the moment of writing. */
export type Plan = readonly Change[] | ((records: RecordSet) => readonly Change[]);

export interface CommitOptions {
	/** Set to false where the edits may be too many for one push and each makes sense alone. */
	atomic?: boolean;
	/** Refused edits that leave the "Not synced" list in the same transaction. */
	replacing?: readonly UnsentEdit[];
}

interface LedgerEvents {
	changed: (deltas: RecordDelta[]) => void;
	unsentChanged: (step: Step) => void;
}

/** Every change to one user's data goes through here: one at a time, to SQLite first and to memory after. */
export class Ledger {
	readonly events = createNanoEvents<LedgerEvents>();
	bookmark: Bookmark | undefined;
	private readonly replica = new Replica();
	private readonly turn = new Mutex();
	private nextKey = 1;
	private closed = false;

	constructor(
		private readonly userId: string,
		private readonly transact: Transact,
		private readonly now: () => number,
	) {}

	get records(): RecordSet {
		return this.replica.records;
	}

	get unsent(): ReadonlyMap<number, UnsentEdit> {
		return this.replica.unsent;
	}

	load(): Promise<void> {
		return this.transact(async (sql) => {
			for (const { kind, records } of await readRecords(sql)) {
				for (const record of records) this.records.set(kind, record.id, record);
			}
			const added = await readUnsentEdits(sql);
			this.replica.apply({ added });
			this.nextKey += added.at(-1)?.key ?? 0;
			this.bookmark = await readBookmark(sql);
		});
	}

	/** Resolves to the changes that undo it. Throws `EditRefused` or `StorageFailure`, having changed nothing. */
	commit(plan: Plan, { atomic = true, replacing }: CommitOptions = {}): Promise<Change[]> {
		return this.turn.runExclusive(async () => {
			const changes = typeof plan === "function" ? plan(this.records) : plan;
			const author = { userId: this.userId, now: this.now(), firstKey: this.nextKey, atomic };
			const { edits, undo } = prepareEdits(this.records, changes, author);
			this.nextKey += edits.length;
			await this.write({ added: edits, removed: replacing });
			return undo;
		});
	}

	/** Takes in the server's answers to pushed edits. */
	settle(sent: readonly UnsentEdit[], results: readonly EditResult[]): Promise<void> {
		return this.turn.runExclusive(() => {
			const updates: RecordUpdate[] = [];
			const refused: UnsentEdit[] = [];
			for (const [index, edit] of sent.entries()) {
				const result = results[index];
				if (!result) throw new Error("The server left an edit unanswered.");
				if (result.status === "ok") updates.push({ kind: edit.kind, id: edit.id, record: result.record });
				else refused.push({ ...edit, refusal: result.reason });
			}
			return this.write({ updates: this.news(updates), removed: sent, added: refused });
		});
	}

	receivePage(updates: readonly RecordUpdate[], bookmark: Bookmark): Promise<void> {
		return this.turn.runExclusive(() => this.write({ updates: this.differences(updates) }, bookmark));
	}

	/** Takes the server's word for everything, keeping only the unsent edits. */
	replaceAll(updates: readonly RecordUpdate[], bookmark: Bookmark): Promise<void> {
		return this.turn.runExclusive(() => {
			const dropped = this.replica.confirmedKeys().map((key) => ({ ...key, record: null }));
			return this.write({ updates: lastPerRecord([...dropped, ...updates]) }, bookmark);
		});
	}

	/**
	 * The bookmark stays where it is, so a later pull confirms or corrects whatever is applied here.
	 * A frame from before the bookmark is stale, and could bring back a record that has since been dropped.
	 */
	receiveLive(changes: readonly LiveChange[]): Promise<void> {
		return this.turn.runExclusive(() => {
			const fresh = changes.filter(({ position }) => position > (this.bookmark?.position ?? 0));
			return this.write({ updates: this.news(fresh) });
		});
	}

	/** Replies still on their way are turned down, so nothing is written after a sign-out has cleared the device. */
	close(): Promise<void> {
		return this.turn.runExclusive(() => void (this.closed = true));
	}

	private news(updates: readonly RecordUpdate[]): RecordUpdate[] {
		return lastPerRecord(updates).filter((update) => {
			const known = this.replica.confirmed(update);
			return update.record ? update.record.version > (known?.version ?? 0) : known;
		});
	}

	/** A page overrules what the device has. If a socket frame was ahead of it, the next page brings that again. */
	private differences(updates: readonly RecordUpdate[]): RecordUpdate[] {
		return updates.filter(({ record, ...key }) => {
			const known = this.replica.confirmed(key);
			return record?.version !== known?.version || record?.updatedAt !== known?.updatedAt;
		});
	}

	private async write(step: Step, bookmark = this.bookmark): Promise<void> {
		if (this.closed) throw new Error("The session has ended.");
		const { updates = [], added = [], removed = [] } = step;
		const editCount = added.length + removed.length;
		const moved = bookmark?.cursor === this.bookmark?.cursor ? undefined : bookmark;
		if (updates.length + editCount === 0 && !moved) return;

		await this.transact(async (sql) => {
			await storeRecords(sql, updates);
			await deleteUnsentEdits(sql, removed);
			await writeUnsentEdits(sql, added);
			if (moved) await writeBookmark(sql, moved);
		});

		this.bookmark = bookmark;
		const deltas = this.replica.apply(step);
		if (deltas.length > 0) this.events.emit("changed", deltas);
		if (editCount > 0) this.events.emit("unsentChanged", step);
	}
}

function lastPerRecord(updates: readonly RecordUpdate[]): RecordUpdate[] {
	return Array.from(new Map(updates.map((update) => [keyText(update), update])).values());
}

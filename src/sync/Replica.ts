import {
	getOrCreate,
	keyText,
	KINDS,
	RecordSet,
	type AnyRecord,
	type Kind,
	type RecordKey,
	type RecordUpdate,
	type UnsentEdit,
} from "@dayjar/domain";

export interface RecordDelta {
	kind: Kind;
	before?: AnyRecord;
	after?: AnyRecord;
}

/** A record with edits on their way, and the server's copy that they are laid over. */
interface Diverged extends RecordKey {
	confirmed: AnyRecord | undefined;
	edits: UnsentEdit[];
}

export interface Step {
	updates?: readonly RecordUpdate[];
	added?: readonly UnsentEdit[];
	removed?: readonly UnsentEdit[];
}

function laidOver(record: AnyRecord | undefined, edit: UnsentEdit): AnyRecord | undefined {
	if (!record) return edit.creates ? edit.record : undefined;
	return {
		...record,
		...edit.fields,
		updatedAt: edit.updatedAt > record.updatedAt ? edit.updatedAt : record.updatedAt,
	};
}

/**
 * One user's records in memory: what the server has confirmed, with the unsent edits laid over it.
 * A pull therefore never overwrites an unsent field, and a refused edit simply falls away.
 */
export class Replica {
	readonly records = new RecordSet();
	/** Waiting and refused edits, by key. */
	readonly unsent = new Map<number, UnsentEdit>();
	private readonly diverged = new Map<string, Diverged>();

	confirmed(key: RecordKey): AnyRecord | undefined {
		const diverged = this.divergedAt(key);
		return diverged ? diverged.confirmed : this.records.get(key.kind, key.id);
	}

	confirmedKeys(): RecordKey[] {
		const keys = KINDS.flatMap((kind) => this.records.all(kind).map(({ id }) => ({ kind, id })));
		return keys.filter((key) => this.confirmed(key));
	}

	/** Gives what changed in `records`. */
	apply({ updates = [], added = [], removed = [] }: Step): RecordDelta[] {
		const deltas: RecordDelta[] = [];
		const touched = new Set<Diverged>();
		const touch = (key: RecordKey): Diverged => {
			const { kind, id } = key;
			const start = (): Diverged => ({ kind, id, confirmed: this.records.get(kind, id), edits: [] });
			const diverged = getOrCreate(this.diverged, keyText(key), start);
			touched.add(diverged);
			return diverged;
		};

		for (const edit of removed) {
			this.unsent.delete(edit.key);
			touch(edit);
		}
		for (const edit of added) {
			this.unsent.set(edit.key, edit);
			if (!edit.refusal) touch(edit).edits.push(edit);
		}
		for (const update of updates) {
			if (this.divergedAt(update)) touch(update).confirmed = update.record ?? undefined;
			else deltas.push(this.show(update, update.record ?? undefined));
		}

		for (const diverged of touched) {
			diverged.edits = diverged.edits.filter((edit) => this.unsent.get(edit.key) === edit);
			if (diverged.edits.length === 0) this.diverged.delete(keyText(diverged));
			deltas.push(this.show(diverged, diverged.edits.reduce(laidOver, diverged.confirmed)));
		}
		return deltas.filter(({ before, after }) => before !== after);
	}

	private divergedAt(key: RecordKey): Diverged | undefined {
		return this.diverged.size > 0 ? this.diverged.get(keyText(key)) : undefined;
	}

	private show({ kind, id }: RecordKey, after: AnyRecord | undefined): RecordDelta {
		const before = this.records.get(kind, id);
		this.records.set(kind, id, after);
		return { kind, before, after };
	}
}

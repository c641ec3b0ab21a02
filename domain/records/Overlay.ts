import { keyText } from "./kinds";
import { RecordSet, type RecordSource } from "./RecordSet";
import type { AnyRecord, Kind, RecordKey, RecordOf } from "./types";

/** Tentative writes over a source that stays as it was. Dropping the overlay undoes them. */
export class Overlay implements RecordSource {
	private readonly written = new RecordSet();
	private readonly keys = new Map<string, RecordKey>();

	constructor(private readonly beneath: RecordSource) {}

	get<K extends Kind>(kind: K, id: string): RecordOf<K> | undefined {
		return (this.covers({ kind, id }) ? this.written : this.beneath).get(kind, id);
	}

	childrenOf<K extends Kind>(kind: K, parentId: string): RecordOf<K>[] {
		const untouched = this.beneath.childrenOf(kind, parentId).filter(({ id }) => !this.covers({ kind, id }));
		return untouched.concat(this.written.childrenOf(kind, parentId));
	}

	/** Without a record, hides the one with that id. */
	set(kind: Kind, id: string, record: AnyRecord | undefined): void {
		this.keys.set(keyText({ kind, id }), { kind, id });
		this.written.set(kind, id, record);
	}

	covers(key: RecordKey): boolean {
		return this.keys.size > 0 && this.keys.has(keyText(key));
	}

	writtenRecords<K extends Kind>(kind: K): RecordOf<K>[] {
		return this.written.all(kind);
	}

	writtenKeys(): RecordKey[] {
		return Array.from(this.keys.values());
	}
}

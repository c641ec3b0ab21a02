import { getOrCreate } from "../collections";
import { RecordSet, type RecordSource } from "./RecordSet";
import type { AnyRecord, Kind, RecordKey, RecordOf } from "./types";

/** Tentative writes over a source that stays as it was. Dropping the overlay undoes them. */
export class Overlay implements RecordSource {
	private readonly written = new RecordSet();
	private readonly coveredIds = new Map<Kind, Set<string>>();

	constructor(private readonly beneath: RecordSource) {}

	get<K extends Kind>(kind: K, id: string): RecordOf<K> | undefined {
		return (this.covers(kind, id) ? this.written : this.beneath).get(kind, id);
	}

	childrenOf<K extends Kind>(kind: K, parentId: string): RecordOf<K>[] {
		const untouched = this.beneath.childrenOf(kind, parentId).filter(({ id }) => !this.covers(kind, id));
		return untouched.concat(this.written.childrenOf(kind, parentId));
	}

	/** Without a record, hides the one with that id. */
	set(kind: Kind, id: string, record: AnyRecord | undefined): void {
		getOrCreate(this.coveredIds, kind, () => new Set()).add(id);
		this.written.set(kind, id, record);
	}

	writtenRecords<K extends Kind>(kind: K): RecordOf<K>[] {
		return this.written.all(kind);
	}

	writtenKeys(): RecordKey[] {
		return Array.from(this.coveredIds).flatMap(([kind, ids]) => Array.from(ids, (id) => ({ kind, id })));
	}

	private covers(kind: Kind, id: string): boolean {
		return this.coveredIds.get(kind)?.has(id) ?? false;
	}
}

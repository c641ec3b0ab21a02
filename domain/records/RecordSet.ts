import { getOrCreate } from "../collections";
import { parentKeyOf } from "./kinds";
import type { AnyRecord, Kind, RecordOf } from "./types";

/** What rules read from. Deleted records are included. */
export interface RecordSource {
	get<K extends Kind>(kind: K, id: string): RecordOf<K> | undefined;
	childrenOf<K extends Kind>(kind: K, parentId: string): RecordOf<K>[];
}

type ById = Map<string, AnyRecord>;

interface Table {
	byId: ById;
	byParent: Map<string, ById>;
}

const emptyTable = (): Table => ({ byId: new Map(), byParent: new Map() });

/** Records in memory, by id and by parent. */
export class RecordSet implements RecordSource {
	private readonly tables = new Map<Kind, Table>();

	get<K extends Kind>(kind: K, id: string): RecordOf<K> | undefined {
		return this.table(kind).byId.get(id) as RecordOf<K> | undefined;
	}

	childrenOf<K extends Kind>(kind: K, parentId: string): RecordOf<K>[] {
		return Array.from(this.table(kind).byParent.get(parentId)?.values() ?? []) as RecordOf<K>[];
	}

	all<K extends Kind>(kind: K): RecordOf<K>[] {
		return Array.from(this.table(kind).byId.values()) as RecordOf<K>[];
	}

	/** Without a record, removes the one with that id. */
	set(kind: Kind, id: string, record: AnyRecord | null | undefined): void {
		const { byId } = this.table(kind);
		const previous = byId.get(id);
		if (previous) this.siblingsOf(kind, previous)?.delete(id);
		if (record) {
			byId.set(id, record);
			this.siblingsOf(kind, record)?.set(id, record);
		} else {
			byId.delete(id);
		}
	}

	private siblingsOf(kind: Kind, record: AnyRecord): ById | undefined {
		const parent = parentKeyOf(kind, record);
		return parent && getOrCreate(this.table(kind).byParent, parent.id, (): ById => new Map());
	}

	private table(kind: Kind): Table {
		return getOrCreate(this.tables, kind, emptyTable);
	}
}

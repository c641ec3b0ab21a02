import {
	childKindsOf,
	fieldOf,
	getOrCreate,
	groupBy,
	keyText,
	KINDS,
	Overlay,
	parentKeyOf,
	RecordSet,
	toTimestamp,
	traitsOf,
	type FieldName,
	type Kind,
	type RecordKey,
	type RecordOf,
} from "@dayjar/domain";
import type { Stamps, Tables } from "../store/Store";
import { NO_STAMPS, restamp } from "./stamps";

/**
 * One transaction's records. They are read in bulk, changed in memory and saved in bulk,
 * so a push of thousands of edits takes as few statements as a push of one.
 */
export class Draft extends Overlay {
	/** Work that has to wait until the records are saved. */
	afterSave?: (tables: Tables) => Promise<void>;

	private readonly storedStamps = new Map<string, Stamps>();
	private readonly newStamps = new Map<string, Stamps>();
	private readonly asked = new Map<string, Set<string>>();

	constructor(
		readonly tables: Tables,
		readonly now: number,
		/** The loaded records, as the store has them. */
		readonly stored = new RecordSet(),
	) {
		super(stored);
	}

	/** The stored records whose field holds one of the ids, in their drafted state. */
	async load<K extends Kind>(kind: K, field: FieldName<K>, ids: readonly string[]): Promise<RecordOf<K>[]> {
		await this.fetch(kind, field, ids);
		const wanted = new Set<unknown>(ids);
		const drafted = this.stored.all(kind).flatMap(({ id }) => this.get(kind, id) ?? []);
		return drafted.filter((record) => wanted.has(fieldOf(record, field)));
	}

	/** Loads records with all that decides who sees them: their parents, old and new, and the memberships. */
	async loadLineage(keys: readonly RecordKey[]): Promise<void> {
		const wanted = new Map<Kind, Set<string>>();
		const want = (key: RecordKey | undefined): unknown =>
			key && getOrCreate(wanted, key.kind, () => new Set()).add(key.id);
		keys.forEach(want);

		for (const kind of KINDS.toReversed()) {
			const ids = [...(wanted.get(kind) ?? [])];
			await this.fetch(kind, "id", ids);
			if (kind === "category") await this.fetch("membership", "categoryId", ids);
			for (const id of ids) {
				for (const record of [this.stored.get(kind, id), this.get(kind, id)]) {
					want(record && parentKeyOf(kind, record));
				}
			}
		}
	}

	/** Loads everything stored beneath the records, and gives its keys. */
	async loadDescendants(keys: readonly RecordKey[]): Promise<RecordKey[]> {
		const children: RecordKey[] = [];
		for (const [parentKind, parents] of groupBy(keys, ({ kind }) => kind)) {
			const parentIds = parents.map(({ id }) => id);
			for (const kind of childKindsOf(parentKind)) {
				await this.fetch(kind, traitsOf(kind).parent?.field ?? "id", parentIds);
				const found = parentIds.flatMap((parentId) => this.stored.childrenOf(kind, parentId));
				for (const { id } of found) children.push({ kind, id });
			}
		}
		return children.length > 0 ? children.concat(await this.loadDescendants(children)) : [];
	}

	/** Sets fields that follow from other records. They take no part in conflicts. */
	derive<K extends Kind>(kind: K, id: string, fields: Partial<RecordOf<K>>): void {
		const record = this.get(kind, id);
		const differs = Object.entries(fields).some(([name, value]) => record && fieldOf(record, name) !== value);
		if (record && differs) this.set(kind, id, { ...record, ...fields });
	}

	/** Sets fields as an edit made now would, so that older edits to them lose. */
	overrule<K extends Kind>(kind: K, id: string, fields: Partial<RecordOf<K>>): void {
		this.derive(kind, id, { ...fields, updatedAt: toTimestamp(this.now) });
		this.stamp({ kind, id }, restamp(this.stampsOf({ kind, id }), kind, Object.keys(fields), this.now));
	}

	stamp(key: RecordKey, stamps: Stamps): void {
		this.newStamps.set(keyText(key), stamps);
	}

	stampsOf(key: RecordKey): Stamps {
		return this.newStamps.get(keyText(key)) ?? this.storedStampsOf(key);
	}

	storedStampsOf(key: RecordKey): Stamps {
		return this.storedStamps.get(keyText(key)) ?? NO_STAMPS;
	}

	private async fetch(kind: Kind, field: FieldName<Kind>, ids: readonly string[]): Promise<void> {
		const asked = getOrCreate(this.asked, `${kind}.${field}`, () => new Set());
		const missing = ids.filter((id) => !asked.has(id) && !(field === "id" && this.get(kind, id)));
		if (missing.length === 0) return;
		for (const id of missing) asked.add(id);

		for (const { record, stamps } of await this.tables.records.find(kind, field, missing)) {
			if (this.stored.get(kind, record.id)) continue;
			this.stored.set(kind, record.id, record);
			this.storedStamps.set(keyText({ kind, id: record.id }), stamps);
		}
	}
}

import type { Topic } from "../../../server/store/Store";

/** Remembers what a transaction did, so that it can be rolled back or its signals sent. */
export class Journal {
	undos: (() => void)[] = [];
	signals: [Topic, string][] = [];

	begin(): void {
		this.undos = [];
		this.signals = [];
	}

	rollBack(): void {
		for (const undo of this.undos.reverse()) undo();
		this.begin();
	}
}

/** Rows by key, whose writes can be rolled back. */
export class Rows<Row> {
	private readonly rows = new Map<string, Row>();

	constructor(private readonly journal: Journal) {}

	get(key: string): Row | undefined {
		return this.rows.get(key);
	}

	where(matches: (row: Row) => boolean): Row[] {
		return [...this.rows.values()].filter(matches);
	}

	/** Without a row, deletes. */
	set(key: string, row: Row | undefined): void {
		const write = (value: Row | undefined): unknown =>
			value ? this.rows.set(key, value) : this.rows.delete(key);
		const previous = this.rows.get(key);
		this.journal.undos.push(() => write(previous));
		write(row);
	}

	update(key: string, fields: Partial<Row>): void {
		const row = this.rows.get(key);
		if (row) this.set(key, { ...row, ...fields });
	}

	/** Deletes the rows that match, and gives them. */
	take(matches: (row: Row) => boolean): Row[] {
		const taken = [...this.rows].filter(([, row]) => matches(row));
		for (const [key] of taken) this.set(key, undefined);
		return taken.map(([, row]) => row);
	}
}

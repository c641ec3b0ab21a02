import { fieldOf, type FieldName, type Kind, type RecordOf } from "@dayjar/domain";
import type { RecordTable, Stamps, StoredRecord } from "../Store";
import type { Database } from "./database";
import { execute } from "./statements";

// Table and column names come from the record schemas, never from a request.

const snakeCase = (name: string): string => name.replace(/[A-Z]/g, "_$&").toLowerCase();

const tableOf = (kind: Kind): string => `${snakeCase(kind).replace(/y$/, "ie")}s`;

export const recordTable = (db: Database): RecordTable => ({
	async find<K extends Kind>(kind: K, field: FieldName<K>, ids: readonly string[]) {
		const { rows } = await execute<{ stamps: Stamps }>(
			db,
			`select * from ${tableOf(kind)} where ${snakeCase(field)} = any($1)`,
			ids,
		);
		return rows.map(({ stamps, ...record }): StoredRecord<K> => ({ record: record as RecordOf<K>, stamps }));
	},

	/** One statement for any number of rows: they travel as a single JSON parameter. */
	async save(kind, rows) {
		const fields = Object.keys(rows[0]?.record ?? {}).map((name) => ({ name, column: snakeCase(name) }));
		const values = rows.map(({ record, stamps }) => {
			const row: Record<string, unknown> = { stamps };
			for (const { name, column } of fields) row[column] = fieldOf(record, name);
			return row;
		});

		const { numAffectedRows } = await execute(
			db,
			`insert into ${tableOf(kind)} as stored
			select * from json_populate_recordset(null::${tableOf(kind)}, $1)
			on conflict (id) do update
				set stamps = excluded.stamps, ${fields.map(({ column }) => `${column} = excluded.${column}`).join(", ")}
				where stored.version = excluded.version - 1`,
			JSON.stringify(values),
		);
		return Number(numAffectedRows) === rows.length;
	},

	async erase(kind, ids) {
		await execute(db, `delete from ${tableOf(kind)} where id = any($1)`, ids);
	},
});

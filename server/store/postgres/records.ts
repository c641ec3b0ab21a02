import { fieldOf, type FieldName, type Kind, type RecordOf } from "@dayjar/domain";
import { sql, type RawBuilder } from "kysely";
import type { RecordTable, Stamps, StoredRecord } from "../Store";
import type { Database } from "./database";

const snakeCase = (name: string): string => name.replace(/[A-Z]/g, "_$&").toLowerCase();

const tableOf = (kind: Kind): RawBuilder<unknown> => sql.table(`${kind.replace(/y$/, "ie")}s`);

export const recordTable = (db: Database): RecordTable => ({
	async find<K extends Kind>(kind: K, field: FieldName<K>, ids: readonly string[]) {
		const query = sql<{
			stamps: Stamps;
		}>`select * from ${tableOf(kind)} where ${sql.ref(field)} = any(${ids})`;
		const { rows } = await query.execute(db);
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
		const assignments = ["stamps", ...fields.map(({ column }) => column)].map(
			(column) => sql`${sql.id(column)} = excluded.${sql.id(column)}`,
		);

		const { numAffectedRows } = await sql`
			insert into ${tableOf(kind)} as stored
			select * from json_populate_recordset(null::${tableOf(kind)}, ${JSON.stringify(values)})
			on conflict (id) do update set ${sql.join(assignments)}
			where stored.version = excluded.version - 1`.execute(db);
		return Number(numAffectedRows) === rows.length;
	},

	async erase(kind, ids) {
		await sql`delete from ${tableOf(kind)} where id = any(${ids})`.execute(db);
	},
});

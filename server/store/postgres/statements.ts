import DataLoader from "dataloader";
import { CompiledQuery, type QueryResult } from "kysely";
import type { Database } from "./database";

/** For the statements that every push runs, which are too frequent to build and compile each time. */
export const execute = <Row>(
	db: Database,
	text: string,
	...parameters: unknown[]
): Promise<QueryResult<Row>> => db.executeQuery<Row>(CompiledQuery.raw(text, parameters));

/** Answers all the look-ups of one turn of the event loop with one statement. The busier, the more it saves. */
export function batched<Key, Value>(
	lookUp: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
	const loader = new DataLoader(lookUp, { cache: false, maxBatchSize: 50, batchScheduleFn: setImmediate });
	return (key) => loader.load(key);
}

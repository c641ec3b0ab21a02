import { Migrator, type Migration } from "kysely";
import type { Database } from "./database";
import * as firstRelease from "./migrations/0001-first-release";

/** A migration that has been released is never edited: add the next one. */
const MIGRATIONS: Record<string, Migration> = {
	"0001-first-release": firstRelease,
};

/** Kysely holds an advisory lock meanwhile, so processes that start together migrate once. */
export async function migrate(db: Database): Promise<void> {
	const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
	const { error } = await new Migrator({ db, provider }).migrateToLatest();
	if (error) throw new Error("The database could not be prepared.", { cause: error });
}

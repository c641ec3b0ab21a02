import { createTestDatabase } from "../support/postgres";
import { exportWebBuild } from "../support/webBuild";

export default async function prepare() {
	// Without PostgreSQL, fail once and before the slow export.
	await (await createTestDatabase()).drop();
	exportWebBuild();
}

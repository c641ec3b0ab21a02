// The long simulation: npm run simulate -- [--seeds 10000] [--postgres 200] [--from 1]
import { parseArgs } from "node:util";
import { createMemoryStore } from "../../dev/backend/memoryStore";
import { startBackend } from "../support/backend";
import { simulate } from "./simulate";

const { values } = parseArgs({
	options: {
		seeds: { type: "string", default: "10000" },
		postgres: { type: "string", default: "200" },
		from: { type: "string", default: "1" },
	},
});

async function run(name, count, openStore) {
	const edits = { accepted: 0, refused: 0 };
	for (let done = 1; done <= count; done++) {
		const { accepted, refused } = await simulate(Number(values.from) + done - 1, openStore());
		edits.accepted += accepted;
		edits.refused += refused;
		if (done % 500 === 0 || done === count) {
			console.log(
				`${name}: ${done} seeds passed, with ${edits.accepted} edits accepted and ${edits.refused} refused`,
			);
		}
	}
}

async function main() {
	await run("In memory", Number(values.seeds), createMemoryStore);
	const backend = await startBackend("postgres");
	await run("PostgreSQL", Number(values.postgres), () => backend.store).finally(backend.close);
}

void main();

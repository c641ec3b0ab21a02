// Stores what this release writes, for every later one to open: npx tsx test/stored/capture.ts <name>
import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { KINDS, reorderList } from "@dayjar/domain";
import { Database } from "node-sqlite3-wasm";
import { withClient } from "../../dev/backend/localPostgres";
import { registerCouple } from "../support/ApiUser";
import { startBackend } from "../support/backend";
import { TestDevice } from "../support/TestDevice";

async function writeOneOfEachKind(device: TestDevice, categoryId) {
	const eventId = await device.add("event", { categoryId, title: "家賃 🏠", rrule: "monthly" });
	await device.add("eventException", { eventId });
	await device.add("subtaskCompletion", { subtaskId: await device.add("subtask", { eventId }) });
	await device.add("todoCompletion", { todoId: await device.add("todo", { categoryId, repeat: "daily" }) });
	await device.add("budgetLimit", { budgetCategoryId: device.records.all("budgetCategory")[0].id });
	await device.add("moneyRecord", { categoryId });
	await device.add("contribution", {
		goalId: await device.add("goal", { sharedCategoryId: categoryId }),
		fromLeftoverMonth: "2027-01",
	});
	await device.commit([reorderList(device.session.user.id, "categories", [{ id: categoryId }])]);
}

async function main(folder) {
	mkdirSync(folder);
	const backend = await startBackend("postgres");
	const { owner, member, family } = await registerCouple(backend);
	const club = await member.add("category", { name: "Club" });
	await member.invite(owner, club);

	const device = await new TestDevice(backend, new Database(`${folder}/device.sqlite`)).restart();
	await device.signIn(owner.login);
	await device.sync();
	await writeOneOfEachKind(device, family);
	await device.add("todo", { categoryId: club, title: "Refused" });
	await member.api.removeMember(club, owner.id);
	await device.sync();
	await device.add("todo", { categoryId: family, title: "Waiting" });

	if (KINDS.some((kind) => device.records.all(kind).length === 0))
		throw new Error("A kind of record is missing.");
	writeFileSync(
		`${folder}/contents.json`,
		JSON.stringify({ userId: owner.id, records: device.snapshot() }, null, "\t"),
	);
	await device.close();

	// No login in the stored copy is usable.
	await withClient(backend.databaseUrl, (client) =>
		client.query("delete from sessions; update users set password_hash = null"),
	);
	const dump = execFileSync("pg_dump", ["--inserts", "--no-owner", "--no-privileges", backend.databaseUrl], {
		encoding: "utf8",
	});
	writeFileSync(`${folder}/server.sql`, dump.replace(/^(--|\\).*\n/gm, "").replace(/\n{3,}/g, "\n\n"));
	await backend.close();
}

void main(`test/stored/${process.argv[2]}`);

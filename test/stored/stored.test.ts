import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Database } from "node-sqlite3-wasm";
import { describe, expect, onTestFinished, test } from "vitest";
import { apiOf } from "../../dev/sample/seed";
import { startSession } from "../../server/accounts/sessions";
import { createTokenSigner } from "../../server/accounts/tokens";
import { Credentials } from "../../src/services/Credentials";
import { startBackend, TOKEN_SECRET } from "../support/backend";
import { keyValueStore } from "../support/nodeSqlite";
import { reasonOf } from "../support/onEachStore";
import { TestDevice } from "../support/TestDevice";

describe.each(readdirSync(__dirname).filter((name) => name.startsWith("release-")))(
	"what %s stored",
	(release) => {
		const stored = (name) => join(__dirname, release, name);
		const { userId, records } = JSON.parse(readFileSync(stored("contents.json"), "utf8"));

		async function restoreServer() {
			const backend = await startBackend("postgres", { dump: readFileSync(stored("server.sql"), "utf8") });
			onTestFinished(() => backend.close());
			const tokens = await createTokenSigner(TOKEN_SECRET, Date.now);
			return {
				backend,
				signedIn: await startSession({ store: backend.store, tokens, now: Date.now }, userId),
			};
		}

		test("opens whole on the server", async () => {
			const { backend } = await restoreServer();
			for (const [key, record] of Object.entries(records).filter(([, { version }]) => version > 0)) {
				const [kind, id] = key.split("/");
				expect(await backend.store.run((tables) => tables.records.find(kind, "id", [id]))).toMatchObject([
					{ record },
				]);
			}
		});

		test("opens whole on the device, and its waiting edit still syncs", async () => {
			const { backend, signedIn } = await restoreServer();
			const folder = mkdtempSync(join(tmpdir(), "dayjar-"));
			onTestFinished(() => rmSync(folder, { recursive: true }));
			copyFileSync(stored("device.sqlite"), join(folder, "device.sqlite"));

			const device = new TestDevice(backend, new Database(join(folder, "device.sqlite")));
			const [storage, secrets] = [keyValueStore(device.storage), keyValueStore(device.secrets)];
			await new Credentials({ storage, secrets }).write(signedIn);
			await device.restart();
			expect(device.snapshot()).toMatchObject(records);
			expect(device.unsent.map(({ fields }) => fields.title)).toEqual(["Refused", "Waiting"]);

			await device.sync();
			expect(Object.keys(device.snapshot()).sort()).toEqual(Object.keys(records).sort());
			expect(device.unsent).toMatchObject([{ refusal: "noAccess" }]);
			await device.close();
		});

		test("is a new history each time it is restored, which knows no earlier cursor", async () => {
			const [before, after] = (await Promise.all([restoreServer(), restoreServer()])).map(
				({ backend, signedIn }) => apiOf(backend.http, signedIn),
			);
			expect(await reasonOf(after.pull((await before.pull()).cursor))).toBe("unknownCursor");
		});
	},
);

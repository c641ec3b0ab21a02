import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { networkInterfaces } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import getPort, { portNumbers } from "get-port";
import { openPostgresStore } from "../server/store/postgres";
import type { Store } from "../server/store/Store";
import { createHttp } from "../src/services/api/http";
import { buildDevServer } from "./backend/devServer";
import { ensureDatabase, localPostgresUrl } from "./backend/localPostgres";
import { createMemoryStore } from "./backend/memoryStore";
import { TEST_LOGINS } from "./sample/logins";
import { seedSampleUsers } from "./sample/seed";

const LOOPBACK = "127.0.0.1";

async function chooseStore(memory: boolean): Promise<{ store: Store; description: string }> {
	const inMemory = (why: string): { store: Store; description: string } => ({
		store: createMemoryStore(),
		description: `in memory: nothing is kept when this stops (${why})`,
	});
	if (memory) return inMemory("--memory");

	const given = process.env.DATABASE_URL;
	if (given) return { store: await openPostgresStore(given), description: "PostgreSQL, at DATABASE_URL" };

	let url: string;
	try {
		url = await ensureDatabase(localPostgresUrl(), "dayjar_dev");
	} catch (error) {
		return inMemory(
			`no DATABASE_URL, and the local PostgreSQL could not be used: ${(error as Error).message}`,
		);
	}
	return { store: await openPostgresStore(url), description: "PostgreSQL, in the local database dayjar_dev" };
}

function lanAddress(): string {
	const found = Object.values(networkInterfaces())
		.flat()
		.find((each) => each?.family === "IPv4" && !each.internal);
	if (!found) throw new Error("--lan needs this computer to be on a network.");
	return found.address;
}

const answers = (url: string): Promise<boolean> =>
	fetch(url).then(
		({ ok }) => ok,
		() => false,
	);

async function main(): Promise<void> {
	const flag = { type: "boolean", default: false } as const;
	const { memory, lan } = parseArgs({ options: { memory: flag, lan: flag } }).values;
	const host = lan ? lanAddress() : LOOPBACK;
	const serverPort = await getPort({ port: portNumbers(4000, 4100) });
	const appPort = await getPort({ port: portNumbers(8081, 8181) });

	const { store, description } = await chooseStore(memory);
	const server = await buildDevServer({ store, tokenSecret: randomBytes(32).toString("hex") });
	await server.listen({ host: lan ? "0.0.0.0" : LOOPBACK, port: serverPort });
	await seedSampleUsers(
		createHttp(`http://${LOOPBACK}:${serverPort}`),
		Intl.DateTimeFormat().resolvedOptions().timeZone,
	);

	const serverUrl = `http://${host}:${serverPort}`;
	const expo = spawn(
		process.execPath,
		[
			"--dns-result-order=ipv4first",
			require.resolve("expo/bin/cli"),
			"start",
			lan ? "--lan" : "--localhost",
			"--port",
			String(appPort),
		],
		{
			cwd: __dirname,
			stdio: ["ignore", "inherit", "inherit"],
			env: {
				...process.env,
				EXPO_OFFLINE: "1",
				EXPO_NO_TELEMETRY: "1",
				EXPO_UNSTABLE_HEADLESS: "1",
				EXPO_NO_TYPESCRIPT_SETUP: "1",
				EXPO_PUBLIC_SERVER_URL: serverUrl,
			},
		},
	);
	expo.once("exit", (code) => process.exit(code ?? 0));
	for (const signal of ["SIGINT", "SIGTERM"] as const) process.once(signal, () => expo.kill(signal));

	while (!(await answers(`http://${LOOPBACK}:${appPort}/status`))) await sleep(250);
	console.log(`
Dayjar is running. The first page load takes a moment, while the app is bundled.

  App      http://${LOOPBACK}:${appPort}${lan ? `\n  Phone    exp://${host}:${appPort} (in Expo Go)` : ""}
  Server   ${serverUrl}
  Data     ${description}
${TEST_LOGINS.map(({ email, password }) => `  Login    ${email} / ${password}`).join("\n")}
`);
}

main().catch((error: unknown) => {
	console.error("Dayjar could not start.", error);
	process.exit(1);
});

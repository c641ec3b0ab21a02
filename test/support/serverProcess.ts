import { execSync, spawn } from "node:child_process";
import { once } from "node:events";
import { scripts } from "../../package.json";
import { createHttp } from "../../src/services/api/http";
import { TOKEN_SECRET } from "./backend";

let built;

/** Runs what `npm run server` runs, on a free loopback port. */
export function spawnServer(settings) {
	built ??= execSync("npm run preserver");
	const child = spawn(scripts.server, {
		shell: true,
		env: { ...process.env, TOKEN_SECRET, HOST: "127.0.0.1", PORT: "0", ...settings },
	});
	const server = { child, output: "", exited: once(child, "close").then(([code]) => code) };
	for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (server.output += text));
	return server;
}

export async function startServerProcess(databaseUrl, settings = {}) {
	const server = spawnServer({ DATABASE_URL: databaseUrl, ...settings });
	const url = await new Promise<string>((resolve, reject) => {
		server.child.stdout.once("data", () => resolve(/http:\/\/[\d.:]+/.exec(server.output)[0]));
		void server.exited.then(() => reject(new Error(server.output)));
	});

	function stop(signal: NodeJS.Signals = "SIGTERM") {
		server.child.kill(signal);
		return server.exited;
	}
	return Object.assign(server, { url, http: createHttp(url), stop });
}

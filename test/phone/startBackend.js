const { fork } = require("node:child_process");
const { once } = require("node:events");

/** The in-memory backend, in a process of its own: the presets' globals are a phone's, not a server's. */
module.exports = async function startBackend() {
	const child = fork(require.resolve("./serveBackend.ts"), { execArgv: ["--require", "tsx/cjs"] });
	[process.env.TEST_SERVER_URL] = await once(child, "message");
	child.unref();
	child.channel.unref();
};

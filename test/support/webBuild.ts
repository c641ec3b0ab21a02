import { execFileSync } from "node:child_process";

export const WEB_BUILD = "dev/dist";

/** A production export of the dev entry, which finds its server at its own address. */
export function exportWebBuild() {
	const { EXPO_PUBLIC_SERVER_URL: _unwanted, ...inherited } = process.env;
	execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", "--platform", "web"], {
		cwd: "dev",
		env: { ...inherited, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
		stdio: ["ignore", "ignore", "inherit"],
	});
}

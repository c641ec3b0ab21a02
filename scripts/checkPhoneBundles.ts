// Exports the production JavaScript for iOS and Android, reports its size, and fails if it holds dev or test code.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

const PLATFORMS = ["ios", "android"];
const NOT_SHIPPED = /^\/?(dev|test|bench|scripts)\//;

const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(1)} MB`;

execFileSync(
	process.execPath,
	[
		require.resolve("expo/bin/cli"),
		"export",
		...PLATFORMS.flatMap((name) => ["-p", name]),
		"--no-bytecode",
		"--source-maps",
	],
	{
		stdio: ["ignore", "ignore", "inherit"],
		env: {
			EXPO_PUBLIC_SERVER_URL: "https://dayjar.example",
			...process.env,
			EXPO_OFFLINE: "1",
			EXPO_NO_TELEMETRY: "1",
		},
	},
);

for (const platform of PLATFORMS) {
	const folder = join("dist/_expo/static/js", platform);
	const bundle = join(folder, readdirSync(folder).find((name) => name.endsWith(".js")) ?? "");
	const { sources } = JSON.parse(readFileSync(`${bundle}.map`, "utf8")) as { sources: string[] };

	if (!sources.includes("/App.tsx"))
		throw new Error(`The ${platform} source map does not list files as expected.`);
	const strays = sources.filter((source) => NOT_SHIPPED.test(source));
	if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(", ")}.`);

	const code = readFileSync(bundle);
	console.log(
		`${platform}: ${megabytes(code.length)} of JavaScript, ${megabytes(gzipSync(code).length)} gzipped`,
	);
}

const assetBytes = readdirSync("dist/assets").reduce(
	(sum, name) => sum + statSync(join("dist/assets", name)).size,
	0,
);
console.log(`fonts and images: ${megabytes(assetBytes)}`);

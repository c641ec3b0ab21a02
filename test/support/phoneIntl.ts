import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { resolve } from "node:path";

// Replaces Node's Intl with the polyfills that the app lists, as happens on Hermes.
const list = resolve("src/polyfills.ts");
for (const name of readFileSync(list, "utf8").match(/@formatjs[^"]+/g)) {
	createRequire(list)(name.replace("polyfill.js", "polyfill-force.js"));
}

const { readdirSync } = require("node:fs");
const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");
const typescript = require("typescript-eslint");

const TESTS = ["**/*.test.{ts,tsx}", "test/**", "bench/**", "*.config.{ts,mts}"];
const SHIPPED = ["App.tsx", "index.ts", "src", "domain", "server"];

/** Imports run down this list, never up. */
const LAYERS = [
	["src/navigation"],
	["src/screens"],
	["src/components", "src/hooks"],
	["src/theme", "src/i18n"],
	["src/store"],
	["src/sync", "src/settings"],
	["src/database", "src/services"],
	["domain"],
];

const forbid = (target, from, message, except) => ({ target, from, message, ...(except && { except }) });

const zones = [
	...LAYERS.slice(1).map((layer, index) =>
		forbid(layer, LAYERS.slice(0, index + 1).flat(), "Imports run one way."),
	),
	...readdirSync("src/screens/modules").map((name) =>
		forbid(`src/screens/modules/${name}`, "src/screens/modules", "A module does not reach into another.", [
			name,
		]),
	),
	forbid("server", "src", "The server imports only domain."),
	forbid(["src", "domain"], "server", "The app reaches the server only over HTTP."),
	forbid(SHIPPED, ["dev", "test", "bench", "scripts"], "Nothing that ships imports dev or test code."),
];

const WITHOUT_REACT = ["react", "react-*", "expo", "expo-*", "@react-*/*"];

module.exports = defineConfig(
	globalIgnores(["**/dist", "**/.expo", ".cache", "ios", "android", "screenshots", "test-results"]),
	expo,
	{
		settings: { "import/resolver": { typescript: true } },
		rules: { "no-nested-ternary": "error", "import/no-named-as-default": "off", "import/namespace": "off" },
	},
	// Only bundled code has its environment variables written in.
	{ files: ["dev/backend/**", "test/**"], rules: { "expo/no-env-var-destructuring": "off" } },
	{ files: ["**/*.js"], languageOptions: { globals: globals.node } },
	{
		files: ["**/*.{ts,tsx,mts}"],
		ignores: TESTS,
		extends: [typescript.configs.strictTypeChecked],
		languageOptions: { parserOptions: { project: ["tsconfig.json", "tsconfig.node.json"] } },
		rules: {
			"import/no-restricted-paths": ["error", { zones }],
			"max-lines": ["error", { max: 250, skipBlankLines: true }],
			"react/jsx-no-literals": "error",
			"@typescript-eslint/consistent-type-imports": "error",
			"@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
			"@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
			"@typescript-eslint/no-confusing-void-expression": "off",
			"@typescript-eslint/no-meaningless-void-operator": "off",
		},
	},
	{
		files: ["src/sync/**", "src/database/**"],
		ignores: TESTS,
		rules: { "no-restricted-imports": ["error", { patterns: WITHOUT_REACT }] },
	},
	{
		files: ["domain/**"],
		ignores: TESTS,
		rules: { "no-restricted-imports": ["error", { patterns: [...WITHOUT_REACT, "node:*", "axios"] }] },
	},
	{
		files: TESTS,
		// Jest's module factories are hoisted above the imports, so they have to use require.
		rules: { "@typescript-eslint/no-require-imports": "off" },
	},
);

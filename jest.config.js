/** Packages that are published only as ES modules, or as TypeScript or JSX source. */
const NEEDS_COMPILING = [
	"(jest-)?react-native",
	"@react-native",
	"@?expo",
	"@react-navigation",
	"standard-navigation",
	"@formatjs",
	"@reduxjs",
	"immer",
	"react-redux",
	"react-error-boundary",
	"nanoevents",
	"country-to-currency",
	"uuid",
	"make-plural",
	"gifted-charts-core",
	"toastify-react-native",
];

module.exports = {
	testTimeout: 120_000,
	projects: ["ios", "android"].map((platform) => ({
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ["**/*.phone.test.ts?(x)"],
		modulePathIgnorePatterns: ["<rootDir>/.cache", "<rootDir>/dev/dist"],
		transformIgnorePatterns: [`node_modules/(?!${NEEDS_COMPILING.join("|")})`],
		resolver: "react-native-worklets/jest/resolver.js",
		globalSetup: "<rootDir>/test/phone/startBackend.js",
		setupFilesAfterEnv: ["<rootDir>/test/phone/setup.ts"],
	})),
};

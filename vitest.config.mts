import { defineConfig } from "vitest/config";

export default defineConfig({
	test: {
		include: ["{domain,server,src,dev,test}/**/*.test.ts"],
		exclude: ["**/node_modules/**", "**/*.phone.test.ts"],
		setupFiles: ["test/support/seedProperties.ts"],
		testTimeout: 60_000,
		hookTimeout: 60_000,
		expect: { poll: { timeout: 15_000, interval: 20 } },
	},
});

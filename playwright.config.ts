import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./test/support/chromium";
import { PHONE } from "./test/support/Phone";

export default defineConfig({
	testDir: "test/e2e",
	globalSetup: "./test/e2e/prepare.ts",
	fullyParallel: true,
	forbidOnly: true,
	workers: "75%",
	timeout: 90_000,
	expect: { timeout: 10_000 },
	reporter: "list",
	use: { ...PHONE, actionTimeout: 20_000, screenshot: "only-on-failure", launchOptions: chromiumOptions() },
});

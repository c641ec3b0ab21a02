import { test as base, expect } from "@playwright/test";
import { LIBRARY_COMPLAINTS } from "../../dev/app/libraryComplaints";
import { registerUser, type ApiUser } from "../support/ApiUser";
import { startBackend, type Backend } from "../support/backend";
import { Phone } from "../support/Phone";
import { WEB_BUILD } from "../support/webBuild";

/** Every flow starts on this Thursday morning in Tokyo, on the server and on the phones. */
const START = "2027-01-07T10:00:00+09:00";
export const [TODAY, TOMORROW] = ["2027-01-07", "2027-01-08"];

/** Chromium itself logs each request that fails, which many flows bring about on purpose. */
const NOT_OUR_CODE = [...LIBRARY_COMPLAINTS, /^Failed to load resource/, /^WebSocket connection to/];

interface Fixtures {
	startsAt: string;
	/** Opens the app on a new device, and signs in if given a user. `prepare` sees the page before it loads. */
	openPhone: (user?: { login }, options?) => Promise<Phone>;
	user: ApiUser;
}

export const test = base.extend<Fixtures, { backend: Backend }>({
	startsAt: [START, { option: true }],

	backend: [
		async ({ browserName: _ }, provide) => {
			const backend = await startBackend("postgres", { webBuild: WEB_BUILD });
			await provide(backend);
			await backend.close();
		},
		{ scope: "worker" },
	],

	openPhone: [
		async ({ browser, backend, startsAt }, provide) => {
			backend.clock.ahead = Date.parse(startsAt) - Date.now();
			const [contexts, errors] = [[], []];

			await provide(async (user, { prepare, ...options } = {}) => {
				const context = await browser.newContext(options);
				contexts.push(context);
				await context.clock.setSystemTime(backend.clock.now());
				const page = await context.newPage();
				page.on("pageerror", (error) => errors.push(error.stack));
				page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
				await prepare?.(page);
				await page.goto(backend.url);

				const phone = new Phone(page, options.locale === "ja-JP" ? "ja" : "en");
				if (user) await phone.signIn(user.login);
				return phone;
			});

			for (const context of contexts) await context.close();
			expect(errors.filter((error) => !NOT_OUR_CODE.some((pattern) => pattern.test(error)))).toEqual([]);
		},
		{ auto: true },
	],

	user: async ({ backend }, provide) => provide(await registerUser(backend)),
});

export { expect };

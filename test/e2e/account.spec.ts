import { createAuthApi } from "../../src/services/api/authApi";
import { registerCouple } from "../support/ApiUser";
import { expect, test, TODAY } from "./fixtures";

test("a new user signs up with the locale's currency, and finds an empty app that asks for a category", async ({
	openPhone,
}) => {
	const phone = await openPhone(undefined, { locale: "en-GB" });
	await phone.tap("Create account");
	await expect(phone.button("Currency GBP")).toBeVisible();
	await expect(phone.text(/^Fetching/)).toBeHidden();

	await phone.fill({ Name: "Noor", Email: "noor@", Password: "short" });
	await phone.tap("Create account");
	await expect(phone.role("alert")).toHaveText([
		"This does not look like an email address.",
		"Use at least 8 characters.",
	]);

	await phone.fill({ Email: " Noor@Example.com", Password: "long enough now" });
	await phone.tap("Create account");
	await expect(phone.text("Welcome, Noor")).toBeVisible();
	await expect(phone.testId("dot")).toHaveCount(0);
});

test("a refused, unreachable or slow sign-in says so and keeps the input", async ({ openPhone, user }) => {
	const phone = await openPhone();
	await phone.fill({ Email: user.login.email, Password: "not the one" });
	await phone.tap("Sign in");
	await expect(phone.role("alert")).toHaveText("Wrong email or password");

	await phone.page.route("**/auth/login", (route) => route.abort());
	await phone.tap("Sign in");
	await expect(phone.role("alert")).toContainText("Cannot reach the server");

	await phone.page.route("**/auth/login", () => undefined);
	await phone.tap("Sign in");
	await expect(phone.role("alert")).toContainText("taking too long", { timeout: 20_000 });
	await expect(phone.field("Password")).toHaveValue("not the one");
});

for (const provider of ["Apple", "Google"]) {
	test(`signing in with ${provider} leads to the calendar`, async ({ openPhone }) => {
		const phone = await openPhone();
		await phone.tap(`Continue with ${provider}`);
		await phone.tab("Settings");
		await expect(phone.text(`Signed in with ${provider}`)).toBeVisible();
		await expect(phone.button("Change password")).toBeHidden();
	});
}

test("a provider that the server is not configured for has no button", async ({ openPhone }) => {
	const prepare = (page) =>
		page.route("**/auth/providers", (route) => route.fulfill({ json: { providers: ["google"] } }));
	const phone = await openPhone(undefined, { prepare });
	await expect(phone.button(/Continue with/)).toHaveText([/Google/]);
});

test("a recovery code from Settings resets a forgotten password", async ({ openPhone, user }) => {
	const phone = await openPhone(user);
	await phone.tab("Settings");
	await phone.tap(/^Recovery code/);
	await phone.fill({ "Current password": user.login.password });
	await phone.tap("Create code");
	const code = await phone.testId("recovery-code").innerText();
	await phone.answer("Done");
	await phone.tap("Sign out");
	await phone.answer("Sign out");

	await phone.tap("Forgot password");
	await phone.fill({
		Email: user.login.email,
		"Recovery code": code.toLowerCase(),
		"New password": "one to remember",
	});
	await phone.tap("Set new password");
	await expect(phone.day(TODAY)).toBeVisible();
});

test("changing the password signs the other device out", async ({ openPhone, user }) => {
	const [phone, other] = [await openPhone(user), await openPhone(user)];
	await phone.tab("Settings");
	await phone.tap("Change password");
	await phone.fill({ "Current password": user.login.password, "New password": "a better password" });
	await phone.save();

	await expect(other.text(/You have been signed out/)).toBeVisible();
	await expect(other.field("Email")).toHaveValue(user.login.email);
	await expect(phone.text("Up to date")).toBeVisible();
});

test("signing out warns of unsent edits", async ({ openPhone, user }) => {
	const phone = await openPhone(user);
	await phone.page.context().setOffline(true);
	await phone.tap("Create your first category");
	await phone.fill({ Name: "Unsent" });
	await phone.save();

	await phone.tab("Settings");
	await phone.tap("Sign out");
	await expect(phone.text("1 change has not synced yet. Signing out now loses it.")).toBeVisible();
	await phone.answer("Sign out anyway");
	await expect(phone.button("Sign in")).toBeVisible();
});

test("deleting the account asks first, clears the device and hands the shared category on", async ({
	openPhone,
	backend,
}) => {
	const { owner, member, family } = await registerCouple(backend);
	const phone = await openPhone(owner);
	await phone.tab("Settings");
	await phone.tap("Delete account");
	await phone.answer("Delete my account for good");

	await expect(phone.field("Email")).toHaveValue("");
	await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.id);
	await expect(createAuthApi(backend.http).login(owner.login)).rejects.toThrow("wrongCredentials");
	expect(await member.find("category", family)).toMatchObject({ ownerId: member.id });
});

import { DAY_MS, LIMITS, MINUTE_MS } from "@dayjar/domain";
import { expect, test } from "vitest";
import { apiOf } from "../../dev/sample/seed";
import { createAuthApi } from "../../src/services/api/authApi";
import { registerCouple, registerUser } from "../support/ApiUser";
import { onEachStore, reasonOf } from "../support/onEachStore";

onEachStore((backend) => {
	const auth = () => createAuthApi(backend.http);

	test("a new account has starter spending categories in its language, and no calendar category", async () => {
		const user = await registerUser(backend, { language: "ja" });
		expect(user.user).toMatchObject({ displayName: "Aki", currency: "JPY", email: user.login.email });
		expect(await user.all("category")).toEqual([]);
		expect(await user.all("budgetCategory")).toEqual(
			expect.arrayContaining([
				expect.objectContaining({ name: "食費", type: "expense" }),
				expect.objectContaining({ name: "給与", type: "income" }),
			]),
		);
	});

	test("an email is the same in any letter case and with stray spaces", async () => {
		const { login, id } = await registerUser(backend);
		const email = ` ${login.email.toUpperCase()} `;
		expect((await auth().login({ ...login, email })).user.id).toBe(id);
		expect(await reasonOf(auth().register({ ...login, email, displayName: "Twin", currency: "USD" }))).toBe(
			"emailTaken",
		);
	});

	test("a wrong password and an unknown email get the same answer", async () => {
		const { login } = await registerUser(backend);
		for (const payload of [
			{ ...login, password: "not the one" },
			{ ...login, email: "nobody@example.com" },
		]) {
			const reply = await backend.server.inject({ method: "POST", url: "/auth/login", payload });
			expect([reply.statusCode, reply.json()]).toEqual([
				401,
				{ reason: "wrongCredentials", message: "Wrong email or password" },
			]);
		}
	});

	test("an access token expires, and a refresh renews it", async () => {
		const user = await registerUser(backend);
		backend.clock.ahead += 16 * MINUTE_MS;
		expect(await reasonOf(user.api.pull())).toBe("unauthorized");
		expect(await reasonOf(apiOf(backend.http, await auth().refresh(user.refreshToken)).pull())).toBe(
			"accepted",
		);
	});

	test("refresh tokens rotate, and a device that lost the reply can ask again", async () => {
		const { refreshToken: first } = await registerUser(backend);
		const { refreshToken: second } = await auth().refresh(first);
		expect(second).not.toBe(first);
		expect((await auth().refresh(first)).refreshToken).toBe(second);

		await auth().refresh(second);
		expect(await reasonOf(auth().refresh(first))).toBe("sessionEnded");
	});

	test("a session that goes unused for half a year ends", async () => {
		const { refreshToken } = await registerUser(backend);
		backend.clock.ahead += 181 * DAY_MS;
		expect(await reasonOf(auth().refresh(refreshToken))).toBe("sessionEnded");
	});

	test("signing out revokes both of that device's tokens and no other's", async () => {
		const user = await registerUser(backend);
		const other = await auth().login(user.login);
		await auth().logout(user.refreshToken);
		expect(await reasonOf(user.api.pull())).toBe("unauthorized");
		expect(await reasonOf(auth().refresh(user.refreshToken))).toBe("sessionEnded");
		expect(await reasonOf(auth().refresh(other.refreshToken))).toBe("accepted");
	});

	test("changing the password signs other devices out and voids the recovery code", async () => {
		const { api, login } = await registerUser(backend);
		const other = await auth().login(login);
		const change = { currentPassword: login.password, newPassword: "a better password" };
		const { recoveryCode } = await api.issueRecoveryCode(change);

		expect(await reasonOf(api.changePassword({ ...change, currentPassword: "a guess" }))).toBe(
			"wrongPassword",
		);
		await api.changePassword(change);
		expect(await reasonOf(api.pull())).toBe("accepted");
		expect(await reasonOf(auth().refresh(other.refreshToken))).toBe("sessionEnded");
		expect(await reasonOf(auth().login(login))).toBe("wrongCredentials");
		expect(await reasonOf(auth().recover({ ...login, recoveryCode }))).toBe("wrongRecoveryCode");
	});

	test("a recovery code works once, however it is typed", async () => {
		const { api, login } = await registerUser(backend);
		const { recoveryCode } = await api.issueRecoveryCode({ currentPassword: login.password });
		const recovery = {
			email: login.email,
			password: "a fresh start",
			recoveryCode: recoveryCode.toLowerCase().replaceAll("-", " "),
		};

		await auth().recover(recovery);
		expect(await reasonOf(auth().login(recovery))).toBe("accepted");
		expect(await reasonOf(api.pull())).toBe("unauthorized");
		expect(await reasonOf(auth().recover(recovery))).toBe("wrongRecoveryCode");
	});

	test("a new name reaches fellow members, and a new currency relabels nothing", async () => {
		const { owner, member } = await registerCouple(backend);
		const inYen = await owner.add("moneyRecord");
		const headers = { Authorization: `Bearer ${owner.accessToken}` };
		const me = await backend.http({
			method: "patch",
			url: "/me",
			headers,
			data: { displayName: "Akira", currency: "eur" },
		});

		expect(me).toMatchObject({ displayName: "Akira", currency: "EUR" });
		expect((await member.all("membership")).map(({ displayName }) => displayName).sort()).toEqual([
			"Akira",
			"Ben",
		]);
		expect(await owner.find("moneyRecord", inYen)).toMatchObject({ amount: 500, currency: "JPY" });
		expect(await owner.find("moneyRecord", await owner.add("moneyRecord"))).toMatchObject({
			currency: "EUR",
		});
	});

	test("failed sign-ins are limited per account, even in a burst, until the window has passed", async () => {
		const { login } = await registerUser(backend);
		const guess = () => reasonOf(auth().login({ ...login, password: "a guess" }));
		const reasons = await Promise.all(Array.from({ length: 2 * LIMITS.failuresPerAccount }, guess));
		expect(reasons.filter((reason) => reason === "wrongCredentials")).toHaveLength(LIMITS.failuresPerAccount);

		const refusal = await auth()
			.login(login)
			.catch((failure) => failure);
		expect(refusal.reason).toBe("tooManyAttempts");
		backend.clock.ahead += refusal.retryAfterMs;
		expect(await reasonOf(auth().login(login))).toBe("accepted");
	});
});

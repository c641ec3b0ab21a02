import { MINUTE_MS } from "@dayjar/domain";
import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { ApiFailure } from "../../src/services/api/ApiFailure";
import { registerUser } from "../support/ApiUser";
import { backendForSuite, reasonOf } from "../support/onEachStore";
import { TestDevice, unreachable } from "../support/TestDevice";

const backend = backendForSuite("memory");
let user, device: TestDevice, categoryId;

const onRefresh = (handle) =>
	(device.network = (request, send) => (request.url === "/auth/refresh" ? handle(send) : send()));

beforeEach(async () => {
	user = await registerUser(backend);
	device = await TestDevice.signedIn(backend, user);
	categoryId = await device.add("category", { name: "Waiting" });
	return () => device.close();
});

describe("with an expired access token, the user stays signed in with the queue whole", () => {
	beforeEach(() => void (backend.clock.ahead += 20 * MINUTE_MS));

	test.each([
		["a refresh times out", () => Promise.reject(new ApiFailure("timeout"))],
		["a refresh gets a 5xx", () => Promise.reject(new ApiFailure("serverError"))],
		["a refresh's reply is lost", (send) => send().then(unreachable)],
	])("when %s", async (_, fault) => {
		onRefresh(fault);
		await expect(device.sync()).rejects.toThrow(ApiFailure);
		expect((await device.restart()).unsent).toHaveLength(1);

		device.reconnect();
		await device.sync();
		expect(await device.session.api.pull()).toMatchObject({
			changes: expect.arrayContaining([expect.objectContaining({ id: categoryId })]),
		});
	});

	test("when two calls get 401 together, which share one refresh", async () => {
		const refresh = vi.fn((send) => send());
		onRefresh(refresh);
		await Promise.all([device.sync(), device.session.api.collectNotices()]);
		expect([refresh.mock.calls.length, device.unsent]).toEqual([1, []]);
	});
});

test("another user who signs in on the same device sees and sends nothing of the first's", async () => {
	await device.app.auth.logout(device.session.keeper.tokens.refreshToken);
	await expect(device.sync()).rejects.toThrow("sessionEnded");
	await expect.poll(() => device.secrets.size).toBe(0);
	expect(device.app.session).toBeUndefined();
	await expect.poll(() => device.db.all("select json from records")).toEqual([]);

	const other = await registerUser(backend);
	await device.signIn(other.login);
	await device.sync();
	expect(JSON.stringify([device.snapshot(), device.unsent, await other.everything()])).not.toMatch(
		new RegExp(`Waiting|${user.id}`),
	);
	await device.app.signOut(device.session);

	await device.signIn(user.login);
	await device.sync();
	expect(await user.find("category", categoryId)).toMatchObject({ name: "Waiting" });
});

test("signing out offline clears the device, and the token is revoked at the next launch", async () => {
	const { refreshToken } = device.session.keeper.tokens;
	device.network = unreachable;
	await device.app.signOut(device.session);
	expect(device.db.all("select json from records union all select json from unsent_edits")).toEqual([]);

	device.reconnect();
	expect((await device.restart()).app.session).toBeUndefined();
	await expect.poll(() => device.secrets.size).toBe(0);
	expect(await reasonOf(device.app.auth.refresh(refreshToken))).toBe("sessionEnded");
});

test("a sign-out that the disk refuses leaves the session working", async () => {
	device.writesLeft = 0;
	await expect(device.app.signOut(device.session)).rejects.toThrow();
	await (await device.restart()).sync();
	expect(await user.find("category", categoryId)).toMatchObject({ name: "Waiting" });
});

test("a deleted account leaves nothing on the device, even if the server ends its session first", async () => {
	const { session } = device;
	await session.api.deleteAccount();
	await expect(device.sync()).rejects.toThrow("sessionEnded");
	await device.app.signOut(session);
	expect(device.db.all("select json from records union all select json from unsent_edits")).toEqual([]);
});

describe("retries", () => {
	function secondsOfAttempts(failure) {
		vi.useFakeTimers();
		onTestFinished(() => void vi.useRealTimers());
		const [start, attempts] = [Date.now(), []];
		device.network = () => {
			attempts.push((Date.now() - start) / 1000);
			return Promise.reject(failure);
		};
		device.session.loop.start();
		return attempts;
	}

	test("back off, up to half a minute", async () => {
		const attempts = secondsOfAttempts(new ApiFailure("unreachable"));
		await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
		[1, 2, 4, 8, 16, 30, 30].forEach((longest, index) => {
			const gap = attempts[index + 1] - attempts[index];
			expect(gap > 0.7 * longest && gap <= longest).toBe(true);
		});
		expect(device.session.loop.status.trouble).toBe("offline");
	});

	test("honour Retry-After, whatever else happens meanwhile", async () => {
		const attempts = secondsOfAttempts(new ApiFailure("tooManyAttempts", 90_000));
		await vi.advanceTimersByTimeAsync(10_000);
		(await device.restart()).session.loop.start();
		await device.add("category");
		await vi.advanceTimersByTimeAsync(85_000);
		expect(attempts).toEqual([0, 90]);
	});
});

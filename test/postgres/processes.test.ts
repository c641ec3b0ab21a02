import { LIMITS, newId } from "@dayjar/domain";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { withClient } from "../../dev/backend/localPostgres";
import { createAuthApi } from "../../src/services/api/authApi";
import { registerCouple, registerUser } from "../support/ApiUser";
import { listenLive } from "../support/liveClient";
import { reasonOf } from "../support/onEachStore";
import { createTestDatabase } from "../support/postgres";
import { spawnServer, startServerProcess } from "../support/serverProcess";
import { TestDevice } from "../support/TestDevice";

let database, one, two;

const query = (text, values?) =>
	withClient(database.url, async (client) => (await client.query(text, values)).rows);
const OUR_CONNECTIONS = "pg_stat_activity where datname = current_database() and application_name = 'dayjar'";

async function startAnother(settings?) {
	const server = await startServerProcess(database.url, settings);
	onTestFinished(() => server.stop("SIGKILL"));
	return server;
}

/** Holds a push after it has written its records but before it has written the feeds. */
function whileMidPush(push, interfere) {
	return withClient(database.url, async (client) => {
		await client.query("begin; lock table feed_entries in share mode");
		const outcome = reasonOf(push());
		await expect
			.poll(() => query(`select from ${OUR_CONNECTIONS} and wait_event_type = 'Lock'`))
			.toHaveLength(1);
		await interfere();
		await client.query("commit");
		return outcome;
	});
}

beforeAll(async () => {
	database = await createTestDatabase();
	const settings = { TRUSTED_PROXIES: "127.0.0.1", TZ: "Asia/Tokyo" };
	[one, two] = await Promise.all([1, 2].map(() => startServerProcess(database.url, settings)));
});

afterAll(async () => {
	await Promise.all([one?.stop(), two?.stop()]);
	await database?.drop();
});

test("without its settings the server refuses to start, and names them", async () => {
	const server = spawnServer({ DATABASE_URL: "", TOKEN_SECRET: "" });
	expect(await server.exited).toBe(1);
	expect(server.output).toMatch(/DATABASE_URL: must be[^]*TOKEN_SECRET: must be/);
});

test("two processes that start together migrate once", async () => {
	expect(await query("select name from kysely_migration")).toEqual([{ name: "0001-first-release" }]);
	for (const { http } of [one, two]) expect(await http({ url: "/health" })).toEqual({ status: "ok" });
});

test("a member on one process hears an edit made on the other", async () => {
	const { owner, member, family } = await registerCouple(one);
	const { frames } = await listenLive(two.url, member.accessToken);
	const id = await owner.add("todo", { categoryId: family, date: "2027-01-01" });
	await owner.edit("todo", id, { title: "Read back east of Greenwich" });
	await expect.poll(() => frames.at(-1).record).toMatchObject({ id, version: 2, date: "2027-01-01" });
});

test("killing a process in mid-push loses nothing", async () => {
	const doomed = await startAnother();
	const user = await registerUser(one);
	const balancer = { http: doomed.http };
	const device = await TestDevice.signedIn(balancer, user);
	await device.add("contribution", { goalId: await device.add("goal") });

	expect(
		await whileMidPush(
			() => device.sync(),
			() => doomed.stop("SIGKILL"),
		),
	).toBe("unreachable");
	expect(await query("select from goals where owner_id = $1", [user.id])).toEqual([]);

	balancer.http = two.http;
	await device.sync();
	expect([(await user.all("contribution")).length, device.unsent]).toEqual([1, []]);
});

test("cutting every database connection, the listening ones included, heals by itself", async () => {
	const { owner, member, family } = await registerCouple(one);
	const [writer, reader] = [await TestDevice.signedIn(one, owner), await TestDevice.signedIn(two, member)];
	onTestFinished(async () => void (await Promise.all([writer.close(), reader.close()])));
	const { frames } = await listenLive(two.url, member.accessToken);
	reader.session.start();

	const id = await writer.add("todo", { categoryId: family });
	const cut = () => query(`select pg_terminate_backend(pid) from ${OUR_CONNECTIONS}`);
	expect(await whileMidPush(() => writer.sync(), cut)).toBe("serverError");
	writer.session.start();

	await expect.poll(() => reader.records.get("todo", id)).toBeDefined();
	await expect.poll(() => frames.at(-1).id).toBe(id);
	const later = await writer.add("todo", { categoryId: family });
	await expect.poll(() => frames.at(-1).id).toBe(later);
});

test("SIGTERM lets a push finish, closes the sockets and exits cleanly", async () => {
	const server = await startAnother();
	const user = await registerUser(server);
	const live = await listenLive(server.url, user.accessToken);

	const outcome = await whileMidPush(
		() => user.add("goal"),
		async () => {
			server.child.kill("SIGTERM");
			await expect.poll(() => live.closeCode).toBeDefined();
		},
	);
	expect([outcome, await server.exited]).toEqual(["accepted", 0]);
});

const guessFrom = ({ http }, address, email = `${newId()}@example.com`) =>
	reasonOf(
		http({
			method: "post",
			url: "/auth/login",
			headers: { "x-forwarded-for": address },
			data: { email, password: "a guess" },
		}),
	);

test("failed sign-ins for one account add up across processes and addresses", async () => {
	const { email } = (await registerUser(one)).login;
	for (let guess = 0; guess < LIMITS.failuresPerAccount; guess++) {
		expect(await guessFrom([one, two][guess % 2], `203.0.113.${guess}`, email)).toBe("wrongCredentials");
	}
	expect(await guessFrom(one, "203.0.113.99", email)).toBe("tooManyAttempts");
});

test("behind a proxy, failures count against the client's address, which a forged header cannot change", async () => {
	for (let guess = 0; guess < LIMITS.failuresPerAddress; guess++)
		await guessFrom([one, two][guess % 2], "198.51.100.7");
	expect(await guessFrom(one, "198.51.100.200, 198.51.100.7")).toBe("tooManyAttempts");
	expect(await guessFrom(one, "198.51.100.8")).toBe("wrongCredentials");
	expect(await guessFrom(await startAnother(), "198.51.100.7")).toBe("wrongCredentials");
});

test("logs carry no passwords, tokens or users' text, even when the database quotes a row", async () => {
	const user = await registerUser(one);
	await query("alter table goals add constraint for_this_test check (name <> 'Private words')");
	expect(await reasonOf(user.add("goal", { name: "Private words" }))).toBe("serverError");
	await reasonOf(user.api.pull("Private words"));
	await createAuthApi(one.http).logout(user.refreshToken);

	await expect.poll(() => one.output).toMatch(/request failed[^]*auth\/logout/);
	for (const secret of [
		"Private",
		user.login.email,
		user.login.password,
		user.accessToken,
		user.refreshToken,
	]) {
		expect(one.output).not.toContain(secret);
	}
});

import { FIELD_SCHEMAS, LIMITS, newId, toTimestamp } from "@dayjar/domain";
import * as fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { registerUser } from "../support/ApiUser";
import { onEachStore, reasonOf } from "../support/onEachStore";
import { DAY, sampleFields } from "../support/samples";

const awkwardValue = fc.oneof(
	fc.jsonValue({ maxDepth: 2 }),
	fc.string({ unit: "binary" }),
	fc.constantFrom(
		"\0",
		"\ud800",
		"",
		null,
		2 ** 31,
		-1,
		0.5,
		1e300,
		"2027-02-30",
		"0000-01-01",
		"1900-01-01",
		"2027-13",
		[0],
		[8],
		"+09:00",
		"Mars/Olympus",
		"jpy",
	),
	fc.constantFrom(
		"0000-01-01T00:00:00+14:00",
		"9999-12-31T23:59:59-12:00",
		"1900-01-01T00:00:00Z",
		"2027-01-07T01:00:00.123456789+05:45",
	),
);

onEachStore((backend) => {
	let user, links;
	const edit = (kind, fields = {}) => ({
		kind,
		id: newId(),
		fields: { ...sampleFields(kind), ...links, ...fields },
	});
	const send = (method, url, payload) =>
		backend.server.inject({
			method,
			url,
			payload,
			headers: { authorization: `Bearer ${user.accessToken}`, "content-type": "application/json" },
		});

	beforeAll(async () => {
		user = await registerUser(backend);
		const categoryId = await user.add("category");
		const eventId = await user.add("event", { categoryId });
		const [subtaskId, todoId] = [
			await user.add("subtask", { eventId }),
			await user.add("todo", { categoryId }),
		];
		links = {
			categoryId,
			eventId,
			subtaskId,
			todoId,
			goalId: await user.add("goal"),
			budgetCategoryId: user.budgets.Fun,
		};
	});

	test.each([
		["30 February", () => edit("todo", { date: "2027-02-30" })],
		["a year out of range", () => edit("todo", { date: "2201-01-01" })],
		["a fractional amount", () => edit("moneyRecord", { amount: 10.5 })],
		["an amount past the limit", () => edit("moneyRecord", { amount: LIMITS.amount + 1 })],
		["a NUL character", () => edit("todo", { title: "a\0b" })],
		["half of an emoji", () => edit("todo", { title: "\ud83d" })],
		["a blank title", () => edit("todo", { title: "  " })],
		["a title past the limit", () => edit("todo", { title: "x".repeat(LIMITS.title + 1) })],
		["a missing parent", () => edit("subtask", { eventId: newId() })],
		["an end before its start", () => edit("event", { endAt: `${DAY}T00:00:00.000Z` })],
		["an unknown time zone", () => edit("event", { timeZone: "Mars/Olympus" })],
		["an unknown kind", () => edit("constructor")],
		["an id that is none", () => ({ ...edit("todo"), id: "7" })],
		["a stamp that is none", () => ({ ...edit("todo"), updatedAt: "yesterday" })],
	])("an edit with %s is rejected alone", async (_, bad) => {
		const results = await user.push(edit("todo"), bad(), edit("todo", { title: "😀".repeat(LIMITS.title) }));
		expect(results.map(({ status }) => status)).toEqual(["ok", "rejected", "ok"]);
	});

	test("a push past its limits is refused whole, with the reason", async () => {
		const tooMany = await send("POST", "/sync", { edits: Array(LIMITS.editsPerPush + 1).fill({}) });
		const tooLarge = await send("POST", "/sync", { edits: ["x".repeat(LIMITS.pushBytes)] });
		expect([tooMany, tooLarge].map((reply) => [reply.statusCode, reply.json().reason])).toEqual([
			[413, "tooManyEdits"],
			[413, "requestTooLarge"],
		]);
	});

	test("an edit nested a hundred thousand deep is rejected like any other", async () => {
		const deep = "[".repeat(100_000) + "]".repeat(100_000);
		const body = JSON.stringify({
			edits: [{ ...edit("event", { repeatWeekdays: "DEEP" }), updatedAt: "2199-01-01T00:00:00Z" }],
		});
		expect((await send("POST", "/sync", body.replace('"DEEP"', deep))).json().results).toEqual([
			{ status: "rejected", reason: "invalid" },
		]);
	});

	test("an event takes a hundred subtasks", async () => {
		const eventId = await user.add("event", links);
		const results = await user.push(
			...Array.from({ length: LIMITS.subtasksPerEvent + 1 }, () => edit("subtask", { eventId })),
		);
		expect(results.filter(({ status }) => status === "rejected")).toEqual([
			{ status: "rejected", reason: "tooManySubtasks" },
		]);
	});

	test("a category takes fifty members", async () => {
		const categoryId = await user.add("category");
		const guests = await Promise.all(
			Array.from({ length: LIMITS.membersPerCategory }, () => registerUser(backend)),
		);
		const outcomes = await Promise.all(guests.map((guest) => reasonOf(user.invite(guest, categoryId))));
		expect(outcomes.filter((outcome) => outcome !== "accepted")).toEqual(["categoryFull"]);
	});

	test("a page of long notes is cut short, and the next one goes on", async () => {
		const writer = await registerUser(backend);
		const fields = { categoryId: await writer.add("category"), note: "x".repeat(LIMITS.notes) };
		await writer.push(...Array.from({ length: 500 }, () => edit("todo", fields)));
		expect((await writer.api.pull()).more).toBe(true);
		expect(await writer.all("todo")).toHaveLength(500);
	});

	test("no value in any field of an edit fails the push", async () => {
		const places = Object.entries(FIELD_SCHEMAS).flatMap(([kind, schema]) =>
			[...Object.keys(schema.shape), "updatedAt", "group", "id"].map((field) => [kind, field]),
		);
		await fc.assert(
			fc.asyncProperty(
				fc.array(fc.tuple(fc.constantFrom(...places), awkwardValue), { minLength: 30, maxLength: 30 }),
				async (damage) => {
					const edits = damage.map(([[kind, field], value]) => {
						const envelope = ["updatedAt", "group", "id"].includes(field) && { [field]: value };
						return { ...edit(kind, { [field]: value }), updatedAt: toTimestamp(Date.now()), ...envelope };
					});
					const reply = await send("POST", "/sync", { edits: [...edits, damage[0][1]] });
					expect([reply.statusCode, reply.json().results?.length]).toEqual([200, edits.length + 1]);
				},
			),
		);
	});

	test("no body gives any route a 500", async () => {
		const routes = [
			...["register", "login", "social", "recover", "refresh", "logout"].map((name) => [
				"POST",
				`/auth/${name}`,
			]),
			["POST", "/sync"],
			["POST", "/invites/join"],
			["POST", "/categories/%00/invites"],
			["POST", "/me/recovery-code"],
			["PATCH", "/me"],
			["PUT", "/me/password"],
		];
		const plausible = {
			email: "fuzz@example.com",
			password: "long enough",
			newPassword: "long enough",
			currentPassword: "x",
			displayName: "Fuzz",
			currency: "JPY",
			language: "en",
			provider: "apple",
			identityToken: "a.b.c",
			nonce: "n",
			code: "ABC",
			recoveryCode: "ABC",
			refreshToken: "t",
			edits: [],
		};
		const damaged = fc
			.tuple(fc.constantFrom(...Object.keys(plausible)), awkwardValue)
			.map(([field, value]) => JSON.stringify({ ...plausible, [field]: value }));

		await fc.assert(
			fc.asyncProperty(
				fc.constantFrom(...routes),
				fc.oneof(damaged, damaged, fc.json(), fc.string()),
				async ([method, url], body) => {
					const reply = await send(method, url, body);
					expect(reply.statusCode).toBeLessThan(500);
					if (reply.statusCode >= 400)
						expect(reply.json()).toEqual({ reason: expect.any(String), message: expect.any(String) });
				},
			),
			{ numRuns: 600 },
		);
	});
});

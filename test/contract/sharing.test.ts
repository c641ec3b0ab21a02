import { HOUR_MS, LIMITS, newId } from "@dayjar/domain";
import { describe, expect, test } from "vitest";
import { registerCouple, registerUser } from "../support/ApiUser";
import { onEachStore, reasonOf } from "../support/onEachStore";
import { DAY, sampleFields } from "../support/samples";

const PERSONAL_KINDS = ["profile", "budgetCategory"];

/** How many records of each kind a user holds, beyond those that every account starts with. */
async function holdings(user) {
	const counts = {};
	for (const { kind } of await user.everything())
		if (!PERSONAL_KINDS.includes(kind)) counts[kind] = (counts[kind] ?? 0) + 1;
	return counts;
}

async function furnish(user, categoryId) {
	const eventId = await user.add("event", { categoryId });
	await user.add("eventException", { eventId });
	await user.add("subtaskCompletion", { subtaskId: await user.add("subtask", { eventId }) });
	return eventId;
}

const EVENT_WITH_CHILDREN = { event: 1, eventException: 1, subtask: 1, subtaskCompletion: 1 };

onEachStore((backend) => {
	describe("invites", () => {
		test("a code has six unmistakable characters, lasts 48 hours, and is read in any case and spacing", async () => {
			const [owner, guest] = [await registerUser(backend), await registerUser(backend)];
			const categoryId = await owner.add("category");
			const { code, expiresAt } = await owner.api.createInvite(categoryId);

			expect(code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
			expect((Date.parse(expiresAt) - backend.clock.now()) / HOUR_MS).toBeCloseTo(48, 1);
			expect(await guest.api.join(` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase())).toEqual({
				categoryId,
			});
			expect(await guest.find("category", categoryId)).toMatchObject({ isShared: true, ownerId: owner.id });
		});

		test("unknown, already a member, used and expired each have their own reason", async () => {
			const { owner, member, family } = await registerCouple(backend);
			const [{ code }, spare] = [await owner.api.createInvite(family), await owner.api.createInvite(family)];
			expect(await reasonOf(member.api.join("ZZZZZZ"))).toBe("inviteUnknown");
			expect(await reasonOf(member.api.join(code))).toBe("alreadyMember");

			const guests = await Promise.all([1, 2, 3, 4].map(() => registerUser(backend)));
			const outcomes = await Promise.all(guests.map(({ api }) => reasonOf(api.join(code))));
			expect(outcomes.sort()).toEqual(["accepted", "inviteUsed", "inviteUsed", "inviteUsed"]);

			backend.clock.ahead += 48 * HOUR_MS;
			const { api } = await registerUser(backend);
			expect([await reasonOf(api.join(spare.code)), await reasonOf(api.join(spare.code))]).toEqual([
				"inviteExpired",
				"inviteExpired",
			]);
			backend.clock.ahead = 0;
		});

		test("only the owner invites and removes, and a removal cancels open codes", async () => {
			const { owner, member, family } = await registerCouple(backend);
			const stranger = await registerUser(backend);
			const { code } = await owner.api.createInvite(family);

			expect(await reasonOf(member.api.createInvite(family))).toBe("ownerOnly");
			expect(await reasonOf(stranger.api.createInvite(family))).toBe("notFound");
			expect(await reasonOf(member.api.removeMember(family, owner.id))).toBe("ownerOnly");
			expect(await reasonOf(stranger.api.removeMember(family, member.id))).toBe("notFound");
			expect(await reasonOf(owner.api.removeMember(family, owner.id))).toBe("ownerCannotLeave");

			await owner.api.removeMember(family, member.id);
			expect(await reasonOf(member.api.join(code))).toBe("inviteUnknown");
		});

		test("guessing codes is limited", async () => {
			const { api } = await registerUser(backend);
			for (let guess = 0; guess < LIMITS.failuresPerAccount; guess++)
				expect(await reasonOf(api.join("ZZZZZZ"))).toBe("inviteUnknown");
			expect(await reasonOf(api.join("ZZZZZZ"))).toBe("tooManyAttempts");
		});
	});

	test("joining late, removal and joining again each leave a member with exactly what they may see", async () => {
		const [owner, guest] = [await registerUser(backend), await registerUser(backend)];
		const categoryId = await owner.add("category");
		await furnish(owner, await owner.add("category", { name: "Secret" }));
		await furnish(owner, categoryId);
		await owner.add("todoCompletion", { todoId: await owner.add("todo", { categoryId }) });
		await owner.add("moneyRecord", { categoryId });
		await owner.add("contribution", { goalId: await owner.add("goal", { sharedCategoryId: categoryId }) });
		const history = {
			category: 1,
			membership: 2,
			...EVENT_WITH_CHILDREN,
			todo: 1,
			todoCompletion: 1,
			moneyRecord: 1,
			goal: 1,
			contribution: 1,
		};

		await owner.invite(guest, categoryId);
		expect(await holdings(guest)).toEqual(history);

		const { cursor } = await guest.api.pull();
		await guest.api.removeMember(categoryId, guest.id);
		expect((await guest.api.pull(cursor)).changes.map(({ record }) => record)).toEqual(Array(12).fill(null));
		expect(await holdings(guest)).toEqual({});
		expect(await owner.find("category", categoryId)).toMatchObject({ isShared: false });

		await owner.invite(guest, categoryId);
		expect(await holdings(guest)).toEqual(history);
		expect(JSON.stringify(await guest.everything())).not.toMatch(/Secret|example\.com/);
	});

	test("an event moves into and out of a shared category with its children", async () => {
		const { owner, member, family } = await registerCouple(backend);
		const secret = await owner.add("category");
		const eventId = await furnish(owner, secret);

		await owner.edit("event", eventId, { categoryId: family });
		expect(await holdings(member)).toEqual({ category: 1, membership: 2, ...EVENT_WITH_CHILDREN });

		await owner.edit("event", eventId, { categoryId: secret, title: "Surprise party" });
		expect(await holdings(member)).toEqual({ category: 1, membership: 2 });
		expect(JSON.stringify(await member.api.pull())).not.toMatch(new RegExp(`Surprise|${secret}`));
	});

	test("a shared money record shows its spending category's name and emoji, never its limit", async () => {
		const { owner, member, family } = await registerCouple(backend);
		await owner.add("budgetLimit", { budgetCategoryId: owner.budgets.Groceries, amount: 76_543_210 });
		const id = await owner.add("moneyRecord", { categoryId: family });
		await owner.edit("budgetCategory", owner.budgets.Groceries, { name: "Food" });

		expect(await member.find("moneyRecord", id)).toMatchObject({ budgetName: "Food", budgetIcon: "🛒" });
		expect(JSON.stringify(await member.everything())).not.toContain("76543210");
	});

	test("a member who goes leaves their events, takes their money records, and can still take out their savings", async () => {
		const { owner, member, family } = await registerCouple(backend);
		const eventId = await member.add("event", { categoryId: family });
		const expense = await member.add("moneyRecord", { categoryId: family });
		const ownGoal = await member.add("goal", { sharedCategoryId: family });
		const goalId = await member.add("goal", { name: "Trip", sharedCategoryId: family });
		const saving = await member.add("contribution", { goalId, fromLeftoverMonth: "2027-01" });
		await owner.add("contribution", { goalId });

		await owner.api.removeMember(family, member.id);
		await owner.edit("goal", goalId, { name: "Trip alone" });

		expect(await owner.find("event", eventId)).toBeDefined();
		expect(await owner.all("goal")).toMatchObject([{ id: goalId, ownerId: owner.id }]);
		expect(await owner.all("moneyRecord")).toEqual([]);
		expect(await member.all("moneyRecord")).toMatchObject([{ id: expense, categoryId: null }]);
		expect(await member.all("goal")).toMatchObject([{ id: ownGoal, sharedCategoryId: null }]);
		expect(await member.all("contribution")).toMatchObject([
			{ id: saving, goalName: "Trip", fromLeftoverMonth: "2027-01" },
		]);

		expect(await member.edit("contribution", newId(), { goalId, amount: 1, localDate: DAY })).toMatchObject({
			reason: "noAccess",
		});
		await member.add("contribution", { goalId, amount: -1_000 });
		expect(await owner.all("contribution")).toHaveLength(3);
		expect(JSON.stringify(await member.everything())).not.toContain("Trip alone");
	});

	test("deleting a category only detaches money and goals, and takes no new items", async () => {
		const { owner, member, family } = await registerCouple(backend);
		await member.add("moneyRecord", { categoryId: family });
		await member.add("goal", { sharedCategoryId: family });
		await owner.edit("category", family, { deleted: true });

		expect(await member.all("moneyRecord")).toMatchObject([{ categoryId: null, deleted: false }]);
		expect(await member.all("goal")).toMatchObject([{ sharedCategoryId: null, deleted: false }]);
		expect(await member.edit("todo", newId(), { ...sampleFields("todo"), categoryId: family })).toMatchObject(
			{ reason: "categoryDeleted" },
		);
	});

	test.each([
		["at once", 0, { moneyRecord: 1, goal: 1, contribution: 1 }],
		["much later", HOUR_MS + 1, {}],
	])("reviving a category %s brings back only what members still expect to share", async (_, delay, back) => {
		const { owner, member, family } = await registerCouple(backend);
		await member.add("moneyRecord", { categoryId: family });
		await member.add("contribution", { goalId: await member.add("goal", { sharedCategoryId: family }) });
		const reworded = await member.add("moneyRecord", { categoryId: family });

		await owner.edit("category", family, { deleted: true });
		backend.clock.ahead += 1;
		await member.edit("moneyRecord", reworded, { note: "Just for me" });
		backend.clock.ahead += delay;
		await owner.signInAgain();
		await owner.edit("category", family, { deleted: false });
		expect(await holdings(owner)).toEqual({ category: 1, membership: 2, ...back });
	});

	test("what was deleted before sharing stays unseen, unless it is revived", async () => {
		const [owner, guest] = [await registerUser(backend), await registerUser(backend)];
		const categoryId = await owner.add("category");
		const eventId = await furnish(owner, categoryId);
		await owner.edit("event", eventId, { deleted: true });
		await owner.add("moneyRecord", { categoryId, deleted: true });

		await owner.invite(guest, categoryId);
		expect(await holdings(guest)).toEqual({ category: 1, membership: 2 });
		await owner.edit("event", eventId, { deleted: false });
		expect(await holdings(guest)).toEqual({ category: 1, membership: 2, ...EVENT_WITH_CHILDREN });
	});

	test("a former member keeps their contributions when the goal is erased with its owner's account", async () => {
		const { owner, member, family } = await registerCouple(backend);
		await member.add("contribution", { goalId: await owner.add("goal", { sharedCategoryId: family }) });
		await member.api.removeMember(family, member.id);
		await owner.api.deleteAccount();
		expect(await member.all("contribution")).toMatchObject([{ amount: 1_000, goalName: "Laptop" }]);
	});

	test("a push does not answer with a record that the same push took out of sight", async () => {
		const { owner, member, family } = await registerCouple(backend);
		const id = await member.add("moneyRecord", { categoryId: family });
		const [correction] = await owner.push(
			{ kind: "moneyRecord", id, fields: { amount: 1 } },
			{ kind: "category", id: family, fields: { deleted: true } },
		);
		expect(correction).toEqual({ status: "ok", record: null });
	});

	test("deleting an account passes shared things to the earliest member and erases the rest", async () => {
		const { owner, member, family } = await registerCouple(backend);
		await owner.invite(await registerUser(backend), family);
		const goalId = await owner.add("goal", { sharedCategoryId: family });
		await owner.add("contribution", { goalId, amount: 4_000, fromLeftoverMonth: "2027-01" });
		await furnish(owner, family);
		await owner.add("moneyRecord", { categoryId: family });

		await furnish(owner, await owner.add("category"));
		await owner.add("budgetLimit", { budgetCategoryId: owner.budgets.Fun });
		const onceShared = await owner.add("goal", { name: "Once shared", sharedCategoryId: family });
		await owner.add("contribution", { goalId: onceShared });
		await member.add("contribution", { goalId: onceShared, amount: 70 });
		await owner.edit("goal", onceShared, { sharedCategoryId: null });
		const before = await owner.everything();

		await owner.api.deleteAccount();

		expect(await reasonOf(owner.api.pull())).toBe("unauthorized");
		expect(await holdings(member)).toEqual({
			category: 1,
			membership: 2,
			...EVENT_WITH_CHILDREN,
			goal: 1,
			contribution: 2,
		});
		expect(await member.find("category", family)).toMatchObject({ ownerId: member.id });
		expect(await member.find("goal", goalId)).toMatchObject({ ownerId: member.id });
		expect((await member.all("contribution")).sort((a, b) => a.amount - b.amount)).toMatchObject([
			{ amount: 70, userId: member.id, goalName: "Once shared" },
			{ amount: 4_000, userId: null },
		]);
		expect(JSON.stringify(await member.everything())).not.toContain(owner.id);
		expect(await reasonOf(member.api.createInvite(family))).toBe("accepted");

		const inherited = new Set((await member.everything()).map(({ id }) => id));
		for (const { kind, id } of before.filter((change) => !inherited.has(change.id))) {
			expect(await backend.store.run(({ records }) => records.find(kind, "id", [id])), kind).toEqual([]);
		}
		expect((await registerUser(backend, owner.login)).id).not.toBe(owner.id);
	});
});

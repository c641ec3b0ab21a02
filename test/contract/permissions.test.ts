import { exceptionId, listOrderId, membershipId, newId, reversalId } from "@dayjar/domain";
import { beforeAll, describe, expect, test } from "vitest";
import { registerCouple, registerUser } from "../support/ApiUser";
import { onEachStore } from "../support/onEachStore";
import { DAY, sampleFields } from "../support/samples";

const ROLES = ["owner", "member", "former", "stranger"];
const [NOBODY, OWNER, MEMBERS] = [[], ["owner"], ["owner", "member"]];

/** Who may do what to the owner's record, where everything that can be shared is. `parent` names its link. */
const TABLE = {
	category: { edit: { name: "Renamed" }, read: MEMBERS, update: MEMBERS, delete: OWNER },
	event: {
		parent: "categoryId",
		edit: { title: "Edited" },
		read: MEMBERS,
		create: MEMBERS,
		update: MEMBERS,
		delete: MEMBERS,
	},
	eventException: {
		parent: "eventId",
		edit: { title: "Edited" },
		read: MEMBERS,
		create: MEMBERS,
		update: MEMBERS,
		delete: MEMBERS,
	},
	subtask: {
		parent: "eventId",
		edit: { done: true },
		read: MEMBERS,
		create: MEMBERS,
		update: MEMBERS,
		delete: MEMBERS,
	},
	subtaskCompletion: {
		parent: "subtaskId",
		edit: { done: false },
		read: MEMBERS,
		create: MEMBERS,
		update: NOBODY,
		delete: NOBODY,
	},
	todo: {
		parent: "categoryId",
		edit: { title: "Edited" },
		read: MEMBERS,
		create: MEMBERS,
		update: MEMBERS,
		delete: MEMBERS,
	},
	todoCompletion: {
		parent: "todoId",
		edit: { done: false },
		read: MEMBERS,
		create: MEMBERS,
		update: NOBODY,
		delete: NOBODY,
	},
	moneyRecord: {
		parent: "categoryId",
		edit: { amount: 7 },
		read: MEMBERS,
		create: MEMBERS,
		update: MEMBERS,
		delete: OWNER,
	},
	budgetCategory: { edit: { name: "Edited" }, read: OWNER, update: OWNER, delete: OWNER },
	budgetLimit: {
		parent: "budgetCategoryId",
		edit: { amount: 7 },
		read: OWNER,
		create: OWNER,
		update: OWNER,
		delete: OWNER,
	},
	goal: {
		parent: "sharedCategoryId",
		edit: { target: 7 },
		read: MEMBERS,
		create: MEMBERS,
		update: MEMBERS,
		delete: MEMBERS,
	},
	contribution: {
		parent: "goalId",
		edit: { amount: 7 },
		read: MEMBERS,
		create: MEMBERS,
		update: NOBODY,
		delete: NOBODY,
	},
};

onEachStore((backend) => {
	let users, parents, owner, member, family;

	beforeAll(async () => {
		({ owner, member, family } = await registerCouple(backend));
		users = { owner, member, former: await registerUser(backend), stranger: await registerUser(backend) };
		await owner.invite(users.former, family);

		const eventId = await owner.add("event", { categoryId: family });
		parents = {
			categoryId: family,
			sharedCategoryId: family,
			eventId,
			subtaskId: await owner.add("subtask", { eventId }),
			todoId: await owner.add("todo", { categoryId: family }),
			goalId: await owner.add("goal", { sharedCategoryId: family }),
			budgetCategoryId: owner.budgets.Fun,
		};
		await owner.api.removeMember(family, users.former.id);
	});

	describe.each(Object.entries(TABLE))("%s", (kind, { parent, edit, ...allowed }: any) => {
		const link = () => (parent ? { [parent]: parents[parent] } : {});

		async function ownersRecord() {
			const id = await owner.add(kind, link());
			if (kind === "category") await owner.invite(member, id);
			return id;
		}

		const attempts = {
			create: (user) => user.edit(kind, newId(), { ...sampleFields(kind, user.budgets.Fun), ...link() }),
			update: async (user) => user.edit(kind, await ownersRecord(), edit),
			delete: async (user) => user.edit(kind, await ownersRecord(), { deleted: true }),
		};

		test.each(Object.entries(allowed))("%s: %j", async (action, roles) => {
			const succeeded = [];
			for (const role of ROLES) {
				const user = users[role];
				// A refusal must not carry the record either.
				const record =
					action === "read"
						? await user.find(kind, await ownersRecord())
						: (await attempts[action](user)).record;
				if (record) succeeded.push(role);
			}
			expect(succeeded).toEqual(roles);
		});
	});

	test.each(ROLES.slice(1))(
		"a %s cannot touch the owner's profile, list order or memberships",
		async (role) => {
			const user = users[role];
			const results = [
				await user.edit("profile", owner.id, { displayName: "Hacked" }),
				await user.edit("listOrder", listOrderId(owner.id, "goals"), { list: "goals", ids: [] }),
				await user.edit("membership", membershipId(family, user.id), {
					categoryId: family,
					userId: user.id,
					role: "owner",
				}),
			];
			expect(results.map(({ status }) => status)).toEqual(["rejected", "rejected", "rejected"]);
			expect(await user.find("profile", owner.id)).toBeUndefined();
		},
	);

	test("a member corrects a shared money record, but not whose it is or where it is filed", async () => {
		const id = await owner.add("moneyRecord", { categoryId: family });
		const correction = { amount: 900, currency: "JPY", localDate: "2027-01-08", note: "With the tip" };
		expect(
			(await member.edit("moneyRecord", id, { ...correction, ownerId: member.id })).record,
		).toMatchObject({ ...correction, ownerId: owner.id });
		for (const fields of [
			{ categoryId: null },
			{ budgetCategoryId: member.budgets.Fun },
			{ type: "income" },
			{ currency: "USD" },
		]) {
			expect(await member.edit("moneyRecord", id, fields)).toEqual({
				status: "rejected",
				reason: "ownerOnly",
			});
		}
	});

	test("a member who sends a whole record does not beat the owner's earlier move to private", async () => {
		const id = await owner.add("moneyRecord", { categoryId: family });
		const record = await member.find("moneyRecord", id);
		await member.edit("moneyRecord", id, { ...record, amount: 900 });
		const moved = await owner.edit("moneyRecord", id, { categoryId: null }, { updatedAt: record.updatedAt });
		expect(moved.record).toMatchObject({ categoryId: null, amount: 900 });
	});

	test("nobody files money under another's spending category, or moves an item into another's private category", async () => {
		const secret = await owner.add("category");
		expect(
			await member.edit("moneyRecord", newId(), sampleFields("moneyRecord", owner.budgets.Fun)),
		).toMatchObject({ reason: "noAccess" });
		expect(await member.edit("event", parents.eventId, { categoryId: secret })).toMatchObject({
			reason: "noAccess",
		});
	});

	test("in a shared goal, people move only their own money, and only its owner stops sharing it", async () => {
		const goalId = await owner.add("goal", { sharedCategoryId: family });
		const original = await owner.add("contribution", { goalId, amount: 5_000 });
		await member.add("contribution", { goalId, amount: 100 });
		const entry = { goalId, localDate: DAY };

		expect(await member.edit("contribution", newId(), { ...entry, amount: -101 })).toMatchObject({
			reason: "overdrawn",
		});
		expect(
			await member.edit("contribution", reversalId(original), {
				...entry,
				amount: -5_000,
				reverses: original,
			}),
		).toMatchObject({ reason: "noAccess" });
		expect(await member.edit("goal", goalId, { sharedCategoryId: null })).toMatchObject({
			reason: "ownerOnly",
		});
		expect(await owner.edit("goal", goalId, { deleted: true })).toMatchObject({ reason: "holdsOthersMoney" });
		expect(
			await member.edit("contribution", newId(), { ...entry, amount: 5, currency: "USD" }),
		).toMatchObject({ reason: "wrongCurrency" });
	});

	test("nobody can take an id that another's skip or undo will need", async () => {
		const { former } = users;
		const eventId = await former.add("event", { categoryId: await former.add("category") });
		const squatted = await former.edit("eventException", exceptionId(parents.eventId, "2027-05-01"), {
			eventId,
			occurrenceDate: DAY,
		});
		expect(squatted).toMatchObject({ reason: "invalid" });

		const fields = { ...sampleFields("contribution"), goalId: await former.add("goal") };
		expect(await former.edit("contribution", reversalId(newId()), fields)).toMatchObject({
			reason: "invalid",
		});
	});
});

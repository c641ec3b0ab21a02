import { compareCodes, type Category, type Kind, type Synced } from "@dayjar/domain";
import type { Context } from "../context";
import { detachFrom } from "../sharing/detachment";
import { dropMember } from "../sharing/members";
import type { Draft } from "../sync/Draft";
import { writeRecords } from "../sync/writeRecords";

async function eraseWithChildren(draft: Draft, rootKind: Kind, records: Synced[]): Promise<void> {
	const roots = records.map(({ id }) => ({ kind: rootKind, id }));
	for (const { kind, id } of [...roots, ...(await draft.loadDescendants(roots))])
		draft.set(kind, id, undefined);
}

/** Its goals are dealt with apart, because former members may still have money in them. */
async function eraseCategory(draft: Draft, id: string): Promise<void> {
	await detachFrom(draft, id, () => true);
	for (const kind of ["event", "todo", "membership"] as const) {
		await eraseWithChildren(draft, kind, await draft.load(kind, "categoryId", [id]));
	}
	draft.set("category", id, undefined);
}

async function leaveCategory(draft: Draft, userId: string, category: Category): Promise<void> {
	const others = draft.childrenOf("membership", category.id).filter((member) => member.userId !== userId);
	const [earliest] = others.sort((a, b) => compareCodes(a.joinedAt, b.joinedAt));
	if (!earliest || category.deleted) return eraseCategory(draft, category.id);

	const heir = others.find(({ role }) => role === "owner") ?? earliest;
	draft.derive("category", category.id, { ownerId: heir.userId });
	draft.derive("membership", heir.id, { role: "owner" });
	for (const goal of await draft.load("goal", "sharedCategoryId", [category.id])) {
		if (goal.ownerId === userId) draft.derive("goal", goal.id, { ownerId: heir.userId });
	}
	await dropMember(draft, category.id, userId);
}

async function erasePrivateGoals(draft: Draft, userId: string): Promise<void> {
	const goalIds = (await draft.load("goal", "ownerId", [userId])).map(({ id }) => id);
	for (const entry of await draft.load("contribution", "goalId", goalIds)) {
		// People with whom the goal was once shared keep their own entries.
		if ((entry.userId ?? userId) === userId) draft.set("contribution", entry.id, undefined);
	}
	for (const id of goalIds) draft.set("goal", id, undefined);
}

async function removeName(draft: Draft, userId: string): Promise<void> {
	for (const { id } of await draft.load("contribution", "userId", [userId])) {
		draft.derive("contribution", id, { userId: null, fromLeftoverMonth: null });
	}
	for (const kind of ["todoCompletion", "subtaskCompletion"] as const) {
		const ticks = await draft.load(kind, "completedBy", [userId]);
		for (const { id } of ticks) draft.derive(kind, id, { completedBy: null });
	}
}

/** Erases what was the user's alone. What they shared stays with the others, without their name. */
export function deleteAccount(context: Context, userId: string): Promise<void> {
	return writeRecords(context, [userId], async (draft) => {
		const categoryIds = (await draft.load("membership", "userId", [userId])).map(
			({ categoryId }) => categoryId,
		);
		await draft.load("membership", "categoryId", categoryIds);
		for (const category of await draft.load("category", "id", categoryIds)) {
			await leaveCategory(draft, userId, category);
		}

		await erasePrivateGoals(draft, userId);
		for (const kind of ["moneyRecord", "budgetCategory", "listOrder"] as const) {
			await eraseWithChildren(draft, kind, await draft.load(kind, "ownerId", [userId]));
		}
		await removeName(draft, userId);
		await draft.load("profile", "id", [userId]);
		draft.set("profile", userId, undefined);

		draft.afterSave = async ({ accounts, sessions }) => {
			// The account is locked before its sessions, in the order that a password change takes them.
			await accounts.update(userId, { passwordHash: null });
			await sessions.end(userId);
			await accounts.erase(userId);
		};
	});
}

import { canSee, holdsOthersMoney, membershipId, toTimestamp, type Category } from "@dayjar/domain";
import { Refused } from "../errors";
import type { Draft } from "../sync/Draft";
import { detachFrom } from "./detachment";

/** Loads a category with its memberships. To a stranger it does not exist. */
export async function loadCategory(draft: Draft, userId: string, id: string): Promise<Category> {
	await draft.loadLineage([{ kind: "category", id }]);
	const category = draft.get("category", id);
	if (!category || !canSee(draft, userId, { kind: "category", id })) throw new Refused("notFound");
	return category;
}

function markIfShared(draft: Draft, categoryId: string): void {
	draft.derive("category", categoryId, { isShared: draft.childrenOf("membership", categoryId).length > 1 });
}

export async function addMember(draft: Draft, category: Category, userId: string): Promise<void> {
	const [profile] = await draft.load("profile", "id", [userId]);
	if (!profile) throw new Refused("unauthorized");

	const id = membershipId(category.id, userId);
	const joinedAt = toTimestamp(draft.now);
	draft.set("membership", id, {
		id,
		categoryId: category.id,
		userId,
		role: category.ownerId === userId ? "owner" : "member",
		displayName: profile.displayName,
		joinedAt,
		updatedAt: joinedAt,
		deleted: false,
		version: 0,
	});
	markIfShared(draft, category.id);
}

/** Their events and to-dos stay. Their money and goals go with them, unless a goal holds others' money. */
export async function dropMember(draft: Draft, categoryId: string, userId: string): Promise<void> {
	const goals = await draft.load("goal", "sharedCategoryId", [categoryId]);
	await draft.loadDescendants(goals.map(({ id }) => ({ kind: "goal", id })));
	for (const { id, ownerId } of goals) {
		if (ownerId === userId && holdsOthersMoney(userId, draft.childrenOf("contribution", id))) {
			draft.derive("goal", id, { ownerId: draft.get("category", categoryId)?.ownerId ?? ownerId });
		}
	}

	await detachFrom(draft, categoryId, ({ ownerId }) => ownerId === userId);
	draft.set("membership", membershipId(categoryId, userId), undefined);
	markIfShared(draft, categoryId);
	await draft.tables.invites.cancelOpen(categoryId);
}

/** The owner removes a member, or a member leaves. */
export async function removeMember(
	draft: Draft,
	callerId: string,
	categoryId: string,
	userId: string,
): Promise<void> {
	const { ownerId } = await loadCategory(draft, callerId, categoryId);
	if (callerId !== ownerId && callerId !== userId) throw new Refused("ownerOnly");
	if (userId === ownerId) throw new Refused("ownerCannotLeave");
	if (!draft.get("membership", membershipId(categoryId, userId))) throw new Refused("notFound");
	await dropMember(draft, categoryId, userId);
}

import {
	canSee,
	holdsOthersMoney,
	membershipId,
	toTimestamp,
	type Category,
	type Goal,
	type MoneyRecord,
} from "@dayjar/domain";
import { Refused } from "../errors";
import type { Draft } from "../sync/Draft";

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

/** Makes money records and goals personal again. They belong to people, so they outlive their category. */
export async function detachFrom(
	draft: Draft,
	categoryId: string,
	leaves: (record: MoneyRecord | Goal) => boolean,
): Promise<void> {
	await draft.load("moneyRecord", "categoryId", [categoryId]);
	await draft.load("goal", "sharedCategoryId", [categoryId]);
	for (const { id } of draft.childrenOf("moneyRecord", categoryId).filter(leaves)) {
		draft.overrule("moneyRecord", id, { categoryId: null });
	}
	for (const { id } of draft.childrenOf("goal", categoryId).filter(leaves)) {
		draft.overrule("goal", id, { sharedCategoryId: null });
	}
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

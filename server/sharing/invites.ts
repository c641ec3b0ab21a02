import {
	HOUR_MS,
	INVITE_CODE_LENGTH,
	INVITE_HOURS,
	LIMITS,
	toTimestamp,
	type InviteReply,
} from "@dayjar/domain";
import { randomCode } from "../codes";
import type { Context } from "../context";
import { Refused } from "../errors";
import type { Draft } from "../sync/Draft";
import { writeRecords } from "../sync/writeRecords";
import { addMember, loadCategory } from "./members";

export async function createInvite(draft: Draft, userId: string, categoryId: string): Promise<InviteReply> {
	const { ownerId, deleted } = await loadCategory(draft, userId, categoryId);
	if (deleted) throw new Refused("notFound");
	if (ownerId !== userId) throw new Refused("ownerOnly");

	const expiresAt = toTimestamp(draft.now + INVITE_HOURS * HOUR_MS);
	let code: string;
	do code = randomCode(INVITE_CODE_LENGTH);
	while (
		!(await draft.tables.invites.create({ code, categoryId, createdBy: userId, expiresAt, usedBy: null }))
	);
	return { code, expiresAt };
}

/** Gives the id of the category joined. A refusal leaves the code unused. */
export async function redeemInvite(context: Context, userId: string, code: string): Promise<string> {
	const invite = await context.store.run(({ invites }) => invites.find(code));
	if (!invite) throw new Refused("inviteUnknown");

	return writeRecords(context, [userId, invite.createdBy], async (draft) => {
		const { invites } = draft.tables;
		if (!(await invites.find(code))) throw new Refused("inviteUnknown");

		await draft.loadLineage([{ kind: "category", id: invite.categoryId }]);
		const category = draft.get("category", invite.categoryId);
		const members = draft.childrenOf("membership", invite.categoryId);
		if (!category || category.deleted) throw new Refused("inviteUnknown");
		if (members.some((member) => member.userId === userId)) throw new Refused("alreadyMember");
		if (!(await invites.redeem(code, userId))) throw new Refused("inviteUsed");
		if (Date.parse(invite.expiresAt) <= draft.now) throw new Refused("inviteExpired");
		if (members.length >= LIMITS.membersPerCategory) throw new Refused("categoryFull");

		await addMember(draft, category, userId);
		return category.id;
	});
}

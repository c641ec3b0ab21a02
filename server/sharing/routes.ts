import { idValue, joinSchema } from "@dayjar/domain";
import { z } from "zod";
import type { Context, Server } from "../context";
import { writeRecords } from "../sync/writeRecords";
import { throttled } from "../throttle";
import { createInvite, redeemInvite } from "./invites";
import { removeMember } from "./members";

const ofCategory = { schema: { params: z.object({ id: idValue }) } };
const ofMember = { schema: { params: z.object({ id: idValue, userId: idValue }) } };

export function sharingRoutes(server: Server, context: Context): void {
	server.post("/categories/:id/invites", ofCategory, ({ caller: { userId }, params }) =>
		writeRecords(context, [userId], (draft) => createInvite(draft, userId, params.id)),
	);

	server.post("/invites/join", { schema: { body: joinSchema } }, ({ caller: { userId }, body, ip }) =>
		throttled(context, { secret: "invite", account: userId, address: ip }, async () => ({
			categoryId: await redeemInvite(context, userId, body.code),
		})),
	);

	server.delete(
		"/categories/:id/members/:userId",
		ofMember,
		async ({ caller: { userId }, params }, reply) => {
			await writeRecords(context, [userId], (draft) => removeMember(draft, userId, params.id, params.userId));
			return reply.status(204).send();
		},
	);
}

import { passwordChangeSchema, passwordProofSchema, profileSchema } from "@dayjar/domain";
import type { FastifyRequest } from "fastify";
import type { Context, Server } from "../context";
import { deleteAccount } from "./deleteAccount";
import { changePassword, checkPassword, issueRecoveryCode } from "./passwords";
import { describeUser, updateProfile } from "./users";

export function meRoutes(server: Server, context: Context): void {
	async function demandPassword({ caller, ip }: FastifyRequest, password: string): Promise<void> {
		const { authId } = await describeUser(context, caller.userId);
		await checkPassword(context, { authId, password, address: ip }, "wrongPassword");
	}

	server.get("/me", ({ caller }) => describeUser(context, caller.userId));

	server.patch("/me", { schema: { body: profileSchema.partial() } }, async ({ caller, body }) => {
		await updateProfile(context, caller.userId, body);
		return describeUser(context, caller.userId);
	});

	server.delete("/me", async ({ caller }, reply) => {
		await deleteAccount(context, caller.userId);
		return reply.status(204).send();
	});

	server.put("/me/password", { schema: { body: passwordChangeSchema } }, async (request, reply) => {
		await demandPassword(request, request.body.currentPassword);
		await changePassword(context, request.caller, request.body.newPassword);
		return reply.status(204).send();
	});

	server.post("/me/recovery-code", { schema: { body: passwordProofSchema } }, async (request) => {
		await demandPassword(request, request.body.currentPassword);
		return { recoveryCode: await issueRecoveryCode(context, request.caller.userId) };
	});
}

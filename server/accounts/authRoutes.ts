import {
	loginSchema,
	recoverySchema,
	refreshSchema,
	registrationSchema,
	socialLoginSchema,
} from "@dayjar/domain";
import type { Context, Server } from "../context";
import { Refused } from "../errors";
import { userOfIdentity } from "./identity";
import { checkPassword, hashPassword, recoverAccount } from "./passwords";
import { endSession, refreshSession, startSession } from "./sessions";
import { createUser, emailAuthId } from "./users";

export function authRoutes(server: Server, context: Context): void {
	server.post("/auth/register", { schema: { body: registrationSchema } }, async ({ body }) => {
		const credentials = { authId: emailAuthId(body.email), passwordHash: await hashPassword(body.password) };
		const userId = await createUser(context, credentials, body);
		if (!userId) throw new Refused("emailTaken");
		return startSession(context, userId);
	});

	server.post("/auth/login", { schema: { body: loginSchema } }, async ({ body, ip }) => {
		const guess = { authId: emailAuthId(body.email), password: body.password, address: ip };
		const account = await checkPassword(context, guess, "wrongCredentials");
		return startSession(context, account.id);
	});

	server.get("/auth/providers", () => ({ providers: Object.keys(context.issuers) }));

	server.post("/auth/social", { schema: { body: socialLoginSchema } }, async ({ body }) =>
		startSession(context, await userOfIdentity(context, body)),
	);

	server.post("/auth/recover", { schema: { body: recoverySchema } }, async ({ body, ip }) => {
		const guess = { authId: emailAuthId(body.email), password: body.password, address: ip };
		return startSession(context, await recoverAccount(context, guess, body.recoveryCode));
	});

	server.post("/auth/refresh", { schema: { body: refreshSchema } }, ({ body }) =>
		refreshSession(context, body.refreshToken),
	);

	server.post("/auth/logout", { schema: { body: refreshSchema } }, async ({ body }, reply) => {
		await endSession(context, body.refreshToken);
		return reply.status(204).send();
	});
}

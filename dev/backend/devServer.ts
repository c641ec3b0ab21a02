import { IDENTITY_PROVIDERS } from "@dayjar/domain";
import { z } from "zod";
import { buildServer, type ServerOptions } from "../../server/app";
import { sha256 } from "../../server/codes";
import type { Server } from "../../server/context";
import { inboxNotifier } from "../../server/notices/notifier";
import { createStandInIssuer } from "./identityIssuer";

const tokenRequest = z.object({
	provider: z.enum(IDENTITY_PROVIDERS),
	subject: z.string(),
	nonce: z.string(),
});

/** The real server, trusting a stand-in for Apple and Google whose tokens come from one extra route. */
export async function buildDevServer(options: Omit<ServerOptions, "issuers" | "notifier">): Promise<Server> {
	const issuer = await createStandInIssuer();
	const server = await buildServer({
		...options,
		issuers: issuer.issuers,
		notifier: inboxNotifier(options.store),
	});

	server.post("/dev/identity-token", { schema: { body: tokenRequest } }, async ({ body }) => ({
		// The prefix keeps these identities apart from any real ones in the same database.
		identityToken: await issuer.sign(body.provider, {
			sub: `stand-in:${body.subject}`,
			nonce: sha256(body.nonce),
		}),
	}));
	return server;
}

import { DAY_MS, newId, toTimestamp, type SignedIn } from "@dayjar/domain";
import { sha256 } from "../codes";
import type { Context, Server } from "../context";
import { Refused } from "../errors";
import { firstRefreshToken, type Caller } from "./tokens";
import { describeUser } from "./users";

declare module "fastify" {
	interface FastifyRequest {
		/** Set on the routes behind `requireSession`. */
		caller: Caller;
	}
}

/** Counted from the last refresh, so only a device that goes unused is signed out. */
const SESSION_MS = 180 * DAY_MS;

async function signedIn(context: Context, caller: Caller, refreshToken: string): Promise<SignedIn> {
	const accessToken = await context.tokens.signAccess(caller);
	return { accessToken, refreshToken, user: await describeUser(context, caller.userId) };
}

export async function startSession(context: Context, userId: string): Promise<SignedIn> {
	const now = context.now();
	const refreshToken = firstRefreshToken();
	const session = {
		id: newId(),
		userId,
		tokenHash: sha256(refreshToken),
		previousHash: null,
		expiresAt: toTimestamp(now + SESSION_MS),
		wantsNotices: false,
	};
	await context.store.run(({ sessions }) => sessions.create(session, toTimestamp(now)));
	return signedIn(context, { userId, sessionId: session.id }, refreshToken);
}

export async function refreshSession(context: Context, presented: string): Promise<SignedIn> {
	const now = context.now();
	const refreshToken = context.tokens.nextRefresh(presented);
	const session = await context.store.run(async ({ sessions }) => {
		const found = await sessions.findByToken(sha256(presented));
		if (!found || Date.parse(found.expiresAt) <= now) throw new Refused("sessionEnded");
		await sessions.update(found.id, {
			tokenHash: sha256(refreshToken),
			previousHash: sha256(presented),
			expiresAt: toTimestamp(now + SESSION_MS),
		});
		return found;
	});
	return signedIn(context, { userId: session.userId, sessionId: session.id }, refreshToken);
}

export function endSession({ store }: Context, refreshToken: string): Promise<void> {
	return store.run(async ({ sessions }) => {
		const session = await sessions.findByToken(sha256(refreshToken));
		if (session) await sessions.end(session.userId, { only: session.id });
	});
}

/** The session is looked up every time, so that signing out takes effect at once. */
export async function authenticate(
	{ store, tokens }: Context,
	accessToken: string,
): Promise<Caller & { expiresAt: number }> {
	const caller = await tokens.readAccess(accessToken);
	if (caller && (await store.run(({ sessions }) => sessions.exists(caller.sessionId)))) return caller;
	throw new Refused("unauthorized");
}

/** Runs before the body is read, so that a stranger cannot make the server parse a large push. */
export function requireSession(server: Server, context: Context): void {
	server.decorateRequest("caller");
	server.addHook("onRequest", async (request) => {
		const [, token = ""] = /^Bearer (.+)$/i.exec(request.headers.authorization ?? "") ?? [];
		request.caller = await authenticate(context, token);
	});
}

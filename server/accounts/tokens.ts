import { createHmac, randomBytes, subtle } from "node:crypto";
import { jwtVerify, SignJWT } from "jose";

const ACCESS_TOKEN_SECONDS = 15 * 60;

export interface Caller {
	userId: string;
	sessionId: string;
}

export interface TokenSigner {
	signAccess(caller: Caller): Promise<string>;
	readAccess(token: string): Promise<(Caller & { expiresAt: number }) | undefined>;
	/** A token's successor is always the same, so a device that lost the reply can simply ask again. */
	nextRefresh(token: string): string;
}

export const firstRefreshToken = (): string => randomBytes(32).toString("base64url");

export async function createTokenSigner(secret: string, now: () => number): Promise<TokenSigner> {
	const algorithm = { name: "HMAC", hash: "SHA-256" };
	const key = await subtle.importKey("raw", Buffer.from(secret), algorithm, false, ["sign", "verify"]);

	return {
		signAccess: ({ userId, sessionId }) =>
			new SignJWT({ sid: sessionId })
				.setProtectedHeader({ alg: "HS256" })
				.setSubject(userId)
				.setExpirationTime(Math.floor(now() / 1000) + ACCESS_TOKEN_SECONDS)
				.sign(key),

		readAccess: (token) =>
			jwtVerify<{ sub: string; sid: string; exp: number }>(token, key, {
				algorithms: ["HS256"],
				requiredClaims: ["sub", "sid", "exp"],
				currentDate: new Date(now()),
			}).then(
				({ payload }) => ({ userId: payload.sub, sessionId: payload.sid, expiresAt: payload.exp * 1000 }),
				() => undefined,
			),

		nextRefresh: (token) => createHmac("sha256", secret).update(`refresh ${token}`).digest("base64url"),
	};
}

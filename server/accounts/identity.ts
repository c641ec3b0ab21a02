import {
	IDENTITY_PROVIDERS,
	type IdentityProvider,
	type Language,
	type socialLoginSchema,
} from "@dayjar/domain";
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import type { z } from "zod";
import { sha256 } from "../codes";
import type { Context } from "../context";
import { Refused } from "../errors";
import { createUser } from "./users";

type SocialLogin = z.output<typeof socialLoginSchema>;

export interface IdentityIssuer {
	issuer: string[];
	audience: string[];
	keys: JWTVerifyGetKey;
}

/** Holds only the providers that are configured. */
export type IdentityIssuers = Partial<Record<IdentityProvider, IdentityIssuer>>;

export const PROVIDER_ADDRESSES = {
	apple: { issuer: ["https://appleid.apple.com"], keys: "https://appleid.apple.com/auth/keys" },
	google: {
		issuer: ["https://accounts.google.com", "accounts.google.com"],
		keys: "https://www.googleapis.com/oauth2/v3/certs",
	},
} satisfies Record<IdentityProvider, { issuer: [string, ...string[]]; keys: string }>;

/** Apple gives a name only once. An email address is no substitute, because members see this name. */
const UNNAMED: Record<Language, string> = { en: "Dayjar user", ja: "Dayjarユーザー" };

export function publicIssuers(clientIds: Record<IdentityProvider, string[]>): IdentityIssuers {
	const issuers: IdentityIssuers = {};
	for (const provider of IDENTITY_PROVIDERS.filter((each) => clientIds[each].length > 0)) {
		const { issuer, keys } = PROVIDER_ADDRESSES[provider];
		issuers[provider] = { issuer, audience: clientIds[provider], keys: createRemoteJWKSet(new URL(keys)) };
	}
	return issuers;
}

/** Failing to fetch a provider's keys is our trouble, and says nothing about the token. */
const blamesToken = (error: unknown): boolean =>
	error instanceof errors.JOSEError && ![errors.JWKSTimeout.code, errors.JOSEError.code].includes(error.code);

async function verifySubject({ issuers, now }: Context, login: SocialLogin): Promise<string> {
	const trusted = issuers[login.provider];
	if (!trusted) throw new Refused("identityRefused", { message: "This provider is not configured." });

	const { payload } = await jwtVerify<{ sub: string }>(login.identityToken, trusted.keys, {
		issuer: trusted.issuer,
		audience: trusted.audience,
		algorithms: ["RS256"],
		requiredClaims: ["sub", "exp"],
		currentDate: new Date(now()),
	}).catch((error: unknown) => {
		throw blamesToken(error) ? new Refused("identityRefused") : error;
	});

	// The token holds only the nonce's hash, so someone who has just the token cannot use it.
	const usesNonce = login.provider === "apple" || Boolean(payload.nonce ?? login.nonce);
	if (usesNonce && (!login.nonce || payload.nonce !== sha256(login.nonce)))
		throw new Refused("identityRefused");
	return payload.sub;
}

/** Finds or creates the user behind an identity token. Accounts are never joined by email. */
export async function userOfIdentity(context: Context, login: SocialLogin): Promise<string> {
	const authId = `${login.provider}:${await verifySubject(context, login)}`;
	const { language, displayName = UNNAMED[language], currency = "USD" } = login;
	const id =
		(await createUser(context, { authId, passwordHash: null }, { displayName, currency, language })) ??
		(await context.store.run(({ accounts }) => accounts.find("authId", authId)))?.id;
	if (!id) throw new Refused("identityRefused");
	return id;
}

import type { IdentityProvider } from "@dayjar/domain";
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from "jose";
import {
	PROVIDER_ADDRESSES,
	type IdentityIssuer,
	type IdentityIssuers,
} from "../../server/accounts/identity";

const AUDIENCE = "app.dayjar.dev";

export interface StandInIssuer {
	issuers: IdentityIssuers;
	/** `claims` are laid over those of a valid token. */
	sign(provider: IdentityProvider, claims: JWTPayload): Promise<string>;
}

/** Signs real RS256 tokens in Apple's and Google's name with a key of its own, so the real checks run. */
export async function createStandInIssuer(): Promise<StandInIssuer> {
	const { privateKey, publicKey } = await generateKeyPair("RS256");
	const keys = createLocalJWKSet({ keys: [await exportJWK(publicKey)] });
	const trust = (provider: IdentityProvider): IdentityIssuer => ({
		issuer: PROVIDER_ADDRESSES[provider].issuer,
		audience: [AUDIENCE],
		keys,
	});

	return {
		issuers: { apple: trust("apple"), google: trust("google") },
		sign(provider, claims) {
			const [iss] = PROVIDER_ADDRESSES[provider].issuer;
			const exp = Math.floor(Date.now() / 1000) + 600;
			return new SignJWT({ iss, aud: AUDIENCE, exp, ...claims })
				.setProtectedHeader({ alg: "RS256" })
				.sign(privateKey);
		},
	};
}

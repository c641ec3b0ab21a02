import { IDENTITY_PROVIDERS, newId } from "@dayjar/domain";
import type { Http } from "../../src/services/api/http";
import type { Identity } from "../../src/services/types";

/** Gets a really signed token from the dev server's stand-in issuer. Each provider has one user. */
export const standInIdentity = (http: Http): Identity => ({
	availableProviders: () => Promise.resolve([...IDENTITY_PROVIDERS]),
	async prove(provider) {
		const nonce = newId();
		const data = { provider, nonce, subject: "robin" };
		const { identityToken } = await http<{ identityToken: string }>({
			method: "post",
			url: "/dev/identity-token",
			data,
		});
		return { identityToken, nonce, displayName: "Robin" };
	},
});

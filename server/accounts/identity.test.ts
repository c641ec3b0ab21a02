import { newId } from "@dayjar/domain";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createStandInIssuer } from "../../dev/backend/identityIssuer";
import { createMemoryStore } from "../../dev/backend/memoryStore";
import { TOKEN_SECRET } from "../../test/support/backend";
import { buildServer } from "../app";
import { sha256 } from "../codes";
import { inboxNotifier } from "../notices/notifier";
import { publicIssuers } from "./identity";

const NONCE = "made up by the device";
let issuer, server;

beforeAll(async () => {
	const store = createMemoryStore();
	issuer = await createStandInIssuer();
	server = await buildServer({
		store,
		issuers: issuer.issuers,
		notifier: inboxNotifier(store),
		tokenSecret: TOKEN_SECRET,
	});
});
afterAll(() => server.close());

const post = async (url, payload) => (await server.inject({ method: "POST", url, payload })).json();

async function signIn(provider, claims = {}, body = {}, signer = issuer) {
	const identityToken = await signer.sign(provider, { sub: newId(), nonce: sha256(NONCE), ...claims });
	return post("/auth/social", { provider, identityToken, nonce: NONCE, ...body });
}

describe.each(["apple", "google"])("%s", (provider) => {
	test("the first sign-in makes the user, and later ones find them without a name", async () => {
		const { user } = await signIn(provider, { sub: "one" }, { displayName: "Robin", currency: "EUR" });
		expect(user).toMatchObject({
			authId: `${provider}:one`,
			displayName: "Robin",
			currency: "EUR",
			email: null,
		});
		expect((await signIn(provider, { sub: "one" }, { currency: "USD" })).user).toEqual(user);
	});

	test.each([
		["audience", { aud: "another.app" }],
		["issuer", { iss: "https://issuer.example.com" }],
		["expiry", { exp: Math.floor(Date.now() / 1000) - 5 }],
		["missing expiry", { exp: undefined }],
		["nonce", { nonce: sha256("another") }],
		["missing nonce", { nonce: undefined }],
	])("a token is refused for its %s", async (_, claims) => {
		expect((await signIn(provider, claims)).reason).toBe("identityRefused");
	});

	test("a token is refused for its signature", async () => {
		expect((await signIn(provider, {}, {}, await createStandInIssuer())).reason).toBe("identityRefused");
	});

	test("a stolen token is no use without the nonce behind its hash", async () => {
		for (const nonce of [undefined, sha256(NONCE)])
			expect((await signIn(provider, {}, { nonce })).reason).toBe("identityRefused");
	});

	test("a user is never joined to an account by email", async () => {
		const email = `${provider}@example.com`;
		const registered = await post("/auth/register", {
			email,
			password: "long enough",
			displayName: "Aki",
			currency: "JPY",
		});
		const { user } = await signIn(provider, { email, email_verified: "true" });
		expect(user.id).not.toBe(registered.user.id);
		expect(user.displayName).toBe("Dayjar user");
	});
});

test("Google's issuer is taken with or without its scheme, but never for Apple", async () => {
	expect((await signIn("google", { iss: "accounts.google.com" })).accessToken).toBeTypeOf("string");
	expect((await signIn("apple", { iss: "accounts.google.com" })).reason).toBe("identityRefused");
});

test("only providers with a client id are configured", () => {
	expect(publicIssuers({ apple: ["app.dayjar"], google: [] })).toEqual({
		apple: { issuer: ["https://appleid.apple.com"], audience: ["app.dayjar"], keys: expect.any(Function) },
	});
});

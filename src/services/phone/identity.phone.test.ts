import { createHash } from "node:crypto";
import * as Apple from "expo-apple-authentication";
import { Platform } from "react-native";
import { GoogleOneTapSignIn } from "react-native-nitro-google-signin";
import { phoneIdentity } from "./identity";

const mockSha256 = (text) => createHash("sha256").update(text).digest("hex");

jest.mock("expo-crypto", () => ({
	CryptoDigestAlgorithm: { SHA256: "SHA-256" },
	randomUUID: require("node:crypto").randomUUID,
	digestStringAsync: async (_, text) => mockSha256(text),
}));
jest.mock("expo-apple-authentication", () => ({
	AppleAuthenticationScope: { FULL_NAME: 0 },
	isAvailableAsync: async () => require("react-native").Platform.OS === "ios",
	signInAsync: jest.fn(),
}));
jest.mock("react-native-nitro-google-signin", () => ({
	GoogleOneTapSignIn: {
		configure: jest.fn(),
		checkPlayServices: jest.fn(),
		presentExplicitSignIn: jest.fn(),
	},
}));

const identity = phoneIdentity({ webClientId: "web", iosClientId: "ios" });

test.each([
	[{}, ["apple"], []],
	[{ webClientId: "web" }, ["apple"], ["google"]],
	[{ webClientId: "web", iosClientId: "ios" }, ["apple", "google"], ["google"]],
])("with client ids %j, iOS offers %j and Android %j", async (clients, ios, android) => {
	expect(await phoneIdentity(clients).availableProviders()).toEqual(Platform.select({ ios, android }));
});

test("Apple gets the nonce's hash, and gives the name only the first time", async () => {
	Apple.signInAsync.mockResolvedValueOnce({
		identityToken: "jwt",
		fullName: { givenName: "Robin", familyName: "Ito" },
	});
	const proof = await identity.prove("apple");
	expect(proof).toMatchObject({ identityToken: "jwt", displayName: "Robin" });
	expect(Apple.signInAsync.mock.lastCall[0].nonce).toBe(mockSha256(proof.nonce));

	Apple.signInAsync.mockResolvedValueOnce({
		identityToken: "jwt",
		fullName: { givenName: null, familyName: null },
	});
	expect((await identity.prove("apple")).displayName).toBeUndefined();
});

test("Google gets the nonce's hash too", async () => {
	const data = { idToken: "jwt", user: { givenName: null, name: "Robin Ito" } };
	GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValueOnce({ type: "success", data });
	const proof = await identity.prove("google");
	expect(proof).toMatchObject({ identityToken: "jwt", displayName: "Robin Ito" });
	expect(GoogleOneTapSignIn.configure).toHaveBeenLastCalledWith({
		webClientId: "web",
		iosClientId: "ios",
		nonce: mockSha256(proof.nonce),
	});
});

test("cancelling is no error", async () => {
	Apple.signInAsync.mockRejectedValueOnce(
		Object.assign(new Error("The user canceled"), { code: "ERR_REQUEST_CANCELED" }),
	);
	GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValueOnce({ type: "cancelled", data: null });
	expect([await identity.prove("apple"), await identity.prove("google")]).toEqual([null, null]);
});

import { LIMITS, type IdentityProvider } from "@dayjar/domain";
import * as Apple from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { GoogleOneTapSignIn } from "react-native-nitro-google-signin";
import type { Identity } from "../types";

export interface GoogleClients {
	webClientId: string | undefined;
	iosClientId: string | undefined;
}

interface Granted {
	token: string | null | undefined;
	name: string | null | undefined;
}

async function askApple(nonce: string): Promise<Granted | null> {
	try {
		const { identityToken, fullName } = await Apple.signInAsync({
			requestedScopes: [Apple.AppleAuthenticationScope.FULL_NAME],
			nonce,
		});
		return { token: identityToken, name: fullName?.givenName ?? fullName?.familyName };
	} catch (error) {
		if (error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED") return null;
		throw error;
	}
}

async function askGoogle(
	nonce: string,
	{ webClientId = "", iosClientId }: GoogleClients,
): Promise<Granted | null> {
	GoogleOneTapSignIn.configure({ webClientId, iosClientId, nonce });
	await GoogleOneTapSignIn.checkPlayServices();
	const { data } = await GoogleOneTapSignIn.presentExplicitSignIn();
	return data && { token: data.idToken, name: data.user.givenName ?? data.user.name };
}

export const phoneIdentity = (google: GoogleClients): Identity => ({
	async availableProviders() {
		const providers: IdentityProvider[] = [];
		if (await Apple.isAvailableAsync()) providers.push("apple");
		if (google.webClientId && (Platform.OS === "android" || google.iosClientId)) providers.push("google");
		return providers;
	},

	async prove(provider) {
		// The provider signs the nonce's hash, and only our server is told the nonce itself.
		const nonce = randomUUID();
		const hashed = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
		const granted = await (provider === "apple" ? askApple(hashed) : askGoogle(hashed, google));
		if (!granted?.token) return null;

		const name = Array.from(granted.name?.trim() ?? "").slice(0, LIMITS.name);
		return { identityToken: granted.token, nonce, displayName: name.length > 0 ? name.join("") : undefined };
	},
});

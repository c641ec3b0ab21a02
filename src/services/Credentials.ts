import type { SignedIn, Tokens, User } from "@dayjar/domain";
import { storedJson, type StoredJson } from "./storedJson";
import type { SyncServices } from "./types";

/** Who is signed in on this device. */
export class Credentials {
	readonly tokens: StoredJson<Tokens>;
	/** The refresh token of a sign-out that the server has yet to hear of. */
	readonly unrevoked: StoredJson<string>;
	/** Kept outside the keychain, which outlives a reinstall on iOS: tokens alone sign nobody in. */
	private readonly user: StoredJson<User>;

	constructor({ storage, secrets }: SyncServices) {
		this.tokens = storedJson(secrets, "tokens");
		this.unrevoked = storedJson(secrets, "unrevoked");
		this.user = storedJson(storage, "user");
	}

	async read(): Promise<SignedIn | null> {
		const [user, tokens] = await Promise.all([this.user.read(), this.tokens.read()]);
		return user && tokens && { ...tokens, user };
	}

	/** In this order, no crash can leave one user's name beside another's tokens. */
	async write({ user, accessToken, refreshToken }: SignedIn): Promise<void> {
		await this.user.remove();
		await this.tokens.write({ accessToken, refreshToken });
		await this.user.write(user);
	}

	async remove(): Promise<void> {
		await this.user.remove();
		await this.tokens.remove();
	}
}

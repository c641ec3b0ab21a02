import type { Tokens } from "@dayjar/domain";
import type { AxiosRequestConfig } from "axios";
import { failedWith } from "./ApiFailure";
import type { Http } from "./http";

interface Hooks {
	refresh(refreshToken: string): Promise<Tokens>;
	onRenewed(tokens: Tokens): Promise<void>;
	/** The server refused the refresh token. A time-out or a 5xx is not that: it only means offline. */
	onEnded(): void;
}

/** Holds a session's tokens and renews them, one refresh at a time. */
export class TokenKeeper {
	private renewal: Promise<void> | undefined;

	constructor(
		public tokens: Tokens,
		private readonly hooks: Hooks,
	) {}

	/** Does nothing if another caller has already replaced the refused token. */
	async renew(refused: string): Promise<void> {
		if (refused !== this.tokens.accessToken) return;
		await (this.renewal ??= this.refresh().finally(() => (this.renewal = undefined)));
	}

	/** Adds the access token to requests. An expired one gets one refresh and one retry. */
	authorize(http: Http): Http {
		return async <Reply>(request: AxiosRequestConfig) => {
			const send = (): Promise<Reply> =>
				http({ ...request, headers: { Authorization: `Bearer ${this.tokens.accessToken}` } });
			const { accessToken } = this.tokens;
			try {
				return await send();
			} catch (error) {
				if (!failedWith(error, "unauthorized")) throw error;
				await this.renew(accessToken);
				return send();
			}
		};
	}

	private async refresh(): Promise<void> {
		try {
			const { accessToken, refreshToken } = await this.hooks.refresh(this.tokens.refreshToken);
			// Stored before use: the server honours the previous refresh token, but not the one before that.
			await this.hooks.onRenewed({ accessToken, refreshToken });
			this.tokens = { accessToken, refreshToken };
		} catch (error) {
			if (failedWith(error, "sessionEnded")) this.hooks.onEnded();
			throw error;
		}
	}
}

import type { IdentityProvider, Login, Recovery, Registration, SignedIn, SocialLogin } from "@dayjar/domain";
import type { Http } from "./http";

/** The calls that need no access token. */
export interface AuthApi {
	register(registration: Registration): Promise<SignedIn>;
	login(login: Login): Promise<SignedIn>;
	social(login: SocialLogin): Promise<SignedIn>;
	recover(recovery: Recovery): Promise<SignedIn>;
	refresh(refreshToken: string): Promise<SignedIn>;
	logout(refreshToken: string): Promise<void>;
	providers(): Promise<{ providers: IdentityProvider[] }>;
}

export function createAuthApi(http: Http): AuthApi {
	const post = <Reply>(path: string, data: object): Promise<Reply> =>
		http({ method: "post", url: `/auth/${path}`, data });
	return {
		register: (registration) => post("register", registration),
		login: (login) => post("login", login),
		social: (login) => post("social", login),
		recover: (recovery) => post("recover", recovery),
		refresh: (refreshToken) => post("refresh", { refreshToken }),
		logout: (refreshToken) => post("logout", { refreshToken }),
		providers: () => http({ url: "/auth/providers" }),
	};
}

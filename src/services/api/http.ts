import { create, type AxiosAdapter, type AxiosRequestConfig } from "axios";
import { ApiFailure, toApiFailure } from "./ApiFailure";

/** Sends a request and gives the reply's JSON, or throws an `ApiFailure`. */
export type Http = <Reply>(request: AxiosRequestConfig) => Promise<Reply>;

const TIMEOUT_MS = 10_000;
const NO_CONTENT = 204;

export function createHttp(serverUrl: string, adapter?: AxiosAdapter): Http {
	const client = create({
		baseURL: serverUrl,
		timeout: TIMEOUT_MS,
		transitional: { clarifyTimeoutError: true },
		adapter,
	});

	return async <Reply>(request: AxiosRequestConfig) => {
		const { status, data } = await client.request<Reply>(request).catch((error: unknown) => {
			throw toApiFailure(error);
		});
		// A Wi-Fi sign-in page answers 200 to anything.
		if (status !== NO_CONTENT && typeof data !== "object") throw new ApiFailure("unreachable");
		return data;
	};
}

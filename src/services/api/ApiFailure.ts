import { API_ERRORS, type ErrorReason, type ErrorReply } from "@dayjar/domain";
import { AxiosError, isAxiosError } from "axios";

export type FailureReason = ErrorReason | "unreachable" | "timeout";

export class ApiFailure extends Error {
	constructor(
		readonly reason: FailureReason,
		/** How long the server asked us to stay away. */
		readonly retryAfterMs = 0,
	) {
		super(`The request failed: ${reason}`);
	}
}

export const failedWith = (error: unknown, reason: FailureReason): boolean =>
	error instanceof ApiFailure && error.reason === reason;

/** `Retry-After` holds either seconds or a date. */
function delayIn(retryAfter: unknown): number {
	if (typeof retryAfter !== "string") return 0;
	const delay = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now();
	return delay > 0 ? delay : 0;
}

/** Only our own server's word counts as a refusal: a 401 from a hotel's Wi-Fi must not sign anyone out. */
export function toApiFailure(error: unknown): unknown {
	if (!isAxiosError<Partial<ErrorReply> | undefined>(error)) return error;
	const { response, code } = error;
	if (!response) return new ApiFailure(code === AxiosError.ETIMEDOUT ? "timeout" : "unreachable");

	// A proxy may have a lower limit than the server.
	const reason = response.status === 413 ? "requestTooLarge" : response.data?.reason;
	return new ApiFailure(
		reason && reason in API_ERRORS ? reason : "serverError",
		delayIn(response.headers["retry-after"]),
	);
}

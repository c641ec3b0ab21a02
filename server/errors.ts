import { API_ERRORS, type ErrorReason, type ErrorReply } from "@dayjar/domain";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

export class Refused extends Error {
	constructor(
		readonly reason: ErrorReason,
		readonly details: { message?: string; retryAfterSeconds?: number } = {},
	) {
		super(details.message ?? API_ERRORS[reason][1]);
	}
}

function asRefusal(error: FastifyError | Refused): Refused {
	if (error instanceof Refused) return error;
	const { statusCode = 500, validation, message } = error;
	if (statusCode === 413) return new Refused("requestTooLarge");
	if (statusCode === 429) return new Refused("tooManyAttempts");
	if (statusCode < 500) return new Refused("invalidRequest", validation ? { message } : {});
	return new Refused("serverError");
}

export function sendError(error: FastifyError | Refused, request: FastifyRequest, reply: FastifyReply): void {
	const { reason, message, details } = asRefusal(error);
	if (reason === "serverError") request.log.error({ err: error }, "request failed");
	if (details.retryAfterSeconds) reply.header("retry-after", details.retryAfterSeconds);
	void reply.status(API_ERRORS[reason][0]).send({ reason, message } satisfies ErrorReply);
}

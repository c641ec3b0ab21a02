import type { FastifyLoggerOptions } from "fastify";

/**
 * Logs say which route failed and where in the code, and nothing that a user sent:
 * addresses can hold anything, and PostgreSQL quotes whole rows in its error messages.
 */
export const privateLogging = (
	stream: NonNullable<FastifyLoggerOptions["stream"]>,
): FastifyLoggerOptions => ({
	stream,
	serializers: {
		req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
		err: ({ name, code, stack = "", message }) => ({
			type: name,
			message: code,
			stack: stack.replace(message, ""),
		}),
	},
});

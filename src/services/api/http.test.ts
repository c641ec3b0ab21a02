import { once } from "node:events";
import { createServer } from "node:http";
import { expect, onTestFinished, test } from "vitest";
import { createHttp } from "./http";

test.each([
	["our refusal", 401, {}, '{"reason":"sessionEnded"}', { reason: "sessionEnded" }],
	["a proxy's 401", 401, {}, "Who goes there?", { reason: "serverError" }],
	["a Wi-Fi sign-in page", 200, {}, "<h1>Welcome</h1>", { reason: "unreachable" }],
	[
		"Retry-After in seconds",
		429,
		{ "retry-after": "90" },
		'{"reason":"tooManyAttempts"}',
		{ retryAfterMs: 90_000 },
	],
	[
		"Retry-After as a date",
		503,
		{ "retry-after": "Fri, 01 Jan 2100 00:00:00 GMT" },
		"",
		{ retryAfterMs: expect.toSatisfy((ms) => ms > 1e9) },
	],
])("how %s is understood", async (_, status, headers, body, failure) => {
	const server = createServer((_request, reply) => reply.writeHead(status, headers).end(body)).listen(
		0,
		"127.0.0.1",
	);
	onTestFinished(() => void server.close());
	await once(server, "listening");
	await expect(
		createHttp(`http://127.0.0.1:${server.address().port}`)({ url: "/sync" }),
	).rejects.toMatchObject(failure);
});

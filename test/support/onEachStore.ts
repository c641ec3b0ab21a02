import { afterAll, beforeAll, describe } from "vitest";
import { startBackend, STORE_KINDS, type Backend } from "./backend";

/** A backend that lives for the enclosing suite. Its fields are there once the tests run. */
export function backendForSuite(kind, options?) {
	const backend = {} as Backend;
	beforeAll(async () => void Object.assign(backend, await startBackend(kind, options)));
	afterAll(() => backend.close?.());
	return backend;
}

/** The contract: the same tests against the in-memory store and against PostgreSQL. */
export function onEachStore(suite: (backend: Backend) => void, options?) {
	describe.each(STORE_KINDS)("on %s", (kind) => suite(backendForSuite(kind, options)));
}

/** The reason for which a request is refused. */
export const reasonOf = (request: Promise<unknown>) =>
	request.then(
		() => "accepted",
		(failure) => failure.reason,
	);

import assert from "node:assert/strict";
import { newId } from "@dayjar/domain";
import { Mutex } from "async-mutex";
import { startSession } from "../../server/accounts/sessions";
import { createTokenSigner } from "../../server/accounts/tokens";
import { createUser } from "../../server/accounts/users";
import { buildServer } from "../../server/app";
import { inboxNotifier } from "../../server/notices/notifier";
import { ApiFailure } from "../../src/services/api/ApiFailure";
import { TOKEN_SECRET } from "../support/backend";
import { TestDevice } from "../support/TestDevice";
import { Witness } from "./Witness";

/** The real server on a clock that moves only when told, with a witness between it and its devices. */
export async function createWorld(store) {
	const clock = { time: Date.parse("2027-01-07T00:00:00Z"), now: () => clock.time };
	const parts = { store, issuers: {}, notifier: inboxNotifier(store), now: clock.now };
	const server = await buildServer({ ...parts, tokenSecret: TOKEN_SECRET });
	const context = { ...parts, tokens: await createTokenSigner(TOKEN_SECRET, clock.now) };
	const witness = new Witness(store);
	/** Devices swallow errors, as they should, so what the witness objects to is kept here. */
	const objections = [];
	// One request at a time, so that each reply is judged against the state that it came from.
	const turn = new Mutex();

	async function serve(userId, { method = "get", url, params, headers, data }) {
		const reply = await server.inject({
			method,
			url,
			headers,
			payload: data,
			query: params?.since ? params : {},
		});
		const body = reply.body ? reply.json() : {};
		try {
			assert.ok(reply.statusCode < 500, `${method} ${url} gave ${reply.statusCode}`);
			if (body.results) await witness.notePush(userId, data.edits, body.results, clock.time);
			if (body.changes) await witness.checkDelivery(userId, body.changes);
		} catch (objection) {
			objections.push(objection);
		}
		if (body.reason) throw new ApiFailure(body.reason);
		return body;
	}

	return {
		clock,
		witness,
		objections,
		close: () => server.close(),

		/** Skips the password, whose hashing would take longer than the rest of a run. */
		addUser: () =>
			createUser(
				context,
				{ authId: `simulated:${newId()}`, passwordHash: null },
				{ displayName: "Aki", currency: "JPY", language: "en" },
			),

		async addDevice(userId) {
			const device = await new TestDevice({
				clock,
				http: (request) => turn.runExclusive(() => serve(userId, request)),
			}).restart();
			await device.app.signIn(await startSession(context, userId));
			await device.sync();
			return device;
		},

		/** What the socket would send now. */
		async framesAfter(userId, position) {
			const entries = await store.run(({ feeds }) => feeds.read(userId, position, 50));
			const frames = entries.map(({ json, ...entry }) => ({ ...entry, record: JSON.parse(json) }));
			await witness.checkDelivery(userId, frames);
			return frames;
		},
	};
}

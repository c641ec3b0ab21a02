import { newId, toTimestamp } from "@dayjar/domain";
import { apiOf, pushAll } from "../../dev/sample/seed";
import { createAuthApi } from "../../src/services/api/authApi";
import type { Http } from "../../src/services/api/http";
import { sampleFields } from "./samples";

/** A throwaway account that speaks to the server directly, with no device in between. */
export async function registerUser({ http, clock }: { http: Http; clock?: any }, profile = {}) {
	const login = { email: `${newId()}@example.com`, password: newId() };
	const signedIn = await createAuthApi(http).register({
		...login,
		displayName: "Aki",
		currency: "JPY",
		...profile,
	});
	const api = apiOf(http, signedIn);

	const user = {
		...signedIn,
		id: signedIn.user.id,
		login,
		api,
		budgets: {} as Record<string, string>,

		/** Gives each edit's result, whatever it is. */
		async push(...edits) {
			const updatedAt = toTimestamp(clock?.now() ?? Date.now());
			return (await api.push(edits.map((edit) => ({ updatedAt, ...edit })))).results as any[];
		},

		async edit(kind, id, fields, more = {}) {
			const [result] = await user.push({ kind, id, fields, ...more });
			return result;
		},

		/** Creates a record that has to be accepted, and gives its id. */
		async add(kind, fields = {}, id = newId()) {
			await pushAll(
				api,
				[{ kind, id, fields: { ...sampleFields(kind, user.budgets.Groceries), ...fields } }],
				clock?.now(),
			);
			return id;
		},

		/** Everything that a new device would hold, as `{ kind, id, record }`. */
		async everything() {
			const held = new Map();
			for (let page; page?.more !== false;) {
				page = await api.pull(page?.cursor);
				for (const change of page.changes) held.set(change.kind + change.id, change);
			}
			return [...held.values()].filter(({ record }) => record);
		},

		async all(kind) {
			return (await user.everything()).filter((change) => change.kind === kind).map(({ record }) => record);
		},

		async find(kind, id) {
			return (await user.all(kind)).find((record) => record.id === id);
		},

		async signInAgain() {
			Object.assign(api, apiOf(http, await createAuthApi(http).login(login)));
		},

		async invite(guest, categoryId) {
			await guest.api.join((await api.createInvite(categoryId)).code);
		},
	};

	user.budgets = Object.fromEntries((await user.all("budgetCategory")).map(({ name, id }) => [name, id]));
	return user;
}

export type ApiUser = Awaited<ReturnType<typeof registerUser>>;

/** Two users who share a category called Family. */
export async function registerCouple(backend) {
	const owner = await registerUser(backend, { displayName: "Aki" });
	const member = await registerUser(backend, { displayName: "Ben" });
	const family = await owner.add("category", { name: "Family", color: "#EC4899" });
	await owner.invite(member, family);
	return { owner, member, family };
}

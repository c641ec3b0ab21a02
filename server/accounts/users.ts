import {
	applyEdit,
	newId,
	toTimestamp,
	type Change,
	type FieldsOf,
	type NewUser,
	type User,
} from "@dayjar/domain";
import type { Context } from "../context";
import { Refused } from "../errors";
import type { Account } from "../store/Store";
import { Draft } from "../sync/Draft";
import { publish } from "../sync/publish";
import { writeRecords } from "../sync/writeRecords";
import { STARTER_BUDGETS } from "./starterBudgets";

const EMAIL_PREFIX = "email:";

export const emailAuthId = (email: string): string => EMAIL_PREFIX + email;

function firstRecords(userId: string, { displayName, currency, language }: NewUser): Change[] {
	const budgets = STARTER_BUDGETS.map(({ icon, type, ...names }, sortOrder): Change => {
		return { kind: "budgetCategory", id: newId(), fields: { name: names[language], icon, type, sortOrder } };
	});
	return [{ kind: "profile", id: userId, fields: { displayName, currency } }, ...budgets];
}

/** Gives the new user's id, or nothing if the `authId` is taken. */
export function createUser(
	{ store, now }: Context,
	credentials: Pick<Account, "authId" | "passwordHash">,
	user: NewUser,
): Promise<string | undefined> {
	const id = newId();
	const createdAt = toTimestamp(now());
	return store.transaction(async (tables) => {
		if (!(await tables.accounts.create({ id, ...credentials, recoveryHash: null, createdAt })))
			return undefined;

		const draft = new Draft(tables, now());
		for (const change of firstRecords(id, user)) {
			const outcome = applyEdit(draft, id, { ...change, updatedAt: createdAt });
			if (!outcome.ok) throw new Refused("invalidRequest");
			draft.set(change.kind, change.id, outcome.after);
		}
		await publish(draft, new Map([[id, 0]]));
		return id;
	});
}

export function describeUser({ store }: Context, id: string): Promise<User> {
	return store.run(async ({ accounts, records }) => {
		const account = await accounts.find("id", id);
		const [profile] = await records.find("profile", "id", [id]);
		if (!account || !profile) throw new Refused("sessionEnded");

		const { authId, createdAt } = account;
		const { displayName, currency } = profile.record;
		const email = authId.startsWith(EMAIL_PREFIX) ? authId.slice(EMAIL_PREFIX.length) : null;
		return { id, authId, email, displayName, currency, createdAt };
	});
}

export function updateProfile(
	context: Context,
	userId: string,
	fields: Partial<FieldsOf<"profile">>,
): Promise<void> {
	return writeRecords(context, [userId], async (draft) => {
		await draft.load("profile", "id", [userId]);
		draft.overrule("profile", userId, fields);
	});
}

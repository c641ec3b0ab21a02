import { dayAt, newId, toTimestamp, type BudgetCategory, type Change, type SignedIn } from "@dayjar/domain";
import { failedWith } from "../../src/services/api/ApiFailure";
import { createAuthApi } from "../../src/services/api/authApi";
import type { Http } from "../../src/services/api/http";
import { createUserApi, type UserApi } from "../../src/services/api/userApi";
import { Diary, SAMPLE_CURRENCY } from "./Diary";
import { mikasLife, samsLife } from "./lives";
import { TEST_LOGINS } from "./logins";

export const apiOf = (http: Http, { accessToken }: SignedIn): UserApi =>
	createUserApi((request) => http({ ...request, headers: { Authorization: `Bearer ${accessToken}` } }));

export async function pushAll(api: UserApi, changes: readonly Change[], now = Date.now()): Promise<void> {
	const updatedAt = toTimestamp(now);
	const { results } = await api.push(changes.map((change) => ({ ...change, updatedAt })));
	const refused = results.findIndex(({ status }) => status === "rejected");
	if (refused >= 0)
		throw new Error(`The server refused ${JSON.stringify([changes[refused], results[refused]])}`);
}

/** Gives the test users a few months of life up to today, through the API. Existing ones are left alone. */
export async function seedSampleUsers(
	http: Http,
	timeZone: string,
	today = dayAt(Date.now(), timeZone),
): Promise<void> {
	const shared = { family: newId(), trip: newId() };
	const register = async (login: (typeof TEST_LOGINS)[number]): Promise<UserApi> =>
		apiOf(http, await createAuthApi(http).register({ ...login, currency: SAMPLE_CURRENCY }));

	async function live(api: UserApi, life: typeof mikasLife): Promise<void> {
		const { changes } = await api.pull(undefined);
		const budgets = changes
			.filter(({ kind }) => kind === "budgetCategory")
			.map(({ record }) => record as BudgetCategory);
		const diary = new Diary(today, timeZone, budgets);
		life(diary, shared);
		await pushAll(api, diary.changes);
	}

	try {
		const [mika, sam] = [await register(TEST_LOGINS[0]), await register(TEST_LOGINS[1])];
		await live(mika, mikasLife);
		await sam.join((await mika.createInvite(shared.family)).code);
		await live(sam, samsLife);
	} catch (error) {
		if (!failedWith(error, "emailTaken")) throw error;
	}
}

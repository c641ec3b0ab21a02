import { hash, verify } from "@node-rs/argon2";
import { randomCode, sha256 } from "../codes";
import type { Context } from "../context";
import { Refused } from "../errors";
import type { Account } from "../store/Store";
import { throttled } from "../throttle";
import type { Caller } from "./tokens";

/** About 99 bits: too many to guess, so a fast hash is enough to store it. */
const RECOVERY_CODE_LENGTH = 20;

/** Argon2id with 19 MiB and two passes, as OWASP advises. */
export const hashPassword = (password: string): Promise<string> =>
	hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

async function matches(account: Account | undefined, password: string): Promise<boolean> {
	if (account?.passwordHash) return verify(account.passwordHash, password);
	// Takes as long as a real check, so that the time does not tell who has an account.
	await hashPassword(password);
	return false;
}

interface PasswordGuess {
	authId: string;
	password: string;
	address: string;
}

export function checkPassword(
	context: Context,
	{ authId, password, address }: PasswordGuess,
	refusal: "wrongCredentials" | "wrongPassword",
): Promise<Account> {
	return throttled(context, { secret: "password", account: authId, address }, async () => {
		const account = await context.store.run(({ accounts }) => accounts.find("authId", authId));
		if ((await matches(account, password)) && account) return account;
		throw new Refused(refusal);
	});
}

/** Whoever knew the old password may have signed in or made a recovery code, so those end too. */
export async function changePassword({ store }: Context, caller: Caller, password: string): Promise<void> {
	const passwordHash = await hashPassword(password);
	await store.transaction(async ({ accounts, sessions }) => {
		await accounts.update(caller.userId, { passwordHash, recoveryHash: null });
		await sessions.end(caller.userId, { except: caller.sessionId });
	});
}

export async function issueRecoveryCode({ store }: Context, userId: string): Promise<string> {
	const code = randomCode(RECOVERY_CODE_LENGTH);
	await store.run(({ accounts }) => accounts.update(userId, { recoveryHash: sha256(code) }));
	return code.replace(/.{4}(?!$)/g, "$&-");
}

/** Sets a new password, signs every device out, and gives the user's id. */
export function recoverAccount(
	context: Context,
	{ authId, password, address }: PasswordGuess,
	recoveryCode: string,
): Promise<string> {
	return throttled(context, { secret: "recoveryCode", account: authId, address }, async () => {
		const passwordHash = await hashPassword(password);
		return context.store.transaction(async ({ accounts, sessions }) => {
			const account = await accounts.spendRecoveryCode(authId, sha256(recoveryCode));
			if (!account) throw new Refused("wrongRecoveryCode");
			await accounts.update(account.id, { passwordHash });
			await sessions.end(account.id);
			return account.id;
		});
	});
}

import { randomCode } from "../../../server/codes";
import type { AccountTable, AttemptTable, SessionTable } from "../../../server/store/Store";
import { Rows } from "./Journal";
import type { Immediate, Memory } from "./Memory";

export const accountTable = ({
	accounts,
	feeds,
	sessions,
	invites,
	journal,
}: Memory): Immediate<AccountTable> => ({
	create(account) {
		if (accounts.where(({ authId }) => authId === account.authId).length > 0) return false;
		accounts.set(account.id, account);
		feeds.set(account.id, { epoch: randomCode(12), head: 0, entries: new Rows(journal) });
		return true;
	},

	find: (field, value) => accounts.where((account) => account[field] === value)[0],

	update: (id, secrets) => accounts.update(id, secrets),

	spendRecoveryCode(authId, recoveryHash) {
		const [account] = accounts.where((each) => each.authId === authId && each.recoveryHash === recoveryHash);
		if (account) accounts.update(account.id, { recoveryHash: null });
		return account;
	},

	erase(id) {
		accounts.set(id, undefined);
		feeds.set(id, undefined);
		sessions.take(({ userId }) => userId === id);
		invites.take(({ createdBy }) => createdBy === id);
	},
});

export const sessionTable = ({ sessions, journal }: Memory): Immediate<SessionTable> => ({
	create(session, now) {
		sessions.take(({ userId, expiresAt }) => userId === session.userId && expiresAt < now);
		sessions.set(session.id, session);
	},

	exists: (id) => sessions.get(id) !== undefined,

	findByToken: (hash) =>
		sessions.where(({ tokenHash, previousHash }) => [tokenHash, previousHash].includes(hash))[0],

	update: (id, fields) => sessions.update(id, fields),

	wantingNotices: (userIds) =>
		sessions.where(({ userId, wantsNotices }) => wantsNotices && userIds.includes(userId)),

	end(userId, { only, except } = {}) {
		sessions.take((each) => each.userId === userId && each.id === (only ?? each.id) && each.id !== except);
		journal.signals.push(["sessions", userId]);
	},
});

export const attemptTable = ({ attempts }: Memory): Immediate<AttemptTable> => ({
	add(key, now, resetAt) {
		const running = attempts.get(key);
		const tally =
			running && running.resetAt > now
				? { ...running, count: running.count + 1 }
				: { key, count: 1, resetAt };
		attempts.set(key, tally);
		return tally;
	},

	takeBack: (key) => attempts.update(key, { count: Math.max((attempts.get(key)?.count ?? 0) - 1, 0) }),

	prune: (now) => void attempts.take(({ resetAt }) => resetAt <= now),
});

import type { InviteTable, NoticeTable } from "../../../server/store/Store";
import type { Immediate, Memory } from "./Memory";

export const inviteTable = ({ invites }: Memory): Immediate<InviteTable> => ({
	create(invite) {
		const free = !invites.get(invite.code);
		if (free) invites.set(invite.code, invite);
		return free;
	},

	find: (code) => invites.get(code),

	redeem(code, userId) {
		const open = invites.get(code)?.usedBy === null;
		if (open) invites.update(code, { usedBy: userId });
		return open;
	},

	cancelOpen: (id) => void invites.take(({ categoryId, usedBy }) => categoryId === id && usedBy === null),
});

export const noticeTable = ({ notices }: Memory): Immediate<NoticeTable> => ({
	add(sessionId, notice) {
		const key = [sessionId, notice.categoryId, notice.actorId].join();
		const count = notice.count + (notices.get(key)?.notice.count ?? 0);
		notices.set(key, { sessionId, notice: { ...notice, count } });
	},

	take: (id) => notices.take(({ sessionId }) => sessionId === id).map(({ notice }) => notice),
});

import { fieldOf, keyText, type Membership } from "@dayjar/domain";
import type { FeedTable, RecordTable } from "../../../server/store/Store";
import type { Immediate, Memory } from "./Memory";

export const recordTable = (memory: Memory): Immediate<RecordTable> => ({
	find(kind, field, ids) {
		const wanted = new Set<unknown>(ids);
		return field === "id"
			? [...new Set(ids)].flatMap((id) => memory.records(kind).get(id) ?? [])
			: memory.records(kind).where(({ record }) => wanted.has(fieldOf(record, field)));
	},

	save(kind, rows) {
		const table = memory.records(kind);
		return rows.every((row) => {
			const stored = table.get(row.record.id);
			table.set(row.record.id, row);
			return !stored || stored.record.version === row.record.version - 1;
		});
	},

	erase(kind, ids) {
		for (const id of ids) memory.records(kind).set(id, undefined);
	},
});

export const feedTable = (memory: Memory): Immediate<FeedTable> => ({
	lock(userIds) {
		const memberships = (matches: (membership: Membership) => boolean): Membership[] =>
			memory
				.records("membership")
				.where(({ record }) => matches(record))
				.map(({ record }) => record);
		const joined = new Set(
			memberships(({ userId }) => userIds.includes(userId)).map((own) => own.categoryId),
		);
		const fellows = memberships(({ categoryId }) => joined.has(categoryId)).map(({ userId }) => userId);

		const heads = new Map<string, number>();
		for (const userId of [...userIds, ...fellows]) {
			const feed = memory.feeds.get(userId);
			if (feed) heads.set(userId, feed.head);
		}
		return heads;
	},

	append(entries) {
		const heads = new Map<string, number>();
		for (const { userId, ...entry } of entries) {
			memory.feeds.get(userId)?.entries.set(keyText(entry), entry);
			heads.set(userId, entry.position);
		}
		for (const [userId, head] of heads) {
			memory.feeds.update(userId, { head });
			memory.journal.signals.push(["feed", userId]);
		}
	},

	head(userId) {
		const feed = memory.feeds.get(userId);
		return feed && { epoch: feed.epoch, head: feed.head };
	},

	read(userId, after, limit) {
		const entries = memory.feeds.get(userId)?.entries.where(({ position }) => position > after) ?? [];
		return entries.sort((a, b) => a.position - b.position).slice(0, limit);
	},
});

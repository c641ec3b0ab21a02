import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import { getOrCreate, groupBy, isBuried, KINDS, sumBy } from "@dayjar/domain";

/** Fields that the server itself overrules, as when a member leaves or a goal fills. */
const OVERRULED = ["moneyRecord.categoryId", "goal.sharedCategoryId", "goal.status"];

/** Who sees what, written out afresh from the rules so that it shares no code with the server. */
function sees(tables, userId, kind, record): boolean {
	if (!record) return false;
	const via = (parentKind, id) => sees(tables, userId, parentKind, tables[parentKind].get(id));
	switch (kind) {
		case "profile":
			return record.id === userId;
		case "listOrder":
		case "budgetCategory":
			return record.ownerId === userId;
		case "budgetLimit":
			return via("budgetCategory", record.budgetCategoryId);
		case "category":
			return [...tables.membership.values()].some(
				(each) => each.categoryId === record.id && each.userId === userId,
			);
		case "eventException":
		case "subtask":
			return via("event", record.eventId);
		case "subtaskCompletion":
			return via("subtask", record.subtaskId);
		case "todoCompletion":
			return via("todo", record.todoId);
		case "contribution":
			return record.userId === userId || via("goal", record.goalId);
		default:
			return record.ownerId === userId || via("category", record.sharedCategoryId ?? record.categoryId);
	}
}

const identityOf = ({ kind, id, updatedAt, fields }) => JSON.stringify([kind, id, updatedAt, fields]);

/** Watches all that the server is sent and says, and knows what should have come of it. */
export class Witness {
	private readonly ids = Object.fromEntries(KINDS.map((kind) => [kind, new Set<string>()]));
	/** Accepted edits, each with the time at which it counts. */
	private readonly accepted = new Map();

	constructor(private readonly store) {}

	get acceptedCount() {
		return this.accepted.size;
	}

	async notePush(userId, edits, results, now) {
		const answered = edits.map((edit, index) => ({ ...edit, ...results[index] }));
		for (const edit of answered.filter(({ status }) => status === "ok")) {
			getOrCreate(this.accepted, identityOf(edit), () => ({
				...edit,
				time: Math.min(now, Date.parse(edit.updatedAt)),
			}));
		}
		await this.checkDelivery(userId, answered);
	}

	async checkDelivery(userId, changes) {
		for (const { kind, id } of changes) this.ids[kind].add(id);
		if (changes.length === 0) return;
		const tables = await this.tables();
		for (const { kind, record } of changes) {
			assert.ok(
				!record || sees(tables, userId, kind, record),
				`a device received a ${kind} that its user may not see`,
			);
		}
	}

	async checkDevice(device, userId, committed) {
		const tables = await this.tables();
		const visible = KINDS.flatMap((kind) =>
			[...tables[kind].values()]
				.filter((record) => sees(tables, userId, kind, record))
				.map((record) => [`${kind}/${record.id}`, record]),
		);
		// A device may lack what was deleted before its user could see it.
		const held = device.snapshot();
		const source = { get: (kind, id) => tables[kind].get(id) };
		const due = visible.filter(([key, { id, userId: contributor }]) => {
			const [kind] = key.split("/");
			return (
				key in held || (kind === "contribution" && contributor === userId) || !isBuried(source, { kind, id })
			);
		});
		assert.deepEqual(held, Object.fromEntries(due));

		assert.ok(
			device.unsent.every(({ refusal }) => refusal),
			"an edit is still waiting",
		);
		const refused = new Set(device.unsent.map(identityOf));
		for (const edit of committed.map(identityOf)) {
			assert.ok(
				this.accepted.has(edit) || refused.has(edit),
				`an edit was neither accepted nor listed as refused: ${edit}`,
			);
		}
	}

	/** Each field holds the value of an accepted edit that no other came after. */
	async checkNothingLost() {
		const tables = await this.tables();
		const writes = [...this.accepted.values()].flatMap(({ kind, id, fields, time }) =>
			Object.entries(fields).map(([field, value]) => ({ kind, id, field, value, time })),
		);
		for (const [place, rivals] of groupBy(writes, ({ kind, id, field }) => `${kind}.${field} of ${id}`)) {
			const [{ kind, id, field }] = rivals;
			const latest = Math.max(...rivals.map(({ time }) => time));
			const stored = tables[kind].get(id)?.[field];
			const stands = rivals.some(({ time, value }) => time === latest && isDeepStrictEqual(value, stored));
			assert.ok(
				stands || OVERRULED.includes(`${kind}.${field}`),
				`${place} is ${stored} after ${JSON.stringify(rivals)}`,
			);
		}
	}

	async checkContributions() {
		const stored = [...(await this.tables()).contribution.values()];
		const sent = new Set(
			[...this.accepted.values()].filter(({ kind }) => kind === "contribution").map(({ id }) => id),
		);
		const total = (entries) => sumBy(entries, ({ amount }) => amount);
		assert.deepEqual(new Set(stored.map(({ id }) => id)), sent);
		assert.equal(total(stored.filter(({ purpose }) => purpose === "move")), 0, "half of a move is missing");
		for (const [original, undos] of groupBy(stored, ({ reverses }) => reverses))
			assert.ok(!original || undos.length === 1);
		for (const entries of groupBy(stored, ({ goalId, userId }) => goalId + userId).values())
			assert.ok(total(entries) >= 0);
	}

	private tables() {
		return this.store.run(async ({ records }) => {
			const tables = {};
			for (const kind of KINDS) {
				const [field, ids] =
					kind === "membership" ? ["categoryId", this.ids.category] : ["id", this.ids[kind]];
				tables[kind] = new Map(
					(await records.find(kind, field, [...ids])).map(({ record }) => [record.id, record]),
				);
			}
			return tables;
		});
	}
}

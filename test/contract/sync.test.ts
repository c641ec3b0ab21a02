import { DAY_MS, exceptionId, LIMITS, newId, toTimestamp } from "@dayjar/domain";
import { beforeEach, expect, test } from "vitest";
import { registerUser } from "../support/ApiUser";
import { onEachStore, reasonOf } from "../support/onEachStore";
import { DAY, sampleFields } from "../support/samples";

onEachStore((backend) => {
	let user, categoryId, eventId, start;
	/** Stamps an edit some seconds after the event was made, all in the server's past. */
	const at = (seconds) => ({ updatedAt: toTimestamp(start + seconds * 1000) });
	const editEvent = (fields, seconds) => user.edit("event", eventId, fields, at(seconds));
	const newTodo = (fields = {}, more = {}) => ({
		kind: "todo",
		id: newId(),
		fields: { ...sampleFields("todo"), categoryId, ...fields },
		...more,
	});

	beforeEach(async () => {
		user = await registerUser(backend);
		categoryId = await user.add("category");
		start = backend.clock.now() - 60_000;
		eventId = newId();
		await editEvent({ ...sampleFields("event"), categoryId }, 0);
	});

	test("a record comes back with its defaults, and with the fields that the server alone sets", async () => {
		const { record } = await user.edit("category", newId(), {
			...sampleFields("category"),
			ownerId: newId(),
			isShared: true,
			visible: false,
			version: 9,
		});
		expect(record).toEqual({
			...sampleFields("category"),
			id: record.id,
			updatedAt: record.updatedAt,
			ownerId: user.id,
			isShared: false,
			sortOrder: 0,
			deleted: false,
			version: 1,
		});
	});

	test("every kind of record is stored as it was given", async () => {
		const text = `'); drop table events; -- <b>%{title}</b> \\u0000 "引用" 👩‍👩‍👧`;
		const subtaskId = await user.add("subtask", { eventId, title: text });
		const todoId = await user.add("todo", {
			categoryId,
			note: text,
			repeat: "weekly",
			repeatUntil: "2200-12-31",
		});
		const goalId = await user.add("goal", { deadline: "1900-01-01" });
		await user.add("event", {
			categoryId,
			notes: text,
			startAt: "1900-01-02T00:00:00.001Z",
			rrule: "weekly",
			repeatWeekdays: [7, 2],
		});
		await user.add("eventException", { eventId });
		await user.add("subtaskCompletion", { subtaskId });
		await user.add("todoCompletion", { todoId });
		await user.add("moneyRecord", { amount: LIMITS.amount, categoryId });
		await user.add("budgetLimit", { budgetCategoryId: user.budgets.Fun });
		await user.add("contribution", { goalId, fromLeftoverMonth: "2027-01" });

		for (const { kind, id, record } of await user.everything()) {
			const [stored] = await backend.store.run(({ records }) => records.find(kind, "id", [id]));
			expect(stored.record).toStrictEqual(record);
		}
		expect(await user.find("todo", todoId)).toMatchObject({ note: text });
	});

	test("the last write wins each field, and a tie goes to the later arrival", async () => {
		await editEvent({ title: "Newer" }, 20);
		await editEvent({ title: "Older", notes: "First" }, 10);
		expect((await editEvent({ notes: "Second" }, 10)).record).toMatchObject({
			title: "Newer",
			notes: "Second",
		});
	});

	test("a write that changes nothing still beats an older one", async () => {
		await editEvent({ title: "Lecture" }, 20);
		expect((await editEvent({ title: "Older" }, 10)).record).toMatchObject({ title: "Lecture", ...at(20) });
	});

	test("an event's times win or lose together", async () => {
		const evening = { startAt: `${DAY}T10:00:00.000Z`, endAt: `${DAY}T11:00:00.000Z` };
		await editEvent(evening, 20);
		expect((await editEvent({ endAt: `${DAY}T03:00:00.000Z`, rrule: "daily" }, 10)).record).toMatchObject({
			...evening,
			rrule: "none",
		});
	});

	test("only an explicit, later `deleted: false` revives a record", async () => {
		await editEvent({ deleted: true }, 20);
		expect((await editEvent({ title: "Edited later" }, 30)).record.deleted).toBe(true);
		expect((await editEvent({ deleted: false }, 10)).record.deleted).toBe(true);
		expect((await editEvent({ deleted: false }, 40)).record).toMatchObject({
			deleted: false,
			title: "Edited later",
		});
	});

	test("a stamp from the future is lowered, and sending that edit again undoes nothing", async () => {
		const fromFastClock = () => editEvent({ title: "From next year" }, (365 * DAY_MS) / 1000);
		expect(Date.parse((await fromFastClock()).record.updatedAt)).toBeLessThanOrEqual(backend.clock.now());
		await user.edit("event", eventId, { title: "Really later" });
		expect((await fromFastClock()).record.title).toBe("Really later");
	});

	test("sending edits twice changes nothing", async () => {
		const goalId = await user.add("goal");
		const edits = [
			newTodo({}, at(5)),
			{ kind: "contribution", id: newId(), fields: { ...sampleFields("contribution"), goalId }, ...at(5) },
		];
		const first = await user.push(...edits);
		const { cursor } = await user.api.pull();
		expect(await user.push(...edits)).toEqual(first);
		expect((await user.api.pull(cursor)).changes).toEqual([]);
	});

	test("two devices that change different parts of one occurrence keep both", async () => {
		const change = (fields, seconds) =>
			user.edit(
				"eventException",
				exceptionId(eventId, DAY),
				{ eventId, occurrenceDate: DAY, ...fields },
				at(seconds),
			);
		await change({ title: "Guest lecture" }, 20);
		expect((await change({ notes: "Room 4" }, 10)).record).toMatchObject({
			title: "Guest lecture",
			notes: "Room 4",
		});
	});

	test("a group commits or fails together, and the rest of the push goes on", async () => {
		const results = await user.push(
			newTodo({}, { group: "a" }),
			newTodo({ title: "Alone" }),
			newTodo({ title: "" }, { group: "a" }),
		);
		expect(results.map(({ status }) => status)).toEqual(["rejected", "ok", "rejected"]);
		expect(await user.all("todo")).toMatchObject([{ title: "Alone" }]);
	});

	test("completions and contributions never change", async () => {
		const contribution = await user.add("contribution", { goalId: await user.add("goal") });
		const completion = await user.add("todoCompletion", { todoId: await user.add("todo", { categoryId }) });
		expect(await user.edit("contribution", contribution, { amount: 5 })).toEqual({
			status: "rejected",
			reason: "unchangeable",
		});
		expect(await user.edit("todoCompletion", completion, { done: false })).toEqual({
			status: "rejected",
			reason: "unchangeable",
		});
		expect(await user.edit("contribution", contribution, { deleted: true })).toMatchObject({
			status: "rejected",
		});
	});

	test("a goal's status follows its sum and its target", async () => {
		const goalId = await user.add("goal", { target: 1_000 });
		await user.add("contribution", { goalId, amount: 1_000 });
		expect((await user.find("goal", goalId)).status).toBe("reached");
		expect((await user.edit("goal", goalId, { target: 1_001 })).record.status).toBe("active");
	});

	test("`monthlyLimit` is the latest limit", async () => {
		const budgetCategoryId = user.budgets.Fun;
		await user.add("budgetLimit", { budgetCategoryId, month: "2027-03", amount: 300 });
		await user.add("budgetLimit", { budgetCategoryId, month: "2027-01", amount: 100 });
		expect((await user.find("budgetCategory", budgetCategoryId)).monthlyLimit).toBe(300);
	});

	test("a long feed comes in pages, each record once", async () => {
		await user.push(...Array.from({ length: LIMITS.changesPerPage + 10 }, () => newTodo()));
		const first = await user.api.pull();
		const second = await user.api.pull(first.cursor);
		expect([first.changes.length, first.more, second.more]).toEqual([LIMITS.changesPerPage, true, false]);
		expect([...first.changes, ...second.changes].filter(({ kind }) => kind === "todo")).toHaveLength(
			LIMITS.changesPerPage + 10,
		);
	});

	test("a cursor that the server does not know gets 410", async () => {
		const { cursor } = await user.api.pull();
		const strangers = (await (await registerUser(backend)).api.pull()).cursor;
		for (const unknown of ["nonsense", `${cursor}0`, strangers])
			expect(await reasonOf(user.api.pull(unknown))).toBe("unknownCursor");
	});
});

import {
	DAY_MS,
	HOUR_MS,
	leftoverIn,
	LIMITS,
	newId,
	recordPurchase,
	refileChanges,
	refusedItems,
	restoreOccurrence,
	skipOccurrence,
} from "@dayjar/domain";
import { beforeEach, expect, test } from "vitest";
import { StorageFailure } from "../../src/database/Database";
import { ApiFailure } from "../../src/services/api/ApiFailure";
import { registerCouple } from "../support/ApiUser";
import { backendForSuite } from "../support/onEachStore";
import { sampleFields } from "../support/samples";
import { syncInTurn, TestDevice, unreachable } from "../support/TestDevice";

const backend = backendForSuite("memory");
let owner, member, family, a: TestDevice, b: TestDevice, eventId;

const eventOn = (device) => device.records.get("event", eventId);
const aMomentLater = () => (backend.clock.ahead += 1_000);

beforeEach(async () => {
	({ owner, member, family } = await registerCouple(backend));
	eventId = await owner.add("event", { categoryId: family, rrule: "daily" });
	[a, b] = [await TestDevice.signedIn(backend, owner), await TestDevice.signedIn(backend, member)];
	return () => Promise.all([a.close(), b.close()]);
});

test("an edit made while its record is being pushed is kept, and sent next", async () => {
	const titlesShown = [];
	await a.edit("event", eventId, { title: "First" });
	a.network = async (_, send) => {
		a.reconnect();
		const reply = await send();
		await a.edit("event", eventId, { title: "Second" });
		a.session.ledger.events.on("changed", () => titlesShown.push(eventOn(a).title));
		return reply;
	};

	await syncInTurn(a, a, b);
	expect([...new Set(titlesShown), eventOn(b).title]).toEqual(["Second", "Second"]);
});

test("a crash between the database write and the queue write loses nothing", async () => {
	a.writesLeft = 1;
	await a.edit("event", eventId, { title: "Survivor" });
	expect(JSON.parse(a.storage.get(`queue.${owner.id}`)).keys).toEqual([]);

	await syncInTurn(await a.restart(), b);
	expect(eventOn(b).title).toBe("Survivor");
});

test("A deletes; B, offline, edits the same item and reconnects: it stays deleted", async () => {
	await a.edit("event", eventId, { deleted: true });
	aMomentLater();
	await b.edit("event", eventId, { title: "Edited offline" });
	await syncInTurn(a, b, a);
	expect([eventOn(a).deleted, eventOn(b).deleted]).toEqual([true, true]);
});

test("A changes the title while B changes the notes: both stay", async () => {
	await a.edit("event", eventId, { ...eventOn(a), title: "From A" });
	await b.edit("event", eventId, { ...eventOn(b), notes: "From B" });
	await syncInTurn(a, b, a);
	for (const device of [a, b]) expect(eventOn(device)).toMatchObject({ title: "From A", notes: "From B" });
});

test("B edits offline and is removed meanwhile: B's other edits sync, and the refused ones can be refiled", async () => {
	await b.edit("event", eventId, { notes: "Typed on the train" });
	const picnic = await b.add("event", { categoryId: family, title: "Picnic" });
	await b.add("subtask", { eventId: picnic, title: "Bake" });
	await b.add("moneyRecord", { categoryId: family });
	const own = await b.add("category");

	await owner.api.removeMember(family, member.id);
	await b.sync();
	expect(await member.find("category", own)).toBeDefined();
	expect(b.records.all("event")).toEqual([]);

	const items = refusedItems((await b.restart()).unsent);
	expect(items.map((item) => item.map(({ kind }) => kind))).toEqual([
		["event"],
		["event", "subtask"],
		["moneyRecord"],
	]);
	for (const item of items)
		await b.commit((records) => refileChanges(records, member.id, item, own), { replacing: item });
	await b.sync();

	expect(b.unsent).toEqual([]);
	const [lecture, refiledPicnic] = await member.all("event");
	expect(lecture).toMatchObject({ categoryId: own, title: "Lecture", notes: "Typed on the train" });
	expect(await member.all("subtask")).toMatchObject([{ eventId: refiledPicnic.id, title: "Bake" }]);
	expect(await member.all("moneyRecord")).toMatchObject([{ categoryId: own, amount: 500 }]);
	expect(await owner.all("event")).toMatchObject([{ notes: "", deleted: false }]);
});

test("a purchase on a goal that was lost meanwhile is refiled with the savings that paid for it", async () => {
	const goalId = await owner.add("goal", { sharedCategoryId: family });
	await member.add("contribution", { goalId });
	await b.sync();
	const purchase = { amount: 1_000, localDate: "2027-01-07", budgetCategoryId: member.budgets.Fun };
	await b.commit((records) => recordPurchase(records, member.id, records.get("goal", goalId), purchase));
	await owner.api.removeMember(family, member.id);
	await b.sync();

	const [item] = refusedItems(b.unsent);
	await b.commit((records) => refileChanges(records, member.id, item, null), { replacing: item });
	await b.sync();
	expect([b.unsent, b.records.all("goal")]).toEqual([[], []]);
	expect(leftoverIn(b.records, "2027-01", { userId: member.id, currency: "JPY" })).toMatchObject({
		expense: 1_000,
		leftover: 0,
	});
});

test("an edit that a proxy finds too large is set aside, and blocks nothing", async () => {
	a.network = ({ data = "" }, send) =>
		JSON.stringify(data).length > 3_000 ? Promise.reject(new ApiFailure("requestTooLarge")) : send();
	for (const length of [10, 4_000, 10]) await a.add("todo", { categoryId: family, note: "x".repeat(length) });
	await a.sync();
	expect(await owner.all("todo")).toHaveLength(2);
	expect(a.unsent).toMatchObject([{ refusal: "tooManyEdits" }]);
});

test("the device's database write fails: the caller hears of it, and nothing changes", async () => {
	a.diskFull = true;
	await expect(a.edit("event", eventId, { title: "Unsaved" })).rejects.toThrow(StorageFailure);
	expect([eventOn(a).title, a.unsent]).toEqual(["Lecture", []]);
});

test("a push whose reply is lost is sent again and counts once", async () => {
	await a.add("contribution", { goalId: await a.add("goal") });
	a.network = (_, send) => send().then(unreachable);
	await expect(a.sync()).rejects.toThrow("unreachable");
	a.reconnect();
	await a.sync();
	expect([(await owner.all("contribution")).length, a.unsent]).toEqual([1, []]);
});

test("news from the server never overwrites an unsent field", async () => {
	await b.edit("event", eventId, { title: "Not sent yet" });
	const { record } = await owner.edit("event", eventId, { title: "From A", notes: "From A" });
	await b.session.ledger.receiveLive([{ kind: "event", id: eventId, record, position: Infinity }]);
	expect(eventOn(b)).toMatchObject({ title: "Not sent yet", notes: "From A" });
});

test("a late socket frame neither moves the cursor nor brings back a dropped record", async () => {
	const { ledger } = b.session;
	const { record } = await owner.edit("event", eventId, { title: "Last seen" });
	const { bookmark } = ledger;
	const frame = { kind: "event", id: eventId, record, position: bookmark.position + 1 };
	await ledger.receiveLive([frame]);
	expect([eventOn(b).title, ledger.bookmark]).toEqual(["Last seen", bookmark]);

	await owner.api.removeMember(family, member.id);
	await b.sync();
	await ledger.receiveLive([frame]);
	expect(eventOn(b)).toBeUndefined();
});

test.each([
	["an hour slow", -HOUR_MS],
	["a year fast", 365 * DAY_MS],
])("with a clock %s, the edit that was really made last wins", async (_, clockError) => {
	a.clockError = clockError;
	await a.sync();
	await a.restart();

	await Promise.all([
		a.edit("event", eventId, { title: "Earlier" }),
		b.edit("event", eventId, { notes: "Earlier" }),
	]);
	aMomentLater();
	await Promise.all([
		b.edit("event", eventId, { title: "Later" }),
		a.edit("event", eventId, { notes: "Later" }),
	]);
	aMomentLater();
	await syncInTurn(b, a);
	expect(eventOn(a)).toMatchObject({ title: "Later", notes: "Later" });
});

test("two offline devices keep each other's skips, and one Restore brings back a date that both skipped", async () => {
	const skip = (device, ...dates) =>
		device.commit((records) => dates.map((date) => skipOccurrence(records, eventId, date)));
	await skip(a, "2027-01-10", "2027-01-11");
	await skip(b, "2027-01-10", "2027-01-12");
	await syncInTurn(a, b, a);
	await a.commit((records) => restoreOccurrence(records, eventId, "2027-01-10"));
	await syncInTurn(a, b);

	const skipped = b.records.all("eventException").filter(({ deleted }) => !deleted);
	expect(skipped.map(({ occurrenceDate }) => occurrenceDate).sort()).toEqual(["2027-01-11", "2027-01-12"]);
});

test("after a 410 the device pulls afresh, drops what is gone and keeps its unsent edits", async () => {
	await owner.api.removeMember(family, member.id);
	b.db.run("update bookmarks set cursor = 'restored.1'");
	await b.restart();
	let categoryId;
	b.network = async (_, send) => {
		categoryId ??= await b.add("category", { name: "Made meanwhile" });
		return send();
	};

	await b.sync();
	expect(b.records.all("category")).toMatchObject([{ id: categoryId, version: 0 }]);
	await b.sync();
	expect(Object.keys(b.snapshot())).toHaveLength((await member.everything()).length);
});

test("a month offline goes up in pushes within the limits, with no group split", async () => {
	const todos = (length, note = "") =>
		Array.from({ length }, () => ({
			kind: "todo",
			id: newId(),
			fields: { ...sampleFields("todo"), categoryId: family, note },
		}));
	await a.commit(todos(LIMITS.editsPerPush + 900), { atomic: false });
	await a.commit(todos(1_500));
	await a.commit(todos(600, "語".repeat(LIMITS.notes)), { atomic: false });
	await expect(a.commit(todos(LIMITS.editsPerPush + 1))).rejects.toThrow("tooManyEdits");

	const groupSizes = [];
	a.network = ({ data }, send) => {
		groupSizes.push(data?.edits.filter(({ group }) => group).length);
		return send();
	};
	await syncInTurn(a, b);
	expect([a.unsent.length, b.records.all("todo").length, groupSizes.filter(Boolean)]).toEqual([
		0,
		8_000,
		[1_500],
	]);
});

import {
	dissolveCategory,
	deleteOccurrences,
	draftOf,
	movedTo,
	occurrencesBetween,
	reviseEvent,
} from "@dayjar/domain";
import { beforeEach, expect, test } from "vitest";
import { registerCouple } from "../support/ApiUser";
import { backendForSuite } from "../support/onEachStore";
import { syncInTurn, TestDevice, unreachable } from "../support/TestDevice";

const backend = backendForSuite("memory");
const VIEW = { from: "2027-01-07", to: "2027-01-12", timeZone: "Asia/Tokyo" };
let owner, family, a: TestDevice, b: TestDevice, eventId;

beforeEach(async () => {
	const couple = await registerCouple(backend);
	({ owner, family } = couple);
	eventId = await owner.add("event", { categoryId: family, rrule: "daily" });
	[a, b] = [await TestDevice.signedIn(backend, owner), await TestDevice.signedIn(backend, couple.member)];
	return () => Promise.all([a.close(), b.close()]);
});

const on = (date) => `2027-01-${String(date).padStart(2, "0")}`;
const remove = (scope, date) => (records) =>
	deleteOccurrences(records, records.get("event", eventId), on(date), scope);

const retime = (scope, date) => (records) => {
	const event = records.get("event", eventId);
	const opened = draftOf(records, event, on(date), VIEW.timeZone);
	const edited = { ...opened, times: movedTo(opened.times, { day: on(date), minutes: 1_000 + date }) };
	return reviseEvent(records, { event, occurrenceDate: on(date), opened, edited }, scope, 0).changes;
};

const datesOn = ({ records }) =>
	records
		.all("event")
		.flatMap((event) => occurrencesBetween(event, records.childrenOf("eventException", event.id), VIEW))
		.map(({ firstDay }) => Number(firstDay.slice(8)))
		.sort((one, other) => one - other);

const ALL = [7, 8, 9, 10, 11, 12];

test.each([
	["a split", "a new hour for all", retime("following", 10), retime("all", 8), ALL, false],
	["a new hour for all", "a split", retime("all", 8), retime("following", 10), ALL, false],
	["a split", "the same split", retime("following", 10), retime("following", 10), ALL, true],
	["a split", "an earlier split", retime("following", 11), retime("following", 9), ALL, true],
	["a split", "a later skip", retime("following", 9), remove("one", 11), ALL, true],
	["a skip", "an earlier split", remove("one", 11), retime("following", 9), [7, 8, 9, 10, 12], true],
	["a split", "a later cut", retime("following", 9), remove("following", 11), ALL, true],
	["a cut", "a new hour for all", remove("following", 10), retime("all", 8), [7, 8, 9], false],
	["deleting all", "a split", remove("all", 7), retime("following", 10), [], true],
])(
	"after %s, %s from an offline device doubles and revives nothing",
	async (_, __, first, second, dates, refused) => {
		await a.commit(first);
		backend.clock.ahead += 1_000;
		await b.commit(second);
		await syncInTurn(a, b, a);

		expect([datesOn(a), datesOn(b)]).toEqual([dates, dates]);
		expect(b.unsent.some(({ refusal }) => refusal === "changedMeanwhile")).toBe(refused);
	},
);

test("a split whose reply is lost is not taken for a conflict with itself", async () => {
	await a.commit(remove("one", 11));
	await a.commit(retime("following", 10));
	a.network = (_, send) => send().then(unreachable);
	await expect(a.sync()).rejects.toThrow("unreachable");
	a.reconnect();
	await a.sync();
	expect([datesOn(a), a.unsent]).toEqual([[7, 8, 9, 10, 12], []]);
});

test("a category whose items were to be kept is not deleted over one that a member added meanwhile", async () => {
	await b.add("todo", { categoryId: family });
	const moveTo = await a.add("category");
	await a.commit((records) => dissolveCategory(records, owner.id, family, moveTo), { atomic: false });
	await syncInTurn(b, a);

	expect(a.records.get("category", family).deleted).toBe(false);
	expect(a.unsent).toMatchObject([{ kind: "category", refusal: "changedMeanwhile" }]);
});

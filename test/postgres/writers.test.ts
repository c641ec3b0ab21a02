import { newId } from "@dayjar/domain";
import { expect, test } from "vitest";
import { registerCouple, registerUser } from "../support/ApiUser";
import { backendForSuite } from "../support/onEachStore";
import { sampleFields } from "../support/samples";
import { TestDevice } from "../support/TestDevice";

const backend = backendForSuite("postgres");
const repeat = async (times, act) => {
	for (let turn = 0; turn < times; turn++) await act(turn);
};

test("with eight concurrent writers, a reader that keeps pulling misses nothing", async () => {
	const reader = await registerUser(backend);
	const common = await reader.add("category");
	const writers = [];
	await repeat(8, async () => {
		const writer = await registerUser(backend);
		const own = await writer.add("category");
		await Promise.all([writer.invite(reader, own), reader.invite(writer, common)]);
		writers.push(() => repeat(50, (turn) => writer.add("todo", { categoryId: turn % 2 ? own : common })));
	});

	const device = await TestDevice.signedIn(backend, reader);
	let writing = true;
	const written = Promise.all(writers.map((write) => write())).finally(() => (writing = false));
	while (writing) await device.sync();
	await written;
	await device.sync();

	expect(device.records.all("todo")).toHaveLength(8 * 50);
});

test("someone who joins and leaves while others write ends with exactly what they may see", async () => {
	const { owner, member, family } = await registerCouple(backend);
	const guest = await registerUser(backend);
	await Promise.all([
		...[owner, member].map((writer) => repeat(40, () => writer.add("todo", { categoryId: family }))),
		repeat(7, (turn) => (turn % 2 ? guest.api.removeMember(family, guest.id) : owner.invite(guest, family))),
	]);
	expect(await guest.all("todo")).toHaveLength(80);

	await Promise.all([
		repeat(20, () => member.add("todo", { categoryId: family })),
		owner.api.removeMember(family, guest.id),
	]);
	expect(await guest.all("todo")).toEqual([]);
});

test("withdrawals that race cannot overdraw a goal", async () => {
	const user = await registerUser(backend);
	const goalId = await user.add("goal");
	await user.add("contribution", { goalId, amount: 1_000 });
	const withdraw = () =>
		user.edit("contribution", newId(), { ...sampleFields("contribution"), goalId, amount: -400 });
	const results = await Promise.all(Array.from({ length: 8 }, withdraw));
	expect(results.filter(({ status }) => status === "ok")).toHaveLength(2);
});

test("strangers who race to create one id do not overwrite each other", async () => {
	const strangers = await Promise.all([1, 2, 3, 4].map(() => registerUser(backend)));
	await repeat(10, async () => {
		const id = newId();
		const results = await Promise.all(strangers.map((user) => user.edit("goal", id, sampleFields("goal"))));
		expect(results.filter(({ status }) => status === "ok")).toHaveLength(1);
	});
});

import {
	DAY_MS,
	EditRefused,
	HOUR_MS,
	MINUTE_MS,
	refilableEdit,
	refileChanges,
	refusedItems,
} from "@dayjar/domain";
import { ApiFailure } from "../../src/services/api/ApiFailure";
import { diceFrom } from "../support/dice";
import { syncInTurn, unreachable } from "../support/TestDevice";
import { randomEdit } from "./randomEdit";
import { createWorld } from "./World";

const STEPS = 120;
const DEVICES_PER_USER = [2, 2, 1];

/** Three users on five devices edit, share and sync while everything that can fail does. Throws on any fault. */
export async function simulate(seed: number, store) {
	const dice = diceFrom(seed);
	const world = await createWorld(store);
	const actors = [];
	for (const count of DEVICES_PER_USER) {
		const userId = await world.addUser();
		for (let each = 0; each < count; each++)
			actors.push({ userId, device: await world.addDevice(userId), committed: [], undo: [] });
	}
	const devices = actors.map(({ device }) => device);
	/** Requests and socket frames that are still on their way, to arrive in any order. */
	const inFlight = [];

	async function invite({ device }, categoryId, guest = dice.pick(devices)) {
		await guest.session.api.join((await device.session.api.createInvite(categoryId)).code);
	}

	async function commit(actor, plan, options?) {
		const before = new Set(actor.device.unsent);
		actor.undo = await actor.device.commit(plan, options);
		actor.committed.push(...actor.device.unsent.filter((edit) => !before.has(edit)));
	}

	async function refile(actor) {
		const { device, userId } = actor;
		const refused = refusedItems(device.unsent.filter(({ refusal }) => refusal));
		const item = refused.find((each) => refilableEdit(each, userId));
		if (!item) return;
		const categoryId = dice.pick(device.records.all("category"))?.id ?? null;
		await commit(actor, (records) => refileChanges(records, userId, item, categoryId), { replacing: item });
		actor.committed = actor.committed.filter(
			(edit) => !item.some(({ key, id }) => key === edit.key && id === edit.id),
		);
	}

	const weighted = (weight, act) => Array(weight).fill(act);
	const actions = [
		weighted(24, (actor) =>
			commit(actor, (records) => randomEdit(records, actor.userId, dice, actor.device.session.now())),
		),
		weighted(2, (actor) => commit(actor, actor.undo)),
		weighted(2, refile),
		weighted(12, ({ device }) => device.sync()),
		weighted(2, (actor) => invite(actor, dice.pick(actor.device.records.all("category"))?.id)),
		weighted(1, ({ device }) => {
			const { categoryId, userId } = dice.pick(device.records.all("membership")) ?? {};
			return device.session.api.removeMember(categoryId, userId);
		}),
		weighted(3, async ({ device, userId }) => {
			const frames = await world.framesAfter(userId, device.session.ledger.bookmark.position);
			inFlight.push(() => device.session.ledger.receiveLive(frames));
		}),
		weighted(5, () => inFlight.splice(dice.int(inFlight.length), 1)[0]?.()),
		weighted(2, ({ device }) => (device.writesLeft = dice.int(6))),
		weighted(1, ({ device }) => device.restart()),
		weighted(2, ({ device }) => (device.clockError = dice.pick([0, -HOUR_MS, 365 * DAY_MS]))),
	].flat();

	const faults = (actor) => [
		...weighted(14, (send) => send()),
		unreachable,
		(send) => send().then(unreachable),
		(send) => send().then(send),
		(send) => {
			inFlight.push(send);
			return unreachable();
		},
		(send) => send().finally(() => actions[0](actor).catch(tolerate)),
	];

	const crashed = () => devices.filter(({ writesLeft }) => writesLeft < 0);
	function tolerate(error) {
		if (!(error instanceof ApiFailure || error instanceof EditRefused || crashed().length > 0)) throw error;
	}

	try {
		const [first, , partner] = devices;
		const categoryId = await first.add("category");
		await first.add("event", { categoryId, rrule: "daily" });
		await first.add("goal", { sharedCategoryId: categoryId });
		await first.sync();
		await invite(actors[0], categoryId, partner);
		await syncInTurn(...devices);

		for (const actor of actors) actor.device.network = (_, send) => dice.pick(faults(actor))(send);
		for (let step = 0; step < STEPS; step++) {
			world.clock.time += dice.pick([0, 1, 700, 5_000, 2 * MINUTE_MS]);
			await Promise.resolve(dice.pick(actions)(dice.pick(actors))).catch(tolerate);
			for (const device of crashed()) await device.restart();
		}

		for (const device of devices) {
			device.reconnect();
			device.writesLeft = Infinity;
		}
		for (const arrive of inFlight) await arrive().catch(tolerate);
		await syncInTurn(...devices, ...devices);

		if (world.objections.length > 0) throw world.objections[0];
		for (const { device, userId, committed } of actors) {
			await world.witness.checkDevice(device, userId, committed);
			await world.witness.checkDevice(await device.restart(), userId, committed);
		}
		await world.witness.checkNothingLost();
		await world.witness.checkContributions();
		return { accepted: world.witness.acceptedCount, refused: devices.flatMap(({ unsent }) => unsent).length };
	} catch (cause) {
		throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
	} finally {
		for (const device of devices) await device.close();
		await world.close();
	}
}

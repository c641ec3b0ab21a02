import {
	allocate,
	deleteGoal,
	EditRefused,
	isLive,
	leftoverIn,
	recordPurchase,
	savedIn,
	standingEntries,
	sumBy,
	takeBack,
	takeOut,
	undoContribution,
} from "@dayjar/domain";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { registerUser } from "../support/ApiUser";
import { backendForSuite } from "../support/onEachStore";
import { syncInTurn, TestDevice } from "../support/TestDevice";

const backend = backendForSuite("memory");
const MONTHS = ["2027-01", "2027-02"];
const INCOME = 3_000;

const MOVES = {
	allocate: ({ records, purse, month, day, goal, other, amount }) =>
		allocate(records, purse, month, { [goal.id]: amount, [other.id]: 77 }, day),
	move: ({ transfer, other }) => takeOut(transfer, { to: "goal", goalId: other.id }),
	takeOut: ({ transfer }) => takeOut(transfer, { to: "leftover" }),
	takeBack: ({ records, purse, month, day }) => takeBack(records, purse, month, day),
	undo: ({ records, pick }) => {
		const entry = pick(standingEntries(records.all("contribution")));
		return entry ? undoContribution(records, entry) : [];
	},
	buy: ({ records, purse, goal, amount, day }) =>
		recordPurchase(records, purse.userId, goal, {
			amount,
			localDate: day,
			budgetCategoryId: records.all("budgetCategory")[0].id,
		}),
	delete: ({ records, purse, goal, other, day }) =>
		deleteGoal(
			records,
			purse.userId,
			goal,
			day,
			goal === other ? { to: "leftover" } : { to: "goal", goalId: other.id },
		),
};

const anyStep = fc.record({
	device: fc.nat(1),
	action: fc.constantFrom("sync", "sync", "allocate", "undo", ...Object.keys(MOVES)),
	month: fc.constantFrom(...MONTHS),
	amount: fc.integer({ min: 1, max: 1_500 }),
	choice: fc.nat(),
});

async function act(device, purse, { action, month, amount, choice }) {
	if (action === "sync") return device.sync();
	const { records } = device;
	const pick = (items, shift = 0) => items[(choice + shift) % items.length];
	const goals = records.all("goal").filter(isLive);
	if (goals.length === 0) return undefined;

	const [goal, other, day] = [pick(goals), pick(goals, 1), `${month}-15`];
	const transfer = { goalId: goal.id, amount: Math.ceil(amount / 3), currency: "JPY", localDate: day };
	try {
		return await device.commit(
			MOVES[action]({ records, purse, month, day, goal, other, amount, transfer, pick }),
		);
	} catch (error) {
		if (!(error instanceof EditRefused)) throw error;
	}
}

/** Each unit earned is left over, saved or spent, and no goal holds less than nothing. */
function expectEveryUnit({ records }, purse) {
	const leftover = sumBy(MONTHS, (month) => leftoverIn(records, month, purse).leftover);
	const balances = records.all("goal").map(({ id }) => savedIn(records.childrenOf("contribution", id)));
	const spent = sumBy(records.all("moneyRecord").filter(isLive), ({ type, amount }) =>
		type === "expense" ? amount : 0,
	);
	expect(leftover + sumBy(balances, Number) + spent).toBe(MONTHS.length * INCOME);
	expect(Math.min(...balances)).toBeGreaterThanOrEqual(0);
}

test("no sequence of allocating, undoing, moving, buying and deleting on two devices makes or loses a unit", async () => {
	await fc.assert(
		fc.asyncProperty(fc.array(anyStep, { minLength: 20, maxLength: 60 }), async (steps) => {
			const user = await registerUser(backend);
			const purse = { userId: user.id, currency: "JPY" };
			for (const month of MONTHS)
				await user.add("moneyRecord", { type: "income", amount: INCOME, localDate: `${month}-01` });
			for (const name of ["Laptop", "Trip", "Bike", "Sofa", "Piano"]) await user.add("goal", { name });
			const [a, b] = [await TestDevice.signedIn(backend, user), await TestDevice.signedIn(backend, user)];

			for (const step of steps) {
				await act([a, b][step.device], purse, step);
				expectEveryUnit([a, b][step.device], purse);
			}
			await syncInTurn(a, b, a);
			expectEveryUnit(a, purse);
			expect(b.snapshot()).toEqual(a.snapshot());
			await Promise.all([a.close(), b.close()]);
		}),
		{ numRuns: 40 },
	);
});

import { compareCodes, sumBy } from "../collections";
import type { GoalProgress } from "./progress";

/** Amounts by goal id. */
export type Shares = Record<string, number>;

type Claim = Pick<GoalProgress, "remaining" | "pace"> & {
	goal: Pick<GoalProgress["goal"], "id" | "deadline">;
};

/** Goals come in order of priority. No split overfills a goal, and what fits nowhere stays unallocated. */
type Split = (amount: number, goals: readonly Claim[]) => Shares;

function inTurn(amount: number, goals: readonly Claim[], wants: (claim: Claim) => number): Shares {
	const shares: Shares = {};
	let left = amount;
	for (const claim of goals) {
		const share = Math.min(left, wants(claim));
		shares[claim.goal.id] = share;
		left -= share;
	}
	return shares;
}

/** Goals that need less than an equal share are filled, and the rest share what is left. Odd units go first. */
const evenly: Split = (amount, goals) => {
	const equal = Math.floor(amount / goals.length);
	const small = goals.filter(({ remaining }) => remaining <= equal);
	if (small.length === 0) {
		return Object.fromEntries(
			goals.map(({ goal }, place) => [goal.id, equal + Number(place < amount % goals.length)]),
		);
	}

	const filled = inTurn(amount, small, ({ remaining }) => remaining);
	const large = goals.filter(({ remaining }) => remaining > equal);
	return { ...filled, ...evenly(amount - totalOf(filled), large) };
};

const byPriority: Split = (amount, goals) => inTurn(amount, goals, ({ remaining }) => remaining);

const byDeadline: Split = (amount, goals) => {
	const soonestFirst = [...goals].sort((a, b) => compareCodes(a.goal.deadline ?? "", b.goal.deadline ?? ""));
	return inTurn(amount, soonestFirst, ({ pace }) => pace?.dueNow ?? 0);
};

export const SPLITS = { evenly, byPriority, byDeadline };

export const totalOf = (shares: Shares): number => sumBy(Object.values(shares), (share) => share);

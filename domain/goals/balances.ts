import { sumBy } from "../collections";
import type { Change } from "../edits/changes";
import { reversalId } from "../ids";
import type { Contribution, Goal } from "../records/types";

export const savedIn = (contributions: readonly Contribution[]): number =>
	sumBy(contributions, ({ amount }) => amount);

export const balanceOf = (userId: string, contributions: readonly Contribution[]): number =>
	savedIn(contributions.filter((contribution) => contribution.userId === userId));

export const holdsOthersMoney = (userId: string, contributions: readonly Contribution[]): boolean =>
	savedIn(contributions) > balanceOf(userId, contributions);

export function goalStatus(
	{ status, target }: Pick<Goal, "status" | "target">,
	saved: number,
): Goal["status"] {
	if (status === "archived") return status;
	return saved >= target ? "reached" : "active";
}

/** The opposite entry. Everything in it follows from the original, so two undos count once. */
export function reversalOf(original: Contribution): Change<"contribution"> {
	const { id, goalId, amount, currency, localDate, fromLeftoverMonth, purpose, batchId } = original;
	return {
		kind: "contribution",
		id: reversalId(id),
		fields: {
			goalId,
			amount: -amount,
			currency,
			localDate,
			fromLeftoverMonth,
			purpose,
			batchId: batchId && reversalId(batchId),
			reverses: id,
		},
		premise: { that: "stands", kind: "contribution", id },
	};
}

import type { Contribution } from "@dayjar/domain";
import type { Words } from ".";

/** Where a contribution's money came from, or went. */
export function describeSource(
	{ amount, purpose, fromLeftoverMonth }: Contribution,
	{ t, dates }: Words,
): string {
	const direction = amount > 0 ? "in" : "out";
	if (purpose === "purchase") return t("goals.source.purchase");
	if (purpose === "move") return t(`goals.source.move.${direction}`);
	return fromLeftoverMonth
		? t(`goals.source.leftover.${direction}`, { month: dates.month(fromLeftoverMonth) })
		: t(`goals.source.plain.${direction}`);
}

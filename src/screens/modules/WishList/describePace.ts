import type { GoalProgress } from "@dayjar/domain";
import type { BadgeProps } from "../../../components/Badge";
import type { Words } from "../../../i18n";

const STANDINGS = {
	onTrack: { hue: "green", icon: "checkmark-circle" },
	behind: { hue: "amber", icon: "time" },
	overdue: { hue: "red", icon: "alert-circle" },
} satisfies Record<string, Omit<BadgeProps, "text">>;

/** A goal's outlook, as a badge and a line of text. */
export function describePace(
	progress: GoalProgress,
	{ t, dates, money }: Words,
): { badge?: BadgeProps; text: string } {
	const { goal, status, saved, remaining, pace, likelyMonth } = progress;
	const amount = (value: number): { amount: string } => ({ amount: money.full(value, goal.currency) });

	if (status === "archived") {
		return {
			text: goal.boughtOn
				? t("goals.boughtOn", { date: dates.day(goal.boughtOn, "short") })
				: t("goals.status.archived"),
		};
	}
	if (status === "reached") {
		const text =
			saved > goal.target ? t("goals.pastTarget", amount(saved - goal.target)) : t("goals.readyToBuy");
		return { badge: { text: t("goals.status.reached"), hue: "green", icon: "trophy" }, text };
	}
	if (!pace || !goal.deadline) {
		return {
			text: likelyMonth
				? t("goals.likely", { month: dates.monthAndYear(likelyMonth) })
				: t("goals.toGo", amount(remaining)),
		};
	}

	const { standing, perMonth, dueNow } = pace;
	const date = dates.day(goal.deadline, "short");
	return {
		badge: {
			...STANDINGS[standing],
			text: t(dueNow === 0 ? "goals.monthDone" : `goals.standing.${standing}`),
		},
		text: t(standing === "overdue" ? "goals.wasDue" : "goals.perMonthBy", { ...amount(perMonth), date }),
	};
}

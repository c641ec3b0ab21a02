import { monthOf, type Destination } from "@dayjar/domain";
import type { Choice } from "../../../hooks/useQuestion";
import { useWords } from "../../../i18n";
import { useAppState } from "../../../store/hooks";
import { selectCurrency, selectToday } from "../../../store/selectors";
import { selectOpenGoals } from "./selectors";

/** Where money in a goal can go without changing its currency. */
export function useDestinations(): (goalId: string, currency: string) => Choice<Destination>[] {
	const { t, dates } = useWords();
	const month = dates.month(monthOf(useAppState(selectToday)));
	const ownCurrency = useAppState(selectCurrency);
	const goals = useAppState(selectOpenGoals);

	return (goalId, currency) => {
		const leftover: Choice<Destination> = {
			value: { to: "leftover" },
			label: t("goals.leftoverOf", { month }),
			detail: t("goals.intoLeftover"),
		};
		return [
			...(currency === ownCurrency ? [leftover] : []),
			{
				value: { to: "outside" },
				label: t("goals.source.plain.out"),
				detail: t("goals.leavesLeftoverAlone"),
			},
			...goals
				.filter(({ goal }) => goal.id !== goalId && goal.currency === currency)
				.map(({ goal }): Choice<Destination> => ({
					value: { to: "goal", goalId: goal.id },
					label: `${goal.icon} ${goal.name}`,
				})),
		];
	};
}

import { savingsCurve, type Contribution, type GoalProgress } from "@dayjar/domain";
import type { ReactElement } from "react";
import TrendChart from "../../../../components/TrendChart";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectToday } from "../../../../store/selectors";

interface Props {
	progress: GoalProgress;
	contributions: readonly Contribution[];
}

const MOST_POINTS = 49;

export default function SavingsChart({ progress, contributions }: Props): ReactElement {
	const { t } = useWords();
	const points = savingsCurve(progress, contributions, useAppState(selectToday), MOST_POINTS);
	const needed = points.flatMap((point) => point.needed ?? []);
	return (
		<TrendChart
			title={t("goals.savings")}
			currency={progress.goal.currency}
			days={points.map(({ day }) => day)}
			amounts={points.flatMap(({ saved }) => saved ?? [])}
			guide={needed.length > 0 ? { name: t("goals.paceNeeded"), amounts: needed } : undefined}
		/>
	);
}

import { shiftMonth, type Month } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Button from "../../../../components/Button";
import Card from "../../../../components/Card";
import FigureRow, { type Figure } from "../../../../components/FigureRow";
import Label from "../../../../components/Label";
import LeftOutNote from "../../../../components/LeftOutNote";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectLeftover } from "../../../../store/selectors";

export default function MonthTotals({ month }: { month: Month }): ReactElement {
	const navigation = useNavigation();
	const { t, dates, money } = useWords();
	const current = useAppState((state) => selectLeftover(state, month));
	const previous = useAppState((state) => selectLeftover(state, shiftMonth(month, -1)));

	function figure(total: "income" | "expense" | "leftover"): Pick<Figure, "text" | "remark"> {
		const change = current[total] - previous[total];
		const arrow = change > 0 ? "↑" : "↓";
		return {
			text: money.full(current[total]),
			remark: change === 0 ? t("money.unchanged") : `${arrow} ${money.full(Math.abs(change))}`,
		};
	}

	const notes = [
		t("money.comparedWith", { month: dates.month(previous.month) }),
		current.allocated > 0 && t("money.wentToGoals", { amount: money.full(current.allocated) }),
		current.fromGoals > 0 && t("money.cameFromGoals", { amount: money.full(current.fromGoals) }),
	];

	return (
		<Card>
			<FigureRow
				figures={[
					{ name: t("money.income"), tone: "green", ...figure("income") },
					{ name: t("money.expenses"), tone: "red", ...figure("expense") },
					{ name: t("money.leftover"), ...figure("leftover") },
				]}
			/>
			<Label size="caption" tone="muted">
				{notes.filter(Boolean).join(" ")}
			</Label>
			<LeftOutNote month={month} />
			<Button
				look="soft"
				icon="sparkles"
				label={t("goals.allocate")}
				onPress={() => navigation.navigate("Allocate", { month })}
			/>
		</Card>
	);
}

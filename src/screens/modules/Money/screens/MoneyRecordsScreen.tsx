import { byCurrency, defaultDayIn } from "@dayjar/domain";
import type { ReactElement } from "react";
import Card from "../../../../components/Card";
import FigureRow from "../../../../components/FigureRow";
import DetailFrame from "../../../../components/frames/DetailFrame";
import IconButton from "../../../../components/IconButton";
import TotalsRow from "../../../../components/TotalsRow";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectBudgetsById, selectToday } from "../../../../store/selectors";
import type { ScreenProps } from "../../../../types/routes";
import RecordList from "../components/RecordList";
import { selectOwnRecords } from "../selectors";

export default function MoneyRecordsScreen({ navigation, route }: ScreenProps<"MoneyRecords">): ReactElement {
	const { month, budgetId } = route.params;
	const { t, money } = useWords();
	const budget = useAppState(selectBudgetsById).get(budgetId ?? null);
	const day = defaultDayIn(month, useAppState(selectToday));
	const own = useAppState((state) => selectOwnRecords(state, month));
	const records = budget ? own.filter(({ budgetCategoryId }) => budgetCategoryId === budget.id) : own;

	return (
		<DetailFrame
			title={budget ? `${budget.icon} ${budget.name}` : t("money.records")}
			action={
				<IconButton
					filled
					icon="add"
					size={28}
					label={t("money.newRecord")}
					onPress={() => navigation.navigate("MoneyEntry", { budgetId, day })}
				/>
			}
		>
			<RecordList
				month={month}
				onMonthChange={(chosen) => navigation.setParams({ month: chosen })}
				records={records}
			>
				{byCurrency(records).map((totals) => (
					<Card key={totals.currency}>
						{budget ? (
							<FigureRow
								figures={[{ name: t("money.expenses"), text: money.full(totals.expense, totals.currency) }]}
							/>
						) : (
							<TotalsRow {...totals} />
						)}
					</Card>
				))}
			</RecordList>
		</DetailFrame>
	);
}

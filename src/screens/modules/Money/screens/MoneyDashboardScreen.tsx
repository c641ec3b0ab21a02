import { defaultDayIn, monthOf, type Month } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import Button from "../../../../components/Button";
import Card from "../../../../components/Card";
import Chip from "../../../../components/Chip";
import EmptyState from "../../../../components/EmptyState";
import ScrollBody from "../../../../components/frames/ScrollBody";
import TabFrame from "../../../../components/frames/TabFrame";
import MonthStepper from "../../../../components/MonthStepper";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectCurrency, selectMonthSummary, selectToday } from "../../../../store/selectors";
import BalanceChart from "../components/BalanceChart";
import Budgets from "../components/Budgets";
import Households from "../components/Households";
import MonthTotals from "../components/MonthTotals";
import RecentRecords from "../components/RecentRecords";

export default function MoneyDashboardScreen(): ReactElement {
	const navigation = useNavigation();
	const { t, dates } = useWords();
	const today = useAppState(selectToday);
	const currency = useAppState(selectCurrency);
	const thisMonth = monthOf(today);
	const [month = thisMonth, setMonth] = useState<Month>();
	const { byDay, leftOut } = useAppState((state) => selectMonthSummary(state, month));
	const addToMonth = (): void => navigation.navigate("MoneyEntry", { day: defaultDayIn(month, today) });

	function addToday(): void {
		setMonth(undefined);
		navigation.navigate("MoneyEntry", {});
	}

	return (
		<TabFrame
			title={t("tabs.Money")}
			action={
				month !== thisMonth && <Chip label={t("money.thisMonth")} onPress={() => setMonth(undefined)} />
			}
			add={{ label: t("money.newRecord"), onPress: addToday }}
		>
			<ScrollBody>
				<Card flush>
					<MonthStepper month={month} onChange={setMonth} />
				</Card>
				<MonthTotals month={month} />
				{byDay.size > 0 ? (
					<BalanceChart month={month} />
				) : (
					<Card flush>
						<EmptyState
							icon="trending-up"
							text={t(leftOut.size > 0 ? "money.noRecordsInCurrency" : "money.noRecords", {
								month: dates.month(month),
								currency,
							})}
						>
							<Button label={t("money.addRecord")} onPress={addToMonth} />
						</EmptyState>
					</Card>
				)}
				<Households month={month} />
				<Budgets month={month} />
				<RecentRecords month={month} />
			</ScrollBody>
		</TabFrame>
	);
}

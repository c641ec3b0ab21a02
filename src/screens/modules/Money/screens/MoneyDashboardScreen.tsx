import { monthOf, type Month } from "@dayjar/domain";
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
import { selectMonthSummary, selectToday } from "../../../../store/selectors";
import BalanceChart from "../components/BalanceChart";
import Budgets from "../components/Budgets";
import Households from "../components/Households";
import MonthTotals from "../components/MonthTotals";
import RecentRecords from "../components/RecentRecords";

export default function MoneyDashboardScreen(): ReactElement {
	const navigation = useNavigation();
	const { t, dates } = useWords();
	const thisMonth = monthOf(useAppState(selectToday));
	const [month = thisMonth, setMonth] = useState<Month>();
	const hasRecords = useAppState((state) => selectMonthSummary(state, month).byDay.size > 0);

	return (
		<TabFrame
			title={t("tabs.Money")}
			action={
				month !== thisMonth && <Chip label={t("money.thisMonth")} onPress={() => setMonth(undefined)} />
			}
			add={{ label: t("money.newRecord"), onPress: () => navigation.navigate("MoneyEntry", {}) }}
		>
			<ScrollBody>
				<Card flush>
					<MonthStepper month={month} onChange={setMonth} />
				</Card>
				<MonthTotals month={month} />
				{hasRecords ? (
					<BalanceChart month={month} />
				) : (
					<Card flush>
						<EmptyState icon="trending-up" text={t("money.noRecords", { month: dates.month(month) })}>
							<Button
								label={t("money.addRecord")}
								onPress={() =>
									navigation.navigate("MoneyEntry", { day: month === thisMonth ? undefined : `${month}-01` })
								}
							/>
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

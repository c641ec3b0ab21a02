import { daysIn, monthRange, runningBalance, type Month } from "@dayjar/domain";
import type { ReactElement } from "react";
import TrendChart from "../../../../components/TrendChart";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectCurrency, selectMonthSummary, selectToday } from "../../../../store/selectors";

export default function BalanceChart({ month }: { month: Month }): ReactElement {
	const { t } = useWords();
	const today = useAppState(selectToday);
	const currency = useAppState(selectCurrency);
	const summary = useAppState((state) => selectMonthSummary(state, month));
	const amounts = runningBalance(month, summary, today).map(({ balance }) => balance);
	return (
		<TrendChart
			title={t("money.balance")}
			currency={currency}
			days={daysIn(monthRange(month))}
			amounts={amounts}
		/>
	);
}

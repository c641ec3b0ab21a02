import type { Totals } from "@dayjar/domain";
import type { ReactElement } from "react";
import { useWords } from "../i18n";
import FigureRow from "./FigureRow";

export default function TotalsRow({
	income,
	expense,
	net,
	currency,
}: Totals & { currency: string }): ReactElement {
	const { t, money } = useWords();
	return (
		<FigureRow
			figures={[
				{ name: t("money.income"), text: money.full(income, currency), tone: "green" },
				{ name: t("money.expenses"), text: money.full(expense, currency), tone: "red" },
				{ name: t("money.net"), text: money.signed(net, currency) },
			]}
		/>
	);
}

import { percentOf, type CurrencyTotals } from "@dayjar/domain";
import type { ReactElement } from "react";
import { View } from "react-native";
import Card from "../../../../components/Card";
import Divider from "../../../../components/Divider";
import Label from "../../../../components/Label";
import ProgressBar from "../../../../components/ProgressBar";
import TotalsRow from "../../../../components/TotalsRow";
import { useMemberName } from "../../../../hooks/useMemberName";
import { useWords } from "../../../../i18n";
import { layout } from "../../../../theme";

export default function WhoPaid({ purses, ...totals }: CurrencyTotals): ReactElement {
	const { t, money } = useWords();
	const nameOf = useMemberName();
	const payers = purses.filter(({ expense }) => expense > 0).sort((a, b) => b.expense - a.expense);
	return (
		<Card>
			<TotalsRow {...totals} />
			{payers.length > 0 && <Divider />}
			{payers.map(({ userId, currency, expense }) => {
				const percent = percentOf(expense, totals.expense);
				return (
					<View key={userId} style={layout.tight}>
						<View style={[layout.spread, layout.wrap]}>
							<Label strong style={layout.shrink}>
								{nameOf(userId)}
							</Label>
							<Label size="label">{t("money.paid", { amount: money.full(expense, currency) })}</Label>
						</View>
						<ProgressBar label={nameOf(userId)} percent={percent} height={8} />
					</View>
				);
			})}
		</Card>
	);
}

import { sumBy, type Month } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import Button from "../../../../components/Button";
import RowGroup from "../../../../components/RowGroup";
import Section from "../../../../components/Section";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectBudgetLines } from "../selectors";
import BudgetRow from "./BudgetRow";

export default function Budgets({ month }: { month: Month }): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	const lines = useAppState((state) => selectBudgetLines(state, month));
	const monthTotal = sumBy(lines, ({ spent }) => spent);
	// One slider is out at a time, so that scrolling past cannot change a budget. The first shows that they exist.
	const [adjustedId = lines[0]?.budget.id, setAdjustedId] = useState<string | null>();

	const manage = (
		<Button look="link" label={t("money.manage")} onPress={() => navigation.navigate("SpendingCategories")} />
	);
	return (
		<Section title={t("money.budgets")} action={manage}>
			<RowGroup>
				{lines.map((line) => (
					<BudgetRow
						key={line.budget.id}
						{...line}
						month={month}
						monthTotal={monthTotal}
						adjusting={line.budget.id === adjustedId}
						onAdjust={setAdjustedId}
					/>
				))}
			</RowGroup>
		</Section>
	);
}

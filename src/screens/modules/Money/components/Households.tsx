import { byCurrency, type Month } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Dot from "../../../../components/Dot";
import Row from "../../../../components/Row";
import RowGroup from "../../../../components/RowGroup";
import Section from "../../../../components/Section";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectHouseholds } from "../selectors";

export default function Households({ month }: { month: Month }): ReactElement | null {
	const navigation = useNavigation();
	const { t, money } = useWords();
	const households = useAppState((state) => selectHouseholds(state, month));
	if (households.length === 0) return null;

	return (
		<Section title={t("money.household")}>
			<RowGroup>
				{households.map(({ category, records }) => {
					const amounts = byCurrency(records).map(({ expense, currency }) => money.full(expense, currency));
					return (
						<Row
							key={category.id}
							leading={<Dot color={category.color} size={16} />}
							title={category.name}
							detail={t("money.spentTogether", { amount: amounts.join(t("common.listSeparator")) })}
							leadsOn
							onPress={() => navigation.navigate("Household", { month, categoryId: category.id })}
						/>
					);
				})}
			</RowGroup>
		</Section>
	);
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import EmojiTile from "../../../../components/EmojiTile";
import Field from "../../../../components/forms/Field";
import Row from "../../../../components/Row";
import RowGroup from "../../../../components/RowGroup";
import Section from "../../../../components/Section";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectStrandedBalances } from "../selectors";

export default function StrandedBalances(): ReactElement | null {
	const navigation = useNavigation();
	const { t, money } = useWords();
	const balances = useAppState(selectStrandedBalances);
	if (balances.length === 0) return null;

	return (
		<Section title={t("goals.formerGoals")}>
			<Field hint={t("goals.formerGoalsHint")}>
				<RowGroup>
					{balances.map(({ goalId, name, icon, amount, currency }) => (
						<Row
							key={goalId}
							leading={<EmojiTile emoji={icon ?? "🎯"} />}
							title={name ?? t("goals.formerGoal")}
							detail={t("goals.stillYours", { amount: money.full(amount, currency) })}
							value={t("goals.takeOut")}
							leadsOn
							onPress={() => navigation.navigate("TakeOut", { goalId })}
						/>
					))}
				</RowGroup>
			</Field>
		</Section>
	);
}

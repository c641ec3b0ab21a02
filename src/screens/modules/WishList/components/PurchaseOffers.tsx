import { owesPurchaseRecord, type Goal } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Button from "../../../../components/Button";
import Callout from "../../../../components/Callout";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectUserId } from "../../../../store/selectors";
import { shelf } from "../../../../store/shelves";

/** For each bought goal that still holds the user's savings, the offer to record their part of the price. */
export default function PurchaseOffers({ goals }: { goals: readonly Goal[] }): ReactElement[] {
	const navigation = useNavigation();
	const { t } = useWords();
	const userId = useAppState(selectUserId);
	const contributions = useAppState(({ records }) => records.contribution);

	return goals
		.filter((goal) => owesPurchaseRecord(goal, shelf(contributions, goal.id), userId))
		.map(({ id, name }) => (
			<Callout key={id} icon="bag-check" text={t("goals.wasBought", { name })}>
				<Button
					label={t("goals.recordMyPart")}
					onPress={() => navigation.navigate("Purchase", { goalId: id })}
				/>
			</Callout>
		));
}

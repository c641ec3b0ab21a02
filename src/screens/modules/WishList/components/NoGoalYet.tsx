import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Button from "../../../../components/Button";
import EmptyState from "../../../../components/EmptyState";
import { useWords } from "../../../../i18n";

export default function NoGoalYet(): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	return (
		<EmptyState icon="gift" text={t("goals.none")}>
			<Button label={t("goals.createFirst")} onPress={() => navigation.navigate("GoalEditor", {})} />
		</EmptyState>
	);
}

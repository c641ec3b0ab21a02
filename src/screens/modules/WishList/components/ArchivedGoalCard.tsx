import type { GoalProgress } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Card from "../../../../components/Card";
import EmojiTile from "../../../../components/EmojiTile";
import Row from "../../../../components/Row";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectUserId } from "../../../../store/selectors";
import { describePace } from "../describePace";

export default function ArchivedGoalCard({ progress }: { progress: GoalProgress }): ReactElement {
	const { goal, parts } = progress;
	const navigation = useNavigation();
	const words = useWords();
	const ownId = useAppState(selectUserId);
	const own = parts.find(({ userId }) => userId === ownId);
	const details = [
		describePace(progress, words).text,
		own && words.t("goals.stillYours", { amount: words.money.full(own.amount, goal.currency) }),
	];

	return (
		<Card flush>
			<Row
				leading={<EmojiTile emoji={goal.icon} />}
				title={goal.name}
				detail={details.filter(Boolean).join(" · ")}
				leadsOn
				onPress={() => navigation.navigate("GoalDetail", { goalId: goal.id })}
			/>
		</Card>
	);
}

import { percentOf, savedIn, type Contribution } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import EmojiTile from "../../../../components/EmojiTile";
import Label from "../../../../components/Label";
import ProgressBar from "../../../../components/ProgressBar";
import Row from "../../../../components/Row";
import { useMemberName } from "../../../../hooks/useMemberName";
import { useWords } from "../../../../i18n";
import { describeSource } from "../../../../i18n/describeSource";
import { useAppState } from "../../../../store/hooks";
import { selectGoalsById } from "../../../../store/selectors";
import { shelf } from "../../../../store/shelves";
import { SPACE, usePalette } from "../../../../theme";

export default function ContributionRow({ contribution }: { contribution: Contribution }): ReactElement {
	const { goalId, goalName, goalIcon, userId, amount, currency } = contribution;
	const navigation = useNavigation();
	const words = useWords();
	const { amber } = usePalette();
	const nameOf = useMemberName();
	const goal = useAppState(selectGoalsById).get(goalId);
	const saved = useAppState(({ records }) => savedIn(shelf(records.contribution, goalId)));
	const name = goal?.name ?? goalName ?? words.t("goals.formerGoal");
	const percent = goal && !goal.deleted ? percentOf(saved, goal.target) : undefined;

	return (
		<>
			<Row
				leading={<EmojiTile emoji={goal?.icon ?? goalIcon ?? "🎯"} hue="amber" />}
				title={name}
				detail={[goal?.sharedCategoryId && nameOf(userId), describeSource(contribution, words)]
					.filter(Boolean)
					.join(" · ")}
				trailing={
					<Label tone="amber" strong>
						{words.money.signed(amount, currency)}
					</Label>
				}
				onPress={percent === undefined ? undefined : () => navigation.navigate("GoalDetail", { goalId })}
			/>
			{percent !== undefined && (
				<View style={styles.bar}>
					<ProgressBar
						label={name}
						percent={percent}
						parts={[{ fraction: percent / 100, color: amber.fill }]}
						height={8}
					/>
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({ bar: { paddingLeft: 64, paddingRight: SPACE.medium, paddingBottom: 12 } });

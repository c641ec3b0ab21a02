import type { GoalProgress } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Card from "../../../../components/Card";
import EmojiTile from "../../../../components/EmojiTile";
import Label from "../../../../components/Label";
import SharedBadge from "../../../../components/SharedBadge";
import Touch from "../../../../components/Touch";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectCategoriesById } from "../../../../store/selectors";
import { layout } from "../../../../theme";
import GoalBar from "./GoalBar";
import PaceLine from "./PaceLine";

function GoalCard({ progress }: { progress: GoalProgress }): ReactElement {
	const { goal, status, saved, percent } = progress;
	const navigation = useNavigation();
	const { t, money } = useWords();
	const shared = useAppState(selectCategoriesById).get(goal.sharedCategoryId)?.isShared;
	const hue = status === "reached" ? "green" : "amber";

	return (
		<Touch onPress={() => navigation.navigate("GoalDetail", { goalId: goal.id })}>
			<Card>
				<View style={[layout.row, styles.head]}>
					<EmojiTile emoji={goal.icon} size={48} hue={hue} />
					<View style={layout.fill}>
						<View style={layout.wrap}>
							<Label size="heading" style={layout.shrink}>
								{goal.name}
							</Label>
							{shared && <SharedBadge />}
						</View>
						<Label size="label" tone="muted">
							{t("goals.savedOf", {
								saved: money.full(saved, goal.currency),
								target: money.full(goal.target, goal.currency),
							})}
						</Label>
					</View>
					<Label size="title" tone={hue}>
						{t("common.percent", { percent })}
					</Label>
				</View>
				<GoalBar progress={progress} />
				<PaceLine progress={progress} />
			</Card>
		</Touch>
	);
}

export default memo(GoalCard);

const styles = StyleSheet.create({ head: { gap: 12 } });

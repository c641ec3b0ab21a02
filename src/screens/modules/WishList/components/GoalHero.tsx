import type { GoalProgress } from "@dayjar/domain";
import type { ReactElement } from "react";
import { View } from "react-native";
import Card from "../../../../components/Card";
import Divider from "../../../../components/Divider";
import Dot from "../../../../components/Dot";
import EmojiTile from "../../../../components/EmojiTile";
import Icon from "../../../../components/Icon";
import Label from "../../../../components/Label";
import { useMemberName } from "../../../../hooks/useMemberName";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectUserId } from "../../../../store/selectors";
import { layout, SPACE, themed } from "../../../../theme";
import { usePartColor } from "../usePartColor";
import GoalBar from "./GoalBar";
import PaceLine from "./PaceLine";

const MILESTONES = [25, 50, 75, 100];
const BAR_HEIGHT = 20;

export default function GoalHero({ progress }: { progress: GoalProgress }): ReactElement {
	const { goal, status, saved, percent, parts, pace } = progress;
	const styles = useThemedStyles();
	const { t, money } = useWords();
	const nameOf = useMemberName();
	const colorOf = usePartColor(progress);
	const ownId = useAppState(selectUserId);
	const hue = status === "reached" ? "green" : "amber";
	const together = goal.sharedCategoryId !== null || parts.some(({ userId }) => userId !== ownId);

	return (
		<Card>
			<View style={[layout.center, styles.head]}>
				<EmojiTile emoji={goal.icon} size={72} hue={hue} />
				<Label testID="saved" size="display" centered>
					{money.full(saved, goal.currency)}
				</Label>
				<Label tone="muted" centered>
					{t("goals.percentOf", { percent, target: money.full(goal.target, goal.currency) })}
				</Label>
			</View>
			<View>
				<GoalBar progress={progress} height={BAR_HEIGHT} />
				<View aria-hidden style={styles.milestones}>
					{MILESTONES.map((milestone) => (
						<View key={milestone} style={styles.milestone}>
							{milestone < 100 && <View style={styles.notch} />}
							{percent >= milestone && <Icon name="checkmark-circle" size={14} tone={hue} />}
							<Label
								size="caption"
								tone={percent >= milestone ? hue : "muted"}
								strong={percent >= milestone}
								maxFontSizeMultiplier={1.2}
							>
								{t("common.percent", { percent: milestone })}
							</Label>
						</View>
					))}
				</View>
			</View>
			{together &&
				parts.map(({ userId, amount }) => (
					<View key={userId} style={layout.row}>
						<Dot color={colorOf(userId)} />
						<Label size="label" style={layout.fill}>
							{nameOf(userId)}
						</Label>
						<Label size="label" strong>
							{money.full(amount, goal.currency)}
						</Label>
					</View>
				))}
			<Divider />
			<PaceLine progress={progress} />
			{pace && pace.dueNow > 0 && pace.dueNow < pace.perMonth && (
				<Label size="note" tone="muted">
					{t("goals.dueNow", { amount: money.full(pace.dueNow, goal.currency) })}
				</Label>
			)}
		</Card>
	);
}

const useThemedStyles = themed(({ card }) => ({
	head: { gap: SPACE.tiny, paddingVertical: SPACE.tiny },
	milestones: { flexDirection: "row" },
	milestone: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: 2,
		paddingTop: SPACE.tiny,
	},
	notch: {
		position: "absolute",
		right: -1,
		top: -BAR_HEIGHT,
		width: 2,
		height: BAR_HEIGHT,
		backgroundColor: card,
	},
}));

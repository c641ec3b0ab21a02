import type { GoalProgress } from "@dayjar/domain";
import type { ReactElement } from "react";
import Badge from "../../../../components/Badge";
import Card from "../../../../components/Card";
import EmojiTile from "../../../../components/EmojiTile";
import Label from "../../../../components/Label";
import { useWords } from "../../../../i18n";
import { layout } from "../../../../theme";
import { describePace } from "../describePace";

/** Takes the place of the bar, which would be empty again once the savings are spent. */
export default function BoughtHero({ progress }: { progress: GoalProgress }): ReactElement {
	const { goal, saved, spent } = progress;
	const words = useWords();
	const { t, money } = words;
	return (
		<Card style={layout.center}>
			<EmojiTile emoji={goal.icon} size={72} hue="green" />
			<Badge text={describePace(progress, words).text} icon="bag-check" hue="green" />
			{spent > 0 && (
				<Label size="title" centered>
					{t("goals.paidFromSavings", { amount: money.full(spent, goal.currency) })}
				</Label>
			)}
			{saved > 0 && (
				<Label tone="muted" centered>
					{t("goals.stillInGoal", { amount: money.full(saved, goal.currency) })}
				</Label>
			)}
		</Card>
	);
}

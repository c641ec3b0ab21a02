import type { Goal } from "@dayjar/domain";
import { useEffect, useState, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import Card from "../../../../components/Card";
import EmojiTile from "../../../../components/EmojiTile";
import Label from "../../../../components/Label";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { layout, SPACE } from "../../../../theme";
import { selectGoals } from "../selectors";
import Confetti from "./Confetti";

const SHOWN_MS = 2_400;

/** Marks the moment a goal is reached, on whatever screen is open. It takes no taps and leaves by itself. */
export default function Celebration(): ReactElement | null {
	const { t } = useWords();
	const still = useReducedMotion();
	const goals = useAppState(selectGoals);
	// During a long download, a goal's old contributions arrive after the goal.
	const caughtUp = useAppState(({ sync }) => sync.primed && sync.progress === null);
	const [seen, setSeen] = useState(goals);
	const [reached, setReached] = useState<Goal>();

	if (goals !== seen) {
		const wereActive = new Set(seen.filter(({ status }) => status === "active").map(({ goal }) => goal.id));
		const fresh = goals.find(({ goal, status }) => status === "reached" && wereActive.has(goal.id));
		setSeen(goals);
		if (fresh && caughtUp) setReached(fresh.goal);
	}

	useEffect(() => {
		if (!reached) return undefined;
		AccessibilityInfo.announceForAccessibility(`${t("goals.celebration")} ${reached.name}`);
		const timer = setTimeout(() => setReached(undefined), SHOWN_MS);
		return () => clearTimeout(timer);
	}, [reached, t]);

	if (!reached) return null;
	return (
		<View style={[StyleSheet.absoluteFill, layout.center, styles.overlay]}>
			{!still && <Confetti duration={SHOWN_MS} />}
			<Card role="status" style={[layout.center, styles.card]}>
				<EmojiTile emoji={reached.icon} size={88} hue="green" />
				<Label size="title" centered>
					{t("goals.celebration")}
				</Label>
				<Label tone="muted" centered>
					{reached.name}
				</Label>
			</Card>
		</View>
	);
}

const styles = StyleSheet.create({
	overlay: { pointerEvents: "none", overflow: "hidden", backgroundColor: "rgba(0, 0, 0, 0.3)" },
	card: { width: 260, padding: SPACE.large, borderRadius: 24 },
});

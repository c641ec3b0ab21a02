import { upcomingDates, type Day, type RepeatRule } from "@dayjar/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Dot from "../../../../components/Dot";
import Icon from "../../../../components/Icon";
import Label from "../../../../components/Label";
import { useWords } from "../../../../i18n";
import { layout, SPACE, usePalette } from "../../../../theme";
import { describeRule } from "../describeRule";

interface Props {
	start: Day;
	/** From `start` on. */
	rule: RepeatRule;
	/** The whole series' count, of which `rule` has what is left. */
	total: number | null;
}

const PREVIEWED_DATES = 5;

export default function RepeatPreview({ start, rule, total }: Props): ReactElement {
	const words = useWords();
	const { t, dates } = words;
	const { accent, amber } = usePalette();
	return (
		<>
			<View aria-live="polite" style={layout.row}>
				<Icon name="repeat" tone="accent" />
				<Label strong style={layout.fill}>
					{describeRule(words, start, { ...rule, repeatCount: total })}
				</Label>
			</View>
			<View role="list" aria-label={t("repeats.nextDates")} style={styles.dates}>
				{upcomingDates(start, rule, PREVIEWED_DATES).map(({ day, clamped }) => (
					<View key={day} role="listitem" style={[layout.row, styles.date]}>
						<Dot size={6} color={clamped ? amber.fill : accent.fill} />
						<Label size="label" tone={clamped ? "amber" : "muted"} style={layout.fill}>
							{clamped ? t("repeats.clamped", { date: dates.day(day) }) : dates.day(day)}
						</Label>
					</View>
				))}
			</View>
		</>
	);
}

const styles = StyleSheet.create({ dates: { gap: SPACE.tiny }, date: { paddingLeft: 7, gap: 15 } });

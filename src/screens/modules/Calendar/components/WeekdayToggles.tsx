import { weekdayOf, weekdaysOf, type Day, type RepeatRule } from "@dayjar/domain";
import type { ReactElement } from "react";
import { View } from "react-native";
import Label from "../../../../components/Label";
import Touch from "../../../../components/Touch";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectWeekStart } from "../../../../store/selectors";
import { layout, themed, TOUCH_TARGET } from "../../../../theme";

interface Props {
	start: Day;
	rule: RepeatRule;
	onChange: (weekdays: number[]) => void;
}

export default function WeekdayToggles({ start, rule, onChange }: Props): ReactElement {
	const styles = useThemedStyles();
	const { dates } = useWords();
	const weekStart = useAppState(selectWeekStart);
	const chosen = weekdaysOf(start, rule);

	function toggle(weekday: number): void {
		const next = chosen.includes(weekday) ? chosen.filter((each) => each !== weekday) : [...chosen, weekday];
		// An empty list means the start's weekday, and keeps following the start when that moves.
		onChange(next.every((each) => each === weekdayOf(start)) ? [] : next);
	}

	return (
		<View style={styles.week}>
			{Array.from({ length: 7 }, (_, index) => ((weekStart + index - 1) % 7) + 1).map((weekday) => {
				const on = chosen.includes(weekday);
				return (
					<Touch
						key={weekday}
						role="checkbox"
						aria-label={dates.weekday(weekday)}
						aria-checked={on}
						onPress={() => toggle(weekday)}
						style={[layout.center, styles.day, on && styles.on]}
					>
						<Label size="caption" tone={on ? "onAccent" : "text"} strong maxFontSizeMultiplier={1.15}>
							{dates.shortWeekday(weekday)}
						</Label>
					</Touch>
				);
			})}
		</View>
	);
}

const useThemedStyles = themed(({ track, accent }) => ({
	week: { flexDirection: "row", gap: 3 },
	day: { flex: 1, height: TOUCH_TARGET, borderRadius: 10, backgroundColor: track },
	on: { backgroundColor: accent.solid },
}));

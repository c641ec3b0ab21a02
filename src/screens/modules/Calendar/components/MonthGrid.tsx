import { monthOf, stepMonth, weekdayOf, type Day, type Month } from "@dayjar/domain";
import { useCallback, type ReactElement } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import Card from "../../../../components/Card";
import Label from "../../../../components/Label";
import MonthStepper from "../../../../components/MonthStepper";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectToday } from "../../../../store/selectors";
import { layout, SPACE, themed } from "../../../../theme";
import { selectGrid } from "../monthGrid";
import { useSwipe } from "../useSwipe";
import DayCell from "./DayCell";

interface Props {
	month: Month;
	onMonthChange: (month: Month) => void;
	onOpenDay: (day: Day) => void;
}

export default function MonthGrid({ month, onMonthChange, onOpenDay }: Props): ReactElement {
	const styles = useThemedStyles();
	const { dates } = useWords();
	const today = useAppState(selectToday);
	const days = useAppState((state) => selectGrid(state, month));
	const weeks = Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));

	const { swipe, following, isSwiping } = useSwipe((months) => onMonthChange(stepMonth(month, months)));
	// In a browser, lifting the finger from a swipe also clicks the cell where it began.
	const openDay = useCallback((day: Day) => isSwiping() || onOpenDay(day), [isSwiping, onOpenDay]);

	return (
		<Card flush style={styles.card}>
			<MonthStepper month={month} onChange={onMonthChange} />
			<View aria-hidden style={styles.weekdays}>
				{weeks[0]?.map(({ day }, column) => (
					<Label
						key={column}
						size="caption"
						tone="muted"
						centered
						maxFontSizeMultiplier={1.15}
						style={layout.fill}
					>
						{dates.shortWeekday(weekdayOf(day))}
					</Label>
				))}
			</View>
			<GestureDetector gesture={swipe} touchAction="pan-y">
				<Animated.View style={following}>
					{/* Keyed by place, so that turning a month updates the cells and does not rebuild them. */}
					{weeks.map((week, row) => (
						<View key={row} style={styles.week}>
							{week.map((cell, column) => (
								<DayCell
									key={column}
									{...cell}
									isToday={cell.day === today}
									inMonth={monthOf(cell.day) === month}
									onPress={openDay}
								/>
							))}
						</View>
					))}
				</Animated.View>
			</GestureDetector>
		</Card>
	);
}

const useThemedStyles = themed(({ page }) => ({
	card: { overflow: "hidden", paddingBottom: 2 },
	weekdays: { flexDirection: "row", paddingBottom: SPACE.tiny },
	week: { flexDirection: "row", borderTopWidth: 1, borderTopColor: page },
}));

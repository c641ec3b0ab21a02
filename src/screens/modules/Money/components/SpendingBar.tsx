import { budgetLevel, percentOf, type BudgetLevel } from "@dayjar/domain";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { progressRole } from "../../../../components/progressRole";
import { useContentWidth } from "../../../../hooks/useContentWidth";
import { RADIUS, themed, usePalette } from "../../../../theme";

interface Props {
	label: string;
	text: string;
	spent: number;
	limit: number | null;
	/** What a bar without a limit is measured against. */
	monthTotal: number;
}

const HEIGHT = 8;

export default function SpendingBar({ label, text, spent, limit, monthTotal }: Props): ReactElement {
	const styles = useThemedStyles();
	const { green, amber, red, muted } = usePalette();
	const width = useContentWidth();
	const colors: Record<BudgetLevel, string> = {
		unlimited: `${muted}66`,
		comfortable: green.fill,
		watchful: amber.fill,
		tight: red.fill,
		over: red.fill,
	};
	const percent = spent === 0 ? 0 : percentOf(spent, limit ?? monthTotal);

	return (
		<View {...progressRole(label, percent)} aria-valuetext={text} style={styles.track}>
			{/* One upright bar, as wide as the spending: the library's horizontal mode only turns a chart on its side. */}
			{spent > 0 && (
				<View aria-hidden>
					<BarChart
						data={[{ value: 1 }]}
						maxValue={1}
						noOfSections={1}
						height={HEIGHT}
						width={width}
						barWidth={Math.max(HEIGHT, (percent / 100) * width)}
						barBorderRadius={HEIGHT / 2}
						frontColor={colors[budgetLevel(spent, limit)]}
						initialSpacing={0}
						spacing={0}
						yAxisLabelWidth={0}
						yAxisThickness={0}
						yAxisExtraHeight={0}
						xAxisThickness={0}
						xAxisLabelsHeight={0}
						hideAxesAndRules
						disableScroll
						disablePress
					/>
				</View>
			)}
		</View>
	);
}

const useThemedStyles = themed(({ track }) => ({
	track: {
		height: HEIGHT,
		overflow: "hidden",
		borderRadius: RADIUS.pill,
		backgroundColor: track,
		pointerEvents: "none",
	},
}));

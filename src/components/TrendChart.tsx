import { decimalsOf, type Day } from "@dayjar/domain";
import { useState, type ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { useContentWidth } from "../hooks/useContentWidth";
import { useWords } from "../i18n";
import { layout, TEXT_SIZES, themed, usePalette } from "../theme";
import Adjustable from "./Adjustable";
import Card from "./Card";
import { axisFor } from "./chartAxis";
import Label from "./Label";

interface Props {
	title: string;
	currency: string;
	days: readonly Day[];
	/** One for each of the first days. The line ends where they do. */
	amounts: readonly number[];
	/** A dashed line to compare with, over all of the days. */
	guide?: { name: string; amounts: readonly number[] };
}

const HEIGHT = 150;
const AXIS_WIDTH = 46;
const INSET = 6;
const DATE_WIDTH = 96;

/** An amount over time. Touching the chart reads out that day's value. */
export default function TrendChart({ title, currency, days, amounts, guide }: Props): ReactElement {
	const styles = useThemedStyles();
	const { t, dates, money } = useWords();
	const { accent, red, muted, track } = usePalette();
	const plotWidth = useContentWidth() - AXIS_WIDTH;
	const [touched, setTouched] = useState<Day>();

	const last = amounts.length - 1;
	const shown = touched && days.includes(touched) ? Math.min(last, days.indexOf(touched)) : last;
	const spacing = (plotWidth - 2 * INSET) / Math.max(1, days.length - 1);
	const { bottom, step, sections } = axisFor(
		[...amounts, ...(guide?.amounts ?? [])],
		10 ** decimalsOf(currency),
	);
	const color = (amounts[last] ?? 0) < 0 ? red.fill : accent.fill;
	const reading = {
		date: dates.day(days[shown] ?? "", "short"),
		amount: money.full(amounts[shown] ?? 0, currency),
	};

	const show = (index: number): void => setTouched(days[Math.max(0, Math.min(last, index))]);
	const follow = ({ nativeEvent }: GestureResponderEvent): void =>
		show(Math.round((nativeEvent.locationX - INSET) / spacing));

	return (
		<Card>
			<View style={[layout.spread, layout.wrap]}>
				<Label role="heading" size="heading">
					{title}
				</Label>
				<Label size="label" tone="muted">
					{`${reading.date}  `}
					<Label size="label" strong>
						{reading.amount}
					</Label>
				</Label>
			</View>
			<View>
				<View aria-hidden style={styles.plot}>
					{/* Amounts are lifted so that the axis starts at zero, as the library's negative axis is unreliable. */}
					<LineChart
						data={amounts.map((amount, index) => ({
							value: amount - bottom,
							hideDataPoint: index !== shown,
						}))}
						data2={guide?.amounts.map((amount) => ({ value: amount - bottom }))}
						height={HEIGHT}
						width={plotWidth}
						spacing={spacing}
						initialSpacing={INSET}
						endSpacing={0}
						disableScroll
						noOfSections={sections}
						maxValue={step * sections}
						yAxisLabelTexts={Array.from({ length: sections + 1 }, (_, index) =>
							money.short(bottom + index * step, currency),
						)}
						yAxisLabelWidth={AXIS_WIDTH}
						yAxisTextStyle={styles.tick}
						yAxisThickness={0}
						xAxisColor={track}
						xAxisLabelsHeight={0}
						rulesType="solid"
						rulesColor={track}
						showReferenceLine1
						referenceLine1Position={-bottom}
						referenceLine1Config={{ color: muted, type: "solid", thickness: 1, width: plotWidth }}
						color1={color}
						thickness1={2.5}
						dataPointsColor1={color}
						dataPointsRadius1={5}
						areaChart1={bottom === 0}
						startFillColor1={color}
						endFillColor1={color}
						startOpacity1={0.25}
						endOpacity1={0.02}
						color2={muted}
						thickness2={1.5}
						strokeDashArray2={[4, 4]}
						hideDataPoints2
					/>
				</View>
				<Adjustable
					label={title}
					now={shown}
					most={last}
					text={t("common.onDate", reading)}
					onAdjust={(steps) => show(shown + steps)}
					onStartShouldSetResponder={() => true}
					onResponderGrant={follow}
					onResponderMove={follow}
					style={[StyleSheet.absoluteFill, styles.touchArea]}
				/>
				<View aria-hidden style={[layout.spread, styles.dates]}>
					{[days[0], days.length > 6 ? days[Math.round((days.length - 1) / 2)] : undefined, days.at(-1)].map(
						(day, place) => (
							<Label
								key={place}
								size="tiny"
								tone="muted"
								maxFontSizeMultiplier={1}
								style={[styles.date, { textAlign: ALIGNMENTS[place] }]}
							>
								{day && dates.day(day, "short")}
							</Label>
						),
					)}
				</View>
			</View>
			{guide && (
				<Label size="caption" tone="muted">
					{t("common.dashedLine", { name: guide.name })}
				</Label>
			)}
		</Card>
	);
}

const ALIGNMENTS = ["left", "center", "right"] as const;

const useThemedStyles = themed(({ muted }) => ({
	plot: { height: HEIGHT + 22, pointerEvents: "none" },
	touchArea: { left: AXIS_WIDTH, userSelect: "none" },
	tick: { color: muted, fontSize: TEXT_SIZES.tiny.fontSize },
	dates: { marginLeft: AXIS_WIDTH, columnGap: 0, pointerEvents: "none" },
	date: { flex: 1, maxWidth: DATE_WIDTH },
}));

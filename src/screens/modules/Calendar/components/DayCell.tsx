import { dayOfMonth, type Day } from "@dayjar/domain";
import { dequal } from "dequal/lite";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Dot from "../../../../components/Dot";
import Icon from "../../../../components/Icon";
import Label, { type Tone } from "../../../../components/Label";
import Touch from "../../../../components/Touch";
import { useWords } from "../../../../i18n";
import { layout, RADIUS, themed } from "../../../../theme";
import { DEVICE_COLOR } from "../layers";
import type { GridDay } from "../monthGrid";

interface Props extends GridDay {
	isToday: boolean;
	inMonth: boolean;
	onPress: (day: Day) => void;
}

const MOST_DOTS = 12;
const WORD_WIDER_THAN_CELL = /\S{10}/;
/** Seven columns leave no room for more. Day Detail has the same at any text size. */
const MOST_TEXT_SCALE = 1.15;

function numberTone({ isToday, inMonth, holidays }: Props): Tone {
	if (isToday) return "accent";
	if (holidays.length > 0) return "red";
	return inMonth ? "text" : "muted";
}

function DayCell(props: Props): ReactElement {
	const { day, categories, hasDeviceEvents, holidays, deadlines, net, isToday, inMonth, onPress } = props;
	const styles = useThemedStyles();
	const { t, dates, money } = useWords();

	const [holiday] = holidays;
	const layers = hasDeviceEvents
		? [...categories, { name: t("calendar.device"), color: DEVICE_COLOR }]
		: categories;
	const dots = layers.length > MOST_DOTS ? layers.slice(0, MOST_DOTS - 1) : layers;
	const spoken = [
		dates.day(day, "long"),
		isToday && t("calendar.today"),
		...holidays,
		...layers.map(({ name }) => name),
		...deadlines.map((name) => t("calendar.deadline", { name })),
		net !== undefined && money.signed(net),
	];

	return (
		<Touch
			testID={`day-${day}`}
			aria-label={spoken.filter(Boolean).join(", ")}
			onPress={() => onPress(day)}
			style={styles.cell}
		>
			<View style={[layout.center, styles.ring, isToday && styles.today]}>
				<Label size="label" tone={numberTone(props)} strong={inMonth} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
					{dayOfMonth(day)}
				</Label>
			</View>
			<View style={styles.dots}>
				{dots.map(({ color }, index) => (
					<Dot key={index} testID="dot" color={color} size={6} />
				))}
				{dots !== layers && <Icon name="add" size={7} tone="text" />}
			</View>
			{net !== undefined && (
				<Label
					size="tiny"
					tone={net > 0 ? "green" : "muted"}
					numberOfLines={1}
					maxFontSizeMultiplier={1}
					style={styles.small}
				>
					{(net > 0 ? "+" : "") + money.short(net)}
				</Label>
			)}
			{holiday !== undefined && (
				<Label
					size="tiny"
					tone="red"
					centered
					numberOfLines={net === undefined && !WORD_WIDER_THAN_CELL.test(holiday) ? 2 : 1}
					maxFontSizeMultiplier={1}
					style={[styles.small, styles.holiday]}
				>
					{holiday}
				</Label>
			)}
			{deadlines.length > 0 && (
				<View style={styles.flag}>
					<Icon name="flag" size={11} tone="amber" />
				</View>
			)}
		</Touch>
	);
}

export default memo(DayCell, dequal);

const useThemedStyles = themed(({ accent }) => ({
	cell: { flex: 1, minHeight: 56, alignItems: "center", paddingVertical: 2 },
	ring: { width: 28, height: 28, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: "transparent" },
	today: { borderColor: accent.ink, backgroundColor: accent.soft },
	dots: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "center",
		gap: 2,
		maxWidth: "78%",
		minHeight: 6,
		marginVertical: 2,
	},
	small: { maxWidth: "100%", letterSpacing: -0.3 },
	holiday: { fontSize: 9, lineHeight: 11, paddingHorizontal: 1 },
	flag: { position: "absolute", top: 3, left: "50%", marginLeft: 11 },
}));

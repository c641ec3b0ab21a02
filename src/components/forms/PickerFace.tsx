import type { ReactElement } from "react";
import { View } from "react-native";
import type { DateTimeInputProps } from "../../services/types";
import { layout, RADIUS, themed } from "../../theme";
import Icon from "../Icon";
import Label from "../Label";

/** How a date or a time looks until it is tapped. */
export default function PickerFace({ mode, text }: Pick<DateTimeInputProps, "mode" | "text">): ReactElement {
	const styles = useThemedStyles();
	return (
		<View style={[layout.row, styles.face]}>
			<Icon name={mode === "date" ? "calendar-outline" : "time-outline"} size={18} tone="accent" />
			<Label style={layout.shrink}>{text}</Label>
		</View>
	);
}

const useThemedStyles = themed(({ card, border }) => ({
	face: {
		minHeight: 48,
		paddingHorizontal: 12,
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderColor: border,
		backgroundColor: card,
	},
}));

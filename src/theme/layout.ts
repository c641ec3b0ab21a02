import { StyleSheet } from "react-native";
import { COLUMN_WIDTH, SPACE } from "./scales";

/** Arrangements that have no colour, and that most components need. */
export const layout = StyleSheet.create({
	fill: { flex: 1 },
	shrink: { flexShrink: 1 },
	row: { flexDirection: "row", alignItems: "center", gap: SPACE.small },
	spread: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: SPACE.small,
	},
	wrap: { flexDirection: "row", alignItems: "center", flexWrap: "wrap", columnGap: SPACE.small },
	tight: { gap: SPACE.small },
	loose: { gap: SPACE.medium },
	center: { alignItems: "center", justifyContent: "center" },
	column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
});

import type { StyleProp, ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, SPACE } from "../../theme";

/** The content style of whatever scrolls on a page. */
export function useBodyStyle(gap: number = SPACE.medium): StyleProp<ViewStyle> {
	const { bottom } = useSafeAreaInsets();
	return [
		layout.column,
		{ gap, paddingHorizontal: SPACE.medium, paddingTop: SPACE.small, paddingBottom: bottom + SPACE.huge },
	];
}

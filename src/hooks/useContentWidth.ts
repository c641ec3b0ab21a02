import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, SPACE } from "../theme";

/** The width inside a padded card on a page. Charts need it up front, and measuring would draw them twice. */
export function useContentWidth(): number {
	const { width } = useWindowDimensions();
	const { left, right } = useSafeAreaInsets();
	return Math.min(width - left - right, COLUMN_WIDTH) - 4 * SPACE.medium;
}

import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { RADIUS, themed, usePalette } from "../theme";
import { progressRole } from "./progressRole";

export interface BarPart {
	/** Of the whole bar, from 0 to 1. */
	fraction: number;
	color?: string;
}

interface Props {
	label: string;
	percent: number;
	/** Drawn end to end. By default there is one, of `percent`. */
	parts?: readonly BarPart[];
	/** A paler stretch after the parts, which follows a finger without easing. */
	preview?: number;
	height?: number;
}

const EASING = {
	transitionProperty: "width",
	transitionDuration: 600,
	transitionTimingFunction: "ease-out",
} as const;

export default function ProgressBar({
	label,
	percent,
	parts,
	preview = 0,
	height = 12,
}: Props): ReactElement {
	const styles = useThemedStyles();
	const { fill } = usePalette().accent;
	const still = useReducedMotion();
	return (
		<View {...progressRole(label, percent)} style={[styles.track, { height }]}>
			{(parts?.length ? parts : [{ fraction: percent / 100 }]).map(({ fraction, color = fill }, index) => (
				<Animated.View
					key={index}
					style={{ width: `${fraction * 100}%`, backgroundColor: color, ...(!still && EASING) }}
				/>
			))}
			{preview > 0 && <View style={[styles.preview, { width: `${preview * 100}%` }]} />}
		</View>
	);
}

const useThemedStyles = themed(({ track, accent }) => ({
	track: { flexDirection: "row", overflow: "hidden", borderRadius: RADIUS.pill, backgroundColor: track },
	preview: { backgroundColor: accent.fill, opacity: 0.45 },
}));

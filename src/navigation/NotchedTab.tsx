import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring, withTiming } from "react-native-reanimated";
import Icon, { type IconName } from "../components/Icon";
import Label from "../components/Label";
import Touch from "../components/Touch";
import { layout, RADIUS, themed, type Accent } from "../theme";

export interface TabLook {
	icon: IconName;
	activeIcon: IconName;
	accent: Accent;
}

interface Props extends TabLook {
	label: string;
	active: boolean;
	onPress: () => void;
}

const CIRCLE = 44;
const NOTCH = 5;
/** How far the circle stands above the bar. */
const RISE = 12;
export const TAB_OVERHANG = RISE + NOTCH;
const SPRING = { duration: 380, dampingRatio: 0.62 };

export default function NotchedTab({ label, icon, activeIcon, active, onPress }: Props): ReactElement {
	const styles = useThemedStyles();
	const raised = useAnimatedStyle(() => ({
		opacity: withTiming(active ? 1 : 0, { duration: 120 }),
		transform: [
			{ translateY: withSpring(active ? 0 : RISE, SPRING) },
			{ scale: withSpring(active ? 1 : 0.5, SPRING) },
		],
	}));

	return (
		<Touch role="tab" aria-label={label} aria-selected={active} onPress={onPress} style={styles.tab}>
			<Icon name={icon} size={24} />
			<Animated.View style={[layout.center, styles.notch, raised]}>
				<View style={[layout.center, styles.circle]}>
					<Icon name={activeIcon} size={22} tone="onAccent" />
				</View>
			</Animated.View>
			<Label
				size="tiny"
				tone={active ? "accent" : "muted"}
				strong={active}
				numberOfLines={1}
				maxFontSizeMultiplier={1}
			>
				{label}
			</Label>
		</Touch>
	);
}

const useThemedStyles = themed(({ page, accent }) => ({
	tab: { flex: 1, alignItems: "center", gap: 4, paddingTop: 11, paddingBottom: 8 },
	notch: {
		position: "absolute",
		top: -RISE - NOTCH,
		width: CIRCLE + 2 * NOTCH,
		height: CIRCLE + 2 * NOTCH,
		borderRadius: RADIUS.pill,
		backgroundColor: page,
	},
	circle: { width: CIRCLE, height: CIRCLE, borderRadius: RADIUS.pill, backgroundColor: accent.solid },
}));

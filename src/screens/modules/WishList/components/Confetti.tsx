import type { ReactElement } from "react";
import Animated, { type CSSAnimationKeyframes } from "react-native-reanimated";
import { CATEGORY_SWATCHES } from "../../../../theme";

const COLORS = Object.values(CATEGORY_SWATCHES);
/** Spreads any number of dots evenly around a circle. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const DOTS = Array.from({ length: 48 }, (_, index) => {
	const distance = 170 + ((index * 37) % 150);
	const [x, y] = [Math.cos(index * GOLDEN_ANGLE) * distance * 0.7, Math.sin(index * GOLDEN_ANGLE) * distance];
	const flight: CSSAnimationKeyframes = {
		from: { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }] },
		"35%": { opacity: 1, transform: [{ translateX: x }, { translateY: y }] },
		to: { opacity: 0, transform: [{ translateX: x * 1.15 }, { translateY: y + 90 }] },
	};
	return { flight, size: 8 + (index % 3) * 3, color: COLORS[index % COLORS.length] };
});

/** Calendar dots bursting from the middle of their parent. */
export default function Confetti({ duration }: { duration: number }): ReactElement[] {
	return DOTS.map(({ flight, size, color }, index) => (
		<Animated.View
			key={index}
			style={{
				position: "absolute",
				width: size,
				height: size,
				borderRadius: size,
				backgroundColor: color,
				animationName: flight,
				animationDuration: duration,
				animationTimingFunction: "ease-out",
				animationFillMode: "forwards",
			}}
		/>
	));
}

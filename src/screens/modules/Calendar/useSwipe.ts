import { useCallback } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
	ReduceMotion,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
	type AnimatedStyle,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const TURNING_DISTANCE = 48;
const RESISTANCE = 3;
/** It only finishes a movement that the finger began, so it is kept under reduced motion. */
const SETTLING = { duration: 160, reduceMotion: ReduceMotion.Never };

interface Swipe {
	swipe: PanGesture;
	following: AnimatedStyle<ViewStyle>;
	isSwiping: () => boolean;
}

/** A sideways swipe that turns a page: by 1 towards the left, by -1 towards the right. */
export function useSwipe(onTurn: (pages: number) => void): Swipe {
	const pulled = useSharedValue(0);
	return {
		following: useAnimatedStyle(() => ({ transform: [{ translateX: pulled.get() }] })),
		isSwiping: useCallback(() => pulled.get() !== 0, [pulled]),
		swipe: Gesture.Pan()
			.activeOffsetX([-16, 16])
			.failOffsetY([-16, 16])
			.onUpdate(({ translationX }) => pulled.set(translationX / RESISTANCE))
			.onEnd(({ translationX }) => {
				if (Math.abs(translationX) < TURNING_DISTANCE) return;
				pulled.set(-translationX / RESISTANCE);
				scheduleOnRN(onTurn, -Math.sign(translationX));
			})
			.onFinalize(() => pulled.set(withTiming(0, SETTLING))),
	};
}

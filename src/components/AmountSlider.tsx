import { roundestWithin } from "@dayjar/domain";
import Slider from "@react-native-community/slider";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TOUCH_TARGET, usePalette } from "../theme";

interface Props {
	label: string;
	amount: number;
	/** The amount as it is read aloud. */
	text: string;
	end: number;
	step: number;
	/** Asked when a drag begins: how far it may go. */
	ceiling?: () => number;
	onDrag: (amount: number) => void;
	onRelease: (amount: number) => void;
}

/** The slider runs in positions, not amounts: it builds an array of all its steps, and on iOS holds a float. */
const POSITIONS = 1_000;
/** About four points on a phone. */
const FINGER_POSITIONS = 14;

export default function AmountSlider({
	label,
	amount,
	text,
	end,
	step,
	ceiling,
	onDrag,
	onRelease,
}: Props): ReactElement {
	const { accent, border } = usePalette();
	// While the finger is down the thumb is its own, and a position from outside would make it jump.
	const [drag, setDrag] = useState<{ from: number; most: number }>();
	const positionOf = (value: number): number => Math.min(POSITIONS, Math.ceil((value / end) * POSITIONS));

	function amountAt(position: number): number {
		const most = drag?.most ?? Math.min(end, ceiling?.() ?? end);
		if (position >= positionOf(most)) return most;
		return Math.min(
			most,
			roundestWithin((position / POSITIONS) * end, (FINGER_POSITIONS / POSITIONS) * end, step),
		);
	}

	return (
		<Slider
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={end}
			aria-valuenow={Math.min(amount, end)}
			aria-valuetext={text}
			accessibilityLabel={label}
			accessibilityValue={{ text }}
			tapToSeek
			step={1}
			maximumValue={POSITIONS}
			upperLimit={drag ? Math.max(1, positionOf(drag.most)) : POSITIONS}
			value={drag?.from ?? positionOf(amount)}
			onSlidingStart={() => setDrag({ from: positionOf(amount), most: Math.min(end, ceiling?.() ?? end) })}
			// A screen reader changes the value with no drag, and so with no release to follow.
			onValueChange={(position) => (drag ? onDrag : onRelease)(amountAt(position))}
			onSlidingComplete={(position) => {
				setDrag(undefined);
				onRelease(amountAt(position));
			}}
			minimumTrackTintColor={accent.fill}
			maximumTrackTintColor={border}
			thumbTintColor={accent.fill}
			style={styles.slider}
		/>
	);
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });

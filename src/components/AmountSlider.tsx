import { roundestWithin } from "@dayjar/domain";
import Slider from "@react-native-community/slider";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TOUCH_TARGET, usePalette } from "../theme";
import Adjustable from "./Adjustable";

interface Props {
	label: string;
	amount: number;
	/** The amount as it is read aloud. */
	text: string;
	end: number;
	step: number;
	/** How far it may go just now. */
	ceiling?: () => number;
	onDrag: (amount: number) => void;
	onRelease: (amount: number) => void;
}

/** The slider runs in positions, not amounts: it builds an array of all its steps, and on iOS holds a float. */
const POSITIONS = 1_000;
/** A few points on a phone. */
const FINGER_POSITIONS = 14;
const SCREEN_READER_STEPS = 20;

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
	const [held, setHeld] = useState<{ position: number; limit: number }>();
	const moved = useRef(false);

	const most = (): number => Math.min(end, ceiling?.() ?? end);
	const positionOf = (value: number): number => Math.min(POSITIONS, Math.ceil((value / end) * POSITIONS));

	function amountAt(position: number): number {
		if (position >= positionOf(most())) return most();
		return Math.min(
			most(),
			roundestWithin((position / POSITIONS) * end, (FINGER_POSITIONS / POSITIONS) * end, step),
		);
	}

	/** Merely touching the thumb must not round an amount that was typed exactly. */
	const hasMovedTo = (position: number): boolean =>
		(moved.current ||= Math.abs(position - positionOf(amount)) > FINGER_POSITIONS);

	function adjust(steps: number): void {
		const stride = Math.max(
			step,
			roundestWithin(end / SCREEN_READER_STEPS, end / SCREEN_READER_STEPS / 2, step),
		);
		onRelease(Math.max(0, Math.min(most(), (Math.round(amount / stride) + steps) * stride)));
	}

	return (
		<Adjustable label={label} now={amount} most={end} text={text} onAdjust={adjust}>
			<View aria-hidden>
				<Slider
					tapToSeek
					step={1}
					maximumValue={POSITIONS}
					upperLimit={held?.limit ?? POSITIONS}
					value={held?.position ?? positionOf(amount)}
					onSlidingStart={() => {
						moved.current = false;
						setHeld({ position: positionOf(amount), limit: Math.max(1, positionOf(most())) });
					}}
					onValueChange={(position) => hasMovedTo(position) && onDrag(amountAt(position))}
					onSlidingComplete={(position) => {
						setHeld(undefined);
						if (hasMovedTo(position)) onRelease(amountAt(position));
					}}
					minimumTrackTintColor={accent.fill}
					maximumTrackTintColor={border}
					thumbTintColor={accent.fill}
					style={styles.slider}
				/>
			</View>
		</Adjustable>
	);
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });

import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

interface Props extends ViewProps {
	label: string;
	now: number;
	most: number;
	/** The value as it is read aloud. */
	text: string;
	onAdjust: (steps: -1 | 1) => void;
}

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** What a screen reader meets as a slider. */
export default function Adjustable({ label, now, most, text, onAdjust, ...view }: Props): ReactElement {
	return (
		<View
			{...view}
			accessible
			// iOS takes its adjustable trait from this spelling only, not from `role="slider"`.
			accessibilityRole="adjustable"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={most}
			aria-valuenow={Math.min(now, most)}
			aria-valuetext={text}
			accessibilityActions={ACTIONS}
			onAccessibilityAction={({ nativeEvent }) => onAdjust(nativeEvent.actionName === "increment" ? 1 : -1)}
		/>
	);
}

import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { layout } from "../theme";
import IconButton from "./IconButton";

interface Props extends PropsWithChildren {
	previousLabel: string;
	nextLabel: string;
	onStep: (steps: -1 | 1) => void;
}

/** Chevrons around a day, a month or a year. */
export default function Stepper({ previousLabel, nextLabel, onStep, children }: Props): ReactElement {
	return (
		<View style={layout.spread}>
			<IconButton icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
			{children}
			<IconButton icon="chevron-forward" label={nextLabel} onPress={() => onStep(1)} />
		</View>
	);
}

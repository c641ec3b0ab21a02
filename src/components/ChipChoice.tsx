import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { layout } from "../theme";
import Chip, { type ChipLook } from "./Chip";

export type ChipOption<Value> = ChipLook & { value: Value };

interface Props<Value> extends PropsWithChildren {
	label: string;
	options: readonly ChipOption<Value>[];
	value: Value | undefined;
	onChange: (value: Value) => void;
}

/** One out of several. Children, such as a "New" chip, follow the options. */
export default function ChipChoice<Value>({
	label,
	options,
	value,
	onChange,
	children,
}: Props<Value>): ReactElement {
	return (
		<View role="radiogroup" aria-label={label} style={layout.wrap}>
			{options.map(({ value: option, ...look }) => (
				<Chip
					key={String(option)}
					{...look}
					role="radio"
					chosen={option === value}
					onPress={() => onChange(option)}
				/>
			))}
			{children}
		</View>
	);
}

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout, RADIUS, TOUCH_TARGET, usePalette } from "../theme";
import Icon from "./Icon";
import Touch from "./Touch";

interface Props {
	label: string;
	checked: boolean;
	onChange: (checked: boolean) => void;
	color?: string;
}

export default function Checkbox({ label, checked, onChange, color }: Props): ReactElement {
	const { accent } = usePalette();
	const tint = color ?? accent.ink;
	return (
		<Touch
			role="checkbox"
			aria-label={label}
			aria-checked={checked}
			onPress={() => onChange(!checked)}
			style={[layout.center, styles.target]}
		>
			<View style={[layout.center, styles.ring, { borderColor: tint }, checked && { backgroundColor: tint }]}>
				{checked && <Icon name="checkmark" size={16} tone="onAccent" />}
			</View>
		</Touch>
	);
}

const styles = StyleSheet.create({
	target: { width: TOUCH_TARGET, height: TOUCH_TARGET },
	ring: { width: 24, height: 24, borderRadius: RADIUS.pill, borderWidth: 2 },
});

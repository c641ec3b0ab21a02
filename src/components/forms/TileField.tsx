import type { ReactElement, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { layout, RADIUS, SPACE, themed, TOUCH_TARGET } from "../../theme";
import Card from "../Card";
import Touch from "../Touch";
import Field from "./Field";
import { useField, type FieldBinding } from "./useField";

interface Props<Values extends FieldValues> extends FieldBinding<Values> {
	label: string;
	tiles: readonly { value: string; name: string; face: ReactNode }[];
}

/** A grid of colours or emoji. A ring marks the chosen one. */
export default function TileField<Values extends FieldValues>({
	label,
	tiles,
	...binding
}: Props<Values>): ReactElement {
	const styles = useThemedStyles();
	const { value: chosen, onChange } = useField(binding);
	return (
		<Field label={label}>
			<Card flush role="radiogroup" aria-label={label} style={styles.grid}>
				{tiles.map(({ value, name, face }) => (
					<Touch
						key={value}
						role="radio"
						aria-label={name}
						aria-checked={value === chosen}
						onPress={() => onChange(value)}
						style={[layout.center, styles.cell]}
					>
						<View style={[layout.center, styles.ring, value === chosen && styles.chosen]}>{face}</View>
					</Touch>
				))}
			</Card>
		</Field>
	);
}

const useThemedStyles = themed(({ accent }) => ({
	grid: { flexDirection: "row", flexWrap: "wrap", padding: SPACE.small },
	cell: { width: "16.6%", paddingVertical: SPACE.tiny },
	ring: {
		width: TOUCH_TARGET,
		height: TOUCH_TARGET,
		borderRadius: RADIUS.pill,
		borderWidth: 2,
		borderColor: "transparent",
	},
	chosen: { borderColor: accent.ink, backgroundColor: accent.soft },
}));

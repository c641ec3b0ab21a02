import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../theme";
import Label, { type Tone } from "./Label";

export interface Figure {
	name: string;
	text: string;
	tone?: Tone;
	remark?: string;
}

/** Named figures side by side. They wrap onto more lines rather than cut an amount short. */
export default function FigureRow({ figures }: { figures: readonly Figure[] }): ReactElement {
	return (
		<View style={styles.row}>
			{figures.map(({ name, text, tone, remark }) => (
				<View
					key={name}
					accessible
					role="group"
					aria-label={[name, text, remark].filter(Boolean).join(", ")}
					style={styles.figure}
				>
					<Label size="note" tone="muted">
						{name}
					</Label>
					<Label size="heading" tone={tone}>
						{text}
					</Label>
					{remark ? (
						<Label size="caption" tone="muted">
							{remark}
						</Label>
					) : null}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.medium, rowGap: SPACE.small },
	figure: { flexGrow: 1, maxWidth: "100%" },
});

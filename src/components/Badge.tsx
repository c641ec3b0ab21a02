import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, usePalette, type HueName } from "../theme";
import Icon, { type IconName } from "./Icon";
import Label from "./Label";

export interface BadgeProps {
	text: string;
	icon?: IconName;
	hue?: HueName;
}

export default function Badge({ text, icon, hue = "accent" }: BadgeProps): ReactElement {
	const { soft } = usePalette()[hue];
	return (
		<View style={[styles.badge, { backgroundColor: soft }]}>
			{icon && <Icon name={icon} size={13} tone={hue} />}
			<Label size="caption" tone={hue} strong>
				{text}
			</Label>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.tiny,
		paddingHorizontal: SPACE.small,
		paddingVertical: 3,
		borderRadius: RADIUS.pill,
	},
});

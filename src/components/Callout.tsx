import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout, RADIUS, SPACE, usePalette, type HueName } from "../theme";
import Icon, { type IconName } from "./Icon";
import Label from "./Label";

interface Props extends PropsWithChildren {
	/** Nothing is drawn without it. */
	text: string | undefined;
	hue?: HueName;
	icon?: IconName;
}

/** A tinted remark. A red one is read out at once. */
export default function Callout({ text, hue = "accent", icon, children }: Props): ReactElement | null {
	const { soft } = usePalette()[hue];
	if (!text) return null;
	return (
		<View style={[styles.callout, { backgroundColor: soft }]}>
			<Icon name={icon ?? (hue === "red" ? "alert-circle" : "information-circle")} tone={hue} />
			<View style={[layout.fill, styles.body]}>
				<Label size="label" role={hue === "red" ? "alert" : undefined}>
					{text}
				</Label>
				{children}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	callout: { flexDirection: "row", gap: SPACE.small, padding: 12, borderRadius: RADIUS.card },
	body: { gap: SPACE.small },
});

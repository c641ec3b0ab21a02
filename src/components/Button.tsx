import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { layout, RADIUS, SPACE, themed, TOUCH_TARGET, usePalette } from "../theme";
import Icon, { type IconName } from "./Icon";
import Label, { type Tone } from "./Label";
import Touch, { type TouchProps } from "./Touch";

const TONES = {
	filled: "onAccent",
	soft: "accent",
	outlined: "text",
	danger: "red",
	link: "accent",
} satisfies Record<string, Tone>;

interface Props extends Omit<TouchProps, "children"> {
	label: string;
	look?: keyof typeof TONES;
	icon?: IconName;
	busy?: boolean;
}

export default function Button({ label, look = "filled", icon, busy, style, ...rest }: Props): ReactElement {
	const styles = useThemedStyles();
	const { onAccent, muted } = usePalette();
	const tone = TONES[look];
	return (
		<Touch {...rest} aria-busy={busy} style={[layout.row, styles.button, styles[look], style]}>
			{busy ? (
				<ActivityIndicator aria-hidden color={look === "filled" ? onAccent : muted} />
			) : (
				icon && <Icon name={icon} tone={tone} size={look === "link" ? 18 : 20} />
			)}
			<Label size={look === "link" ? "label" : "body"} tone={tone} strong centered style={layout.shrink}>
				{label}
			</Label>
		</Touch>
	);
}

const useThemedStyles = themed(({ accent, red, border, card }) => ({
	button: {
		minHeight: 48,
		justifyContent: "center",
		paddingHorizontal: SPACE.medium,
		paddingVertical: SPACE.small,
		borderRadius: RADIUS.card,
	},
	filled: { backgroundColor: accent.solid },
	soft: { backgroundColor: accent.soft },
	outlined: { borderWidth: 1, borderColor: border, backgroundColor: card },
	danger: { borderWidth: 1, borderColor: red.ink },
	link: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: SPACE.tiny, gap: SPACE.tiny },
}));

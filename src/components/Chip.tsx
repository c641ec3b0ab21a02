import type { ReactElement } from "react";
import { View } from "react-native";
import { useWords } from "../i18n";
import { layout, RADIUS, themed, TOUCH_TARGET } from "../theme";
import Dot from "./Dot";
import Icon, { type IconName } from "./Icon";
import Label from "./Label";
import Touch from "./Touch";

export interface ChipLook {
	label: string;
	emoji?: string;
	icon?: IconName;
	/** A category's colour. Without one, the accent is used. */
	color?: string;
	shared?: boolean;
	disabled?: boolean;
	/** Shares a full line with its neighbours. */
	stretch?: boolean;
}

interface Props extends ChipLook {
	role?: "radio" | "checkbox" | "button";
	chosen?: boolean;
	onPress: () => void;
	onLongPress?: () => void;
}

const TINT_ALPHA = "26";

export default function Chip({
	label,
	emoji,
	icon,
	color,
	shared,
	chosen,
	stretch,
	role = "button",
	...touch
}: Props): ReactElement {
	const styles = useThemedStyles();
	const { t } = useWords();
	const tint = color ? { borderColor: color, backgroundColor: color + TINT_ALPHA } : styles.accented;
	return (
		<Touch
			{...touch}
			role={role}
			aria-label={shared ? t("common.sharedName", { name: label }) : label}
			aria-checked={role === "button" ? undefined : chosen}
			style={[styles.target, stretch && styles.stretched]}
		>
			<View style={[styles.pill, stretch && styles.slim, chosen && tint]}>
				{color ? <Dot color={color} hollow={!chosen} /> : null}
				{icon && <Icon name={icon} size={16} tone="accent" />}
				<Label
					size="label"
					tone={chosen === false ? "muted" : "text"}
					numberOfLines={1}
					style={[layout.shrink, styles.text]}
				>
					{emoji ? `${emoji} ${label}` : label}
				</Label>
				{shared && <Icon name="people" size={14} />}
			</View>
		</Touch>
	);
}

const useThemedStyles = themed(({ card, border, accent }) => ({
	target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: "100%", justifyContent: "center" },
	pill: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		paddingHorizontal: 12,
		paddingVertical: 7,
		borderRadius: RADIUS.pill,
		borderWidth: 1,
		borderColor: border,
		backgroundColor: card,
	},
	stretched: { flexGrow: 1 },
	slim: { paddingHorizontal: 2 },
	accented: { borderColor: accent.ink, backgroundColor: accent.soft },
	text: { fontWeight: "500" },
}));

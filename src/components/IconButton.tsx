import type { ReactElement } from "react";
import { layout, RADIUS, themed, TOUCH_TARGET } from "../theme";
import Icon, { type IconName } from "./Icon";
import type { Tone } from "./Label";
import Touch, { type TouchProps } from "./Touch";

interface Props extends Omit<TouchProps, "children" | "style"> {
	icon: IconName;
	label: string;
	tone?: Tone;
	size?: number;
	filled?: boolean;
}

export default function IconButton({
	icon,
	label,
	tone = "accent",
	size = 24,
	filled,
	...rest
}: Props): ReactElement {
	const styles = useThemedStyles();
	return (
		<Touch {...rest} aria-label={label} style={[layout.center, styles.button, filled && styles.filled]}>
			<Icon name={icon} size={size} tone={filled ? "onAccent" : tone} />
		</Touch>
	);
}

const useThemedStyles = themed(({ accent }) => ({
	button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADIUS.pill },
	filled: { backgroundColor: accent.solid },
}));

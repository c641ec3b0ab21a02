import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { layout, RADIUS, SPACE, themed } from "../theme";
import Icon, { type IconName } from "./Icon";
import Label from "./Label";

interface Props extends PropsWithChildren {
	icon: IconName;
	text: string;
}

/** A large icon and one line, above the button that says what to do next. */
export default function EmptyState({ icon, text, children }: Props): ReactElement {
	const styles = useThemedStyles();
	return (
		<View style={[layout.center, styles.state]}>
			<View style={[layout.center, styles.halo]}>
				<Icon name={icon} size={40} tone="accent" />
			</View>
			<Label tone="muted" centered style={styles.text}>
				{text}
			</Label>
			{children}
		</View>
	);
}

const useThemedStyles = themed(({ accent }) => ({
	state: { gap: SPACE.medium, padding: SPACE.medium },
	halo: { width: 80, height: 80, borderRadius: RADIUS.pill, backgroundColor: accent.soft },
	text: { maxWidth: 320 },
}));

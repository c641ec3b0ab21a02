import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { RADIUS, SPACE, themed } from "../theme";

interface Props extends ViewProps {
	/** For rows, which bring their own padding. */
	flush?: boolean;
}

export default function Card({ flush, style, ...rest }: Props): ReactElement {
	const styles = useThemedStyles();
	return <View {...rest} style={[styles.card, !flush && styles.padded, style]} />;
}

const useThemedStyles = themed(({ card }) => ({
	card: { backgroundColor: card, borderRadius: RADIUS.card, boxShadow: "0 1px 3px rgba(20, 16, 50, 0.07)" },
	padded: { padding: SPACE.medium, gap: 12 },
}));

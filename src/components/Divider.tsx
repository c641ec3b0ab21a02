import type { ReactElement } from "react";
import { View } from "react-native";
import { SPACE, themed } from "../theme";

export default function Divider({ inset }: { inset?: boolean }): ReactElement {
	const styles = useThemedStyles();
	return <View style={[styles.line, inset && styles.inset]} />;
}

const useThemedStyles = themed(({ track }) => ({
	line: { height: 1, backgroundColor: track },
	inset: { marginLeft: SPACE.medium },
}));

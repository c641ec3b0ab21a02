import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, SPACE, TOUCH_TARGET } from "../../theme";
import Label from "../Label";

interface Props {
	title: string;
	left: ReactNode;
	right?: ReactNode;
}

export default function TitleBar({ title, left, right }: Props): ReactElement {
	return (
		<View style={[layout.row, layout.column, styles.bar]}>
			{left}
			<Label role="heading" size="heading" centered numberOfLines={1} style={layout.fill}>
				{title}
			</Label>
			<View style={styles.right}>{right}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { paddingHorizontal: SPACE.small, paddingVertical: 6 },
	right: { minWidth: TOUCH_TARGET },
});

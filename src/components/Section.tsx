import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, TOUCH_TARGET } from "../theme";
import Label from "./Label";

interface Props extends PropsWithChildren {
	title: string;
	action?: ReactNode;
}

export default function Section({ title, action, children }: Props): ReactElement {
	return (
		<View>
			<View style={[layout.spread, styles.heading]}>
				<Label role="heading" size="section" style={layout.shrink}>
					{title}
				</Label>
				{action}
			</View>
			<View style={layout.tight}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({ heading: { minHeight: TOUCH_TARGET } });

import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, SPACE, TOUCH_TARGET } from "../../theme";
import IconButton from "../IconButton";
import Label from "../Label";
import Page from "./Page";
import SyncBanner from "./SyncBanner";

interface Props extends PropsWithChildren {
	title: string;
	add?: { label: string; onPress: () => void };
	/** Stands to the left of the "+". */
	action?: ReactNode;
}

export default function TabFrame({ title, add, action, children }: Props): ReactElement {
	return (
		<Page>
			<View style={[layout.row, layout.column, styles.header]}>
				<Label
					role="heading"
					size="display"
					numberOfLines={1}
					maxFontSizeMultiplier={1.2}
					style={layout.fill}
				>
					{title}
				</Label>
				{action}
				{add && <IconButton filled icon="add" size={28} {...add} />}
			</View>
			<SyncBanner />
			{children}
		</Page>
	);
}

const styles = StyleSheet.create({
	header: {
		minHeight: TOUCH_TARGET + SPACE.medium,
		paddingHorizontal: SPACE.medium,
		paddingTop: 12,
		paddingBottom: SPACE.tiny,
	},
});

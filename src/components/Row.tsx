import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, SPACE } from "../theme";
import Icon, { type IconName } from "./Icon";
import Label from "./Label";
import Touch, { type TouchProps } from "./Touch";

export interface RowProps extends Pick<
	TouchProps,
	"onPress" | "role" | "aria-checked" | "aria-expanded" | "style"
> {
	title: string;
	detail?: string;
	icon?: IconName;
	leading?: ReactNode;
	/** Plain text at the end. */
	value?: string;
	trailing?: ReactNode;
	/** Shows a chevron. */
	leadsOn?: boolean;
	destructive?: boolean;
}

export default function Row(props: RowProps): ReactElement {
	const { title, detail, icon, leading, value, trailing, leadsOn, destructive, style, ...touch } = props;
	const Container = touch.onPress ? Touch : View;
	return (
		<Container {...touch} style={[styles.row, style]}>
			{icon ? <Icon name={icon} size={22} tone={destructive ? "red" : "accent"} /> : leading}
			<View style={[layout.wrap, layout.fill]}>
				<View style={styles.text}>
					<Label tone={destructive ? "red" : "text"} numberOfLines={3}>
						{title}
					</Label>
					{detail ? (
						<Label size="note" tone="muted">
							{detail}
						</Label>
					) : null}
				</View>
				{value ? (
					<Label size="label" tone="muted" numberOfLines={1}>
						{value}
					</Label>
				) : null}
				{trailing}
			</View>
			{leadsOn && <Icon name="chevron-forward" size={16} />}
		</Container>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		minHeight: 52,
		paddingHorizontal: SPACE.medium,
		paddingVertical: 10,
	},
	// What trails drops to a second line rather than squeeze the text narrower than this.
	text: { flexGrow: 1, flexBasis: 112 },
});

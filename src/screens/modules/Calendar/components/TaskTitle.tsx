import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Label from "../../../../components/Label";
import { layout } from "../../../../theme";

interface Props {
	title: string;
	done: boolean;
	size?: "body" | "label";
}

export default function TaskTitle({ title, done, size }: Props): ReactElement {
	return (
		<Label size={size} tone={done ? "muted" : "text"} style={[layout.shrink, done && styles.done]}>
			{title}
		</Label>
	);
}

const styles = StyleSheet.create({ done: { textDecorationLine: "line-through" } });

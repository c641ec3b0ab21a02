import type { GoalProgress } from "@dayjar/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Badge from "../../../../components/Badge";
import Label from "../../../../components/Label";
import { useWords } from "../../../../i18n";
import { layout, SPACE } from "../../../../theme";
import { describePace } from "../describePace";

export default function PaceLine({ progress }: { progress: GoalProgress }): ReactElement {
	const { badge, text } = describePace(progress, useWords());
	return (
		<View style={[layout.spread, layout.wrap, styles.line]}>
			<Label size="note" tone="muted" style={layout.shrink}>
				{text}
			</Label>
			{badge && <Badge {...badge} />}
		</View>
	);
}

const styles = StyleSheet.create({ line: { rowGap: SPACE.tiny } });

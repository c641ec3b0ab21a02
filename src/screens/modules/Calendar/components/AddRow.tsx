import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Icon from "../../../../components/Icon";
import Label from "../../../../components/Label";
import Touch from "../../../../components/Touch";
import { layout, SPACE } from "../../../../theme";

export default function AddRow({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
	return (
		<Touch onPress={onPress} style={[layout.row, styles.row]}>
			<Icon name="add" size={24} tone="accent" />
			<Label tone="accent" style={layout.shrink}>
				{label}
			</Label>
		</Touch>
	);
}

const styles = StyleSheet.create({ row: { minHeight: 52, paddingHorizontal: SPACE.medium, gap: 10 } });

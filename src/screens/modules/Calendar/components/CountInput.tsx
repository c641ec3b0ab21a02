import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Input, { type InputProps } from "../../../../components/forms/Input";
import Label from "../../../../components/Label";
import { layout } from "../../../../theme";

/** A short whole number with its unit. */
export default function CountInput({ unit, ...input }: InputProps & { unit: string }): ReactElement {
	return (
		<View style={layout.row}>
			<Input
				{...input}
				inputMode="numeric"
				returnKeyType="done"
				selectTextOnFocus
				boxStyle={styles.box}
				style={styles.figure}
			/>
			<Label>{unit}</Label>
		</View>
	);
}

const styles = StyleSheet.create({ box: { width: 76 }, figure: { textAlign: "center", fontWeight: "600" } });

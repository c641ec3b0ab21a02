import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme";
import Label from "../Label";

export interface FieldProps extends PropsWithChildren {
	label?: string;
	hint?: string;
	error?: string;
}

/** A control with its label above, and its error or its hint below. */
export default function Field({ label, hint, error, children }: FieldProps): ReactElement {
	return (
		<View style={styles.field}>
			{label ? (
				<Label size="note" tone="muted" strong>
					{label}
				</Label>
			) : null}
			{children}
			{(error ?? hint) ? (
				<Label size="note" role={error ? "alert" : undefined} tone={error ? "red" : "muted"}>
					{error ?? hint}
				</Label>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({ field: { gap: SPACE.tiny + 2 } });

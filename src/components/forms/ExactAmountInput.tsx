import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useWords } from "../../i18n";
import Label from "../Label";
import Input, { type InputProps } from "./Input";
import { useAmountTyping } from "./useAmountTyping";

/** The small amount field that stands beside a slider. */
export default function ExactAmountInput({
	currency,
	...input
}: InputProps & { currency: string }): ReactElement {
	const { money } = useWords();
	return (
		<Input
			{...input}
			{...useAmountTyping(currency)}
			returnKeyType="done"
			selectTextOnFocus
			boxStyle={styles.box}
			style={styles.figure}
			leading={
				<Label aria-hidden tone="accent" strong>
					{money.sign(currency)}
				</Label>
			}
		/>
	);
}

const styles = StyleSheet.create({
	box: { width: 136, paddingHorizontal: 10, gap: 2 },
	figure: { minHeight: 44, textAlign: "right", fontWeight: "600" },
});

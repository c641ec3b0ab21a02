import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useWords } from "../../i18n";
import { TEXT_SIZES } from "../../theme";
import Label from "../Label";
import TextField, { type TextFieldProps } from "./TextField";
import { useAmountTyping } from "./useAmountTyping";

interface Props<Values extends FieldValues> extends TextFieldProps<Values> {
	currency: string;
}

export default function AmountField<Values extends FieldValues>({
	currency,
	...field
}: Props<Values>): ReactElement {
	const { money } = useWords();
	return (
		<TextField
			{...field}
			{...useAmountTyping(currency)}
			placeholder={money.digits(0, currency)}
			style={styles.figure}
			leading={
				<Label aria-hidden size="figure" tone="accent">
					{money.sign(currency)}
				</Label>
			}
		/>
	);
}

const styles = StyleSheet.create({
	figure: { minHeight: 64, fontSize: TEXT_SIZES.figure.fontSize, fontWeight: "700" },
});

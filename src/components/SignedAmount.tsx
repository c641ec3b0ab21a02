import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useWords } from "../i18n";
import Label from "./Label";

interface Props extends Pick<ComponentProps<typeof Label>, "size"> {
	amount: number;
	currency?: string;
}

export default function SignedAmount({ amount, currency, size }: Props): ReactElement {
	const { money } = useWords();
	const gain = amount > 0 ? "green" : "muted";
	return (
		<Label size={size} tone={amount < 0 ? "red" : gain} strong style={styles.whole}>
			{money.signed(amount, currency)}
		</Label>
	);
}

const styles = StyleSheet.create({ whole: { flexShrink: 0 } });

import type { ComponentProps, ReactElement } from "react";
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
		<Label size={size} tone={amount < 0 ? "red" : gain} strong>
			{money.signed(amount, currency)}
		</Label>
	);
}

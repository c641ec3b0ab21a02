import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import TextField, { type TextFieldProps } from "../../../../components/forms/TextField";
import { useWords } from "../../../../i18n";

export default function EmailField<Values extends FieldValues>(
	field: Omit<TextFieldProps<Values>, "label">,
): ReactElement {
	const { t } = useWords();
	return (
		<TextField
			{...field}
			label={t("account.email")}
			inputMode="email"
			autoComplete="email"
			autoCapitalize="none"
			autoCorrect={false}
			returnKeyType="next"
		/>
	);
}

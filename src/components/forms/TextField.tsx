import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import Field from "./Field";
import Input, { type InputProps } from "./Input";
import { useField, type FieldBinding } from "./useField";

export interface TextFieldProps<Values extends FieldValues> extends FieldBinding<Values>, InputProps {
	label: string;
	hint?: string;
}

export default function TextField<Values extends FieldValues>({
	control,
	name,
	label,
	hint,
	...input
}: TextFieldProps<Values>): ReactElement {
	const { ref, value, onChange, error } = useField({ control, name });
	return (
		<Field label={label} hint={hint} error={error}>
			<Input
				{...input}
				ref={ref}
				aria-label={label}
				value={value}
				onChangeText={onChange}
				invalid={error !== undefined}
			/>
		</Field>
	);
}

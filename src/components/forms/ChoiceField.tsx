import type { PropsWithChildren, ReactElement } from "react";
import type { FieldPath, FieldPathValue, FieldValues } from "react-hook-form";
import ChipChoice, { type ChipOption } from "../ChipChoice";
import Field from "./Field";
import { useField, type FieldBinding } from "./useField";

interface Props<Values extends FieldValues, Name extends FieldPath<Values>>
	extends FieldBinding<Values, Name>, PropsWithChildren {
	label: string;
	hint?: string;
	options: readonly ChipOption<FieldPathValue<Values, Name> | string | null>[];
}

export default function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>({
	control,
	name,
	hint,
	...choice
}: Props<Values, Name>): ReactElement {
	const { value, onChange, error } = useField({ control, name });
	return (
		<Field label={choice.label} hint={hint} error={error}>
			<ChipChoice {...choice} value={value} onChange={onChange} />
		</Field>
	);
}

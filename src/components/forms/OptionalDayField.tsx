import type { Day } from "@dayjar/domain";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import Card from "../Card";
import SwitchRow from "../SwitchRow";
import DayInput from "./DayInput";
import Field from "./Field";
import { useField, type FieldBinding } from "./useField";

interface Props<Values extends FieldValues> extends FieldBinding<Values> {
	switchLabel: string;
	label: string;
	/** What switching on starts with. */
	suggestion: Day;
	hint?: string;
}

export default function OptionalDayField<Values extends FieldValues>({
	switchLabel,
	label,
	suggestion,
	hint,
	...binding
}: Props<Values>): ReactElement {
	const { value, onChange, error } = useField(binding);
	const day = value as Day | null;
	return (
		<Field error={error} hint={hint}>
			<Card flush>
				<SwitchRow
					icon="flag-outline"
					title={switchLabel}
					on={day !== null}
					onChange={(on) => onChange(on ? suggestion : null)}
				/>
			</Card>
			{day !== null && <DayInput label={label} day={day} onChange={onChange} />}
		</Field>
	);
}

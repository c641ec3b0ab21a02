import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useWords } from "../../i18n";
import DayInput from "./DayInput";
import Field from "./Field";
import { useField, type FieldBinding } from "./useField";

export default function DayField<Values extends FieldValues>(binding: FieldBinding<Values>): ReactElement {
	const { t } = useWords();
	const { value, onChange, error } = useField(binding);
	return (
		<Field label={t("common.date")} error={error}>
			<DayInput label={t("common.date")} day={value} onChange={onChange} />
		</Field>
	);
}

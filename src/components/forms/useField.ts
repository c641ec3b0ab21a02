import { isValueProblem } from "@dayjar/domain";
import {
	useController,
	type Control,
	type ControllerRenderProps,
	type FieldPath,
	type FieldValues,
} from "react-hook-form";
import { useWords, type Translate } from "../../i18n";

export interface FieldBinding<
	Values extends FieldValues,
	Name extends FieldPath<Values> = FieldPath<Values>,
> {
	control: Control<Values, unknown, FieldValues>;
	name: Name;
}

/** The domain's schemas name a problem by its code. A form's own checks give their message ready-made. */
export function describeProblem(message: string | undefined, t: Translate): string | undefined {
	const [code, limit = ""] = message?.split(" ") ?? [];
	return isValueProblem(code) ? t(`errors.value.${code}`, { limit }) : message;
}

export function useField<Values extends FieldValues, Name extends FieldPath<Values>>(
	binding: FieldBinding<Values, Name>,
): ControllerRenderProps<Values, Name> & { error: string | undefined } {
	const { t } = useWords();
	const { field, fieldState } = useController(binding);
	return { ...field, error: describeProblem(fieldState.error?.message, t) };
}

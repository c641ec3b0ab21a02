import type { ReactElement } from "react";
import type { IconName } from "../../../../components/Icon";
import Row from "../../../../components/Row";
import { useQuestion } from "../../../../hooks/useQuestion";

interface Props<Value> {
	icon: IconName;
	title: string;
	options: readonly { value: Value; label: string }[];
	value: Value;
	onChange: (value: Value) => void;
}

/** A setting with a few possible values, chosen in a sheet. */
export default function OptionRow<const Value>({
	icon,
	title,
	options,
	value,
	onChange,
}: Props<Value>): ReactElement {
	const ask = useQuestion();

	async function choose(): Promise<void> {
		const choices = options.map(
			(option) =>
				({ ...option, icon: option.value === value ? "radio-button-on" : "radio-button-off" }) as const,
		);
		const chosen = await ask({ title, choices });
		if (chosen !== undefined) onChange(chosen);
	}

	return (
		<Row
			icon={icon}
			title={title}
			value={options.find((option) => option.value === value)?.label}
			leadsOn
			onPress={() => void choose()}
		/>
	);
}

import type { Day } from "@dayjar/domain";
import type { ReactElement } from "react";
import { useWords } from "../../i18n";
import { useRuntime } from "../../store/hooks";

interface Props {
	label: string;
	day: Day;
	onChange: (day: Day) => void;
}

export default function DayInput({ label, day, onChange }: Props): ReactElement {
	const { dates } = useWords();
	const { DateTimeInput } = useRuntime().services;
	return (
		<DateTimeInput
			mode="date"
			label={label}
			text={dates.day(day)}
			value={{ day, minutes: 0 }}
			onChange={(picked) => onChange(picked.day)}
		/>
	);
}

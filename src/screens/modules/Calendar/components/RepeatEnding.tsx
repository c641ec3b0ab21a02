import { shiftDay, type Day } from "@dayjar/domain";
import { useState, type ReactElement } from "react";
import ChipChoice from "../../../../components/ChipChoice";
import DayInput from "../../../../components/forms/DayInput";
import Field from "../../../../components/forms/Field";
import { useField } from "../../../../components/forms/useField";
import { useWords } from "../../../../i18n";
import type { EventForm } from "../eventForm";
import CountInput from "./CountInput";

interface Props extends Pick<EventForm, "control"> {
	start: Day;
	error: string | undefined;
}

const ENDINGS = ["never", "date", "count"] as const;
const SUGGESTED_DAYS = 13 * 7;
const SUGGESTED_COUNT = "10";

export default function RepeatEnding({ control, start, error }: Props): ReactElement {
	const { t } = useWords();
	const { value: until, onChange: setUntil } = useField({ control, name: "repeatUntil" });
	const { ref, value: count, onChange: setCount } = useField({ control, name: "repeatCount" });
	const [earlier, setEarlier] = useState({ until, count: SUGGESTED_COUNT });
	const byCount = count === null ? "never" : "count";

	function choose(ending: (typeof ENDINGS)[number]): void {
		const kept = { until: until ?? earlier.until, count: count ?? earlier.count };
		setEarlier(kept);
		setUntil(ending === "date" ? (kept.until ?? shiftDay(start, SUGGESTED_DAYS)) : null);
		setCount(ending === "count" ? kept.count : null);
	}

	return (
		<Field label={t("repeats.ending.label")} error={error}>
			<ChipChoice
				label={t("repeats.ending.label")}
				options={ENDINGS.map((value) => ({ value, label: t(`repeats.ending.${value}`), stretch: true }))}
				value={until === null ? byCount : "date"}
				onChange={choose}
			/>
			{until !== null && <DayInput label={t("repeats.lastDate")} day={until} onChange={setUntil} />}
			{count !== null && (
				<CountInput
					ref={ref}
					aria-label={t("repeats.howManyTimes")}
					unit={t("repeats.timesInAll")}
					value={count}
					onChangeText={setCount}
					invalid={error !== undefined}
				/>
			)}
		</Field>
	);
}

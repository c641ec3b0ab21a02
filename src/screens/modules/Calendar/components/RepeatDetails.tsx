import { monthlyChoicesFor, movedTo, shiftDay, weekdayOf, type Day, type RepeatRule } from "@dayjar/domain";
import type { ReactElement } from "react";
import ChipChoice from "../../../../components/ChipChoice";
import Field from "../../../../components/forms/Field";
import { useField } from "../../../../components/forms/useField";
import { useWords } from "../../../../i18n";
import { describeMonthlyDay } from "../describeRule";
import type { EventForm } from "../eventForm";
import CountInput from "./CountInput";
import WeekdayToggles from "./WeekdayToggles";

interface Props extends Pick<EventForm, "control"> {
	frequency: Exclude<RepeatRule["rrule"], "none">;
	start: Day;
	rule: RepeatRule;
	error: string | undefined;
	isNewSeries: boolean;
}

export default function RepeatDetails({
	control,
	frequency,
	start,
	rule,
	error,
	isNewSeries,
}: Props): ReactElement {
	const words = useWords();
	const { t } = words;
	const { ref, value: every, onChange: setEvery } = useField({ control, name: "repeatEvery" });
	const { onChange: setWeekdays } = useField({ control, name: "repeatWeekdays" });
	const { onChange: setMonthlyBy } = useField({ control, name: "repeatMonthlyBy" });
	const monthlyChoices = new Set([...monthlyChoicesFor(start), rule.repeatMonthlyBy ?? "date"]);
	const { value: times, onChange: setTimes } = useField({ control, name: "times" });

	/** The start is always an occurrence, so a new series starts on the first weekday chosen. */
	function chooseWeekdays(weekdays: number[]): void {
		setWeekdays(weekdays);
		if (!isNewSeries || weekdays.length === 0) return;
		const wait = Math.min(...weekdays.map((weekday) => (weekday - weekdayOf(start) + 7) % 7));
		setTimes(movedTo(times, { ...times.start, day: shiftDay(start, wait) }));
	}

	return (
		<>
			<Field label={t("repeats.every")} error={error}>
				<CountInput
					ref={ref}
					aria-label={t("repeats.every")}
					unit={t(`repeats.unit.${frequency}`, { count: rule.repeatEvery ?? 1 })}
					value={every}
					onChangeText={setEvery}
					invalid={error !== undefined}
				/>
			</Field>
			{frequency === "weekly" && (
				<Field label={t("repeats.on")}>
					<WeekdayToggles start={start} rule={rule} onChange={chooseWeekdays} />
				</Field>
			)}
			{frequency === "monthly" && (
				<Field label={t("repeats.on")}>
					<ChipChoice
						label={t("repeats.on")}
						options={Array.from(monthlyChoices, (value) => ({
							value,
							label: describeMonthlyDay(words, start, rule, value),
							stretch: true,
						}))}
						value={rule.repeatMonthlyBy}
						onChange={setMonthlyBy}
					/>
				</Field>
			)}
		</>
	);
}

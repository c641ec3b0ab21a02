import { endingAt, instantOf, localTimeAt, movedTo, withAllDay, type LocalTime } from "@dayjar/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Card from "../../../../components/Card";
import Field from "../../../../components/forms/Field";
import { useField } from "../../../../components/forms/useField";
import SwitchRow from "../../../../components/SwitchRow";
import { useWords } from "../../../../i18n";
import { useAppState, useRuntime } from "../../../../store/hooks";
import { selectTimeZone } from "../../../../store/selectors";
import { layout, SPACE } from "../../../../theme";
import type { EventForm } from "../eventForm";

export default function EventTimesField({ control }: Pick<EventForm, "control">): ReactElement {
	const { t, dates } = useWords();
	const { DateTimeInput } = useRuntime().services;
	const deviceZone = useAppState(selectTimeZone);
	const { value: times, onChange, error } = useField({ control, name: "times" });
	const here = localTimeAt(instantOf(times.start, times.timeZone), deviceZone);
	const zoneHint =
		times.allDay || times.timeZone === deviceZone
			? undefined
			: t("calendar.zoneHint", {
					zone: times.timeZone.replaceAll("_", " "),
					date: dates.day(here.day),
					time: dates.time(here.minutes),
				});

	const pickers = (edge: "start" | "end", onPick: (time: LocalTime) => void): ReactElement => (
		<View style={[layout.wrap, styles.pickers]}>
			<View style={styles.date}>
				<DateTimeInput
					mode="date"
					label={t(`calendar.${edge}.date`)}
					text={dates.day(times[edge].day)}
					value={times[edge]}
					onChange={onPick}
				/>
			</View>
			{!times.allDay && (
				<View style={styles.time}>
					<DateTimeInput
						mode="time"
						label={t(`calendar.${edge}.time`)}
						text={dates.time(times[edge].minutes)}
						value={times[edge]}
						onChange={onPick}
					/>
				</View>
			)}
		</View>
	);

	return (
		<>
			<Card flush>
				<SwitchRow
					icon="sunny-outline"
					title={t("calendar.allDay")}
					on={times.allDay}
					onChange={(on) => onChange(withAllDay(times, on))}
				/>
			</Card>
			<Field label={t("calendar.start.label")}>
				{pickers("start", (start) => onChange(movedTo(times, start)))}
			</Field>
			<Field label={t("calendar.end.label")} error={error} hint={zoneHint}>
				{pickers("end", (end) => onChange(endingAt(times, end)))}
			</Field>
		</>
	);
}

const styles = StyleSheet.create({
	pickers: { rowGap: SPACE.small },
	date: { flexGrow: 1 },
	time: { minWidth: 128 },
});

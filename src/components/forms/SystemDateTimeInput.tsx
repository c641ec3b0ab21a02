import { instantOf, LIMITS, localTimeAt } from "@dayjar/domain";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Keyboard, Platform } from "react-native";
import { useWords } from "../../i18n";
import type { DateTimeInputProps } from "../../services/types";
import { useAppState } from "../../store/hooks";
import { usePalette } from "../../theme";
import DoneSheet from "../sheets/DoneSheet";
import Touch from "../Touch";
import PickerFace from "./PickerFace";

const NOON = 12 * 60;
const YEARS = {
	minimumDate: new Date(Date.UTC(LIMITS.firstYear, 0, 2)),
	maximumDate: new Date(Date.UTC(LIMITS.lastYear, 11, 30)),
};

/** The phone's own picker: a dialog on Android, and in one of our sheets on iOS. */
export default function SystemDateTimeInput({
	mode,
	label,
	text,
	value,
	onChange,
}: DateTimeInputProps): ReactElement {
	const { language } = useWords();
	const { scheme, accent } = usePalette();
	const system = useAppState((state) => state.system);
	const [open, setOpen] = useState(false);

	// Times are picked in UTC, where each exists exactly once. Dates are picked at local noon, so "today" is right.
	const [timeZone, shown] = mode === "date" ? [system.timeZone, { ...value, minutes: NOON }] : ["UTC", value];
	const picker = {
		...(mode === "date" && YEARS),
		mode,
		timeZoneName: timeZone,
		value: new Date(instantOf(shown, timeZone)),
		onValueChange(_: unknown, picked: Date): void {
			const { day, minutes } = localTimeAt(picked.getTime(), timeZone);
			onChange(mode === "date" ? { ...value, day } : { ...value, minutes });
		},
	};

	function show(): void {
		Keyboard.dismiss();
		if (Platform.OS === "android")
			DateTimePickerAndroid.open({ ...picker, is24Hour: system.uses24Hours ?? undefined });
		else setOpen(true);
	}

	return (
		<>
			<Touch aria-label={`${label}, ${text}`} onPress={show}>
				<PickerFace mode={mode} text={text} />
			</Touch>
			{open && (
				<DoneSheet title={label} onClosed={() => setOpen(false)}>
					<DateTimePicker
						{...picker}
						testID="system-picker"
						display={mode === "date" ? "inline" : "spinner"}
						locale={
							language === system.language ? undefined : [language, system.region].filter(Boolean).join("-")
						}
						themeVariant={scheme}
						accentColor={accent.ink}
					/>
				</DoneSheet>
			)}
		</>
	);
}

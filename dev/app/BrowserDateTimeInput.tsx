import { dayValue, MINUTE_MS, toTimestamp } from "@dayjar/domain";
import type { CSSProperties, ReactElement } from "react";
import { View } from "react-native";
import PickerFace from "../../src/components/forms/PickerFace";
import type { DateTimeInputProps } from "../../src/services/types";
import { usePalette } from "../../src/theme";

const INVISIBLE_COVER: CSSProperties = {
	position: "absolute",
	inset: 0,
	width: "100%",
	padding: 0,
	border: 0,
	opacity: 0,
	cursor: "pointer",
};

/** The browser's own picker behind the app's face, as the phone's picker draws nothing here. */
export default function BrowserDateTimeInput({
	mode,
	label,
	text,
	value,
	onChange,
}: DateTimeInputProps): ReactElement {
	const { scheme, accent } = usePalette();

	function read(input: HTMLInputElement): void {
		if (mode === "time" && input.value) onChange({ ...value, minutes: input.valueAsNumber / MINUTE_MS });
		if (mode === "date" && dayValue.safeParse(input.value).success) onChange({ ...value, day: input.value });
	}

	return (
		<View>
			<PickerFace mode={mode} text={text} />
			<input
				type={mode}
				aria-label={label}
				value={mode === "date" ? value.day : toTimestamp(value.minutes * MINUTE_MS).slice(11, 16)}
				onChange={({ currentTarget }) => read(currentTarget)}
				onClick={({ currentTarget }) => currentTarget.showPicker()}
				style={{ ...INVISIBLE_COVER, colorScheme: scheme, accentColor: accent.ink }}
			/>
		</View>
	);
}

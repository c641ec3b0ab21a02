import type { ReactElement } from "react";
import { Switch } from "react-native";
import { usePalette } from "../theme";
import Row, { type RowProps } from "./Row";

interface Props extends Pick<RowProps, "title" | "detail" | "icon" | "leading"> {
	on: boolean;
	onChange: (on: boolean) => void;
}

/** React Native for Web has a second name for the thumb's colour while the switch is on. */
const WHITE_THUMB = { thumbColor: "#FFFFFF", activeThumbColor: "#FFFFFF" };

export default function SwitchRow({ on, onChange, ...row }: Props): ReactElement {
	const { accent, border } = usePalette();
	const control = (
		<Switch
			{...WHITE_THUMB}
			aria-label={row.title}
			hitSlop={12}
			value={on}
			onValueChange={onChange}
			trackColor={{ true: accent.fill, false: border }}
		/>
	);
	return <Row {...row} trailing={control} />;
}

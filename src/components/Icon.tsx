import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { usePalette } from "../theme";
import type { Tone } from "./Label";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
	name: IconName;
	size?: number;
	tone?: Tone;
}

/** Decoration: the control or the text beside it carries the name. */
export default function Icon({ name, size = 20, tone = "muted" }: Props): ReactElement {
	const color = usePalette()[tone];
	return (
		<Ionicons aria-hidden name={name} size={size} color={typeof color === "string" ? color : color.ink} />
	);
}

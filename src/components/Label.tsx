import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { TEXT_SIZES, themed, type HueName } from "../theme";

export type Tone = HueName | "text" | "muted" | "onAccent";

interface Props extends TextProps {
	size?: keyof typeof TEXT_SIZES;
	tone?: Tone;
	strong?: boolean;
	centered?: boolean;
}

/** All of the app's text. */
export default function Label({
	size = "body",
	tone = "text",
	strong,
	centered,
	style,
	...rest
}: Props): ReactElement {
	const tones = useTones();
	return (
		<Text
			{...rest}
			style={[sizes[size], tones[tone], strong && sizes.strong, centered && sizes.centered, style]}
		/>
	);
}

const sizes = StyleSheet.create({
	...TEXT_SIZES,
	strong: { fontWeight: "600" },
	centered: { textAlign: "center" },
});

const useTones = themed(({ text, muted, onAccent, accent, violet, green, amber, red }) => ({
	text: { color: text },
	muted: { color: muted },
	onAccent: { color: onAccent },
	accent: { color: accent.ink },
	violet: { color: violet.ink },
	green: { color: green.ink },
	amber: { color: amber.ink },
	red: { color: red.ink },
}));

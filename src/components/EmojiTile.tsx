import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { layout, usePalette, type HueName } from "../theme";

interface Props {
	emoji: string;
	size?: number;
	hue?: HueName;
}

export default function EmojiTile({ emoji, size = 36, hue = "accent" }: Props): ReactElement {
	const { soft, ink } = usePalette()[hue];
	return (
		<View
			aria-hidden
			style={[layout.center, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: soft }]}
		>
			<Text allowFontScaling={false} numberOfLines={1} style={{ fontSize: size / 2, color: ink }}>
				{emoji}
			</Text>
		</View>
	);
}

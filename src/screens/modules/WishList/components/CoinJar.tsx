import type { ReactElement } from "react";
import { View } from "react-native";
import { Circle, Path, Rect, Svg } from "react-native-svg";
import { usePalette } from "../../../../theme";

/** From the bottom up. */
const COINS = [
	[17, 52],
	[28, 52],
	[39, 52],
	[22.5, 42.5],
	[33.5, 42.5],
	[17, 33],
	[39, 33],
	[28, 33],
];

/** Fills with the share of the month's income that is left over. */
export default function CoinJar({ fullness }: { fullness: number }): ReactElement {
	const { accent, card } = usePalette();
	return (
		<View aria-hidden>
			<Svg width={56} height={64} viewBox="0 0 56 64">
				<Path
					d="M17 11v3c0 4-11 5-11 14v24a10 10 0 0 0 10 10h24a10 10 0 0 0 10-10V28c0-9-11-10-11-14v-3"
					fill={card}
					stroke={accent.ink}
					strokeWidth={2.5}
				/>
				<Rect transform="translate(12 3)" width={32} height={8} rx={3} fill={accent.ink} />
				{COINS.slice(0, Math.ceil(fullness * COINS.length)).map(([x, y], index) => (
					<Circle key={index} cx={x} cy={y} r={4.75} fill={accent.fill} />
				))}
			</Svg>
		</View>
	);
}

import type { TextStyle } from "react-native";

export const SPACE = { tiny: 4, small: 8, medium: 16, large: 24, huge: 32 } as const;

export const RADIUS = { card: 12, sheet: 20, pill: 999 } as const;

/** The least that a thumb can hit. */
export const TOUCH_TARGET = 44;

/** Wider screens centre a column of this width. */
export const COLUMN_WIDTH = 640;

export const TEXT_SIZES = {
	display: { fontSize: 34, lineHeight: 41, fontWeight: "700" },
	figure: { fontSize: 28, lineHeight: 34, fontWeight: "700" },
	title: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
	section: { fontSize: 20, lineHeight: 25, fontWeight: "700" },
	heading: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
	body: { fontSize: 16, lineHeight: 21 },
	label: { fontSize: 15, lineHeight: 20 },
	note: { fontSize: 13, lineHeight: 18 },
	caption: { fontSize: 12, lineHeight: 16 },
	tiny: { fontSize: 11, lineHeight: 13 },
} as const satisfies Record<string, TextStyle>;

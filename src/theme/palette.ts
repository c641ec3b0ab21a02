export type Scheme = "light" | "dark";
export type Accent = "violet" | "green" | "amber";

interface Hue {
	/** Reaches 4.5:1 on the page, on a card and on `soft`. */
	ink: string;
	soft: string;
	/** For bars and sliders. */
	fill: string;
	/** The ground of a filled button, and the text on it. */
	solid: string;
	onSolid: string;
}

interface Neutrals {
	page: string;
	card: string;
	border: string;
	/** The empty part of a bar, and the ground of a small control on a card. */
	track: string;
	text: string;
	muted: string;
}

export interface Palette extends Neutrals, Record<Accent | "red" | "accent", Hue> {
	scheme: Scheme;
	onAccent: string;
}

export type HueName = Accent | "red" | "accent";

const SCHEMES: Record<Scheme, Neutrals & Record<Accent | "red", Hue>> = {
	light: {
		page: "#F2F2F7",
		card: "#FFFFFF",
		border: "#C6C6C8",
		track: "#E9E9F0",
		text: "#1C1C1E",
		muted: "#63636E",
		violet: { ink: "#6741D9", soft: "#EAE4FC", fill: "#6741D9", solid: "#6741D9", onSolid: "#FFFFFF" },
		green: { ink: "#256B29", soft: "#E1F1E2", fill: "#3B9A41", solid: "#256B29", onSolid: "#FFFFFF" },
		amber: { ink: "#A85200", soft: "#FFEFD9", fill: "#FF8C00", solid: "#FFA22B", onSolid: "#3A1D00" },
		red: { ink: "#C62828", soft: "#FDEAEA", fill: "#E03B3B", solid: "#C62828", onSolid: "#FFFFFF" },
	},
	dark: {
		page: "#1E1E2E",
		card: "#2A273F",
		border: "#3A375C",
		track: "#3A375C",
		text: "#D9E0EE",
		muted: "#A3A7C7",
		violet: { ink: "#BD93F9", soft: "#392F5A", fill: "#BD93F9", solid: "#BD93F9", onSolid: "#1E1E2E" },
		green: { ink: "#81C784", soft: "#293D3B", fill: "#81C784", solid: "#81C784", onSolid: "#1E1E2E" },
		amber: { ink: "#FFB86C", soft: "#44363A", fill: "#FFB86C", solid: "#FFB86C", onSolid: "#1E1E2E" },
		red: { ink: "#FF7B7B", soft: "#452A3B", fill: "#FF7B7B", solid: "#FF7B7B", onSolid: "#1E1E2E" },
	},
};

function withEachAccent(scheme: Scheme): Record<Accent, Palette> {
	const accented = (accent: Accent): Palette => ({
		...SCHEMES[scheme],
		scheme,
		accent: SCHEMES[scheme][accent],
		onAccent: SCHEMES[scheme][accent].onSolid,
	});
	return { violet: accented("violet"), green: accented("green"), amber: accented("amber") };
}

export const PALETTES = { light: withEachAccent("light"), dark: withEachAccent("dark") };

/** Mid-tones that stand out as dots on light and dark cards alike. */
export const CATEGORY_SWATCHES = {
	blue: "#3B82F6",
	orange: "#F0700F",
	green: "#22A551",
	pink: "#EC4899",
	violet: "#9364F7",
	teal: "#10A59A",
	red: "#EF4444",
	yellow: "#D9A106",
	sky: "#1FB0E8",
	lime: "#7FAE14",
	brown: "#B07A4F",
	slate: "#7C8AA3",
} as const;

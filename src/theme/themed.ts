import { getOrCreate } from "@dayjar/domain";
import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { PALETTES, type Palette } from "./palette";

export const PaletteContext = createContext(PALETTES.light.violet);

export const usePalette = (): Palette => use(PaletteContext);

/** Makes a hook that gives a component's styles. They are built once per palette, not once per instance. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
	build: (palette: Palette) => Styles,
): () => Styles {
	const built = new Map<Palette, Styles>();
	const create = (palette: Palette): Styles => StyleSheet.create(build(palette));
	return function useThemedStyles() {
		return getOrCreate(built, usePalette(), create);
	};
}

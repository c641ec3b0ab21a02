import type { PropsWithChildren, ReactElement } from "react";
import { PALETTES, type Accent } from "./palette";
import { PaletteContext, usePalette } from "./themed";

export default function Accented({ accent, children }: PropsWithChildren<{ accent: Accent }>): ReactElement {
	return <PaletteContext value={PALETTES[usePalette().scheme][accent]}>{children}</PaletteContext>;
}

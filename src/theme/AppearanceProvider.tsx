import { StatusBar } from "expo-status-bar";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { Appearance, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useAppState } from "../store/hooks";
import { layout } from "./layout";
import { PALETTES } from "./palette";
import { PaletteContext } from "./themed";

export default function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
	const chosen = useAppState(({ devicePreferences }) => devicePreferences.scheme);
	const system = useColorScheme() === "dark" ? "dark" : "light";
	const palette = PALETTES[chosen ?? system].violet;

	// So that the system's own dialogs and bars match. React Native for Web has no such setting.
	useEffect(() => {
		if ("setColorScheme" in Appearance) Appearance.setColorScheme(chosen ?? "unspecified");
	}, [chosen]);

	return (
		<PaletteContext value={palette}>
			<StatusBar style={palette.scheme === "dark" ? "light" : "dark"} />
			<GestureHandlerRootView style={[layout.fill, { backgroundColor: palette.page }]}>
				{children}
			</GestureHandlerRootView>
		</PaletteContext>
	);
}

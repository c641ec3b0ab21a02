import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import type { ReactElement } from "react";
import AboveModals from "../components/AboveModals";
import ToastHost from "../components/ToastHost";
import Celebration from "../screens/modules/WishList/components/Celebration";
import { SessionContext, useAppState, useRuntime } from "../store/hooks";
import { usePalette, type Palette } from "../theme";
import AppStack from "./AppStack";

function navigationTheme({ scheme, page, accent }: Palette): Theme {
	const base = scheme === "dark" ? DarkTheme : DefaultTheme;
	return { ...base, colors: { ...base.colors, background: page, primary: accent.ink } };
}

export default function Screens(): ReactElement {
	const runtime = useRuntime();
	const palette = usePalette();
	const session = useAppState(({ account }) => (account.user ? runtime.session : undefined));

	// Keyed by user, so that no screen and no toast outlives a sign-out.
	return (
		<SessionContext key={session?.user.id} value={session}>
			<NavigationContainer theme={navigationTheme(palette)} documentTitle={{ enabled: false }}>
				<AppStack signedIn={session !== undefined} />
			</NavigationContainer>
			<AboveModals>
				{session && <Celebration />}
				<ToastHost />
			</AboveModals>
		</SessionContext>
	);
}

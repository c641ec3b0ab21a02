import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useWords } from "../i18n";
import { layout, RADIUS, themed } from "../theme";
import Accented from "../theme/Accented";
import type { TabRoutes } from "../types/routes";
import NotchedTab, { TAB_OVERHANG, type TabLook } from "./NotchedTab";

export const TAB_LOOKS: Record<keyof TabRoutes, TabLook> = {
	Calendar: { icon: "calendar-outline", activeIcon: "calendar", accent: "violet" },
	Money: { icon: "wallet-outline", activeIcon: "wallet", accent: "green" },
	WishList: { icon: "gift-outline", activeIcon: "gift", accent: "amber" },
	Categories: { icon: "layers-outline", activeIcon: "layers", accent: "violet" },
	Settings: { icon: "settings-outline", activeIcon: "settings", accent: "violet" },
};

export default function NotchedTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
	const styles = useThemedStyles();
	const { t } = useWords();
	return (
		<View style={styles.ground}>
			<View role="tablist" style={[layout.column, styles.bar, { paddingBottom: insets.bottom }]}>
				{(state.routeNames as (keyof TabRoutes)[]).map((name, index) => (
					<Accented key={name} accent={TAB_LOOKS[name].accent}>
						<NotchedTab
							{...TAB_LOOKS[name]}
							label={t(`tabs.${name}`)}
							active={index === state.index}
							onPress={() => navigation.navigate(name)}
						/>
					</Accented>
				))}
			</View>
		</View>
	);
}

const useThemedStyles = themed(({ page, card }) => ({
	// The raised circle gets room of its own, so that it never covers the screen above.
	ground: { paddingTop: TAB_OVERHANG, backgroundColor: page },
	bar: {
		flexDirection: "row",
		paddingHorizontal: 4,
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet,
		backgroundColor: card,
	},
}));

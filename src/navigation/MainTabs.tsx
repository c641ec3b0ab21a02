import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import CalendarHomeScreen from "../screens/modules/Calendar/screens/CalendarHomeScreen";
import CategoriesScreen from "../screens/modules/Categories/screens/CategoriesScreen";
import MoneyDashboardScreen from "../screens/modules/Money/screens/MoneyDashboardScreen";
import SettingsScreen from "../screens/modules/Settings/screens/SettingsScreen";
import { useNotifications } from "../screens/modules/Settings/useNotifications";
import WishListScreen from "../screens/modules/WishList/screens/WishListScreen";
import type { TabRoutes } from "../types/routes";
import NotchedTabBar, { TAB_LOOKS } from "./NotchedTabBar";
import ScreenShell from "./ScreenShell";

const Tabs = createBottomTabNavigator<TabRoutes>();

export default function MainTabs(): ReactElement {
	useNotifications();
	return (
		<Tabs.Navigator
			screenOptions={{ headerShown: false }}
			tabBar={(props) => <NotchedTabBar {...props} />}
			screenLayout={({ route, children }) => (
				<ScreenShell accent={TAB_LOOKS[route.name].accent}>{children}</ScreenShell>
			)}
		>
			<Tabs.Screen name="Calendar" component={CalendarHomeScreen} />
			<Tabs.Screen name="Money" component={MoneyDashboardScreen} />
			<Tabs.Screen name="WishList" component={WishListScreen} />
			<Tabs.Screen name="Categories" component={CategoriesScreen} />
			<Tabs.Screen name="Settings" component={SettingsScreen} />
		</Tabs.Navigator>
	);
}

import {
	createNativeStackNavigator,
	type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import CreateAccountScreen from "../screens/modules/Account/screens/CreateAccountScreen";
import RecoverAccountScreen from "../screens/modules/Account/screens/RecoverAccountScreen";
import SignInScreen from "../screens/modules/Account/screens/SignInScreen";
import DayDetailScreen from "../screens/modules/Calendar/screens/DayDetailScreen";
import EventEditorScreen from "../screens/modules/Calendar/screens/EventEditorScreen";
import TodoEditorScreen from "../screens/modules/Calendar/screens/TodoEditorScreen";
import CategoryEditorScreen from "../screens/modules/Categories/screens/CategoryEditorScreen";
import JoinSheet from "../screens/modules/Categories/screens/JoinSheet";
import ShareSheet from "../screens/modules/Categories/screens/ShareSheet";
import HouseholdScreen from "../screens/modules/Money/screens/HouseholdScreen";
import MoneyEntryScreen from "../screens/modules/Money/screens/MoneyEntryScreen";
import MoneyRecordsScreen from "../screens/modules/Money/screens/MoneyRecordsScreen";
import SpendingCategoriesScreen from "../screens/modules/Money/screens/SpendingCategoriesScreen";
import SpendingCategoryEditorScreen from "../screens/modules/Money/screens/SpendingCategoryEditorScreen";
import NameEditorScreen from "../screens/modules/Settings/screens/NameEditorScreen";
import NotSyncedScreen from "../screens/modules/Settings/screens/NotSyncedScreen";
import PasswordEditorScreen from "../screens/modules/Settings/screens/PasswordEditorScreen";
import RecoveryCodeSheet from "../screens/modules/Settings/screens/RecoveryCodeSheet";
import AllocateSheet from "../screens/modules/WishList/screens/AllocateSheet";
import GoalContributionSheet from "../screens/modules/WishList/screens/GoalContributionSheet";
import GoalDetailScreen from "../screens/modules/WishList/screens/GoalDetailScreen";
import GoalEditorScreen from "../screens/modules/WishList/screens/GoalEditorScreen";
import GoalPriorityScreen from "../screens/modules/WishList/screens/GoalPriorityScreen";
import PurchaseSheet from "../screens/modules/WishList/screens/PurchaseSheet";
import TakeOutSheet from "../screens/modules/WishList/screens/TakeOutSheet";
import type { Accent } from "../theme";
import type { Routes } from "../types/routes";
import MainTabs from "./MainTabs";
import ScreenShell from "./ScreenShell";

const Stack = createNativeStackNavigator<Routes>();

const ACCENTS: Partial<Record<keyof Routes, Accent>> = {
	MoneyRecords: "green",
	Household: "green",
	SpendingCategories: "green",
	MoneyEntry: "green",
	SpendingCategoryEditor: "green",
	GoalDetail: "amber",
	GoalPriority: "amber",
	GoalEditor: "amber",
	Allocate: "amber",
	GoalContribution: "amber",
	TakeOut: "amber",
	Purchase: "amber",
};

/** A sheet slides in by itself, over the screen that opened it. */
const SHEET: NativeStackNavigationOptions = {
	presentation: "transparentModal",
	animation: "none",
	contentStyle: { backgroundColor: "transparent" },
};

/** Sliding a finger along a chart must not count as swiping back. */
const WITH_CHART: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

export default function AppStack({ signedIn }: { signedIn: boolean }): ReactElement {
	return (
		<Stack.Navigator
			screenOptions={{ headerShown: false }}
			screenLayout={({ route, children }) => (
				<ScreenShell accent={ACCENTS[route.name] ?? "violet"}>{children}</ScreenShell>
			)}
		>
			{signedIn ? (
				<>
					<Stack.Screen name="Tabs" component={MainTabs} />
					<Stack.Screen name="DayDetail" component={DayDetailScreen} />
					<Stack.Screen name="MoneyRecords" component={MoneyRecordsScreen} />
					<Stack.Screen name="Household" component={HouseholdScreen} />
					<Stack.Screen name="SpendingCategories" component={SpendingCategoriesScreen} />
					<Stack.Screen name="GoalDetail" component={GoalDetailScreen} options={WITH_CHART} />
					<Stack.Screen name="GoalPriority" component={GoalPriorityScreen} />
					<Stack.Screen name="NotSynced" component={NotSyncedScreen} />
					<Stack.Group screenOptions={{ presentation: "modal" }}>
						<Stack.Screen name="EventEditor" component={EventEditorScreen} />
						<Stack.Screen name="TodoEditor" component={TodoEditorScreen} />
						<Stack.Screen name="MoneyEntry" component={MoneyEntryScreen} />
						<Stack.Screen name="SpendingCategoryEditor" component={SpendingCategoryEditorScreen} />
						<Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
						<Stack.Screen name="CategoryEditor" component={CategoryEditorScreen} />
						<Stack.Screen name="NameEditor" component={NameEditorScreen} />
						<Stack.Screen name="PasswordEditor" component={PasswordEditorScreen} />
					</Stack.Group>
					<Stack.Group screenOptions={SHEET}>
						<Stack.Screen name="Allocate" component={AllocateSheet} />
						<Stack.Screen name="GoalContribution" component={GoalContributionSheet} />
						<Stack.Screen name="TakeOut" component={TakeOutSheet} />
						<Stack.Screen name="Purchase" component={PurchaseSheet} />
						<Stack.Screen name="Share" component={ShareSheet} />
						<Stack.Screen name="Join" component={JoinSheet} />
						<Stack.Screen name="RecoveryCode" component={RecoveryCodeSheet} />
					</Stack.Group>
				</>
			) : (
				<>
					<Stack.Screen name="SignIn" component={SignInScreen} />
					<Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
					<Stack.Screen name="RecoverAccount" component={RecoverAccountScreen} />
				</>
			)}
		</Stack.Navigator>
	);
}

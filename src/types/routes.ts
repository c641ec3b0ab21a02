import type { Day, MoneyRecord, Month } from "@dayjar/domain";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = Record<"Calendar" | "Money" | "WishList" | "Categories" | "Settings", undefined>;

/** An editor that is given no id, or one that names no record yet, creates. */
export type Routes = {
	SignIn: undefined;
	CreateAccount: undefined;
	RecoverAccount: { email: string };

	Tabs: NavigatorScreenParams<TabRoutes> | undefined;
	DayDetail: { day: Day };
	MoneyRecords: { month: Month; budgetId?: string };
	Household: { month: Month; categoryId: string };
	SpendingCategories: undefined;
	GoalDetail: { goalId: string };
	GoalPriority: undefined;
	NotSynced: undefined;

	/** For an existing event, `day` is the occurrence's date. */
	EventEditor: { day: Day; eventId?: string };
	TodoEditor: { day: Day; todoId?: string };
	MoneyEntry: { day?: Day; recordId?: string; copyOf?: string; budgetId?: string };
	CategoryEditor: { categoryId?: string };
	SpendingCategoryEditor: { type: MoneyRecord["type"]; budgetId?: string };
	GoalEditor: { goalId?: string };
	NameEditor: undefined;
	PasswordEditor: undefined;

	Share: { categoryId: string };
	Join: undefined;
	Allocate: { month: Month };
	GoalContribution: { day: Day; goalId?: string; plain?: boolean };
	TakeOut: { goalId: string };
	Purchase: { goalId: string };
	RecoveryCode: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
	// eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way of typing useNavigation.
	namespace ReactNavigation {
		// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above.
		interface RootParamList extends Routes {}
	}
}

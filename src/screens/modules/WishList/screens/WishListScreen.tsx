import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { SectionList, View } from "react-native";
import Button from "../../../../components/Button";
import TabFrame from "../../../../components/frames/TabFrame";
import { useBodyStyle } from "../../../../components/frames/useBodyStyle";
import Section from "../../../../components/Section";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { layout, SPACE } from "../../../../theme";
import ArchivedGoalCard from "../components/ArchivedGoalCard";
import EarlierMonths from "../components/EarlierMonths";
import GoalCard from "../components/GoalCard";
import LeftoverCard from "../components/LeftoverCard";
import NoGoalYet from "../components/NoGoalYet";
import PurchaseOffers from "../components/PurchaseOffers";
import StrandedBalances from "../components/StrandedBalances";
import { selectGoals } from "../selectors";

const STATUSES = ["active", "reached", "archived"] as const;

export default function WishListScreen(): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	const goals = useAppState(selectGoals);
	const sections = STATUSES.map((key) => ({
		key,
		data: goals.filter(({ status }) => status === key),
	})).filter(({ data }) => data.length > 0);
	const create = (): void => navigation.navigate("GoalEditor", {});
	const prioritize = (
		<Button
			look="link"
			icon="swap-vertical"
			label={t("goals.priority")}
			onPress={() => navigation.navigate("GoalPriority")}
		/>
	);

	return (
		<TabFrame title={t("tabs.WishList")} add={{ label: t("goals.new"), onPress: create }}>
			<SectionList
				sections={sections}
				keyExtractor={({ goal }) => goal.id}
				initialNumToRender={5}
				stickySectionHeadersEnabled={false}
				contentContainerStyle={useBodyStyle(SPACE.small)}
				ListHeaderComponent={
					<View style={layout.tight}>
						<LeftoverCard />
						<EarlierMonths />
						<PurchaseOffers goals={goals.map(({ goal }) => goal)} />
					</View>
				}
				renderSectionHeader={({ section: { key, data } }) => (
					<Section
						title={t(`goals.status.${key}`)}
						action={key === "active" && data.length > 1 && prioritize}
					/>
				)}
				renderItem={({ item }) =>
					item.status === "archived" ? <ArchivedGoalCard progress={item} /> : <GoalCard progress={item} />
				}
				ListEmptyComponent={<NoGoalYet />}
				ListFooterComponent={<StrandedBalances />}
			/>
		</TabFrame>
	);
}

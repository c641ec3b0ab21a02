import { historyOf } from "@dayjar/domain";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { FlatList, View } from "react-native";
import DetailFrame from "../../../../components/frames/DetailFrame";
import { useBodyStyle } from "../../../../components/frames/useBodyStyle";
import IconButton from "../../../../components/IconButton";
import Section from "../../../../components/Section";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { shelf } from "../../../../store/shelves";
import { layout, SPACE } from "../../../../theme";
import type { ScreenProps } from "../../../../types/routes";
import BoughtHero from "../components/BoughtHero";
import GoalActions from "../components/GoalActions";
import GoalHero from "../components/GoalHero";
import HistoryRow from "../components/HistoryRow";
import PurchaseOffers from "../components/PurchaseOffers";
import SavingsChart from "../components/SavingsChart";
import { selectGoal } from "../selectors";

export default function GoalDetailScreen({
	navigation,
	route,
}: ScreenProps<"GoalDetail">): ReactElement | null {
	const { goalId } = route.params;
	const { t } = useWords();
	const bodyStyle = useBodyStyle(SPACE.small);
	const progress = useAppState((state) => selectGoal(state, goalId));
	const contributions = useAppState(({ records }) => shelf(records.contribution, goalId));

	const gone = useIsFocused() && !progress;
	useEffect(() => {
		if (gone) navigation.goBack();
	}, [gone, navigation]);
	if (!progress) return null;

	return (
		<DetailFrame
			title={progress.goal.name}
			action={
				<IconButton
					icon="create-outline"
					label={t("goals.edit")}
					onPress={() => navigation.navigate("GoalEditor", { goalId })}
				/>
			}
		>
			<FlatList
				data={historyOf(contributions)}
				keyExtractor={({ contribution }) => contribution.id}
				initialNumToRender={4}
				contentContainerStyle={bodyStyle}
				renderItem={({ item }) => <HistoryRow {...item} />}
				ListHeaderComponent={
					<View style={layout.loose}>
						{progress.goal.boughtOn ? <BoughtHero progress={progress} /> : <GoalHero progress={progress} />}
						<PurchaseOffers goals={[progress.goal]} />
						<GoalActions progress={progress} />
						{contributions.length > 0 && !progress.goal.boughtOn && (
							<SavingsChart progress={progress} contributions={contributions} />
						)}
						{contributions.length > 0 && <Section title={t("goals.history")} />}
					</View>
				}
			/>
		</DetailFrame>
	);
}

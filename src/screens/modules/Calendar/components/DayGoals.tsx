import { monthOf, type Day } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import EmojiTile from "../../../../components/EmojiTile";
import Label from "../../../../components/Label";
import Row from "../../../../components/Row";
import RowGroup from "../../../../components/RowGroup";
import Section from "../../../../components/Section";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectLeftover } from "../../../../store/selectors";
import { layout } from "../../../../theme";
import { selectDayContributions, selectDeadlines } from "../selectors";
import AddRow from "./AddRow";
import ContributionRow from "./ContributionRow";
import LongList from "./LongList";

export default function DayGoals({ day }: { day: Day }): ReactElement {
	const navigation = useNavigation();
	const { t, money } = useWords();
	const due = useAppState(selectDeadlines).get(day);
	const contributions = useAppState((state) => selectDayContributions(state, day));
	const { leftover } = useAppState((state) => selectLeftover(state, monthOf(day)));

	const remaining = (
		<Label size="note" tone="muted" style={layout.shrink}>
			{t("calendar.leftoverIs", { amount: money.full(leftover) })}
		</Label>
	);
	return (
		<Section title={t("calendar.goals")} action={remaining}>
			{due && (
				<RowGroup>
					{due.map(({ id, name, icon }) => (
						<Row
							key={id}
							leading={<EmojiTile emoji={icon} hue="amber" />}
							title={t("calendar.deadline", { name })}
							leadsOn
							onPress={() => navigation.navigate("GoalDetail", { goalId: id })}
						/>
					))}
				</RowGroup>
			)}
			<LongList
				items={contributions}
				renderItem={(entry) => <ContributionRow key={entry.id} contribution={entry} />}
			>
				<AddRow
					label={t("goals.addToGoal")}
					onPress={() => navigation.navigate("GoalContribution", { day })}
				/>
			</LongList>
		</Section>
	);
}

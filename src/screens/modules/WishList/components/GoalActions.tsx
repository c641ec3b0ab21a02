import { archiveGoal, reopenGoal, type GoalProgress } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Button from "../../../../components/Button";
import Row from "../../../../components/Row";
import RowGroup from "../../../../components/RowGroup";
import { useCommit } from "../../../../hooks/useCommit";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectToday, selectUserId } from "../../../../store/selectors";

export default function GoalActions({ progress }: { progress: GoalProgress }): ReactElement {
	const { goal, status, parts } = progress;
	const { id: goalId, name } = goal;
	const navigation = useNavigation();
	const { t } = useWords();
	const { commitOrToast } = useCommit();
	const day = useAppState(selectToday);
	const ownId = useAppState(selectUserId);

	const add = {
		icon: "add-circle-outline",
		title: t("goals.addMoney"),
		onPress: () => navigation.navigate("GoalContribution", { day, goalId }),
	} as const;
	const buy = {
		icon: "bag-check-outline",
		title: t("goals.boughtIt"),
		onPress: () => navigation.navigate("Purchase", { goalId }),
	} as const;
	const [main, second] = status === "reached" ? [buy, add] : [add, buy];
	const archive = (): void =>
		commitOrToast([archiveGoal(goalId)], {
			announce: t("goals.archived", { name }),
		});
	const open = status !== "archived";

	return (
		<>
			{open && <Button icon={main.icon} label={main.title} onPress={main.onPress} />}
			<RowGroup>
				{parts.some(({ userId }) => userId === ownId) && (
					<Row
						icon="swap-horizontal"
						title={t("goals.takeOutOrMove")}
						leadsOn
						onPress={() => navigation.navigate("TakeOut", { goalId })}
					/>
				)}
				{open && <Row {...second} leadsOn />}
				{open ? (
					<Row icon="archive-outline" title={t("goals.archive")} onPress={archive} />
				) : (
					<Row
						icon="arrow-undo-outline"
						title={t("goals.reopen")}
						onPress={() => commitOrToast([reopenGoal(goalId)])}
					/>
				)}
			</RowGroup>
		</>
	);
}

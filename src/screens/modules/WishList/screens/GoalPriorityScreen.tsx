import { reorderList } from "@dayjar/domain";
import type { ReactElement } from "react";
import EmojiTile from "../../../../components/EmojiTile";
import DetailFrame from "../../../../components/frames/DetailFrame";
import ScrollBody from "../../../../components/frames/ScrollBody";
import Label from "../../../../components/Label";
import ReorderList from "../../../../components/ReorderList";
import Row from "../../../../components/Row";
import { useCommit } from "../../../../hooks/useCommit";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectUserId } from "../../../../store/selectors";
import { selectGoals } from "../selectors";

export default function GoalPriorityScreen(): ReactElement {
	const { t } = useWords();
	const { commitOrToast } = useCommit();
	const userId = useAppState(selectUserId);
	const goals = useAppState(selectGoals).flatMap(({ goal, status }) => (status === "active" ? [goal] : []));

	return (
		<DetailFrame title={t("goals.priority")}>
			<ScrollBody>
				<Label size="label" tone="muted">
					{t("goals.priorityHint")}
				</Label>
				<ReorderList
					items={goals}
					nameOf={({ name }) => name}
					renderItem={({ name, icon }) => <Row leading={<EmojiTile emoji={icon} />} title={name} />}
					onReorder={(ordered) => commitOrToast([reorderList(userId, "goals", ordered)])}
				/>
			</ScrollBody>
		</DetailFrame>
	);
}

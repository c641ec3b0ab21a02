import {
	bySortOrder,
	isSubtaskDone,
	subtaskTick,
	type CalendarEvent,
	type Day,
	type Occurrence,
} from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import { dequal } from "dequal/lite";
import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Badge from "../../../../components/Badge";
import Checkbox from "../../../../components/Checkbox";
import Icon from "../../../../components/Icon";
import Touch from "../../../../components/Touch";
import { useCommit } from "../../../../hooks/useCommit";
import { useWords } from "../../../../i18n";
import { useAppState, useSession } from "../../../../store/hooks";
import { selectCategoriesById } from "../../../../store/selectors";
import { shelf } from "../../../../store/shelves";
import { layout, SPACE, TOUCH_TARGET } from "../../../../theme";
import EventRow from "./EventRow";
import TaskTitle from "./TaskTitle";

interface Props {
	occurrence: Occurrence<CalendarEvent>;
	day: Day;
	/** Starts with the subtasks folded away. */
	brief?: boolean;
}

const MOST_UNFOLDED = 8;

function OccurrenceRow({ occurrence, day, brief }: Props): ReactElement | null {
	const { event, occurrenceDate: date, changed, title } = occurrence;
	const navigation = useNavigation();
	const { t } = useWords();
	const { now } = useSession();
	const { commitOrToast } = useCommit();
	const category = useAppState(selectCategoriesById).get(event.categoryId);
	const subtasks = useAppState(({ records }) => shelf(records.subtask, event.id));
	const completions = useAppState(({ records }) =>
		shelf(records.subtaskCompletion, subtasks.length > 0 ? date : ""),
	);
	const [unfolded, setUnfolded] = useState(!brief && subtasks.length <= MOST_UNFOLDED);
	if (!category) return null;

	const repeats = event.rrule !== "none";
	const tasks = [...subtasks].sort(bySortOrder).map((subtask) => {
		const own = completions.filter(({ subtaskId }) => subtaskId === subtask.id);
		return { ...subtask, done: isSubtaskDone(event, subtask, own, date) };
	});
	const progress = { done: tasks.filter(({ done }) => done).length, total: tasks.length };

	return (
		<View>
			<View style={styles.head}>
				<EventRow
					item={occurrence}
					day={day}
					layer={category}
					trailing={
						changed ? (
							<Badge text={t("repeats.changed")} hue="amber" />
						) : (
							repeats && <Icon name="repeat" size={16} />
						)
					}
					onPress={() => navigation.navigate("EventEditor", { eventId: event.id, day: date })}
				/>
				{tasks.length > 0 && (
					<Touch
						aria-label={t("calendar.subtaskProgress", { ...progress, title })}
						aria-expanded={unfolded}
						onPress={() => setUnfolded(!unfolded)}
						style={[layout.center, styles.progress]}
					>
						<Badge
							text={`${progress.done}/${progress.total}`}
							icon={unfolded ? "chevron-up" : "chevron-down"}
							hue={progress.done === progress.total ? "green" : "accent"}
						/>
					</Touch>
				)}
			</View>
			{unfolded &&
				tasks.map((task) => (
					<View key={task.id} style={styles.subtask}>
						<Checkbox
							label={task.title}
							color={category.color}
							checked={task.done}
							onChange={(done) =>
								commitOrToast((records) => [
									subtaskTick(records, task.id, repeats, { date, done, now: now() }),
								])
							}
						/>
						<TaskTitle title={task.title} done={task.done} size="label" />
					</View>
				))}
		</View>
	);
}

export default memo(OccurrenceRow, dequal);

const styles = StyleSheet.create({
	head: { flexDirection: "row" },
	progress: { minWidth: TOUCH_TARGET, marginLeft: -SPACE.small, paddingRight: SPACE.medium },
	subtask: {
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: 22,
		paddingRight: SPACE.medium,
		marginBottom: SPACE.tiny,
	},
});

import { todoTick, type Day } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Checkbox from "../../../../components/Checkbox";
import Icon from "../../../../components/Icon";
import Label from "../../../../components/Label";
import Touch from "../../../../components/Touch";
import { useCommit } from "../../../../hooks/useCommit";
import { useMemberName } from "../../../../hooks/useMemberName";
import { useWords } from "../../../../i18n";
import { useSession } from "../../../../store/hooks";
import { layout, SPACE } from "../../../../theme";
import type { DayTodo } from "../selectors";
import TaskTitle from "./TaskTitle";

function TodoRow({ todo, category, completion, day }: DayTodo & { day: Day }): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	const { now, user } = useSession();
	const { commitOrToast } = useCommit();
	const nameOf = useMemberName();
	const doneByOther = completion?.done && completion.completedBy !== user.id;
	const details = [
		category.name,
		doneByOther && t("calendar.doneBy", { name: nameOf(completion.completedBy) }),
		todo.note,
	];

	return (
		<View style={styles.row}>
			<Checkbox
				label={todo.title}
				color={category.color}
				checked={completion?.done ?? false}
				onChange={(done) =>
					commitOrToast((records) => [todoTick(records, todo.id, { date: day, done, now: now() })])
				}
			/>
			<Touch
				onPress={() => navigation.navigate("TodoEditor", { todoId: todo.id, day })}
				style={[layout.row, layout.fill, styles.text]}
			>
				<View style={layout.fill}>
					<TaskTitle title={todo.title} done={completion?.done ?? false} />
					<Label size="note" tone="muted" numberOfLines={1}>
						{details.filter(Boolean).join(" · ")}
					</Label>
				</View>
				{todo.repeat !== "none" && <Icon name="repeat" size={16} />}
			</Touch>
		</View>
	);
}

export default memo(TodoRow);

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingLeft: 6 },
	text: { paddingVertical: SPACE.small, paddingRight: SPACE.medium },
});

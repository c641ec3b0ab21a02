import type { Day } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Section from "../../../../components/Section";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectDayTodos } from "../selectors";
import { useDefaultCategory } from "../useDefaultCategory";
import AddRow from "./AddRow";
import LongList from "./LongList";
import TodoEntry from "./TodoEntry";
import TodoRow from "./TodoRow";

export default function DayTodos({ day }: { day: Day }): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	const { category, remember } = useDefaultCategory();
	const todos = useAppState((state) => selectDayTodos(state, day));
	return (
		<Section title={t("calendar.todos")}>
			<LongList items={todos} renderItem={(item) => <TodoRow key={item.todo.id} {...item} day={day} />}>
				{category ? (
					<TodoEntry key={day} day={day} category={category} onCategoryChange={remember} />
				) : (
					<AddRow label={t("calendar.addTodo")} onPress={() => navigation.navigate("TodoEditor", { day })} />
				)}
			</LongList>
		</Section>
	);
}

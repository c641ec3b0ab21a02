import {
	FIELD_SCHEMAS,
	rescheduledFrom,
	reviseTodo,
	shiftDay,
	stopTodoFrom,
	type Todo,
	type TodoDraft,
} from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import Callout from "../../../../components/Callout";
import CategoryField from "../../../../components/forms/CategoryField";
import ChoiceField from "../../../../components/forms/ChoiceField";
import DayField from "../../../../components/forms/DayField";
import OptionalDayField from "../../../../components/forms/OptionalDayField";
import TextField from "../../../../components/forms/TextField";
import EditorFrame from "../../../../components/frames/EditorFrame";
import { useCommit } from "../../../../hooks/useCommit";
import { useEditor, type Conclusion } from "../../../../hooks/useEditor";
import { useOpenedRecord } from "../../../../hooks/useOpenedRecord";
import { useQuestion } from "../../../../hooks/useQuestion";
import { useWords } from "../../../../i18n";
import { useSession } from "../../../../store/hooks";
import type { ScreenProps } from "../../../../types/routes";
import { describeRule } from "../describeRule";
import { useDefaultCategory } from "../useDefaultCategory";

const REPEATS = FIELD_SCHEMAS.todo.shape.repeat.unwrap().options;

export default function TodoEditorScreen({ route }: ScreenProps<"TodoEditor">): ReactElement {
	const { day, todoId } = route.params;
	const words = useWords();
	const { t, dates } = words;
	const { ledger } = useSession();
	const { commit } = useCommit();
	const ask = useQuestion();
	const { category, remember } = useDefaultCategory();
	const { id, opened: todo } = useOpenedRecord("todo", todoId);

	const opened: TodoDraft = {
		title: "",
		categoryId: category?.id ?? "",
		repeat: "none",
		repeatUntil: null,
		note: "",
		...todo,
		date: day,
	};
	const form = useForm({ defaultValues: { ...opened }, resolver: zodResolver(FIELD_SCHEMAS.todo) });
	const { control } = form;
	const [date, repeat = "none"] = useWatch({ control, name: ["date", "repeat"] });
	const reschedules = opened.repeat !== "none" && (date !== day || repeat !== opened.repeat);

	const editor = useEditor(
		form,
		(fields) => {
			if (!todo) {
				remember(fields.categoryId);
				return commit([{ kind: "todo", id, fields }]);
			}
			const moved = date === day ? undefined : t("common.movedTo", { date: dates.day(date) });
			return commit((records) => reviseTodo(records, records.get("todo", id) ?? todo, opened, fields), {
				announce: reschedules ? t("repeats.rescheduled", { name: fields.title }) : moved,
			});
		},
		todo && { kind: "todo", id },
	);

	async function remove(existing: Todo): Conclusion {
		const choices = [
			{
				value: day,
				label: t("repeats.stopFrom", { date: dates.day(day) }),
				detail: t("repeats.stopKeepsHistory"),
			},
			{ value: existing.date, label: t("repeats.deleteEveryDay"), destructive: true },
		];
		const from = day > existing.date ? await ask({ title: t("repeats.deleteTodoTitle"), choices }) : day;
		if (!from) return "stay";
		const announce = t(from > existing.date ? "repeats.stopped" : "common.deleted", { name: existing.title });
		return commit([stopTodoFrom(existing, from)], { announce });
	}

	return (
		<EditorFrame
			title={t(todo ? "calendar.editTodo" : "calendar.newTodo")}
			editor={editor}
			onDelete={todo && (() => remove(todo))}
		>
			<TextField
				control={control}
				name="title"
				label={t("common.title")}
				placeholder={t("calendar.todoExample")}
				autoFocus={!todo}
			/>
			<CategoryField control={control} name="categoryId" label={t("common.category")} />
			<DayField control={control} name="date" />
			{todo && reschedules && (
				<Callout
					text={t("repeats.reschedules", {
						date: dates.day(rescheduledFrom(ledger.records, todo, day, date)),
					})}
				/>
			)}
			<ChoiceField
				control={control}
				name="repeat"
				label={t("repeats.repeat")}
				hint={
					repeat === "none"
						? undefined
						: t("repeats.todoHint", { sentence: describeRule(words, date, { rrule: repeat }) })
				}
				options={REPEATS.map((value) => ({ value, label: t(`repeats.frequency.${value}`), stretch: true }))}
			/>
			{repeat !== "none" && (
				<OptionalDayField
					control={control}
					name="repeatUntil"
					switchLabel={t("repeats.endOnDate")}
					label={t("repeats.lastDate")}
					suggestion={shiftDay(date, 28)}
				/>
			)}
			<TextField control={control} name="note" label={t("common.note")} multiline />
		</EditorFrame>
	);
}

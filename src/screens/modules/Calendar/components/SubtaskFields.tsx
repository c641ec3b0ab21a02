import { LIMITS, newId, type SubtaskDraft } from "@dayjar/domain";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import Card from "../../../../components/Card";
import Checkbox from "../../../../components/Checkbox";
import Field from "../../../../components/forms/Field";
import Input from "../../../../components/forms/Input";
import QuickEntry from "../../../../components/forms/QuickEntry";
import { useField } from "../../../../components/forms/useField";
import IconButton from "../../../../components/IconButton";
import ReorderList from "../../../../components/ReorderList";
import { useWords } from "../../../../i18n";
import { layout } from "../../../../theme";
import type { EventForm } from "../eventForm";

export default function SubtaskFields({ control }: Pick<EventForm, "control">): ReactElement {
	const { t } = useWords();
	const { value: subtasks, onChange } = useField({ control, name: "subtasks" });
	const { value: typed, onChange: setTyped } = useField({ control, name: "newSubtask" });
	const repeats = useWatch({ control, name: "rrule" }) !== "none";
	const full = subtasks.length >= LIMITS.subtasksPerEvent;
	const repeatHint = repeats && subtasks.length > 0 ? t("repeats.subtaskHint") : undefined;

	const update = (id: string, fields: Partial<SubtaskDraft>): void =>
		onChange(subtasks.map((subtask) => (subtask.id === id ? { ...subtask, ...fields } : subtask)));

	function add(): void {
		if (typed.trim() === "") return;
		onChange([...subtasks, { id: newId(), title: typed.trim(), done: false }]);
		setTyped("");
	}

	const renderSubtask = ({ id, title, done }: SubtaskDraft, index: number): ReactElement => (
		<View style={styles.subtask}>
			<Checkbox label={title} checked={done} onChange={(checked) => update(id, { done: checked })} />
			<Input
				bare
				aria-label={t("calendar.subtaskNumber", { number: index + 1 })}
				maxLength={LIMITS.title}
				value={title}
				onChangeText={(text) => update(id, { title: text })}
				boxStyle={layout.fill}
			/>
			<IconButton
				icon="close"
				size={20}
				tone="muted"
				label={t("common.removeNamed", { name: title })}
				onPress={() => onChange(subtasks.filter((subtask) => subtask.id !== id))}
			/>
		</View>
	);

	return (
		<Field label={t("calendar.subtasks")} hint={full ? t("errors.refusal.tooManySubtasks") : repeatHint}>
			{subtasks.length > 0 && (
				<ReorderList
					items={subtasks}
					nameOf={({ title }) => title}
					renderItem={renderSubtask}
					onReorder={onChange}
				/>
			)}
			{!full && (
				<Card flush>
					<QuickEntry
						placeholder={t("calendar.addSubtask")}
						value={typed}
						onChangeText={setTyped}
						onSubmitEditing={add}
					/>
				</Card>
			)}
		</Field>
	);
}

const styles = StyleSheet.create({ subtask: { flexDirection: "row", alignItems: "center", paddingLeft: 6 } });

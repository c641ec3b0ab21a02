import { draftOf, hourOn, localTimeAt, NO_REPEAT, type Day, type EventDraft } from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import CategoryField from "../../../../components/forms/CategoryField";
import TextField from "../../../../components/forms/TextField";
import EditorFrame from "../../../../components/frames/EditorFrame";
import { useEditor } from "../../../../hooks/useEditor";
import { useOpenedRecord } from "../../../../hooks/useOpenedRecord";
import { useWords } from "../../../../i18n";
import { useAppState, useRuntime, useSession } from "../../../../store/hooks";
import { selectTimeZone } from "../../../../store/selectors";
import type { ScreenProps } from "../../../../types/routes";
import EventTimesField from "../components/EventTimesField";
import ExceptionList from "../components/ExceptionList";
import RepeatFields from "../components/RepeatFields";
import SubtaskFields from "../components/SubtaskFields";
import { eventFormSchema, formValuesOf } from "../eventForm";
import { useDefaultCategory } from "../useDefaultCategory";
import { useEventEdits } from "../useEventEdits";

export default function EventEditorScreen({ route }: ScreenProps<"EventEditor">): ReactElement {
	const { day, eventId } = route.params;
	const { t } = useWords();
	const { ledger } = useSession();
	const { services } = useRuntime();
	const { category, remember } = useDefaultCategory();
	const timeZone = useAppState(selectTimeZone);
	const { id, opened: event } = useOpenedRecord("event", eventId);
	const edits = useEventEdits(id, day);

	function openDraft(): EventDraft {
		if (event) return draftOf(ledger.records, event, day, timeZone);
		const now = localTimeAt(services.now(), timeZone);
		const nextHour = now.day === day ? Math.min(23, Math.ceil(now.minutes / 60)) : undefined;
		const times = hourOn(day, timeZone, nextHour);
		return { title: "", categoryId: category?.id ?? "", notes: "", times, rule: NO_REPEAT, subtasks: [] };
	}

	const [opened, setOpened] = useState(openDraft);
	const form = useForm({
		defaultValues: formValuesOf(opened),
		resolver: zodResolver(eventFormSchema(opened)),
	});
	const { control } = form;
	const editor = useEditor(
		form,
		(edited) => {
			if (event) return edits.revise(opened, edited);
			remember(edited.categoryId);
			return edits.create(edited);
		},
		event && { kind: "event", id },
	);

	function showRestored(occurrenceDate: Day): void {
		if (occurrenceDate !== day) return;
		const { title, notes, times } = openDraft();
		setOpened({ ...opened, title, notes, times });
		form.resetField("title", { defaultValue: title });
		form.resetField("notes", { defaultValue: notes });
		form.resetField("times", { defaultValue: times });
	}

	return (
		<EditorFrame
			title={t(event ? "calendar.editEvent" : "calendar.newEvent")}
			editor={editor}
			onDelete={event && edits.remove}
		>
			<TextField
				control={control}
				name="title"
				label={t("common.title")}
				placeholder={t("calendar.eventExample")}
				autoFocus={!event}
			/>
			<CategoryField control={control} name="categoryId" label={t("common.category")} />
			<EventTimesField control={control} />
			<RepeatFields
				control={control}
				event={event}
				opened={opened}
				occurrenceDate={event?.rrule === "none" ? opened.times.start.day : day}
			/>
			<SubtaskFields control={control} />
			<TextField control={control} name="notes" label={t("common.notes")} multiline />
			{event && <ExceptionList event={event} onRestored={showRestored} />}
		</EditorFrame>
	);
}

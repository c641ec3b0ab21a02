import { profileSchema } from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import TextField from "../../../../components/forms/TextField";
import EditorFrame from "../../../../components/frames/EditorFrame";
import { useCommit } from "../../../../hooks/useCommit";
import { useEditor } from "../../../../hooks/useEditor";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectDisplayName, selectUserId } from "../../../../store/selectors";

const nameSchema = profileSchema.pick({ displayName: true });

export default function NameEditorScreen(): ReactElement {
	const { t } = useWords();
	const { commit } = useCommit();
	const id = useAppState(selectUserId);
	const form = useForm({
		defaultValues: { displayName: useAppState(selectDisplayName) },
		resolver: zodResolver(nameSchema),
	});
	const editor = useEditor(form, (fields) => commit([{ kind: "profile", id, fields }]));

	return (
		<EditorFrame title={t("settings.displayName")} editor={editor}>
			<TextField
				control={form.control}
				name="displayName"
				label={t("common.name")}
				hint={t("account.nameHint")}
				autoFocus
				onSubmitEditing={editor.save}
			/>
		</EditorFrame>
	);
}

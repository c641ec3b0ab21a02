import { passwordChangeSchema } from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import Callout from "../../../../components/Callout";
import PasswordField from "../../../../components/forms/PasswordField";
import EditorFrame from "../../../../components/frames/EditorFrame";
import { showToast } from "../../../../components/toast";
import { useEditor } from "../../../../hooks/useEditor";
import { useWords } from "../../../../i18n";
import { useSession } from "../../../../store/hooks";

export default function PasswordEditorScreen(): ReactElement {
	const { t } = useWords();
	const { api } = useSession();
	const form = useForm({
		defaultValues: { currentPassword: "", newPassword: "" },
		resolver: zodResolver(passwordChangeSchema),
	});
	const editor = useEditor(form, async (change) => {
		await api.changePassword(change);
		showToast(t("account.passwordChanged"));
	});

	return (
		<EditorFrame title={t("account.changePassword")} editor={editor}>
			<PasswordField
				control={form.control}
				name="currentPassword"
				label={t("account.currentPassword")}
				autoFocus
			/>
			<PasswordField
				control={form.control}
				name="newPassword"
				label={t("account.newPassword")}
				isNew
				onSubmitEditing={editor.save}
			/>
			<Callout text={t("account.changePasswordNote")} />
		</EditorFrame>
	);
}

import { passwordProofSchema } from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import Card from "../../../../components/Card";
import CopyButton from "../../../../components/CopyButton";
import PasswordField from "../../../../components/forms/PasswordField";
import Label from "../../../../components/Label";
import FormSheet from "../../../../components/sheets/FormSheet";
import { useRouteSheet } from "../../../../hooks/useSheet";
import { useWords } from "../../../../i18n";
import { useSession } from "../../../../store/hooks";

export default function RecoveryCodeSheet(): ReactElement {
	const { t } = useWords();
	const { api } = useSession();
	const sheet = useRouteSheet();
	const [code, setCode] = useState<string>();
	const form = useForm({
		defaultValues: { currentPassword: "" },
		resolver: zodResolver(passwordProofSchema),
	});

	const submit = form.handleSubmit(async (proof) => {
		if (code) sheet.close();
		else setCode((await api.issueRecoveryCode(proof)).recoveryCode);
	});

	return (
		<FormSheet
			control={sheet}
			title={t("account.recoveryCode")}
			submitLabel={t(code ? "common.done" : "account.createRecoveryCode")}
			onSubmit={submit}
		>
			<Label size="label" tone="muted">
				{t(code ? "account.keepRecoveryCode" : "account.aboutRecoveryCode")}
			</Label>
			{code ? (
				<Card>
					<Label testID="recovery-code" selectable size="section" tone="accent" centered>
						{code}
					</Label>
					<CopyButton text={code} />
				</Card>
			) : (
				<PasswordField
					control={form.control}
					name="currentPassword"
					label={t("account.currentPassword")}
					onSubmitEditing={() => sheet.run(submit)}
				/>
			)}
		</FormSheet>
	);
}

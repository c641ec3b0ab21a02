import { recoverySchema } from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import Button from "../../../../components/Button";
import Callout from "../../../../components/Callout";
import PasswordField from "../../../../components/forms/PasswordField";
import TextField from "../../../../components/forms/TextField";
import DetailFrame from "../../../../components/frames/DetailFrame";
import ScrollBody from "../../../../components/frames/ScrollBody";
import { useWords } from "../../../../i18n";
import type { ScreenProps } from "../../../../types/routes";
import EmailField from "../components/EmailField";
import { useSignIn } from "../useSignIn";

export default function RecoverAccountScreen({ route }: ScreenProps<"RecoverAccount">): ReactElement {
	const { t } = useWords();
	const form = useForm({
		defaultValues: { email: route.params.email, recoveryCode: "", password: "" },
		resolver: zodResolver(recoverySchema),
	});
	const { control } = form;
	const { submit, busy, failure } = useSignIn(form, (auth, recovery) => auth.recover(recovery));

	return (
		<DetailFrame title={t("account.forgotPassword")}>
			<ScrollBody>
				<Callout icon="key" text={t("account.recoveryHelp")} />
				<EmailField control={control} name="email" onSubmitEditing={() => form.setFocus("recoveryCode")} />
				<TextField
					control={control}
					name="recoveryCode"
					label={t("account.recoveryCode")}
					autoCapitalize="characters"
					autoCorrect={false}
				/>
				<PasswordField
					control={control}
					name="password"
					label={t("account.newPassword")}
					isNew
					returnKeyType="go"
					onSubmitEditing={submit}
				/>
				<Callout hue="red" text={failure} />
				<Button label={t("account.resetPassword")} busy={busy} onPress={submit} />
			</ScrollBody>
		</DetailFrame>
	);
}

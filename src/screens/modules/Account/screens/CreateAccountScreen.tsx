import { registrationSchema } from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import Button from "../../../../components/Button";
import Callout from "../../../../components/Callout";
import Card from "../../../../components/Card";
import CurrencyRow from "../../../../components/CurrencyRow";
import PasswordField from "../../../../components/forms/PasswordField";
import TextField from "../../../../components/forms/TextField";
import DetailFrame from "../../../../components/frames/DetailFrame";
import ScrollBody from "../../../../components/frames/ScrollBody";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectCurrency } from "../../../../store/selectors";
import EmailField from "../components/EmailField";
import { useSignIn } from "../useSignIn";

export default function CreateAccountScreen(): ReactElement {
	const { t, language } = useWords();
	const form = useForm({
		defaultValues: {
			displayName: "",
			email: "",
			password: "",
			currency: useAppState(selectCurrency),
			language,
		},
		resolver: zodResolver(registrationSchema),
	});
	const { control } = form;
	const currency = useWatch({ control, name: "currency" });
	const { submit, busy, failure } = useSignIn(form, (auth, registration) => auth.register(registration));

	return (
		<DetailFrame title={t("account.newAccount")}>
			<ScrollBody>
				<TextField
					control={control}
					name="displayName"
					label={t("common.name")}
					hint={t("account.nameHint")}
					autoComplete="given-name"
					autoFocus
					returnKeyType="next"
					onSubmitEditing={() => form.setFocus("email")}
				/>
				<EmailField control={control} name="email" onSubmitEditing={() => form.setFocus("password")} />
				<PasswordField control={control} name="password" label={t("account.password")} isNew />
				<Card flush>
					<CurrencyRow value={currency} onPick={(code) => form.setValue("currency", code)} />
				</Card>
				<Callout hue="red" text={failure} />
				<Button label={t("account.createAccount")} busy={busy} onPress={submit} />
			</ScrollBody>
		</DetailFrame>
	);
}

import { loginSchema } from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import Button from "../../../../components/Button";
import Callout from "../../../../components/Callout";
import PasswordField from "../../../../components/forms/PasswordField";
import Page from "../../../../components/frames/Page";
import ScrollBody from "../../../../components/frames/ScrollBody";
import JarMark from "../../../../components/JarMark";
import Label from "../../../../components/Label";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { layout, SPACE } from "../../../../theme";
import type { ScreenProps } from "../../../../types/routes";
import EmailField from "../components/EmailField";
import ProviderButtons from "../components/ProviderButtons";
import { useSignIn } from "../useSignIn";

export default function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
	const { t } = useWords();
	const expired = useAppState(({ account }) => account.expired);
	const form = useForm({
		defaultValues: { email: expired?.email ?? "", password: "" },
		resolver: zodResolver(loginSchema),
	});
	const { submit, busy, failure } = useSignIn(form, (auth, login) => auth.login(login));

	return (
		<Page>
			<ScrollBody>
				<View style={[layout.center, styles.brand]}>
					<JarMark />
					<Label role="heading" size="display">
						{t("account.appName")}
					</Label>
					<Label tone="muted" centered>
						{t("account.tagline")}
					</Label>
				</View>
				{expired && <Callout text={t("account.expired")} />}
				<EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus("password")} />
				<PasswordField
					control={form.control}
					name="password"
					label={t("account.password")}
					returnKeyType="go"
					onSubmitEditing={submit}
				/>
				<Callout hue="red" text={failure} />
				<View>
					<Button label={t("account.signIn")} busy={busy} onPress={submit} />
					<View style={[layout.spread, layout.wrap]}>
						<Button
							look="link"
							label={t("account.createAccount")}
							onPress={() => navigation.navigate("CreateAccount")}
						/>
						<Button
							look="link"
							label={t("account.forgotPassword")}
							onPress={() => navigation.navigate("RecoverAccount", { email: form.getValues("email") })}
						/>
					</View>
					<ProviderButtons />
				</View>
			</ScrollBody>
		</Page>
	);
}

const styles = StyleSheet.create({
	brand: { gap: SPACE.small, paddingTop: 56, paddingBottom: SPACE.medium },
});

import { joinSchema } from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import TextField from "../../../../components/forms/TextField";
import FormSheet from "../../../../components/sheets/FormSheet";
import { showToast } from "../../../../components/toast";
import { useRouteSheet } from "../../../../hooks/useSheet";
import { useWords } from "../../../../i18n";
import { useAppState, useSession } from "../../../../store/hooks";
import { selectIsOffline } from "../../../../store/selectors";
import { TEXT_SIZES } from "../../../../theme";

export default function JoinSheet(): ReactElement {
	const { t } = useWords();
	const { api, loop } = useSession();
	const sheet = useRouteSheet();
	const offline = useAppState(selectIsOffline);
	const form = useForm({ defaultValues: { code: "" }, resolver: zodResolver(joinSchema) });

	const join = form.handleSubmit(async ({ code }) => {
		await api.join(code);
		loop.hurry();
		sheet.close(() => showToast(t("sharing.joined")));
	});

	return (
		<FormSheet
			control={sheet}
			title={t("sharing.joinTitle")}
			submitLabel={t("sharing.join")}
			disabled={offline}
			onSubmit={join}
		>
			<TextField
				control={form.control}
				name="code"
				label={t("sharing.code")}
				hint={t(offline ? "sharing.needsConnection" : "sharing.codeHint")}
				autoCapitalize="characters"
				autoCorrect={false}
				autoFocus
				returnKeyType="join"
				onSubmitEditing={() => sheet.run(join)}
				style={styles.code}
			/>
		</FormSheet>
	);
}

const styles = StyleSheet.create({
	code: {
		minHeight: 64,
		fontSize: TEXT_SIZES.figure.fontSize,
		fontWeight: "700",
		letterSpacing: 6,
		textAlign: "center",
	},
});

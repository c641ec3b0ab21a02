import { LIMITS } from "@dayjar/domain";
import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useWords } from "../../i18n";
import IconButton from "../IconButton";
import TextField, { type TextFieldProps } from "./TextField";

interface Props<Values extends FieldValues> extends TextFieldProps<Values> {
	isNew?: boolean;
}

export default function PasswordField<Values extends FieldValues>({
	isNew,
	...field
}: Props<Values>): ReactElement {
	const { t } = useWords();
	const [revealed, setRevealed] = useState(false);
	return (
		<TextField
			hint={isNew ? t("account.passwordHint", { count: LIMITS.passwordMin }) : undefined}
			autoComplete={isNew ? "new-password" : "current-password"}
			autoCapitalize="none"
			autoCorrect={false}
			secureTextEntry={!revealed}
			boxStyle={styles.box}
			trailing={
				<IconButton
					icon={revealed ? "eye-off-outline" : "eye-outline"}
					tone="muted"
					size={20}
					label={t(revealed ? "account.conceal" : "account.reveal")}
					onPress={() => setRevealed(!revealed)}
				/>
			}
			{...field}
		/>
	);
}

const styles = StyleSheet.create({ box: { paddingRight: 2 } });

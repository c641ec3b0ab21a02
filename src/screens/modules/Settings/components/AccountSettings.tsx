import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Row from "../../../../components/Row";
import { useAttempt } from "../../../../hooks/useAttempt";
import { useConfirmation } from "../../../../hooks/useQuestion";
import { useWords } from "../../../../i18n";
import { useRuntime, useSession } from "../../../../store/hooks";
import SettingsGroup from "./SettingsGroup";

export default function AccountSettings(): ReactElement {
	const navigation = useNavigation();
	const runtime = useRuntime();
	const { t } = useWords();
	const session = useSession();
	const { user, ledger } = session;
	const { run, failure } = useAttempt();
	const confirm = useConfirmation();

	async function signOut(): Promise<void> {
		const count = ledger.unsent.size;
		const agreed = await confirm({
			title: t("account.signOutTitle"),
			message: count > 0 ? t("account.signOutLosesEdits", { count }) : t("account.signOutMessage"),
			action: t(count > 0 ? "account.signOutAnyway" : "account.signOut"),
		});
		if (agreed) await runtime.signOut(session);
	}

	async function deleteAccount(): Promise<void> {
		const agreed = await confirm({
			title: t("account.deleteTitle"),
			message: t("account.deleteMessage"),
			action: t("account.deleteForGood"),
		});
		if (agreed) await runtime.deleteAccount(session);
	}

	return (
		<SettingsGroup label={t("settings.account")} error={failure}>
			{user.email !== null && (
				<Row
					icon="lock-closed-outline"
					title={t("account.changePassword")}
					leadsOn
					onPress={() => navigation.navigate("PasswordEditor")}
				/>
			)}
			{user.email !== null && (
				<Row
					icon="key-outline"
					title={t("account.recoveryCode")}
					detail={t("account.recoveryCodeHint")}
					leadsOn
					onPress={() => navigation.navigate("RecoveryCode")}
				/>
			)}
			<Row icon="log-out-outline" title={t("account.signOut")} onPress={() => run(signOut)} />
			<Row icon="trash-outline" title={t("account.delete")} destructive onPress={() => run(deleteAccount)} />
		</SettingsGroup>
	);
}

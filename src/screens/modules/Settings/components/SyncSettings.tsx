import { refusedItems } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useDispatch } from "react-redux";
import Button from "../../../../components/Button";
import Row from "../../../../components/Row";
import SwitchRow from "../../../../components/SwitchRow";
import { useAttempt } from "../../../../hooks/useAttempt";
import { useWords } from "../../../../i18n";
import { useAppState, useSession } from "../../../../store/hooks";
import { userPreferencesChanged } from "../../../../store/state";
import SettingsGroup from "./SettingsGroup";

export default function SyncSettings(): ReactElement {
	const navigation = useNavigation();
	const dispatch = useDispatch();
	const { t } = useWords();
	const { loop } = useSession();
	const { run, busy, failure } = useAttempt();
	const { trouble, waiting, refused } = useAppState(({ sync }) => sync);
	const notifications = useAppState(({ userPreferences }) => userPreferences.notifications);
	const whileFine = waiting > 0 ? "sending" : "current";

	return (
		<SettingsGroup label={t("settings.syncAndSharing")} error={trouble ? failure : undefined}>
			<SwitchRow
				icon="notifications-outline"
				title={t("settings.notifications")}
				detail={t("settings.notificationsHint")}
				on={notifications}
				onChange={(on) => dispatch(userPreferencesChanged({ notifications: on }))}
			/>
			<Row
				icon={trouble ? "cloud-offline-outline" : "cloud-done-outline"}
				title={t(`sync.state.${trouble ?? whileFine}`)}
				detail={waiting > 0 ? t("sync.waiting", { count: waiting }) : undefined}
				trailing={
					<Button look="link" label={t("sync.now")} busy={busy} onPress={() => run(() => loop.sync())} />
				}
			/>
			<Row
				icon="alert-circle-outline"
				title={t("sync.notSynced")}
				value={refused.length > 0 ? String(refusedItems(refused).length) : t("common.none")}
				leadsOn
				onPress={() => navigation.navigate("NotSynced")}
			/>
		</SettingsGroup>
	);
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import CurrencyRow from "../../../../components/CurrencyRow";
import InitialTile from "../../../../components/InitialTile";
import Row from "../../../../components/Row";
import { useCommit } from "../../../../hooks/useCommit";
import { useWords } from "../../../../i18n";
import { useAppState, useSession } from "../../../../store/hooks";
import { selectCurrency, selectDisplayName } from "../../../../store/selectors";
import SettingsGroup from "./SettingsGroup";

export default function ProfileSettings(): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	const { user } = useSession();
	const { commitOrToast } = useCommit();
	const name = useAppState(selectDisplayName);
	const currency = useAppState(selectCurrency);

	return (
		<SettingsGroup>
			<Row
				leading={<InitialTile name={name} size={48} />}
				title={name}
				detail={
					user.email ?? t(user.authId.startsWith("apple:") ? "settings.withApple" : "settings.withGoogle")
				}
				leadsOn
				onPress={() => navigation.navigate("NameEditor")}
			/>
			<CurrencyRow
				message={t("settings.currencyNote")}
				value={currency}
				onPick={(code) => commitOrToast([{ kind: "profile", id: user.id, fields: { currency: code } }])}
			/>
		</SettingsGroup>
	);
}

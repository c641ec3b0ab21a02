import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import EmojiTile from "../../../../components/EmojiTile";
import Row from "../../../../components/Row";
import CurrencySheet from "../../../../components/sheets/CurrencySheet";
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
	const [picking, setPicking] = useState(false);

	return (
		<>
			<SettingsGroup>
				<Row
					leading={<EmojiTile emoji={Array.from(name)[0]?.toUpperCase() ?? ""} size={48} />}
					title={name}
					detail={
						user.email ?? t(user.authId.startsWith("apple:") ? "settings.withApple" : "settings.withGoogle")
					}
					leadsOn
					onPress={() => navigation.navigate("NameEditor")}
				/>
				<Row
					icon="cash-outline"
					title={t("common.currency")}
					value={currency}
					leadsOn
					onPress={() => setPicking(true)}
				/>
			</SettingsGroup>
			{picking && (
				<CurrencySheet
					message={t("settings.currencyNote")}
					value={currency}
					onPick={(code) => commitOrToast([{ kind: "profile", id: user.id, fields: { currency: code } }])}
					onClosed={() => setPicking(false)}
				/>
			)}
		</>
	);
}

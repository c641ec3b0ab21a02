import { useState, type ComponentProps, type ReactElement } from "react";
import { useWords } from "../i18n";
import Row from "./Row";
import CurrencySheet from "./sheets/CurrencySheet";

export default function CurrencyRow(
	picker: Omit<ComponentProps<typeof CurrencySheet>, "onClosed">,
): ReactElement {
	const { t } = useWords();
	const [picking, setPicking] = useState(false);
	return (
		<>
			<Row
				icon="cash-outline"
				title={t("common.currency")}
				value={picker.value}
				leadsOn
				onPress={() => setPicking(true)}
			/>
			{picking && <CurrencySheet {...picker} onClosed={() => setPicking(false)} />}
		</>
	);
}

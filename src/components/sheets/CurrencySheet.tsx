import { CURRENCIES } from "@dayjar/domain";
import type { ReactElement } from "react";
import currencyNames from "../../../assets/currencyNames.json";
import { useWords } from "../../i18n";
import PickerSheet, { type PickerProps } from "./PickerSheet";

const COMMON = ["USD", "EUR", "JPY", "GBP"];

export default function CurrencySheet(props: Omit<PickerProps<string>, "title" | "options">): ReactElement {
	const { t, language } = useWords();
	const names: Partial<Record<string, string>> = currencyNames[language];
	const codes = new Set([props.value ?? "", ...COMMON, ...CURRENCIES]);
	const options = Array.from(codes).flatMap((code) => {
		const label = names[code];
		return label ? [{ value: code, label, detail: code }] : [];
	});
	return <PickerSheet {...props} title={t("common.currency")} options={options} />;
}

import type { MoneyRecord } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useWords } from "../../i18n";
import { useAppState } from "../../store/hooks";
import { selectBudgets } from "../../store/selectors";
import ChipChoice from "../ChipChoice";
import Field from "./Field";
import NewOptionChip from "./NewOptionChip";
import { useField, type FieldBinding } from "./useField";

interface Props<Values extends FieldValues> extends FieldBinding<Values> {
	type: MoneyRecord["type"];
	hint?: string;
}

export default function SpendingCategoryField<Values extends FieldValues>({
	type,
	hint,
	...binding
}: Props<Values>): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	const budgets = useAppState((state) => selectBudgets(state, type));
	const { value, onChange, error } = useField(binding);
	const label = t(`money.categoryOf.${type}`);

	return (
		<Field label={label} hint={hint} error={error && t("errors.chooseCategory")}>
			<ChipChoice<string>
				label={label}
				options={budgets.map(({ id, name, icon }) => ({ value: id, label: name, emoji: icon }))}
				value={value}
				onChange={onChange}
			>
				<NewOptionChip
					existing={budgets}
					onCreate={(budgetId) => navigation.navigate("SpendingCategoryEditor", { type, budgetId })}
					onCreated={onChange}
				/>
			</ChipChoice>
		</Field>
	);
}

import type { MoneyRecord } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useWords } from "../i18n";
import { useAppState } from "../store/hooks";
import { selectBudgetsById, selectCategoriesById } from "../store/selectors";
import EmojiTile from "./EmojiTile";
import Row from "./Row";
import SignedAmount from "./SignedAmount";

interface Props {
	record: MoneyRecord;
	payer?: string;
}

function MoneyRow({ record, payer }: Props): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	const budget = useAppState(selectBudgetsById).get(record.budgetCategoryId);
	const category = useAppState(selectCategoriesById).get(record.categoryId);
	const budgetName = budget?.name ?? record.budgetName ?? t(`money.${record.type}`);
	const note = record.note.trim();

	return (
		<Row
			leading={<EmojiTile emoji={budget?.icon ?? record.budgetIcon ?? "🏷️"} hue="green" />}
			title={note || budgetName}
			detail={[note && budgetName, payer ?? category?.name].filter(Boolean).join(" · ")}
			trailing={
				<SignedAmount
					amount={record.type === "income" ? record.amount : -record.amount}
					currency={record.currency}
				/>
			}
			onPress={() => navigation.navigate("MoneyEntry", { recordId: record.id })}
		/>
	);
}

export default memo(MoneyRow);

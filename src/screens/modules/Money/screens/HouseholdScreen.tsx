import { byCurrency } from "@dayjar/domain";
import type { ReactElement } from "react";
import DetailFrame from "../../../../components/frames/DetailFrame";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectCategoriesById, selectMoneyRecords } from "../../../../store/selectors";
import type { ScreenProps } from "../../../../types/routes";
import RecordList from "../components/RecordList";
import WhoPaid from "../components/WhoPaid";

export default function HouseholdScreen({ navigation, route }: ScreenProps<"Household">): ReactElement {
	const { month, categoryId } = route.params;
	const { t } = useWords();
	const category = useAppState(selectCategoriesById).get(categoryId);
	const records = useAppState((state) => selectMoneyRecords(state, month)).filter(
		(record) => record.categoryId === categoryId,
	);

	return (
		<DetailFrame title={category?.name ?? t("money.household")}>
			<RecordList
				namesPayer
				month={month}
				onMonthChange={(chosen) => navigation.setParams({ month: chosen })}
				records={records}
			>
				{byCurrency(records).map((totals) => (
					<WhoPaid key={totals.currency} {...totals} />
				))}
			</RecordList>
		</DetailFrame>
	);
}

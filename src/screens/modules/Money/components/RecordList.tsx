import type { MoneyRecord, Month } from "@dayjar/domain";
import type { PropsWithChildren, ReactElement } from "react";
import { FlatList, View } from "react-native";
import Card from "../../../../components/Card";
import EmptyState from "../../../../components/EmptyState";
import { useBodyStyle } from "../../../../components/frames/useBodyStyle";
import MonthStepper from "../../../../components/MonthStepper";
import { useWords } from "../../../../i18n";
import { layout } from "../../../../theme";
import { byDay, newestFirst } from "../selectors";
import DayOfRecords from "./DayOfRecords";

interface Props extends PropsWithChildren {
	month: Month;
	onMonthChange: (month: Month) => void;
	records: readonly MoneyRecord[];
	namesPayer?: boolean;
}

/** A month's records by day, below the children. */
export default function RecordList({
	month,
	onMonthChange,
	records,
	namesPayer,
	children,
}: Props): ReactElement {
	const { t, dates } = useWords();
	return (
		<FlatList
			data={byDay(newestFirst(records))}
			keyExtractor={([day]) => day}
			initialNumToRender={5}
			contentContainerStyle={useBodyStyle()}
			renderItem={({ item: [day, ofDay] }) => (
				<DayOfRecords day={day} records={ofDay} namesPayer={namesPayer} />
			)}
			ListEmptyComponent={
				<EmptyState icon="receipt" text={t("money.noRecords", { month: dates.month(month) })} />
			}
			ListHeaderComponent={
				<View style={layout.loose}>
					<Card flush>
						<MonthStepper month={month} onChange={onMonthChange} />
					</Card>
					{children}
				</View>
			}
		/>
	);
}

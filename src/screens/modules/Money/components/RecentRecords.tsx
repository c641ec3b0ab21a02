import type { Month } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Button from "../../../../components/Button";
import Section from "../../../../components/Section";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { byDay, newestFirst, selectOwnRecords } from "../selectors";
import DayOfRecords from "./DayOfRecords";

const MOST_SHOWN = 6;

export default function RecentRecords({ month }: { month: Month }): ReactElement | null {
	const navigation = useNavigation();
	const { t } = useWords();
	const records = useAppState((state) => selectOwnRecords(state, month));
	if (records.length === 0) return null;

	const seeAll = (
		<Button
			look="link"
			label={t("money.seeAll", { count: records.length })}
			onPress={() => navigation.navigate("MoneyRecords", { month })}
		/>
	);
	return (
		<Section title={t("money.records")} action={seeAll}>
			{byDay(newestFirst(records).slice(0, MOST_SHOWN)).map(([day, ofDay]) => (
				<DayOfRecords key={day} day={day} records={ofDay} />
			))}
		</Section>
	);
}

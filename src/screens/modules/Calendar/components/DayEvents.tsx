import type { Day } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Section from "../../../../components/Section";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectDayEvents } from "../selectors";
import AddRow from "./AddRow";
import DayEventRow, { keyOfDayEvent } from "./DayEventRow";
import LongList from "./LongList";

export default function DayEvents({ day }: { day: Day }): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	const events = useAppState((state) => selectDayEvents(state, day));
	return (
		<Section title={t("calendar.events")}>
			<LongList
				items={events}
				renderItem={(item) => <DayEventRow key={keyOfDayEvent(item)} item={item} day={day} />}
			>
				<AddRow label={t("calendar.addEvent")} onPress={() => navigation.navigate("EventEditor", { day })} />
			</LongList>
		</Section>
	);
}

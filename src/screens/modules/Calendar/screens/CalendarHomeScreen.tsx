import { defaultDayIn, monthOf, type Day, type Month } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import Chip from "../../../../components/Chip";
import ScrollBody from "../../../../components/frames/ScrollBody";
import TabFrame from "../../../../components/frames/TabFrame";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectCategories, selectToday } from "../../../../store/selectors";
import FirstCategoryPrompt from "../components/FirstCategoryPrompt";
import LayerChips from "../components/LayerChips";
import MonthGrid from "../components/MonthGrid";
import TodayList from "../components/TodayList";
import { useAddMenu } from "../useAddMenu";
import { useDeviceEventsAround } from "../useDeviceEventsAround";

export default function CalendarHomeScreen(): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	const addOn = useAddMenu();
	const today = useAppState(selectToday);
	const needsCategory = useAppState((state) => state.sync.primed && selectCategories(state).length === 0);
	const [chosenMonth, setChosenMonth] = useState<Month>();
	const month = chosenMonth ?? monthOf(today);
	const away = month !== monthOf(today);
	const openDay = useCallback((day: Day) => navigation.navigate("DayDetail", { day }), [navigation]);
	useDeviceEventsAround(month);

	return (
		<TabFrame
			title={t("tabs.Calendar")}
			action={away && <Chip label={t("calendar.today")} onPress={() => setChosenMonth(undefined)} />}
			add={{ label: t("common.add"), onPress: () => void addOn(defaultDayIn(month, today)) }}
		>
			<ScrollBody>
				{needsCategory && <FirstCategoryPrompt />}
				<LayerChips />
				<MonthGrid month={month} onMonthChange={setChosenMonth} onOpenDay={openDay} />
				<TodayList />
			</ScrollBody>
		</TabFrame>
	);
}

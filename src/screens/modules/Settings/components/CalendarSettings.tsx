import { useState, type ReactElement } from "react";
import { useDispatch } from "react-redux";
import Row from "../../../../components/Row";
import PickerSheet from "../../../../components/sheets/PickerSheet";
import SwitchRow from "../../../../components/SwitchRow";
import { useWords } from "../../../../i18n";
import { HOLIDAY_REGIONS } from "../../../../services/holidays";
import { useAppState } from "../../../../store/hooks";
import { selectHolidayRegion, selectWeekStart } from "../../../../store/selectors";
import { devicePreferencesChanged } from "../../../../store/state";
import OptionRow from "./OptionRow";
import SettingsGroup from "./SettingsGroup";

/** Sunday, Monday and Saturday. */
const WEEK_STARTS = [7, 1, 6];

export default function CalendarSettings(): ReactElement {
	const dispatch = useDispatch();
	const { t, dates, language } = useWords();
	const showHolidays = useAppState(({ devicePreferences }) => devicePreferences.showHolidays);
	const region = useAppState(selectHolidayRegion);
	const weekStart = useAppState(selectWeekStart);
	const [picking, setPicking] = useState(false);

	return (
		<>
			<SettingsGroup label={t("tabs.Calendar")}>
				<OptionRow
					icon="calendar-outline"
					title={t("settings.weekStart")}
					options={WEEK_STARTS.map((value) => ({ value, label: dates.weekday(value) }))}
					value={weekStart}
					onChange={(chosen) => dispatch(devicePreferencesChanged({ weekStart: chosen }))}
				/>
				<SwitchRow
					icon="balloon-outline"
					title={t("settings.showHolidays")}
					on={showHolidays}
					onChange={(on) => dispatch(devicePreferencesChanged({ showHolidays: on }))}
				/>
				{showHolidays && (
					<Row
						icon="earth-outline"
						title={t("settings.holidayRegion")}
						value={t(region ? `settings.regions.${region}` : "common.none")}
						leadsOn
						onPress={() => setPicking(true)}
					/>
				)}
			</SettingsGroup>
			{picking && (
				<PickerSheet
					title={t("settings.holidayRegion")}
					message={t("settings.holidayCredit")}
					options={HOLIDAY_REGIONS.map((value) => ({ value, label: t(`settings.regions.${value}`) })).sort(
						(a, b) => a.label.localeCompare(b.label, language),
					)}
					value={region}
					onPick={(holidayRegion) => dispatch(devicePreferencesChanged({ holidayRegion }))}
					onClosed={() => setPicking(false)}
				/>
			)}
		</>
	);
}

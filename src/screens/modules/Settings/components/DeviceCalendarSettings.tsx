import type { ReactElement } from "react";
import Button from "../../../../components/Button";
import Dot from "../../../../components/Dot";
import Row from "../../../../components/Row";
import SwitchRow from "../../../../components/SwitchRow";
import { useWords } from "../../../../i18n";
import { useAppState, useRuntime, useSession } from "../../../../store/hooks";
import { CATEGORY_SWATCHES } from "../../../../theme";
import SettingsGroup from "./SettingsGroup";

export default function DeviceCalendarSettings(): ReactElement {
	const { t } = useWords();
	const { services } = useRuntime();
	const { deviceCalendar } = useSession();
	const { access, calendars } = useAppState((state) => state.deviceCalendar);
	const chosen = useAppState(({ userPreferences }) =>
		access === "granted" ? userPreferences.deviceCalendarIds : null,
	);

	if (access === "denied") {
		return (
			<SettingsGroup label={t("settings.deviceCalendars")}>
				<Row icon="lock-closed-outline" title={t("settings.allowCalendar")} />
				<Button
					look="link"
					label={t("settings.openSystemSettings")}
					onPress={() => void services.deviceCalendar.openSystemSettings()}
				/>
			</SettingsGroup>
		);
	}

	return (
		<SettingsGroup label={t("settings.deviceCalendars")} hint={t("settings.deviceCalendarsHint")}>
			<SwitchRow
				icon="phone-portrait-outline"
				title={t("settings.showDeviceEvents")}
				on={chosen !== null}
				onChange={(on) => (on ? deviceCalendar.connect() : deviceCalendar.choose(null))}
			/>
			{chosen &&
				calendars.map(({ id, title, color }) => (
					<SwitchRow
						key={id}
						leading={<Dot color={color ?? CATEGORY_SWATCHES.slate} size={22} />}
						title={title}
						on={chosen.includes(id)}
						onChange={(on) =>
							deviceCalendar.choose(on ? [...chosen, id] : chosen.filter((each) => each !== id))
						}
					/>
				))}
		</SettingsGroup>
	);
}

import type { ReactElement } from "react";
import ScrollBody from "../../../../components/frames/ScrollBody";
import TabFrame from "../../../../components/frames/TabFrame";
import { useWords } from "../../../../i18n";
import AccountSettings from "../components/AccountSettings";
import CalendarSettings from "../components/CalendarSettings";
import DeviceCalendarSettings from "../components/DeviceCalendarSettings";
import DisplaySettings from "../components/DisplaySettings";
import ProfileSettings from "../components/ProfileSettings";
import SyncSettings from "../components/SyncSettings";

export default function SettingsScreen(): ReactElement {
	const { t } = useWords();
	return (
		<TabFrame title={t("tabs.Settings")}>
			<ScrollBody>
				<ProfileSettings />
				<DeviceCalendarSettings />
				<CalendarSettings />
				<DisplaySettings />
				<SyncSettings />
				<AccountSettings />
			</ScrollBody>
		</TabFrame>
	);
}

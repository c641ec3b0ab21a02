import type { Day } from "@dayjar/domain";
import type { ReactElement } from "react";
import Badge from "../../../../components/Badge";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { DEVICE_COLOR } from "../layers";
import type { DayEvent } from "../selectors";
import EventRow from "./EventRow";
import OccurrenceRow from "./OccurrenceRow";

interface Props {
	item: DayEvent;
	day: Day;
	brief?: boolean;
}

export const keyOfDayEvent = (item: DayEvent): string =>
	"event" in item ? item.event.id + item.occurrenceDate : item.key;

/** The device's events are read-only, so only our own open an editor. */
export default function DayEventRow({ item, day, brief }: Props): ReactElement {
	const { t } = useWords();
	const calendars = useAppState((state) => state.deviceCalendar.calendars);
	if ("event" in item) return <OccurrenceRow occurrence={item} day={day} brief={brief} />;

	const name = calendars.find(({ id }) => id === item.sourceCalendarId)?.title ?? "";
	const badge = <Badge text={t("calendar.device")} icon="phone-portrait-outline" />;
	return <EventRow item={item} day={day} layer={{ name, color: DEVICE_COLOR }} trailing={badge} />;
}

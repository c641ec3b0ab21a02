import { dayOfMonth, daysIn, HOUR_MS, instantOf, toTimestamp, weekdayOf, type Day } from "@dayjar/domain";
import { Platform } from "react-native";
import type { DeviceCalendar, DeviceEvent } from "../../src/services/types";
import type { Permission } from "./standInPermission";

const CALENDARS = [
	{ id: "personal", title: "Personal", color: "#1FB0E8" },
	{ id: "neighbourhood", title: "Neighbourhood", color: "#22A551" },
];

function eventsOn(day: Day, timeZone: string): DeviceEvent[] {
	const events: DeviceEvent[] = [];
	if (weekdayOf(day) === 3) {
		const start = instantOf({ day, minutes: 19 * 60 }, timeZone);
		const times = { allDay: false, startAt: toTimestamp(start), endAt: toTimestamp(start + HOUR_MS) };
		events.push({ sourceCalendarId: "personal", sourceEventId: "choir", title: "Choir practice", ...times });
	}
	if (dayOfMonth(day) === 15) {
		const midnight = toTimestamp(Date.parse(day));
		const times = { allDay: true, startAt: midnight, endAt: midnight };
		events.push({
			sourceCalendarId: "neighbourhood",
			sourceEventId: "market",
			title: "Flea market",
			...times,
		});
	}
	return events;
}

export const standInCalendar = ({ status, request }: Permission): DeviceCalendar => ({
	getAccess: status,
	requestAccess: request,
	async openSystemSettings() {
		await request();
		// Coming back from the real settings brings the app to the foreground.
		if (Platform.OS === "web") document.dispatchEvent(new Event("visibilitychange"));
	},
	listCalendars: () => Promise.resolve(CALENDARS),
	listEvents(calendarIds, range, timeZone) {
		const events = daysIn(range).flatMap((day) => eventsOn(day, timeZone));
		return Promise.resolve(events.filter(({ sourceCalendarId }) => calendarIds.includes(sourceCalendarId)));
	},
});

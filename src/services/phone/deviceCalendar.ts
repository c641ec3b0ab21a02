import { DAY_MS, daysTouched, toTimestamp } from "@dayjar/domain";
import * as Calendar from "expo-calendar";
import { Linking, Platform } from "react-native";
import type { CalendarAccess, DeviceCalendar, DeviceEvent } from "../types";

const ACCESS: Record<string, CalendarAccess> = { granted: "granted", undetermined: "undetermined" };

/** iOS reports write-only access as denied. */
const accessOf = ({ status }: { status: string }): CalendarAccess => ACCESS[status] ?? "denied";

/** Android writes these dates in the phone's own digits, which may be Arabic or Persian. */
function instantIn(date: string | Date): number {
	if (date instanceof Date) return date.getTime();
	return Date.parse(
		date.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16)),
	);
}

function toDeviceEvent(event: Calendar.ExpoCalendarEvent, timeZone: string): DeviceEvent {
	let startAt = instantIn(event.startDate);
	let endAt = instantIn(event.endDate);
	if (event.allDay) {
		// Android bounds a whole day by UTC midnights; iOS runs it from local midnight to 23:59:59.
		const days = daysTouched({ allDay: false, startAt, endAt }, Platform.OS === "android" ? "UTC" : timeZone);
		[startAt, endAt] = [Date.parse(days.from), Date.parse(days.to)];
	}
	return {
		sourceCalendarId: event.calendarId,
		sourceEventId: event.id,
		// eslint-disable-next-line @typescript-eslint/no-unnecessary-condition -- null on both platforms if untitled.
		title: event.title ?? "",
		allDay: event.allDay,
		startAt: toTimestamp(startAt),
		endAt: toTimestamp(endAt),
	};
}

export const phoneCalendar: DeviceCalendar = {
	getAccess: async () => accessOf(await Calendar.getCalendarPermissions()),
	requestAccess: async () => accessOf(await Calendar.requestCalendarPermissions()),
	openSystemSettings: () => Linking.openSettings(),

	async listCalendars() {
		// Without the type, iOS would want access to Reminders too.
		const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
		// Android gives no events for a calendar that the user has hidden there.
		return calendars
			.filter(({ isVisible }) => isVisible !== false)
			.map(({ id, title, color }) => ({ id, title, color }));
	},

	async listEvents(calendarIds, { from, to }, timeZone) {
		// Android reads an empty list as every calendar.
		if (calendarIds.length === 0) return [];
		const start = new Date(Date.parse(from) - DAY_MS);
		const end = new Date(Date.parse(to) + 2 * DAY_MS);
		return (await Calendar.listEvents(calendarIds, start, end)).map((event) =>
			toDeviceEvent(event, timeZone),
		);
	},
};

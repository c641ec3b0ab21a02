import * as Calendar from "expo-calendar";
import { Platform } from "react-native";
import { phoneCalendar } from "./deviceCalendar";

// Only the functions that work in this version exist here. The real `…Async` ones throw.
jest.mock("expo-calendar", () => ({
	EntityTypes: { EVENT: "event" },
	getCalendarPermissions: jest.fn(),
	getCalendars: jest.fn(async () => [
		{ id: "1", title: "Home", color: "#FF2968", source: {} },
		{ id: "2", title: "Hidden", isVisible: false },
	]),
	listEvents: jest.fn(),
}));

const MARCH = { from: "2027-03-01", to: "2027-03-31" };

function read(timeZone, ...events) {
	Calendar.listEvents.mockResolvedValue(
		events.map((event) => ({ id: "7", calendarId: "1", title: "Trip", allDay: false, ...event })),
	);
	return phoneCalendar.listEvents(["1"], MARCH, timeZone);
}

test.each([
	["Asia/Tokyo", "2027-03-12T15:00:00.000Z", "2027-03-14T14:59:59.000Z"],
	["America/Los_Angeles", "2027-03-13T08:00:00.000Z", "2027-03-15T06:59:59.000Z"],
])("an all-day event on 13 and 14 March keeps its dates in %s", async (timeZone, ...onIos) => {
	const [startDate, endDate] =
		Platform.OS === "ios" ? onIos : ["2027-03-13T00:00:00.000Z", "2027-03-15T00:00:00.000Z"];
	expect(await read(timeZone, { allDay: true, startDate, endDate })).toMatchObject([
		{ allDay: true, startAt: "2027-03-13T00:00:00.000Z", endAt: "2027-03-14T00:00:00.000Z" },
	]);
});

test("every occurrence of a repeat is kept, though they share an id, lack a title or use other digits", async () => {
	const at = (startDate) => ({ startDate, endDate: startDate, title: null });
	expect(await read("UTC", at("2027-03-01T09:00:00.000Z"), at("۲۰۲۷-۰۳-۰۸T۰۹:۰۰:۰۰.۰۰۰Z"))).toMatchObject([
		{ sourceEventId: "7", title: "", startAt: "2027-03-01T09:00:00.000Z" },
		{ sourceEventId: "7", title: "", startAt: "2027-03-08T09:00:00.000Z" },
	]);
});

test("with no calendar chosen nothing is asked for, since Android would answer with all", async () => {
	Calendar.listEvents.mockClear();
	expect(await phoneCalendar.listEvents([], MARCH, "UTC")).toEqual([]);
	expect(Calendar.listEvents).not.toHaveBeenCalled();
});

test("only event calendars are listed, so no access to Reminders is needed", async () => {
	expect(await phoneCalendar.listCalendars()).toEqual([{ id: "1", title: "Home", color: "#FF2968" }]);
	expect(Calendar.getCalendars).toHaveBeenCalledWith("event");
});

test.each(["granted", "denied", "undetermined"])("access that is %s is reported as such", async (status) => {
	Calendar.getCalendarPermissions.mockResolvedValue({ status, granted: status === "granted" });
	expect(await phoneCalendar.getAccess()).toBe(status);
});

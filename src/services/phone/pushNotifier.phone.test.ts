import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { createPhoneNotifier } from "./pushNotifier";

jest.mock("expo-notifications", () => ({
	AndroidImportance: { DEFAULT: 5 },
	setNotificationChannelAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	addNotificationResponseReceivedListener: jest.fn(),
}));

const MESSAGE = { title: "Family", body: "Ben made 2 changes", day: "2027-01-09" };
const inbox = { register: jest.fn(async () => "our token"), onMessage: jest.fn() };
const notifier = createPhoneNotifier(inbox);

beforeEach(() => jest.clearAllMocks());

test("with permission it registers with our own server", async () => {
	Notifications.requestPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
	expect(await notifier.register()).toBe("our token");
	expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

test("a refusal gives null, and the server hears nothing", async () => {
	Notifications.requestPermissionsAsync.mockResolvedValue({ status: "denied", granted: false });
	expect(await notifier.register()).toBeNull();
	expect(inbox.register).not.toHaveBeenCalled();
});

test("a message goes to the app while it is in front, and to the system while it is not", () => {
	const handler = jest.fn();
	notifier.onReceive(handler);
	for (const state of ["active", "background"]) {
		AppState.currentState = state;
		inbox.onMessage.mock.lastCall[0](MESSAGE);
	}
	expect(handler.mock.calls).toEqual([[MESSAGE]]);
	expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
		[{ content: { title: "Family", data: { day: MESSAGE.day } } }],
	]);
});

test("a tap opens its day, also the tap that launched the app", () => {
	const tapOn = (data) => ({ notification: { request: { content: { data } } } });
	const handler = jest.fn();
	Notifications.getLastNotificationResponse.mockReturnValue(tapOn({ day: "2027-01-08" }));
	notifier.onOpen(handler);
	for (const data of [{ day: "2027-01-09" }, null])
		Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn(data));
	expect(handler.mock.calls).toEqual([["2027-01-08"], ["2027-01-09"]]);
});

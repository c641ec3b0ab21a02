import { dayValue } from "@dayjar/domain";
import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import type { NoticeInbox, PushMessage, PushNotifier } from "../types";

const CHANNEL = "shared-changes";

function showAsNotification({ title, body, day }: PushMessage): void {
	void Notifications.scheduleNotificationAsync({
		// A later one for the same category takes the earlier one's place.
		identifier: title,
		content: { title, body, data: { day } },
		trigger: { channelId: CHANNEL },
	});
}

/** Shows what our own server sends as local notifications. No push vendor is involved. */
export const createPhoneNotifier = (inbox: NoticeInbox): PushNotifier => ({
	async register() {
		// Android asks for permission only once the app has a channel.
		if (Platform.OS === "android") {
			await Notifications.setNotificationChannelAsync(CHANNEL, {
				name: "Dayjar",
				importance: Notifications.AndroidImportance.DEFAULT,
			});
		}
		const { granted } = await Notifications.requestPermissionsAsync();
		return granted ? inbox.register() : null;
	},

	onReceive: (handler) =>
		inbox.onMessage((message) =>
			(AppState.currentState === "background" ? showAsNotification : handler)(message),
		),

	onOpen(handler) {
		function open(response: Notifications.NotificationResponse | null): void {
			const day = dayValue.safeParse(response?.notification.request.content.data?.day);
			if (!day.success) return;
			Notifications.clearLastNotificationResponse();
			handler(day.data);
		}
		// The tap that launched the app came before anything was listening.
		open(Notifications.getLastNotificationResponse());
		const subscription = Notifications.addNotificationResponseReceivedListener(open);
		return () => subscription.remove();
	},
});

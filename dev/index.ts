import { registerRootComponent } from "expo";
import { createElement } from "react";
import { LogBox, Platform } from "react-native";
import App from "../App";
import SystemDateTimeInput from "../src/components/forms/SystemDateTimeInput";
import { portableServices } from "../src/services/phone/portable";
import { keychainSecrets } from "../src/services/phone/secrets";
import type { Services } from "../src/services/types";
import { askPermission } from "./app/askPermission";
import BrowserDateTimeInput from "./app/BrowserDateTimeInput";
import { FakePushNotifier } from "./app/FakePushNotifier";
import { LIBRARY_COMPLAINTS } from "./app/libraryComplaints";
import { standInCalendar } from "./app/standInCalendar";
import { standInIdentity } from "./app/standInIdentity";
import { standInPermission, type Permission } from "./app/standInPermission";

LogBox.ignoreLogs(LIBRARY_COMPLAINTS);

// The browser tests serve the app and the API from one address.
const portable = portableServices(process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin);
const permission = (name: string, question: string): Permission =>
	standInPermission(portable.storage, name, () => askPermission(question));

const services: Services = {
	...portable,
	...(Platform.OS === "web"
		? { secrets: portable.storage, DateTimeInput: BrowserDateTimeInput }
		: { secrets: keychainSecrets, DateTimeInput: SystemDateTimeInput }),
	deviceCalendar: standInCalendar(permission("calendar", "Allow Dayjar to read your calendars?")),
	createPushNotifier: (inbox) =>
		new FakePushNotifier(inbox, permission("notifications", "Allow notifications?")),
	identity: standInIdentity(portable.http),
};

registerRootComponent(() => createElement(App, { services }));

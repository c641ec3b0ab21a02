import { registerRootComponent } from "expo";
import { createElement } from "react";
import App from "./App";
import SystemDateTimeInput from "./src/components/forms/SystemDateTimeInput";
import { phoneCalendar } from "./src/services/phone/deviceCalendar";
import { phoneIdentity } from "./src/services/phone/identity";
import { portableServices } from "./src/services/phone/portable";
import { createPhoneNotifier } from "./src/services/phone/pushNotifier";
import { keychainSecrets } from "./src/services/phone/secrets";
import type { Services } from "./src/services/types";

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl)
	throw new Error("Set EXPO_PUBLIC_SERVER_URL to the Dayjar server's address, and build again.");

const services: Services = {
	...portableServices(serverUrl),
	secrets: keychainSecrets,
	deviceCalendar: phoneCalendar,
	createPushNotifier: createPhoneNotifier,
	DateTimeInput: SystemDateTimeInput,
	identity: phoneIdentity({
		webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
		iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
	}),
};

registerRootComponent(() => createElement(App, { services }));

/** Expo writes the `EXPO_PUBLIC_…` variables into the bundle when it is built. */
declare namespace NodeJS {
	interface ProcessEnv {
		EXPO_PUBLIC_SERVER_URL?: string;
		EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID?: string;
		EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?: string;
	}
}

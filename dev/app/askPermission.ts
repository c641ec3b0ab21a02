import { Alert, Platform } from "react-native";

/** Stands in for the system's permission dialog. */
export const askPermission = (question: string): Promise<boolean> =>
	new Promise((resolve) => {
		if (Platform.OS === "web") return resolve(confirm(question));
		Alert.alert(question, undefined, [
			{ text: "Don’t allow", onPress: () => resolve(false) },
			{ text: "Allow", onPress: () => resolve(true) },
		]);
	});

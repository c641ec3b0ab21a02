import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { NativeModules } from "react-native";

// Each of these is the library's own stand-in for its native half.
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

// The preset's Modal never reports that it is gone, as the real one does on iOS.
jest.mock("react-native/Libraries/Modal/Modal", () => {
	const { createElement, useEffect, useEffectEvent } = require("react");
	function Modal({ visible, onDismiss, ...props }) {
		const reportGone = useEffectEvent(() => onDismiss?.());
		useEffect(() => void (visible || reportGone()), [visible]);
		return visible && createElement("Modal", props);
	}
	return { __esModule: true, default: Modal };
});

// Android's pickers look their native modules up as soon as they are imported.
Object.assign(NativeModules, {
	RNCDatePicker: {},
	RNCTimePicker: {},
	RNCMaterialDatePicker: {},
	RNCMaterialTimePicker: {},
});

jest.mock("expo-localization", () => ({
	getLocales: jest.fn(() => [
		{ languageCode: "en", regionCode: "JP", currencyCode: "JPY", decimalSeparator: "." },
	]),
	getCalendars: jest.fn(() => [{ timeZone: "Asia/Tokyo", uses24hourClock: true, firstWeekday: 1 }]),
}));

configure({ asyncUtilTimeout: 20_000 });

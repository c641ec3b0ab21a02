import { AccessibilityInfo } from "react-native";
import { Toast } from "toastify-react-native";

export interface ToastAction {
	label: string;
	onPress: () => void;
}

export function showToast(text: string, action?: ToastAction): void {
	AccessibilityInfo.announceForAccessibility(text);
	Toast.show({
		text1: text,
		text2: action?.label,
		onPress: action?.onPress,
		visibilityTime: action ? 7_000 : 4_000,
	});
}

export const hideToast = (): void => Toast.hide();

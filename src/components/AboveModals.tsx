import type { PropsWithChildren, ReactNode } from "react";
import { Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

/** On iOS, editors and sheets are presented over the app's whole view, and would hide these children. */
export default function AboveModals({ children }: PropsWithChildren): ReactNode {
	if (Platform.OS !== "ios") return children;
	return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

import type { PropsWithChildren, ReactElement } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useBodyStyle } from "./useBodyStyle";

/** Leaves room above the keyboard for a field's error. */
const KEYBOARD_CLEARANCE = 56;

/** A page's scrolling column, which keeps the focused field clear of the keyboard. */
export default function ScrollBody({ children }: PropsWithChildren): ReactElement {
	return (
		<KeyboardAwareScrollView
			bottomOffset={KEYBOARD_CLEARANCE}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={useBodyStyle()}
		>
			{children}
		</KeyboardAwareScrollView>
	);
}

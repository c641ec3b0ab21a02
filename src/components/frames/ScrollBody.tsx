import type { PropsWithChildren, ReactElement } from "react";
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useAnimatedRef } from "react-native-reanimated";
import { ScrollerContext } from "./ScrollerContext";
import { useBodyStyle } from "./useBodyStyle";

/** Leaves room above the keyboard for a field's error. */
const KEYBOARD_CLEARANCE = 56;

/** A page's scrolling column, which keeps the focused field clear of the keyboard. */
export default function ScrollBody({ children }: PropsWithChildren): ReactElement {
	const scroller = useAnimatedRef<KeyboardAwareScrollViewRef>();
	return (
		<KeyboardAwareScrollView
			ref={scroller}
			bottomOffset={KEYBOARD_CLEARANCE}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={useBodyStyle()}
		>
			<ScrollerContext value={scroller}>{children}</ScrollerContext>
		</KeyboardAwareScrollView>
	);
}

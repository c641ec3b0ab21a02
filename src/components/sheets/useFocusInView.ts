import { useEffect, useEffectEvent } from "react";
import { Keyboard, TextInput, type HostInstance, type ScrollView } from "react-native";

/** Leaves room for the field's label. */
const HEADROOM = 28;

/** A sheet shrinks to clear the keyboard, which can leave the focused field below what still shows of it. */
export function useFocusInView(scrollView: () => unknown): void {
	const reveal = useEffectEvent(() => {
		const scroller = scrollView() as (ScrollView & HostInstance) | null | undefined;
		const input = TextInput.State.currentlyFocusedInput() as HostInstance | null;
		if (scroller)
			input?.measureLayout(scroller, (_, y) => scroller.scrollTo({ y: Math.max(0, y - HEADROOM) }));
	});

	useEffect(() => {
		const subscription = Keyboard.addListener("keyboardDidShow", () => reveal());
		return () => subscription.remove();
	}, []);
}

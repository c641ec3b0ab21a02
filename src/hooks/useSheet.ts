import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useAttempt, type Attempt } from "./useAttempt";

export interface SheetControl {
	visible: boolean;
	/** `then` runs once the sheet is gone, because iOS shows no new modal while one is leaving. */
	close: (then?: () => void) => void;
	onHidden: () => void;
	/** A sheet that is a screen of its own draws inside that screen, and needs no native modal. */
	isRoute?: boolean;
	/** Set while another screen lies over the sheet, which still gets Android's back button. */
	closeCover?: () => void;
}

/** For a sheet that opens when it is mounted. `onClosed` is the moment to unmount it. */
export function useSheet(onClosed: () => void): SheetControl {
	const [visible, setVisible] = useState(true);
	const next = useRef<() => void>(undefined);
	return {
		visible,
		close(then) {
			next.current ??= then;
			setVisible(false);
		},
		onHidden() {
			onClosed();
			next.current?.();
		},
	};
}

export interface RouteSheetControl extends SheetControl, Attempt {
	/** It is saving, or sliding away. */
	leaving: boolean;
}

export function useRouteSheet(): RouteSheetControl {
	const navigation = useNavigation();
	const goBack = (): void => navigation.goBack();
	const closeCover = useIsFocused() ? undefined : goBack;
	const sheet = useSheet(goBack);
	const attempt = useAttempt();
	// A tap on a sheet that is already sliding away must not save a second time.
	return {
		...sheet,
		...attempt,
		isRoute: true,
		closeCover,
		leaving: attempt.busy || !sheet.visible,
		run: (work) => sheet.visible && attempt.run(work),
	};
}

import type { ReactElement } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastProvider from "toastify-react-native";
import { layout, PaletteContext, PALETTES, RADIUS, SPACE, themed, usePalette } from "../theme";
import Button from "./Button";
import Label from "./Label";
import { hideToast } from "./toast";

interface Shown {
	text1?: string;
	text2?: string;
	onPress?: () => void;
}

const ABOVE_TAB_BAR = 92;

function act(action: Shown["onPress"]): void {
	hideToast();
	action?.();
}

/** The library makes a toast one element, whose middle VoiceOver taps, so its button is out of reach there. */
function actForVoiceOver(action: Shown["onPress"]): void {
	void AccessibilityInfo.isScreenReaderEnabled().then((reading) => reading && act(action));
}

export default function ToastHost(): ReactElement {
	const styles = useThemedStyles();
	const { bottom } = useSafeAreaInsets();
	const keyboard = useKeyboardState(({ height }) => height);
	const inverse = PALETTES[usePalette().scheme === "light" ? "dark" : "light"].violet;

	const draw = ({ text1, text2, onPress }: Shown): ReactElement => (
		<PaletteContext value={inverse}>
			<View role="status" style={[layout.row, styles.toast, { backgroundColor: inverse.page }]}>
				<Label
					size="label"
					numberOfLines={4}
					onPress={Platform.OS === "ios" ? () => actForVoiceOver(onPress) : undefined}
					style={[layout.fill, styles.text]}
				>
					{text1}
				</Label>
				{text2 ? <Button look="link" label={text2} onPress={() => act(onPress)} /> : null}
			</View>
		</PaletteContext>
	);

	// As a modal, the toast would block every tap while it shows.
	return (
		<ToastProvider
			config={{ default: draw }}
			useModal={false}
			showProgressBar={false}
			position="bottom"
			bottomOffset={Math.max(bottom + ABOVE_TAB_BAR, keyboard + SPACE.medium)}
		/>
	);
}

const useThemedStyles = themed(({ border }) => ({
	toast: {
		width: "92%",
		maxWidth: 480,
		paddingHorizontal: SPACE.medium,
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderColor: border,
		boxShadow: "0 6px 20px rgba(0, 0, 0, 0.25)",
	},
	text: { paddingVertical: 14 },
}));

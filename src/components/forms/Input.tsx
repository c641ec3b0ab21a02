import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import {
	StyleSheet,
	Text,
	TextInput,
	View,
	type StyleProp,
	type TextInputProps,
	type ViewStyle,
} from "react-native";
import { layout, RADIUS, TEXT_SIZES, themed, TOUCH_TARGET, usePalette } from "../../theme";

export interface InputProps extends TextInputProps {
	ref?: Ref<TextInput>;
	leading?: ReactNode;
	trailing?: ReactNode;
	invalid?: boolean;
	/** Without a box of its own, for use inside a row. */
	bare?: boolean;
	boxStyle?: StyleProp<ViewStyle>;
	/** How the value reads while it is not being edited. It is drawn on top, so the caret never jumps. */
	atRest?: (value: string) => string | undefined;
}

export default function Input({
	leading,
	trailing,
	invalid,
	bare,
	boxStyle,
	atRest,
	style,
	onFocus,
	onBlur,
	...rest
}: InputProps): ReactElement {
	const styles = useThemedStyles();
	const { muted, accent, scheme } = usePalette();
	const [focused, setFocused] = useState(false);
	const resting = focused ? undefined : atRest?.(rest.value ?? "");
	return (
		<View
			style={[
				layout.row,
				!bare && [styles.box, focused && styles.focused, invalid && styles.invalid],
				boxStyle,
			]}
		>
			{leading}
			<View style={layout.fill}>
				<TextInput
					placeholderTextColor={muted}
					cursorColor={accent.ink}
					keyboardAppearance={scheme}
					{...rest}
					style={[styles.input, rest.multiline && styles.multiline, style]}
					onFocus={(event) => {
						setFocused(true);
						onFocus?.(event);
					}}
					onBlur={(event) => {
						setFocused(false);
						onBlur?.(event);
					}}
				/>
				{resting ? (
					<View aria-hidden style={[StyleSheet.absoluteFill, styles.cover]}>
						<Text numberOfLines={1} style={[styles.input, style, styles.resting]}>
							{resting}
						</Text>
					</View>
				) : null}
			</View>
			{trailing}
		</View>
	);
}

const useThemedStyles = themed(({ card, border, text, accent, red }) => ({
	box: {
		paddingHorizontal: 14,
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderColor: border,
		backgroundColor: card,
	},
	focused: { borderColor: accent.ink, boxShadow: `0 0 0 1px ${accent.ink}` },
	invalid: { borderColor: red.ink, boxShadow: `0 0 0 1px ${red.ink}` },
	input: {
		minHeight: TOUCH_TARGET + 2,
		paddingHorizontal: 0,
		fontSize: TEXT_SIZES.body.fontSize,
		color: text,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
	cover: { justifyContent: "center", backgroundColor: card, pointerEvents: "none" },
	resting: { minHeight: 0 },
	multiline: { minHeight: 88, paddingVertical: 12, textAlignVertical: "top" },
}));

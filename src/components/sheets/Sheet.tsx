import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { SheetControl } from "../../hooks/useSheet";
import { useWords } from "../../i18n";
import { layout, RADIUS, SPACE, themed } from "../../theme";
import IconButton from "../IconButton";
import Label from "../Label";

export interface SheetProps extends PropsWithChildren {
	control: SheetControl;
	title: string;
	/** Stays in view above the scrolling part. */
	header?: ReactNode;
	/** Stays in view below it. */
	footer?: ReactNode;
	/** For a child that is a list, and scrolls by itself. */
	holdsList?: boolean;
	onDismiss?: () => void;
}

export default function Sheet({
	control,
	title,
	header,
	footer,
	holdsList,
	onDismiss,
	children,
}: SheetProps): ReactElement {
	const styles = useThemedStyles();
	const { t } = useWords();
	const { width, height } = useWindowDimensions();
	const { top, bottom } = useSafeAreaInsets();
	const duration = useReducedMotion() ? 1 : 220;
	const dismiss = onDismiss ?? (() => control.close());

	return (
		<Modal
			isVisible={control.visible}
			coverScreen={!control.isRoute}
			aria-label={control.isRoute ? undefined : title}
			onModalHide={control.onHidden}
			onBackdropPress={dismiss}
			onBackButtonPress={dismiss}
			deviceWidth={width}
			// Android leaves its system bars out of the window's height.
			deviceHeight={height + top + bottom}
			statusBarTranslucent
			backdropOpacity={0.45}
			animationInTiming={duration}
			animationOutTiming={duration}
			backdropTransitionInTiming={duration}
			backdropTransitionOutTiming={duration}
			style={styles.modal}
		>
			<KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: top + SPACE.large }]}>
				<View
					role={control.isRoute ? "dialog" : "group"}
					aria-label={title}
					accessibilityViewIsModal
					onAccessibilityEscape={dismiss}
					style={[layout.column, styles.sheet, { paddingBottom: bottom }]}
				>
					<View style={[layout.row, styles.titleRow]}>
						<Label role="heading" size="section" style={layout.fill}>
							{title}
						</Label>
						<IconButton icon="close" tone="muted" label={t("common.close")} onPress={dismiss} />
					</View>
					{header ? <View style={styles.header}>{header}</View> : null}
					{holdsList ? (
						children
					) : (
						<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
							{children}
						</ScrollView>
					)}
					{footer ? <View style={styles.footer}>{footer}</View> : null}
				</View>
			</KeyboardAvoidingView>
		</Modal>
	);
}

const useThemedStyles = themed(({ page }) => ({
	modal: { margin: 0 },
	stage: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
	sheet: {
		flexShrink: 1,
		backgroundColor: page,
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet,
	},
	titleRow: {
		paddingLeft: SPACE.medium,
		paddingRight: SPACE.small,
		paddingTop: 12,
		paddingBottom: SPACE.tiny,
	},
	header: { paddingHorizontal: SPACE.medium, paddingBottom: SPACE.small, gap: SPACE.small },
	body: { padding: SPACE.medium, paddingTop: SPACE.tiny, gap: SPACE.medium },
	footer: { padding: SPACE.medium, paddingTop: SPACE.small, gap: SPACE.small },
}));

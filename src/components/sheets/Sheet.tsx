import { useEffect, useRef, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { Platform, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { SheetControl } from "../../hooks/useSheet";
import { useWords } from "../../i18n";
import { layout, RADIUS, SPACE, themed } from "../../theme";
import IconButton from "../IconButton";
import Label from "../Label";
import { hideToast } from "../toast";
import { useFocusInView } from "./useFocusInView";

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

/** In landscape, the keyboard leaves room for the field and nothing else. */
const SHORT_WINDOW = 500;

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
	// `onModalHide` comes before iOS has taken a native modal down, when it would still refuse the next one.
	const hiddenEvent = Platform.OS === "ios" && !control.isRoute ? "onDismiss" : "onModalHide";
	const cramped = useKeyboardState(({ isVisible }) => isVisible) && height < SHORT_WINDOW;
	const body = useRef<ScrollView>(null);
	useFocusInView(() => body.current);
	// An earlier toast would lie over the sheet's controls, with its Undo under the finger.
	useEffect(hideToast, []);

	return (
		<Modal
			isVisible={control.visible}
			coverScreen={!control.isRoute}
			aria-label={control.isRoute ? undefined : title}
			{...{ [hiddenEvent]: control.onHidden }}
			useNativeDriver={Platform.OS !== "web"}
			onBackButtonPress={control.closeCover ?? dismiss}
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
			<KeyboardAvoidingView
				behavior="padding"
				keyboardVerticalOffset={-bottom}
				style={[styles.stage, { paddingTop: top + SPACE.large }]}
			>
				<Pressable
					accessible={false}
					focusable={false}
					tabIndex={-1}
					onPress={dismiss}
					style={StyleSheet.absoluteFill}
				/>
				<View
					role={control.isRoute ? "dialog" : "group"}
					aria-label={title}
					accessibilityViewIsModal
					onAccessibilityEscape={dismiss}
					style={[layout.column, styles.sheet, { paddingBottom: bottom }]}
				>
					<View style={[layout.row, styles.titleRow, cramped && styles.hidden]}>
						<Label role="heading" size="section" style={layout.fill}>
							{title}
						</Label>
						<IconButton icon="close" tone="muted" label={t("common.close")} onPress={dismiss} />
					</View>
					{header ? <View style={styles.header}>{header}</View> : null}
					{holdsList ? (
						children
					) : (
						<ScrollView ref={body} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
							{children}
						</ScrollView>
					)}
					{footer ? <View style={[styles.footer, cramped && styles.hidden]}>{footer}</View> : null}
				</View>
			</KeyboardAvoidingView>
		</Modal>
	);
}

const useThemedStyles = themed(({ page }) => ({
	modal: { margin: 0 },
	hidden: { display: "none" },
	stage: { flex: 1, justifyContent: "flex-end" },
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

import type { PropsWithChildren, ReactElement } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { themed } from "../../theme";

/** A screen's ground, clear of the status bar and the notch. Content may scroll under the home bar. */
export default function Page({ children }: PropsWithChildren): ReactElement {
	const styles = useThemedStyles();
	return (
		<SafeAreaView edges={["top", "left", "right"]} style={styles.page}>
			{children}
		</SafeAreaView>
	);
}

const useThemedStyles = themed(({ page }) => ({ page: { flex: 1, backgroundColor: page } }));

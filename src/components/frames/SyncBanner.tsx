import { refusedItems } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "../../i18n";
import { useAppState } from "../../store/hooks";
import { layout, RADIUS, SPACE, TOUCH_TARGET, usePalette, type HueName } from "../../theme";
import Icon, { type IconName } from "../Icon";
import Label from "../Label";
import Touch from "../Touch";

interface Banner {
	icon: IconName;
	hue: HueName;
	text: string;
	onPress?: () => void;
}

function useBanner(): Banner | undefined {
	const navigation = useNavigation();
	const { t } = useWords();
	const trouble = useAppState(({ sync }) => sync.trouble);
	const progress = useAppState(({ sync }) => sync.progress);
	const refused = useAppState(({ sync }) => sync.refused);

	if (trouble === "offline") return { icon: "cloud-offline", hue: "amber", text: t("sync.offlineBanner") };
	if (trouble === "storage") return { icon: "warning", hue: "red", text: t("sync.storageBanner") };
	if (progress !== null) {
		return {
			icon: "cloud-download",
			hue: "violet",
			text: t("sync.downloading", { percent: Math.floor(progress * 100) }),
		};
	}
	if (refused.length === 0) return undefined;
	const text = t("sync.refusedBanner", { count: refusedItems(refused).length });
	return { icon: "alert-circle", hue: "red", text, onPress: () => navigation.navigate("NotSynced") };
}

export default function SyncBanner(): ReactElement | null {
	const palette = usePalette();
	const banner = useBanner();
	if (!banner) return null;

	const { icon, hue, text, onPress } = banner;
	const Container = onPress ? Touch : View;
	return (
		<View aria-live="polite" style={[layout.column, styles.margins]}>
			<Container
				onPress={onPress}
				style={[layout.row, styles.banner, onPress && styles.target, { backgroundColor: palette[hue].soft }]}
			>
				<Icon name={icon} size={18} tone={hue} />
				<Label size="note" tone={hue} strong style={layout.fill}>
					{text}
				</Label>
				{onPress && <Icon name="chevron-forward" size={16} tone={hue} />}
			</Container>
		</View>
	);
}

const styles = StyleSheet.create({
	margins: { paddingHorizontal: SPACE.medium, paddingBottom: SPACE.tiny },
	banner: { paddingHorizontal: 12, paddingVertical: SPACE.small, borderRadius: RADIUS.card },
	target: { minHeight: TOUCH_TARGET },
});

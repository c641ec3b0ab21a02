import { memo, type ComponentProps, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Button from "../../../../components/Button";
import Chip from "../../../../components/Chip";
import { useLayers } from "../../../../hooks/useLayers";
import { useWords } from "../../../../i18n";
import { useAppState, useSession } from "../../../../store/hooks";
import { selectCategories, selectHolidayRegion } from "../../../../store/selectors";
import { SPACE, usePalette } from "../../../../theme";
import { DEVICE_COLOR, DEVICE_LAYER, HOLIDAYS_LAYER } from "../layers";

function LayerChips(): ReactElement {
	const { hidden, setHidden, show } = useLayers();
	const { t } = useWords();
	const { red } = usePalette();
	const { deviceCalendar } = useSession();
	const categories = useAppState(selectCategories);
	const { deviceCalendarIds } = useAppState((state) => state.userPreferences);
	const access = useAppState((state) => state.deviceCalendar.access);
	const hasHolidays = useAppState(
		(state) => state.devicePreferences.showHolidays && selectHolidayRegion(state) !== undefined,
	);

	const layers = [...categories.map(({ id }) => id), DEVICE_LAYER];

	function toggleOf(layer: string): Omit<ComponentProps<typeof Chip>, "label"> {
		const chosen = !hidden.includes(layer);
		return {
			role: "checkbox",
			chosen,
			onPress: () => (chosen ? setHidden([...hidden, layer]) : show(layer)),
			onLongPress: () => setHidden(layers.filter((each) => each !== layer)),
		};
	}

	const connected = access === "granted" && deviceCalendarIds !== null;
	const connecting = { chosen: false, onPress: () => deviceCalendar.connect() };

	return (
		<View style={styles.bar}>
			<ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
				{categories.map(({ id, name, color, isShared }) => (
					<Chip key={id} label={name} color={color} shared={isShared} {...toggleOf(id)} />
				))}
				{access !== null && access !== "denied" && (
					<Chip
						label={t("calendar.device")}
						color={DEVICE_COLOR}
						{...toggleOf(DEVICE_LAYER)}
						{...(!connected && connecting)}
					/>
				)}
				{hasHolidays && <Chip label={t("calendar.holidays")} color={red.ink} {...toggleOf(HOLIDAYS_LAYER)} />}
			</ScrollView>
			{categories.some(({ id }) => hidden.includes(id)) && (
				<Button
					look="link"
					label={t("calendar.showAll")}
					style={styles.showAll}
					onPress={() => setHidden([])}
				/>
			)}
		</View>
	);
}

export default memo(LayerChips);

const styles = StyleSheet.create({
	showAll: { marginLeft: SPACE.tiny, marginRight: 12 },
	bar: { flexDirection: "row", marginHorizontal: -SPACE.medium, marginVertical: -SPACE.small },
	chips: { gap: SPACE.small, paddingHorizontal: SPACE.medium },
});

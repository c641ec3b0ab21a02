import { memo, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import Chip from "../../../../components/Chip";
import { useWords } from "../../../../i18n";
import { useAppState, useSession } from "../../../../store/hooks";
import { selectCategories, selectHolidayRegion } from "../../../../store/selectors";
import { userPreferencesChanged } from "../../../../store/state";
import { SPACE, usePalette } from "../../../../theme";
import { DEVICE_COLOR, DEVICE_LAYER, HOLIDAYS_LAYER } from "../layers";

function LayerChips(): ReactElement {
	const dispatch = useDispatch();
	const { t } = useWords();
	const { red } = usePalette();
	const { deviceCalendar } = useSession();
	const categories = useAppState(selectCategories);
	const { hiddenLayers, deviceCalendarIds } = useAppState((state) => state.userPreferences);
	const access = useAppState((state) => state.deviceCalendar.access);
	const hasHolidays = useAppState(
		(state) => state.devicePreferences.showHolidays && selectHolidayRegion(state) !== undefined,
	);

	function toggleOf(layer: string): { role: "checkbox"; chosen: boolean; onPress: () => void } {
		const chosen = !hiddenLayers.includes(layer);
		const toggled = chosen ? [...hiddenLayers, layer] : hiddenLayers.filter((each) => each !== layer);
		return {
			role: "checkbox",
			chosen,
			onPress: () => dispatch(userPreferencesChanged({ hiddenLayers: toggled })),
		};
	}

	const connected = access === "granted" && deviceCalendarIds !== null;
	const connecting = { chosen: false, onPress: () => deviceCalendar.connect() };

	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			style={styles.strip}
			contentContainerStyle={styles.chips}
		>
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
	);
}

export default memo(LayerChips);

const styles = StyleSheet.create({
	strip: { flexGrow: 0, marginHorizontal: -SPACE.medium, marginVertical: -SPACE.small },
	chips: { gap: SPACE.small, paddingHorizontal: SPACE.medium },
});

import { LANGUAGES } from "@dayjar/domain";
import type { ReactElement } from "react";
import { useDispatch } from "react-redux";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { devicePreferencesChanged } from "../../../../store/state";
import OptionRow from "./OptionRow";
import SettingsGroup from "./SettingsGroup";

const SCHEMES = ["light", "dark"] as const;

export default function DisplaySettings(): ReactElement {
	const dispatch = useDispatch();
	const { t } = useWords();
	const preferences = useAppState((state) => state.devicePreferences);
	const followSystem = { value: null, label: t("settings.followSystem") };

	return (
		<SettingsGroup label={t("settings.display")}>
			<OptionRow
				icon="contrast-outline"
				title={t("settings.theme")}
				options={[
					followSystem,
					...SCHEMES.map((value) => ({ value, label: t(`settings.schemes.${value}`) })),
				]}
				value={preferences.scheme}
				onChange={(scheme) => dispatch(devicePreferencesChanged({ scheme }))}
			/>
			<OptionRow
				icon="language-outline"
				title={t("settings.language")}
				options={[
					followSystem,
					...LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) })),
				]}
				value={preferences.language}
				onChange={(language) => dispatch(devicePreferencesChanged({ language }))}
			/>
		</SettingsGroup>
	);
}

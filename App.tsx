import "./src/polyfills";

import { preventAutoHideAsync } from "expo-splash-screen";
import { useState, type ReactElement } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import WordsProvider from "./src/i18n/WordsProvider";
import Launch from "./src/navigation/Launch";
import type { Services } from "./src/services/types";
import { readSystemSettings } from "./src/settings/system";
import { createAppStore } from "./src/store/state";
import AppearanceProvider from "./src/theme/AppearanceProvider";

void preventAutoHideAsync();

export default function App({ services }: { services: Services }): ReactElement {
	const [store] = useState(() => createAppStore(readSystemSettings(services.now())));
	return (
		<StoreProvider store={store}>
			<AppearanceProvider>
				<WordsProvider>
					<SafeAreaProvider initialMetrics={initialWindowMetrics}>
						<KeyboardProvider>
							<Launch services={services} />
						</KeyboardProvider>
					</SafeAreaProvider>
				</WordsProvider>
			</AppearanceProvider>
		</StoreProvider>
	);
}

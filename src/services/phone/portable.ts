import AsyncStorage from "@react-native-async-storage/async-storage";
import { addEventListener, configure } from "@react-native-community/netinfo";
import { openDatabaseAsync } from "expo-sqlite";
import { createHttp } from "../api/http";
import type { Services } from "../types";

type PortableServices = Pick<
	Services,
	"http" | "openSocket" | "openDatabase" | "storage" | "now" | "onNetworkChange"
>;

/** The real services that work on every platform. */
export function portableServices(serverUrl: string): PortableServices {
	// Left alone, NetInfo probes an address of Google's. Sync itself shows whether our server is in reach.
	configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

	return {
		http: createHttp(serverUrl),
		openSocket: () => new WebSocket(serverUrl.replace(/^http/, "ws").replace(/\/?$/, "/live")),
		openDatabase: () => openDatabaseAsync("dayjar.db"),
		storage: AsyncStorage,
		now: () => Date.now(),
		onNetworkChange(listener) {
			let known: string | undefined;
			// NetInfo also reports the first state and each change of signal strength, which are not news.
			return addEventListener(({ type, isConnected }) => {
				const network = `${type} ${String(isConnected)}`;
				if (known !== undefined && known !== network) listener();
				known = network;
			});
		},
	};
}

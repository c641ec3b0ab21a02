import { storedJson } from "../../src/services/storedJson";
import type { CalendarAccess, KeyValueStore } from "../../src/services/types";

export interface Permission {
	status: () => Promise<CalendarAccess>;
	/** Asks unless it is already granted. */
	request: () => Promise<CalendarAccess>;
}

/** A system permission, remembered across launches. */
export function standInPermission(
	storage: KeyValueStore,
	name: string,
	ask: () => Promise<boolean>,
): Permission {
	const stored = storedJson<CalendarAccess>(storage, `permission.${name}`);
	const status = async (): Promise<CalendarAccess> => (await stored.read()) ?? "undetermined";
	return {
		status,
		async request() {
			if ((await status()) !== "granted") await stored.write((await ask()) ? "granted" : "denied");
			return status();
		},
	};
}

import type { Language } from "@dayjar/domain";
import type { HolidayRegion } from "../services/holidays";
import { storedJson, type StoredJson } from "../services/storedJson";
import type { KeyValueStore } from "../services/types";

/** Choices that belong to the device. Null follows the system. */
export interface DevicePreferences {
	scheme: "light" | "dark" | null;
	language: Language | null;
	/** Monday is 1 and Sunday 7. */
	weekStart: number | null;
	showHolidays: boolean;
	holidayRegion: HolidayRegion | null;
}

/** One user's choices on this device. They are never synced, and signing out erases them. */
export interface UserPreferences {
	/** Category ids, or `device` and `holidays`. */
	hiddenLayers: string[];
	/** Null until the user turns device calendars on. */
	deviceCalendarIds: string[] | null;
	notifications: boolean;
	lastCategoryId: string | null;
}

export const DEFAULT_DEVICE_PREFERENCES: DevicePreferences = {
	scheme: null,
	language: null,
	weekStart: null,
	showHolidays: true,
	holidayRegion: null,
};

export const DEFAULT_USER_PREFERENCES: UserPreferences = {
	hiddenLayers: [],
	deviceCalendarIds: null,
	notifications: false,
	lastCategoryId: null,
};

export const storedDevicePreferences = (storage: KeyValueStore): StoredJson<Partial<DevicePreferences>> =>
	storedJson(storage, "preferences");

export const storedUserPreferences = (
	storage: KeyValueStore,
	userId: string,
): StoredJson<Partial<UserPreferences>> => storedJson(storage, `preferences.${userId}`);

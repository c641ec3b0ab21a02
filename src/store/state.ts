import type { UnsentEdit, User } from "@dayjar/domain";
import {
	configureStore,
	createAction,
	createReducer,
	type ActionCreatorWithPayload,
	type Reducer,
	type Store,
} from "@reduxjs/toolkit";
import type { DeviceEventsByMonth } from "../database/deviceEvents";
import type { CalendarAccess, SourceCalendar } from "../services/types";
import {
	DEFAULT_DEVICE_PREFERENCES,
	DEFAULT_USER_PREFERENCES,
	type DevicePreferences,
	type UserPreferences,
} from "../settings/preferences";
import type { SystemSettings } from "../settings/system";
import type { RecordDelta } from "../sync/Replica";
import type { SyncStatus } from "../sync/SyncLoop";
import { NO_RECORDS, reshelve, type RecordsState } from "./shelves";

export interface AppState {
	system: SystemSettings;
	devicePreferences: DevicePreferences;
	/** `expired` is the user whose session the server has just ended. */
	account: { user: User | null; expired: User | null };
	userPreferences: UserPreferences;
	sync: SyncStatus & { waiting: number; refused: UnsentEdit[] };
	deviceCalendar: { access: CalendarAccess | null; calendars: SourceCalendar[]; events: DeviceEventsByMonth };
	records: RecordsState;
}

export type AppStore = Store<AppState>;

export const systemChanged = createAction<Partial<SystemSettings>>("system/changed");
export const devicePreferencesChanged = createAction<Partial<DevicePreferences>>("devicePreferences/changed");
export const accountChanged = createAction<Partial<AppState["account"]>>("account/changed");
export const userPreferencesChanged = createAction<Partial<UserPreferences>>("userPreferences/changed");
export const syncChanged = createAction<Partial<AppState["sync"]>>("sync/changed");
export const deviceCalendarChanged =
	createAction<Partial<AppState["deviceCalendar"]>>("deviceCalendar/changed");
export const recordsChanged = createAction<RecordDelta[]>("records/changed");
export const signedOut = createAction("account/signedOut");

function fieldsReducer<State extends object>(
	changed: ActionCreatorWithPayload<Partial<State>>,
	initial: State,
	owner: "device" | "user",
): Reducer<State> {
	return createReducer(
		() => initial,
		(builder) => {
			builder.addCase(changed, (state, { payload }) => void Object.assign(state, payload));
			if (owner === "user") builder.addCase(signedOut, () => initial);
		},
	);
}

/** Written without Immer, which would walk and freeze tens of thousands of records at launch. */
const records: Reducer<RecordsState> = (state = NO_RECORDS, action) => {
	if (recordsChanged.match(action)) return reshelve(state, action.payload);
	return signedOut.match(action) ? NO_RECORDS : state;
};

export const createAppStore = (system: SystemSettings): AppStore =>
	configureStore<AppState>({
		reducer: {
			system: fieldsReducer(systemChanged, system, "device"),
			devicePreferences: fieldsReducer(devicePreferencesChanged, DEFAULT_DEVICE_PREFERENCES, "device"),
			account: fieldsReducer(accountChanged, { user: null, expired: null }, "user"),
			userPreferences: fieldsReducer(userPreferencesChanged, DEFAULT_USER_PREFERENCES, "user"),
			sync: fieldsReducer(
				syncChanged,
				{ trouble: null, progress: null, primed: false, waiting: 0, refused: [] },
				"user",
			),
			deviceCalendar: fieldsReducer(
				deviceCalendarChanged,
				{ access: null, calendars: [], events: {} },
				"user",
			),
			records,
		},
		middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
	});

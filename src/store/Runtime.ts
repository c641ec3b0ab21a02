import { MINUTE_MS, type SignedIn, type User } from "@dayjar/domain";
import { AppState as Foreground } from "react-native";
import type { StoredJson } from "../services/storedJson";
import type { Services, Unsubscribe } from "../services/types";
import { storedDevicePreferences, storedUserPreferences } from "../settings/preferences";
import { readSystemSettings } from "../settings/system";
import { Device } from "../sync/Device";
import type { Session } from "../sync/Session";
import { DeviceCalendarMirror } from "./DeviceCalendarMirror";
import { mirrorSession } from "./mirrorSession";
import {
	accountChanged,
	devicePreferencesChanged,
	signedOut,
	systemChanged,
	userPreferencesChanged,
	type AppState,
	type AppStore,
} from "./state";

export interface ActiveSession extends Session {
	deviceCalendar: DeviceCalendarMirror;
}

/** The running app apart from its screens: it ties the store to the device, the session and the clock. */
export class Runtime {
	session: ActiveSession | undefined;
	private whileRunning: Unsubscribe[] = [];
	private whileSignedIn: Unsubscribe[] = [];
	private deletingAccount = false;

	private constructor(
		readonly services: Services,
		readonly device: Device,
		private readonly store: AppStore,
	) {}

	static async launch(services: Services, store: AppStore): Promise<Runtime> {
		const preferences = storedDevicePreferences(services.storage);
		store.dispatch(devicePreferencesChanged((await preferences.read()) ?? {}));

		const runtime = new Runtime(services, await Device.open(services), store);
		const foreground = Foreground.addEventListener(
			"change",
			(state) => state === "active" && runtime.resume(),
		);
		runtime.whileRunning = [
			runtime.keepStored(preferences, (state) => state.devicePreferences),
			runtime.followClock(),
			runtime.device.events.on(
				"expired",
				() => void runtime.leave(runtime.deletingAccount ? null : runtime.session?.user),
			),
			services.onNetworkChange(() => runtime.session?.wake()),
			() => foreground.remove(),
		];
		if (runtime.device.session) await runtime.enter(runtime.device.session);
		return runtime;
	}

	async signIn(signedIn: SignedIn): Promise<void> {
		await this.enter(await this.device.signIn(signedIn));
	}

	async signOut(session: ActiveSession): Promise<void> {
		await session.deviceCalendar.close();
		await this.device.signOut(session);
		await this.leave();
		await storedUserPreferences(this.services.storage, session.user.id).remove();
	}

	/** The socket may hear that the session has ended before the reply comes, and that is no expiry. */
	async deleteAccount(session: ActiveSession): Promise<void> {
		this.deletingAccount = true;
		try {
			await session.api.deleteAccount();
			await this.signOut(session);
		} finally {
			this.deletingAccount = false;
		}
	}

	async stop(): Promise<void> {
		for (const unsubscribe of this.whileRunning.splice(0)) unsubscribe();
		await this.session?.close();
		await this.leave();
	}

	private async enter(session: Session): Promise<void> {
		const { store, services } = this;
		const preferences = storedUserPreferences(services.storage, session.user.id);
		const deviceCalendar = new DeviceCalendarMirror(services.deviceCalendar, session.transact, store);
		store.dispatch(userPreferencesChanged((await preferences.read()) ?? {}));
		await deviceCalendar.restore();

		this.session = { ...session, deviceCalendar };
		this.whileSignedIn = [
			...mirrorSession(session, store),
			this.keepStored(preferences, (state) => state.userPreferences),
		];
		store.dispatch(accountChanged({ user: session.user, expired: null }));
		session.start();
	}

	private async leave(expired: User | null = null): Promise<void> {
		for (const unsubscribe of this.whileSignedIn.splice(0)) unsubscribe();
		await this.session?.deviceCalendar.close();
		this.session = undefined;
		this.store.dispatch(signedOut());
		this.store.dispatch(accountChanged({ expired }));
	}

	private resume(): void {
		this.readSystem();
		this.session?.wake();
		this.session?.deviceCalendar.refresh();
	}

	private readSystem(): void {
		this.store.dispatch(systemChanged(readSystemSettings(this.services.now())));
	}

	/** Looks on every full minute, which catches midnight as well as a changed clock or zone. */
	private followClock(): Unsubscribe {
		let timer: ReturnType<typeof setTimeout>;
		const tick = (): void => {
			this.readSystem();
			timer = setTimeout(tick, MINUTE_MS - (this.services.now() % MINUTE_MS));
		};
		tick();
		return () => clearTimeout(timer);
	}

	private keepStored<Value>(stored: StoredJson<Value>, select: (state: AppState) => Value): Unsubscribe {
		let last = select(this.store.getState());
		return this.store.subscribe(() => {
			const value = select(this.store.getState());
			// On a full disk the choice still holds until the app closes.
			if (value !== last) stored.write((last = value)).catch(() => undefined);
		});
	}
}

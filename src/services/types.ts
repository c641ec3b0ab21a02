import type { Day, DayRange, IdentityProvider, LocalTime, SocialLogin } from "@dayjar/domain";
import type { ComponentType } from "react";
import type { Http } from "./api/http";

export type Unsubscribe = () => void;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
	execAsync(sql: string): Promise<void>;
	runAsync(sql: string, parameters: (string | number)[]): Promise<unknown>;
	getAllAsync<Row>(sql: string, parameters: (string | number)[]): Promise<Row[]>;
	withTransactionAsync(work: () => Promise<void>): Promise<void>;
}

export interface KeyValueStore {
	getItem(key: string): Promise<string | null>;
	setItem(key: string, value: string): Promise<void>;
	removeItem(key: string): Promise<void>;
}

/** What sync needs from the outside world. */
export interface SyncServices {
	http: Http;
	openSocket: () => WebSocket;
	openDatabase: () => Promise<SqlConnection>;
	storage: KeyValueStore;
	secrets: KeyValueStore;
	now: () => number;
}

export type CalendarAccess = "undetermined" | "granted" | "denied";

export interface SourceCalendar {
	id: string;
	title: string;
	color: string | undefined;
}

/** One occurrence. If it is all-day, it holds its first and last day as UTC midnights, as our own events do. */
export interface DeviceEvent {
	sourceCalendarId: string;
	sourceEventId: string;
	title: string;
	startAt: string;
	endAt: string;
	allDay: boolean;
}

export interface DeviceCalendar {
	getAccess(): Promise<CalendarAccess>;
	requestAccess(): Promise<CalendarAccess>;
	openSystemSettings(): Promise<void>;
	listCalendars(): Promise<SourceCalendar[]>;
	listEvents(calendarIds: string[], range: DayRange, timeZone: string): Promise<DeviceEvent[]>;
}

export interface PushMessage {
	title: string;
	body: string;
	/** The day that a tap opens. */
	day: Day;
}

/** Our own server's side of notifications. */
export interface NoticeInbox {
	register(): Promise<string>;
	onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

export interface PushNotifier {
	/** Null if the user refuses. */
	register(): Promise<string | null>;
	/** Messages that arrive while the app is in front. */
	onReceive(handler: (message: PushMessage) => void): Unsubscribe;
	/** Taps on the system's notifications. */
	onOpen(handler: (day: Day) => void): Unsubscribe;
}

export type IdentityProof = Pick<SocialLogin, "identityToken" | "nonce" | "displayName">;

export interface Identity {
	/** The providers that this build is configured for and this device supports. */
	availableProviders(): Promise<IdentityProvider[]>;
	/** Null if the user cancels. */
	prove(provider: IdentityProvider): Promise<IdentityProof | null>;
}

export interface DateTimeInputProps {
	mode: "date" | "time";
	label: string;
	value: LocalTime;
	/** The value as the app words it. */
	text: string;
	onChange: (value: LocalTime) => void;
}

/** Everything that an entry point hands to the app. */
export interface Services extends SyncServices {
	onNetworkChange: (listener: () => void) => Unsubscribe;
	deviceCalendar: DeviceCalendar;
	createPushNotifier: (inbox: NoticeInbox) => PushNotifier;
	identity: Identity;
	DateTimeInput: ComponentType<DateTimeInputProps>;
}

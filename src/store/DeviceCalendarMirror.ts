import {
	daysTouched,
	monthOf,
	monthRange,
	monthsIn,
	shiftMonth,
	type Month,
	type Span,
} from "@dayjar/domain";
import { Mutex } from "async-mutex";
import { dequal } from "dequal/lite";
import {
	clearDeviceEvents,
	readDeviceEvents,
	writeDeviceEvents,
	type DeviceEventsByMonth,
} from "../database/deviceEvents";
import type { Transact } from "../database/Database";
import type { DeviceCalendar, DeviceEvent } from "../services/types";
import { deviceCalendarChanged, userPreferencesChanged, type AppStore } from "./state";

export const spanOfDeviceEvent = ({ allDay, startAt, endAt }: DeviceEvent): Span => ({
	allDay,
	startAt: Date.parse(startAt),
	endAt: Date.parse(endAt),
});

/** Keeps a read-only copy of the chosen device calendars, in the store and in SQLite. */
export class DeviceCalendarMirror {
	private readonly turn = new Mutex();
	private viewed: Month;
	private closed = false;

	constructor(
		private readonly source: DeviceCalendar,
		private readonly transact: Transact,
		private readonly store: AppStore,
	) {
		this.viewed = monthOf(store.getState().system.today);
	}

	async restore(): Promise<void> {
		this.store.dispatch(deviceCalendarChanged({ events: await this.transact(readDeviceEvents) }));
	}

	/** Asks for access, and starts with every calendar. */
	connect(): void {
		this.inTurn(async () => {
			const granted = (await this.source.requestAccess()) === "granted";
			this.choose(granted ? (await this.source.listCalendars()).map(({ id }) => id) : null);
		});
	}

	choose(deviceCalendarIds: string[] | null): void {
		this.store.dispatch(userPreferencesChanged({ deviceCalendarIds }));
		this.inTurn(() => this.clear());
		this.refresh();
	}

	refresh(month = this.viewed): void {
		this.viewed = month;
		this.inTurn(() => this.read(month));
	}

	close(): Promise<void> {
		this.closed = true;
		return this.turn.waitForUnlock();
	}

	/** If the calendar cannot be read just now, the cache stays until the next refresh. */
	private inTurn(work: () => Promise<void>): void {
		this.turn.runExclusive(() => (this.closed ? undefined : work())).catch(() => undefined);
	}

	private async read(month: Month): Promise<void> {
		const { source, store } = this;
		const access = await source.getAccess();
		store.dispatch(deviceCalendarChanged({ access }));

		const { system, userPreferences } = store.getState();
		const chosen = userPreferences.deviceCalendarIds;
		if (access !== "granted" || !chosen) return this.clear();

		const calendars = await source.listCalendars();
		const ids = calendars.map(({ id }) => id).filter((id) => chosen.includes(id));
		// A month's grid also shows days of the months beside it.
		const range = { from: `${shiftMonth(month, -1)}-01`, to: monthRange(shiftMonth(month, 1)).to };
		const found = await source.listEvents(ids, range, system.timeZone);

		const fresh: DeviceEventsByMonth = {};
		for (const each of monthsIn(range)) {
			fresh[each] = found.filter((event) => {
				const { from, to } = daysTouched(spanOfDeviceEvent(event), system.timeZone);
				return monthOf(from) <= each && monthOf(to) >= each;
			});
		}

		const known = store.getState().deviceCalendar;
		const latest = { ...known, calendars, events: { ...known.events, ...fresh } };
		if (dequal(known, latest)) return;
		await this.transact((sql) => writeDeviceEvents(sql, fresh));
		store.dispatch(deviceCalendarChanged(latest));
	}

	private async clear(): Promise<void> {
		if (Object.keys(this.store.getState().deviceCalendar.events).length === 0) return;
		await this.transact(clearDeviceEvents);
		this.store.dispatch(deviceCalendarChanged({ events: {} }));
	}
}

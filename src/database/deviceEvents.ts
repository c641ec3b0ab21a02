import type { Month } from "@dayjar/domain";
import type { DeviceEvent } from "../services/types";
import type { AccountSql } from "./Database";

/** Each month lists the events that touch it. Sync never reads this cache. */
export type DeviceEventsByMonth = Partial<Record<Month, DeviceEvent[]>>;

export async function readDeviceEvents(sql: AccountSql): Promise<DeviceEventsByMonth> {
	const rows = await sql.all<{ month: Month; json: string }>(
		"select month, json from device_events where account = ?1",
	);
	return Object.fromEntries(rows.map(({ month, json }) => [month, JSON.parse(json) as DeviceEvent[]]));
}

export async function writeDeviceEvents(sql: AccountSql, months: DeviceEventsByMonth): Promise<void> {
	await sql.run(
		"insert or replace into device_events select ?1, key, value from json_each(?2)",
		JSON.stringify(months),
	);
}

export async function clearDeviceEvents(sql: AccountSql): Promise<void> {
	await sql.run("delete from device_events where account = ?1");
}

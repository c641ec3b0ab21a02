import { tzOffset } from "@date-fns/tz";
import { getOrCreate } from "../collections";
import { DAY_MS, MINUTE_MS, dayFromNumber, dayNumber, type Day } from "./days";

const offsetsByZone = new Map<string, Map<number, number>>();
const noOffsets = (): Map<number, number> => new Map();

function lookUpOffset(timeZone: string, instant: number): number {
	const offsets = getOrCreate(offsetsByZone, timeZone, noOffsets);
	return getOrCreate(offsets, instant / MINUTE_MS, () =>
		Math.round(tzOffset(timeZone, new Date(instant)) * MINUTE_MS),
	);
}

/** Intl is slow, so it is asked once per day, and per instant only on a day when the clocks change. */
function offsetAt(timeZone: string, instant: number): number {
	const dayStart = Math.floor(instant / DAY_MS) * DAY_MS;
	const offset = lookUpOffset(timeZone, dayStart);
	return offset === lookUpOffset(timeZone, dayStart + DAY_MS) ? offset : lookUpOffset(timeZone, instant);
}

export function isTimeZone(name: string): boolean {
	if (offsetsByZone.has(name)) return true;
	try {
		const known = new Intl.DateTimeFormat("en", { timeZone: name }).resolvedOptions().timeZone;
		getOrCreate(offsetsByZone, known, noOffsets);
		return true;
	} catch {
		return false;
	}
}

/** What a clock in the zone reads at an instant, in milliseconds since it read 1970-01-01 00:00. */
export const toWallClock = (instant: number, timeZone: string): number =>
	instant + offsetAt(timeZone, instant);

/** A reading that a clock change skips moves forward by the gap; one that happens twice takes the first. */
export function fromWallClock(wallClock: number, timeZone: string): number {
	const before = offsetAt(timeZone, wallClock - DAY_MS);
	if (offsetAt(timeZone, wallClock - before) === before) return wallClock - before;
	const after = offsetAt(timeZone, wallClock + DAY_MS);
	return wallClock - (offsetAt(timeZone, wallClock - after) === after ? after : before);
}

export const dayAt = (instant: number, timeZone: string): Day =>
	dayFromNumber(Math.floor(toWallClock(instant, timeZone) / DAY_MS));

export interface LocalTime {
	day: Day;
	/** Minutes since midnight. */
	minutes: number;
}

export function localTimeAt(instant: number, timeZone: string): LocalTime {
	const day = dayAt(instant, timeZone);
	return { day, minutes: Math.floor((toWallClock(instant, timeZone) - dayNumber(day) * DAY_MS) / MINUTE_MS) };
}

export const instantOf = ({ day, minutes }: LocalTime, timeZone: string): number =>
	fromWallClock(dayNumber(day) * DAY_MS + minutes * MINUTE_MS, timeZone);

export const toTimestamp = (instant: number): string => new Date(instant).toISOString();

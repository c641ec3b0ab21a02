import { tzOffset } from "@date-fns/tz";
import { getOrCreate } from "../collections";
import { DAY_MS, MINUTE_MS, dayFromNumber, dayNumber, type Day } from "./days";

/** A zone's offsets over one UTC day, in which its clocks change at most once. */
interface DayOffsets {
	before: number;
	changesAt: number;
	after: number;
}

const offsetsByZone = new Map<string, Map<number, DayOffsets>>();
const noOffsets = (): Map<number, DayOffsets> => new Map();

const askIntl = (timeZone: string, instant: number): number =>
	Math.round(tzOffset(timeZone, new Date(instant)) * MINUTE_MS);

function measureDay(timeZone: string, day: number): DayOffsets {
	let [unchangedAt, changesAt] = [day * DAY_MS, (day + 1) * DAY_MS];
	const known = getOrCreate(offsetsByZone, timeZone, noOffsets);
	const before = known.get(day - 1)?.after ?? askIntl(timeZone, unchangedAt);
	const after = known.get(day + 1)?.before ?? askIntl(timeZone, changesAt);

	while (before !== after && changesAt - unchangedAt > 1) {
		const middle = Math.floor((unchangedAt + changesAt) / 2);
		if (askIntl(timeZone, middle) === before) unchangedAt = middle;
		else changesAt = middle;
	}
	const offsets = { before, changesAt, after };
	known.set(day, offsets);
	return offsets;
}

/** Intl is slow, above all as a phone's polyfill, so it is asked about each day only once. */
function offsetAt(timeZone: string, instant: number): number {
	const day = Math.floor(instant / DAY_MS);
	const { before, changesAt, after } = offsetsByZone.get(timeZone)?.get(day) ?? measureDay(timeZone, day);
	return instant < changesAt ? before : after;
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

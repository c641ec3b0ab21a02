import { LIMITS } from "../limits";
import { shiftMonth, type Month } from "./days";

/** Takes a day, a month or a timestamp. */
export function inSupportedYears(date: string): boolean {
	const year = Number(date.slice(0, 4));
	return year >= LIMITS.firstYear && year <= LIMITS.lastYear;
}

/** Stays where it is rather than step out of the supported years. */
export function stepMonth(month: Month, months: number): Month {
	const next = shiftMonth(month, months);
	return inSupportedYears(next) ? next : month;
}

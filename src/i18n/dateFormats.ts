import { getOrCreate, localTimeAt, MINUTE_MS, type Day, type Language, type Month } from "@dayjar/domain";
import type { SystemSettings } from "../settings/system";

const STYLES = {
	short: { month: "short", day: "numeric" },
	medium: { weekday: "short", month: "short", day: "numeric" },
	long: { weekday: "long", month: "long", day: "numeric" },
	dayOfYear: { month: "long", day: "numeric" },
	month: { month: "long" },
	shortMonth: { month: "short" },
	weekday: { weekday: "long" },
	shortWeekday: { weekday: "short" },
	time: { hour: "numeric", minute: "2-digit" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

/** English is written in one of two orders. These regions put the month first. */
const MONTH_FIRST_REGIONS = [null, "US", "CA", "PH", "JP", "KR", "CN", "TW"];
/** 2024-01-01 was a Monday, so that month's first seven days spell out the week. */
const dayWithWeekday = (weekday: number): Day => `2024-01-0${weekday}`;

export interface DateFormats {
	/** The year is added when it is not the current one. */
	day(day: Day, style?: "short" | "medium" | "long"): string;
	dayOfYear(day: Day): string;
	month(month: Month): string;
	monthAndYear(month: Month): string;
	shortMonth(month: Month): string;
	weekday(weekday: number): string;
	shortWeekday(weekday: number): string;
	time(minutes: number): string;
	timeAt(instant: number): string;
}

export function createDateFormats(language: Language, system: SystemSettings): DateFormats {
	const { region, today, timeZone, uses24Hours } = system;
	const locale = language === "ja" || MONTH_FIRST_REGIONS.includes(region) ? language : "en-GB";
	const chosenCycle = uses24Hours ? "h23" : "h12";
	const hourCycle = uses24Hours === null ? undefined : chosenCycle;
	const formatters = new Map<string, Intl.DateTimeFormat>();
	// On phones Intl is a polyfill, far too slow to ask again for every cell of every render.
	const texts = new Map<string, string>();

	function format(value: string | number, style: keyof typeof STYLES, withYear = false): string {
		const name = `${style} ${String(withYear)}`;
		const create = (): Intl.DateTimeFormat =>
			new Intl.DateTimeFormat(locale, {
				...STYLES[style],
				year: withYear ? "numeric" : undefined,
				hourCycle,
				timeZone: "UTC",
			});
		return getOrCreate(texts, `${name} ${value}`, () =>
			getOrCreate(formatters, name, create).format(new Date(value)),
		);
	}

	const inOtherYear = (date: string): boolean => date.slice(0, 4) !== today.slice(0, 4);
	const time = (minutes: number): string => format(minutes * MINUTE_MS, "time");
	return {
		day: (day, style = "medium") =>
			format(day, language === "ja" && style === "long" ? "medium" : style, inOtherYear(day)),
		dayOfYear: (day) => format(day, "dayOfYear"),
		month: (month) => format(`${month}-01`, "month", inOtherYear(month)),
		monthAndYear: (month) => format(`${month}-01`, "month", true),
		shortMonth: (month) => format(`${month}-01`, "shortMonth"),
		weekday: (weekday) => format(dayWithWeekday(weekday), "weekday"),
		shortWeekday: (weekday) => format(dayWithWeekday(weekday), "shortWeekday"),
		time,
		timeAt: (instant) => time(localTimeAt(instant, timeZone).minutes),
	};
}

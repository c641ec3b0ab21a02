import { dayOfMonth, weekdayOf } from "@dayjar/domain";

const CODES = [undefined, "MO", "TU", "WE", "TH", "FR", "SA", "SU"];
const compact = (day) => day.replaceAll("-", "");

/** A series in RFC 5545's terms, where clamping is spelled "the last of these dates that exists". */
export function asICalendar(event, day, minutes) {
	const date = dayOfMonth(day);
	const weekday = CODES[weekdayOf(day)];
	const byDate = date > 28 && `BYMONTHDAY=${[28, 29, 30, 31].filter((each) => each <= date)};BYSETPOS=-1`;
	const days = {
		daily: false,
		weekly: event.repeatWeekdays?.length > 0 && `BYDAY=${event.repeatWeekdays.map((each) => CODES[each])}`,
		yearly: byDate && `BYMONTH=${Number(day.slice(5, 7))};${byDate}`,
		monthly: {
			date: byDate,
			weekday: `BYDAY=${Math.ceil(date / 7)}${weekday}`,
			lastWeekday: `BYDAY=-1${weekday}`,
			lastDay: "BYMONTHDAY=-1",
		}[event.repeatMonthlyBy ?? "date"],
	}[event.rrule];

	const time = new Date(event.allDay ? 0 : minutes * 60_000).toISOString().slice(11, 19).replaceAll(":", "");
	const parts = [
		`FREQ=${event.rrule.toUpperCase()}`,
		`INTERVAL=${event.repeatEvery ?? 1}`,
		days,
		event.repeatCount && `COUNT=${event.repeatCount}`,
	];
	return `DTSTART;TZID=${event.allDay ? "UTC" : event.timeZone}:${compact(day)}T${time}\nRRULE:${parts.filter(Boolean).join(";")}`;
}

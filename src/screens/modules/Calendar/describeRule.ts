import {
	aimedDay,
	weekdayOf,
	weekdaysOf,
	weekOfMonth,
	type Day,
	type MonthlyBy,
	type RepeatRule,
} from "@dayjar/domain";
import type { Words } from "../../../i18n";

const WEEKS = ["first", "second", "third", "fourth", "last"] as const;
const ORDINAL_FORMS: Partial<Record<Intl.LDMLPluralRule, "st" | "nd" | "rd">> = {
	one: "st",
	two: "nd",
	few: "rd",
};

/** "the 31st", "the second Tuesday", "the last day". */
export function describeMonthlyDay(
	{ t, dates, language }: Words,
	start: Day,
	rule: RepeatRule,
	by: MonthlyBy,
): string {
	if (by === "lastDay") return t("repeats.lastDay");
	if (by === "date") {
		const date = aimedDay(start, rule);
		const form = ORDINAL_FORMS[new Intl.PluralRules(language, { type: "ordinal" }).select(date)] ?? "th";
		return t(`repeats.date.${form}`, { date });
	}
	const week = (by === "weekday" ? WEEKS[weekOfMonth(start) - 1] : undefined) ?? "last";
	return t(`repeats.week.${week}`, { weekday: dates.weekday(weekdayOf(start)) });
}

function describeDays(words: Words, start: Day, rule: RepeatRule): string {
	const { t, dates } = words;
	if (rule.rrule === "monthly") return describeMonthlyDay(words, start, rule, rule.repeatMonthlyBy ?? "date");
	// Named in a leap year, where 29 February exists.
	if (rule.rrule === "yearly")
		return dates.dayOfYear(start.endsWith("02-28") && aimedDay(start, rule) > 28 ? "2024-02-29" : start);

	const weekdays = [...weekdaysOf(start, rule)].sort((a, b) => a - b);
	return weekdays
		.map((each) => (weekdays.length > 1 ? dates.shortWeekday(each) : dates.weekday(each)))
		.join(t("common.listSeparator"));
}

export function describeRule(words: Words, start: Day, rule: RepeatRule): string {
	const { t, dates } = words;
	if (rule.rrule === "none") return t("repeats.once");

	let sentence = t(`repeats.sentence.${rule.rrule}`, {
		count: rule.repeatEvery ?? 1,
		days: describeDays(words, start, rule),
	});
	if (rule.repeatCount) sentence = t("repeats.sentence.times", { sentence, count: rule.repeatCount });
	if (rule.repeatUntil)
		sentence = t("repeats.sentence.until", { sentence, date: dates.day(rule.repeatUntil, "short") });
	return sentence;
}

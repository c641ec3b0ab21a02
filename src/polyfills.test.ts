import { CURRENCIES, DAY_MS, isTimeZone, occurrencesBetween, toTimestamp, toWallClock } from "@dayjar/domain";
import { beforeAll, expect, test } from "vitest";
import { SYSTEM } from "../test/support/storeWith";
import { createDateFormats } from "./i18n/dateFormats";
import { createMoneyFormats } from "./i18n/moneyFormats";

const NodeDateTimeFormat = Intl.DateTimeFormat;

beforeAll(async () => {
	await import("../test/support/phoneIntl");
	expect(Intl.DateTimeFormat).not.toBe(NodeDateTimeFormat);
});

test.each([
	"UTC",
	"Europe/London",
	"America/St_Johns",
	"Asia/Calcutta",
	"Asia/Kolkata",
	"Europe/Kyiv",
	"Australia/Lord_Howe",
	"Asia/Kathmandu",
])("with the phone's Intl, %s has the offsets that Node gives it", (timeZone) => {
	const readClock = new NodeDateTimeFormat("sv", { timeZone, dateStyle: "short", timeStyle: "medium" })
		.format;
	expect(isTimeZone(timeZone)).toBe(true);
	for (let instant = Date.parse("2020-01-01"); instant < Date.parse("2045-01-01"); instant += 23.3 * DAY_MS) {
		expect(toWallClock(instant, timeZone)).toBe(Date.parse(`${readClock(instant)}Z`));
	}
});

test("with the phone's Intl, a series keeps its hour over a clock change", () => {
	const event = {
		allDay: false,
		startAt: "2027-03-13T14:00:00.000Z",
		endAt: "2027-03-13T15:00:00.000Z",
		timeZone: "America/New_York",
		rrule: "daily",
	};
	const found = occurrencesBetween(event, [], {
		from: "2027-03-13",
		to: "2027-03-14",
		timeZone: "Asia/Tokyo",
	});
	expect(found.map(({ startAt }) => toTimestamp(startAt))).toEqual([
		"2027-03-13T14:00:00.000Z",
		"2027-03-14T13:00:00.000Z",
	]);
});

test.each([
	["en", { region: "US" }, /^Sun, Feb 28 2:30\sPM \$123,456.78$/],
	["en", { region: "DE", decimalComma: true }, /^Sun,? 28 Feb 14:30 123.456,78\s\$$/],
	["en", { region: "IN", uses24Hours: false }, /^Sun,? 28 Feb 2:30\spm \$1,23,456.78$/],
	["ja", { region: "JP" }, /^2月28日\(日\) 14:30 \$123,456.78$/],
])(
	"with the phone's Intl, %s in %j has its own dates and amounts, which parse back",
	(language, settings, expected) => {
		const dates = createDateFormats(language, { ...SYSTEM, ...settings });
		const money = createMoneyFormats(language, { ...SYSTEM, ...settings }, "USD");
		expect([dates.day("2027-02-28"), dates.time(870), money.full(12_345_678)].join(" ")).toMatch(expected);
		for (const currency of CURRENCIES)
			expect(money.parse(money.full(1_234, currency), currency)).toEqual({ ok: true, amount: 1_234 });
	},
);

test.each([
	[
		"en",
		[
			"February",
			"February 2027",
			"Feb",
			"Sunday, February 28",
			"February 28",
			"Tuesday",
			"Tue",
			"Feb 28, 2028",
		],
	],
	["ja", ["2月", "2027年2月", "2月", "2月28日(日)", "2月28日", "火曜日", "火", "2028年2月28日"]],
])("with the phone's Intl, every date style reads right in %s", (language, expected) => {
	const dates = createDateFormats(language, SYSTEM);
	const [month, day] = ["2027-02", "2027-02-28"];
	expect([
		...[dates.month(month), dates.monthAndYear(month), dates.shortMonth(month)],
		...[
			dates.day(day, "long"),
			dates.dayOfYear(day),
			dates.weekday(2),
			dates.shortWeekday(2),
			dates.day("2028-02-28", "short"),
		],
	]).toEqual(expected);
});

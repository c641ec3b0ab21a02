import { daysIn } from "@dayjar/domain";
import { expect, test } from "vitest";
import { HOLIDAY_REGIONS, holidayNames } from "./holidays";

const holidaysIn = (region, from, to) =>
	daysIn({ from, to }).filter((day) => holidayNames(region, day, "en").length > 0);

test.each(HOLIDAY_REGIONS)("%s has holidays in every year from 2020 to 2040", (region) => {
	for (let year = 2020; year <= 2040; year++)
		expect(holidaysIn(region, `${year}-01-01`, `${year}-12-31`).length).toBeGreaterThan(5);
});

test.each([
	["Japan's substitute for a Sunday in Golden Week", "JP", "2026-05-03", "2026-05-06"],
	["Japan's day between two holidays", "JP", "2032-09-20", "2032-09-22"],
	["Korea's three days of New Year and their substitute", "KR", "2027-02-06", "2027-02-09"],
	["Britain's summer bank holiday", "GB", "2027-08-30", "2027-08-30"],
	["the Monday after a Sunday Independence Day", "US", "2027-07-04", "2027-07-05"],
	["both German days of Christmas", "DE", "2027-12-25", "2027-12-26"],
])("%s", (_, region, from, to) => {
	expect(holidaysIn(region, from, to)).toEqual(daysIn({ from, to }));
});

test("a holiday is named in the app's language where the region's is the same, and otherwise in English", () => {
	expect(holidayNames("JP", "2027-01-11", "ja")).toEqual(["成人の日"]);
	expect(holidayNames("JP", "2027-01-11", "en")).toEqual(["Coming of Age Day"]);
	expect(holidayNames("DE", "2027-03-26", "ja")).toEqual(["Good Friday"]);
});

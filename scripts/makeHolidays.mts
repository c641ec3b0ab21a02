// Writes assets/holidays from the date-holidays package, whose data is under CC BY-SA 4.0.
import { writeFile } from "node:fs/promises";
import { utc } from "@date-fns/utc";
import { addDays, differenceInHours, formatISO } from "date-fns";
import Holidays from "date-holidays";

const FIRST_YEAR = 2020;
const LAST_YEAR = 2040;
const REGIONS = "AT AU BE BR CA DE ES FR GB IE IT JP KR MX NL NZ PL PT SE US".split(" ");
/** Without its largest part, GB would lack the summer bank holiday, and Canada Thanksgiving. */
const SUBDIVISIONS: Partial<Record<string, string>> = { GB: "ENG", CA: "ON" };

interface Row {
	date: string;
	name: string;
	english: string;
}

const shiftDay = (date: string, days: number): string =>
	formatISO(addDays(date, days, { in: utc }), { representation: "date" });

/** The package gives a holiday of several days as one row. */
function rowsOf(region: string, year: number): Row[] {
	const calendar = new Holidays({ country: region, state: SUBDIVISIONS[region] }, { types: ["public"] });
	const [language] = calendar.getLanguages();
	const inEnglish = calendar.getHolidays(year, "en");
	return calendar.getHolidays(year, language).flatMap(({ date, name, start, end }, index) => {
		const days = Math.max(1, Math.round(differenceInHours(end, start) / 24));
		const english = language?.startsWith("en") ? name : (inEnglish[index]?.name ?? name);
		return Array.from({ length: days }, (_, day) => ({
			date: shiftDay(date.slice(0, 10), day),
			name,
			english,
		}));
	});
}

/** In Japan, a day between two national holidays is a holiday too. */
function japaneseBridgeDays(rows: Row[]): Row[] {
	const national = new Set(rows.filter(({ name }) => !name.includes("休日")).map(({ date }) => date));
	return [...national]
		.filter((date) => national.has(shiftDay(date, 2)))
		.map((date) => ({ date: shiftDay(date, 1), name: "国民の休日", english: "Citizens’ Holiday" }))
		.filter(({ date }) => !rows.some((row) => row.date === date));
}

const ADDITIONS: Partial<Record<string, (rows: Row[]) => Row[]>> = { JP: japaneseBridgeDays };

async function main(): Promise<void> {
	const englishNames: Record<string, string> = {};
	for (const region of REGIONS) {
		const listed = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, index) =>
			rowsOf(region, FIRST_YEAR + index),
		).flat();
		const rows = [...listed, ...(ADDITIONS[region]?.(listed) ?? [])].sort((a, b) =>
			a.date.localeCompare(b.date),
		);
		for (const { name, english } of rows) if (name !== english) englishNames[name] = english;

		const lines = new Set(rows.map(({ date, name }) => JSON.stringify({ date, name })));
		await writeFile(`assets/holidays/${region}.json`, `[\n${[...lines].join(",\n")}\n]\n`);
	}
	await writeFile("assets/holidayNamesInEnglish.json", `${JSON.stringify(englishNames, null, "\t")}\n`);
}

void main();

import { getOrCreate, groupBy, type Day, type Language } from "@dayjar/domain";
import englishNames from "../../assets/holidayNamesInEnglish.json";
import AT from "../../assets/holidays/AT.json";
import AU from "../../assets/holidays/AU.json";
import BE from "../../assets/holidays/BE.json";
import BR from "../../assets/holidays/BR.json";
import CA from "../../assets/holidays/CA.json";
import DE from "../../assets/holidays/DE.json";
import ES from "../../assets/holidays/ES.json";
import FR from "../../assets/holidays/FR.json";
import GB from "../../assets/holidays/GB.json";
import IE from "../../assets/holidays/IE.json";
import IT from "../../assets/holidays/IT.json";
import JP from "../../assets/holidays/JP.json";
import KR from "../../assets/holidays/KR.json";
import MX from "../../assets/holidays/MX.json";
import NL from "../../assets/holidays/NL.json";
import NZ from "../../assets/holidays/NZ.json";
import PL from "../../assets/holidays/PL.json";
import PT from "../../assets/holidays/PT.json";
import SE from "../../assets/holidays/SE.json";
import US from "../../assets/holidays/US.json";

const BUNDLED = { AT, AU, BE, BR, CA, DE, ES, FR, GB, IE, IT, JP, KR, MX, NL, NZ, PL, PT, SE, US };

export type HolidayRegion = keyof typeof BUNDLED;

export const HOLIDAY_REGIONS = Object.keys(BUNDLED) as HolidayRegion[];

const indexed = new Map<HolidayRegion, Map<Day, { name: string }[]>>();
const inEnglish: Partial<Record<string, string>> = englishNames;

/** The files name holidays in each region's own language. Where that is not the app's, they show in English. */
export function holidayNames(region: HolidayRegion, day: Day, language: Language): string[] {
	const byDay = getOrCreate(indexed, region, () => groupBy(BUNDLED[region], ({ date }) => date));
	const native = region === "JP" && language === "ja";
	return byDay.get(day)?.map(({ name }) => (native ? name : (inEnglish[name] ?? name))) ?? [];
}

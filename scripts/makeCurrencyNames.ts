// Writes assets/currencyNames.json from Node's Unicode CLDR data, because Hermes has no Intl.DisplayNames.
import { writeFileSync } from "node:fs";
import { CURRENCIES, LANGUAGES } from "@dayjar/domain";
import countryToCurrency from "country-to-currency";

/** ISO 4217 also lists metals and accounting units, in which nobody keeps a household budget. */
const inEverydayUse = new Set<string>(Object.values(countryToCurrency));

const names = LANGUAGES.map((language) => {
	const displayNames = new Intl.DisplayNames(language, { type: "currency" });
	const codes = CURRENCIES.filter((code) => inEverydayUse.has(code));
	return [language, Object.fromEntries(codes.map((code) => [code, displayNames.of(code)]))];
});

writeFileSync("assets/currencyNames.json", `${JSON.stringify(Object.fromEntries(names), null, "\t")}\n`);

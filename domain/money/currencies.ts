import { data as iso4217 } from "currency-codes";

export interface Currency {
	code: string;
	/** The English name in ISO 4217. */
	name: string;
	decimals: number;
}

export const CURRENCIES: readonly Currency[] = iso4217.map(({ code, currency, digits }) => ({
	code,
	name: currency,
	decimals: digits,
}));

const decimalsByCode = new Map(CURRENCIES.map(({ code, decimals }) => [code, decimals]));

export const isCurrency = (code: string): boolean => decimalsByCode.has(code);

/** From ISO 4217, not Intl: engines disagree, and a stored amount must mean the same on every device. */
export const decimalsOf = (currency: string): number => decimalsByCode.get(currency) ?? 2;

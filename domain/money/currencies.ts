import { data as iso4217 } from "currency-codes";

const decimalsByCode = new Map(iso4217.map(({ code, digits }) => [code, digits]));

export const CURRENCIES: readonly string[] = Array.from(decimalsByCode.keys());

export const isCurrency = (code: string): boolean => decimalsByCode.has(code);

/** From ISO 4217, not Intl: engines disagree, and a stored amount must mean the same on every device. */
export const decimalsOf = (currency: string): number => decimalsByCode.get(currency) ?? 2;

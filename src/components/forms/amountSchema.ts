import { decimalsOf, LIMITS, type AmountProblem } from "@dayjar/domain";
import { z } from "zod";
import type { Words } from "../../i18n";

export function describeAmountProblem({ t, money }: Words, reason: AmountProblem, currency: string): string {
	const count = decimalsOf(currency);
	const key = reason === "tooManyDecimals" && count === 0 ? "noDecimals" : reason;
	return t(`errors.amount.${key}`, { currency, count, most: money.full(LIMITS.amount, currency) });
}

/** Reads an amount field's text into minor units. */
export const amountSchema = (words: Words, currency: string): z.ZodType<number, string> =>
	z.string().transform((text, context) => {
		const parsed = words.money.parse(text, currency);
		if (parsed.ok) return parsed.amount;
		context.addIssue(describeAmountProblem(words, parsed.reason, currency));
		return 0;
	});

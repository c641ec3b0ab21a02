import { z } from "zod";
import { LIMITS } from "../limits";
import { isCurrency } from "../money/currencies";
import { inSupportedYears } from "../time/years";
import { isTimeZone, toTimestamp } from "../time/zones";

const VALUE_PROBLEMS = [
	"required",
	"tooLong",
	"badCharacter",
	"dateOutOfRange",
	"endBeforeStart",
	"untilBeforeStart",
	"everyOutOfRange",
	"countOutOfRange",
	"invalidEmail",
	"passwordTooShort",
] as const;

/** What a schema can say about a value. Forms translate these. */
export type ValueProblem = (typeof VALUE_PROBLEMS)[number];

export const isValueProblem = (message: unknown): message is ValueProblem =>
	VALUE_PROBLEMS.some((code) => code === message);

/** As a schema's message: the code, and the limit if it has one. */
export const problem = (code: ValueProblem, limit?: number): string => (limit ? `${code} ${limit}` : code);

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const CANONICAL_TIMESTAMP = /^.{19}\.\d{3}Z$/;

/** Lengths are in characters, as PostgreSQL counts them. */
const limited = (schema: z.ZodString, length: number): z.ZodString =>
	schema
		.refine((text) => text.length <= length || Array.from(text).length <= length, problem("tooLong", length))
		.refine((text) => !UNSTORABLE.test(text), problem("badCharacter"));

export const freeText = (length: number): z.ZodString => limited(z.string(), length);

export const requiredText = (length: number): z.ZodString =>
	limited(z.string(problem("required")).trim().min(1, problem("required")), length);

export const idValue = z.guid(problem("required")).toLowerCase();

export const dayValue = z.iso.date(problem("required")).refine(inSupportedYears, problem("dateOutOfRange"));

export const monthValue = z
	.string()
	.regex(/^\d{4}-(0[1-9]|1[0-2])$/)
	.refine(inSupportedYears, problem("dateOutOfRange"));

/** Any ISO 8601 instant, rewritten in UTC to the millisecond so that timestamps compare as text. */
export const anyTimestampValue = z.iso
	.datetime({ offset: true })
	.transform((text) => (CANONICAL_TIMESTAMP.test(text) ? text : toTimestamp(Date.parse(text))));

export const timestampValue = anyTimestampValue.refine(inSupportedYears, problem("dateOutOfRange"));

export const timeZoneValue = z.string().max(64).refine(isTimeZone);

export const currencyValue = z.string().trim().toUpperCase().refine(isCurrency, problem("required"));

export const amountValue = z.int().min(1).max(LIMITS.amount);

export const sortOrderValue = z.int32().default(0);

export const orNull = <Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> =>
	schema.nullable().default(null);

import { z } from "zod";
import { LIMITS } from "../limits";
import { seriesStartOf } from "../repeats/occurrences";
import {
	amountValue,
	currencyValue,
	dayValue,
	freeText,
	idValue,
	monthValue,
	orNull,
	problem,
	requiredText,
	sortOrderValue,
	timestampValue,
	timeZoneValue,
	type ValueProblem,
} from "./values";

const deleted = z.boolean().default(false);
const neverDeleted = z.literal(false).default(false);
const notes = freeText(LIMITS.notes);
const title = requiredText(LIMITS.title);
const icon = requiredText(LIMITS.icon);
const limit = orNull(z.int().min(0).max(LIMITS.amount));

const upTo = (most: number, code: ValueProblem): z.ZodInt => z.int(code).min(1, code).max(most, code);

const UNRELATED_TO_TIME: unknown[] = ["categoryId", "title", "notes", "note", "repeatEvery", "repeatCount"];

/** A rule between times, which is checked as soon as each of them is sound. */
const blame = (field: string, code: ValueProblem): z.core.$ZodCustomParams => ({
	path: [field],
	error: problem(code),
	when: ({ issues }) => issues.every(({ path }) => UNRELATED_TO_TIME.includes(path?.[0])),
});

const profile = z.object({
	displayName: requiredText(LIMITS.name),
	currency: currencyValue,
	deleted: neverDeleted,
});

const listOrder = z.object({
	list: z.enum(["categories", "goals"]),
	ids: z.array(idValue).max(LIMITS.orderedIds),
	deleted,
});

const category = z.object({
	name: requiredText(LIMITS.categoryName),
	color: z.string().regex(/^#[0-9a-f]{6}$/i),
	sortOrder: sortOrderValue,
	deleted,
});

const event = z
	.object({
		categoryId: idValue,
		title,
		allDay: z.boolean().default(false),
		startAt: timestampValue,
		endAt: timestampValue,
		timeZone: timeZoneValue.default("UTC"),
		rrule: z.enum(["none", "daily", "weekly", "monthly", "yearly"]).default("none"),
		repeatEvery: upTo(LIMITS.repeatEvery, "everyOutOfRange").default(1),
		repeatWeekdays: z.array(z.int().min(1).max(7)).max(7).default([]),
		repeatMonthlyBy: z.enum(["date", "weekday", "lastWeekday", "lastDay"]).default("date"),
		/** The day of the month aimed at, when the series begins on a clamped date. */
		repeatDay: orNull(z.int().min(1).max(31)),
		/** The time of day aimed at, when the series begins at one that a clock change skips. */
		repeatMinutes: orNull(z.int().min(0).max(1439)),
		repeatUntil: orNull(dayValue),
		repeatCount: orNull(upTo(LIMITS.repeatCount, "countOutOfRange")),
		notes: notes.default(""),
		deleted,
	})
	.refine(({ startAt, endAt }) => endAt >= startAt, blame("endAt", "endBeforeStart"))
	.refine(
		(fields) => fields.rrule === "none" || !fields.repeatUntil || fields.repeatUntil >= seriesStartOf(fields),
		blame("repeatUntil", "untilBeforeStart"),
	);

/** In a changed occurrence, null means "as in the series". */
const eventException = z
	.object({
		eventId: idValue,
		occurrenceDate: dayValue,
		kind: z.enum(["skipped", "changed"]).default("changed"),
		title: orNull(title),
		notes: orNull(notes),
		allDay: orNull(z.boolean()),
		startAt: orNull(timestampValue),
		endAt: orNull(timestampValue),
		deleted,
	})
	.refine(
		({ startAt, endAt }) => endAt === null || (startAt !== null && endAt >= startAt),
		blame("endAt", "endBeforeStart"),
	);

const subtask = z.object({
	eventId: idValue,
	title,
	done: z.boolean().default(false),
	sortOrder: sortOrderValue,
	deleted,
});

const todo = z
	.object({
		categoryId: idValue,
		title,
		date: dayValue,
		repeat: z.enum(["none", "daily", "weekly"]).default("none"),
		repeatUntil: orNull(dayValue),
		note: notes.default(""),
		deleted,
	})
	.refine(
		({ repeat, repeatUntil, date }) => repeat === "none" || !repeatUntil || repeatUntil >= date,
		blame("repeatUntil", "untilBeforeStart"),
	);

const completion = z.object({
	date: dayValue,
	done: z.boolean().default(true),
	completedAt: timestampValue,
	deleted: neverDeleted,
});

const moneyType = z.enum(["income", "expense"]);

const budgetCategory = z.object({
	name: requiredText(LIMITS.name),
	icon: icon.default("🏷️"),
	type: moneyType.default("expense"),
	monthlyLimit: limit,
	currency: currencyValue,
	sortOrder: sortOrderValue,
	deleted,
});

/** Holds from its month until the next one set. A null amount lifts the limit. */
const budgetLimit = z.object({
	budgetCategoryId: idValue,
	month: monthValue,
	amount: limit,
	currency: currencyValue,
	deleted,
});

const moneyRecord = z.object({
	categoryId: orNull(idValue),
	type: moneyType,
	amount: amountValue,
	currency: currencyValue,
	budgetCategoryId: idValue,
	localDate: dayValue,
	/** Paid from a goal: the contributions whose `batchId` is this record's id. */
	fromSavings: z.boolean().default(false),
	note: notes.default(""),
	createdAt: timestampValue,
	deleted,
});

const goal = z.object({
	sharedCategoryId: orNull(idValue),
	name: requiredText(LIMITS.name),
	icon: icon.default("🎯"),
	target: amountValue,
	currency: currencyValue,
	deadline: orNull(dayValue),
	status: z.enum(["active", "reached", "archived"]).default("active"),
	boughtOn: orNull(dayValue),
	createdAt: timestampValue,
	deleted,
});

const contribution = z.object({
	goalId: idValue,
	amount: z.int().refine((amount) => amount !== 0 && Math.abs(amount) <= LIMITS.amount),
	currency: currencyValue,
	localDate: dayValue,
	fromLeftoverMonth: orNull(monthValue.or(z.literal("").transform(() => null))),
	purpose: z.enum(["saving", "move", "purchase"]).default("saving"),
	/** Shared by the parts of one allocation, move or purchase, so that Undo finds them all. */
	batchId: orNull(idValue),
	reverses: orNull(idValue),
	createdAt: timestampValue,
	deleted: neverDeleted,
});

/** The fields of each kind of record that a device may write. Any others in an edit are ignored. */
export const FIELD_SCHEMAS = {
	profile,
	listOrder,
	category,
	event,
	eventException,
	subtask,
	subtaskCompletion: completion.extend({ subtaskId: idValue }),
	todo,
	todoCompletion: completion.extend({ todoId: idValue }),
	budgetCategory,
	budgetLimit,
	moneyRecord,
	goal,
	contribution,
};

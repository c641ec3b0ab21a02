import { v5, v7 } from "uuid";
import type { Day, Month } from "./time/days";

const NAMESPACE = "6f1d2c0e-8a57-4b39-9c41-d7a3e05b92f4";
const VERSION_DIGIT = 14;

/** Sorts by creation time, so ids also break ties in lists. */
export function newId(): string {
	return v7();
}

/**
 * The same parts give the same id on every device. It is marked as a custom (version 8) UUID,
 * so that the server can stop anyone from taking an id that belongs to other parts.
 */
function deriveId(...parts: string[]): string {
	const id = v5(parts.join("/"), NAMESPACE);
	return `${id.slice(0, VERSION_DIGIT)}8${id.slice(VERSION_DIGIT + 1)}`;
}

export const digestOf = (values: unknown[]): string => v5(JSON.stringify(values), NAMESPACE);

export const isDerivedId = (id: string): boolean => id[VERSION_DIGIT] === "8";

export const exceptionId = (eventId: string, occurrenceDate: Day): string =>
	deriveId("exception", eventId, occurrenceDate);

export const reversalId = (originalId: string): string => deriveId("reversal", originalId);

export const membershipId = (categoryId: string, userId: string): string =>
	deriveId("membership", categoryId, userId);

export const budgetLimitId = (budgetCategoryId: string, month: Month, currency: string): string =>
	deriveId("limit", budgetCategoryId, month, currency);

export const listOrderId = (userId: string, list: string): string => deriveId("order", userId, list);

import {
	eventTimesOf,
	FIELD_SCHEMAS,
	monthlyChoicesFor,
	newId,
	tidyRule,
	touchedIn,
	type DraftRule,
	type EventDraft,
} from "@dayjar/domain";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";

/** A draft with its rule laid flat and its numbers as typed. */
export interface EventFormValues
	extends Omit<EventDraft, "rule">, Omit<DraftRule, "repeatEvery" | "repeatCount"> {
	repeatEvery: string;
	repeatCount: string | null;
	/** What stands in the "Add a subtask" field. It is saved too. */
	newSubtask: string;
}

export type EventForm = UseFormReturn<EventFormValues, unknown, EventDraft>;

export const formValuesOf = ({ rule, ...draft }: EventDraft): EventFormValues => ({
	...draft,
	...rule,
	repeatEvery: String(rule.repeatEvery),
	repeatCount: rule.repeatCount === null ? null : String(rule.repeatCount),
	newSubtask: "",
});

/** Anything but digits reads as 0, which is out of range. */
function wholeNumberIn(text: string): number {
	const digits = text.normalize("NFKC").trim();
	return /^\d+$/.test(digits) ? Number(digits) : 0;
}

export function draftFrom(values: EventFormValues, opened: EventDraft): EventDraft {
	const { title, categoryId, notes, times, subtasks, newSubtask, repeatEvery, repeatCount, ...rule } = values;
	const monthlyByFits =
		times.start.day === opened.times.start.day ||
		monthlyChoicesFor(times.start.day).includes(rule.repeatMonthlyBy);
	return {
		title: title.trim(),
		categoryId,
		notes,
		times,
		rule: tidyRule({
			...rule,
			repeatMonthlyBy: monthlyByFits ? rule.repeatMonthlyBy : "date",
			repeatEvery: wholeNumberIn(repeatEvery),
			repeatCount: repeatCount === null ? null : wholeNumberIn(repeatCount),
		}),
		subtasks: [...subtasks, { id: newId(), title: newSubtask, done: false }]
			.map((subtask) => ({ ...subtask, title: subtask.title.trim() }))
			.filter((subtask) => subtask.title !== ""),
	};
}

/** The record's own schema judges the draft, so the form has no rules of its own. */
export function problemsIn(edited: EventDraft, opened: EventDraft): { path: string[]; message: string }[] {
	// A single occurrence may move past the end of its series.
	const repeatUntil = touchedIn({ opened, edited }).rule ? edited.rule.repeatUntil : null;
	const { error } = FIELD_SCHEMAS.event.safeParse({
		...edited,
		...edited.rule,
		...eventTimesOf(edited.times),
		repeatUntil,
	});
	return (error?.issues ?? []).map(({ path: [field], message }) => ({
		path: [field === "startAt" || field === "endAt" ? "times" : String(field)],
		message,
	}));
}

export const eventFormSchema = (opened: EventDraft): z.ZodType<EventDraft, EventFormValues> =>
	z.custom<EventFormValues>().transform((values, context) => {
		const edited = draftFrom(values, opened);
		for (const problem of problemsIn(edited, opened)) context.addIssue({ code: "custom", ...problem });
		return edited;
	});

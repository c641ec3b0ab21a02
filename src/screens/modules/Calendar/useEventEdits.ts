import {
	deleteOccurrences,
	deletionScopes,
	exceptionOn,
	reviseEvent,
	revisedSeries,
	revisedTail,
	savingScopes,
	scheduleEvent,
	seriesStartOf,
	stillInSight,
	touchedIn,
	type CalendarEvent,
	type Day,
	type EventDraft,
	type Revision,
	type Scope,
} from "@dayjar/domain";
import { useCommit } from "../../../hooks/useCommit";
import type { Conclusion } from "../../../hooks/useEditor";
import { useConfirmation, useQuestion } from "../../../hooks/useQuestion";
import { useWords } from "../../../i18n";
import { useSession } from "../../../store/hooks";
import { describeRule } from "./describeRule";

interface EventEdits {
	create: (draft: EventDraft) => Conclusion;
	revise: (opened: EventDraft, edited: EventDraft) => Conclusion;
	remove: () => Conclusion;
}

/** Saves or deletes one occurrence, asking how much of the series is meant. */
export function useEventEdits(eventId: string, occurrenceDate: Day): EventEdits {
	const { ledger, now } = useSession();
	const { commit } = useCommit();
	const ask = useQuestion();
	const confirm = useConfirmation();
	const words = useWords();
	const { t, dates } = words;

	const currentEvent = (): CalendarEvent => stillInSight(ledger.records, "event", eventId);

	function outcomeOf(revision: Revision, scope: Scope): string {
		if (scope === "one") return dates.day(revision.edited.times.start.day);
		const series = scope === "all" ? revisedSeries(revision) : revisedTail(revision);
		const start = seriesStartOf(series);
		return t("repeats.outcome", {
			sentence: describeRule(words, start, series),
			date: dates.day(start, "short"),
		});
	}

	return {
		create: (draft) => commit((records) => scheduleEvent(records, eventId, draft, now())),

		async revise(opened, edited) {
			const revision = (): Revision => ({ event: currentEvent(), occurrenceDate, opened, edited });
			const choices = savingScopes(revision())?.map((value) => ({
				value,
				label: t(`repeats.scope.${value}`),
				detail: outcomeOf(revision(), value),
			}));
			const touched = touchedIn({ opened, edited });
			const remark = touched.subtaskList ? t("repeats.subtaskHint") : undefined;
			const message = choices?.length === 0 ? t("repeats.noScope") : remark;
			const scope = choices ? await ask({ title: t("repeats.saveTitle"), message, choices }) : "all";
			if (!scope) return "stay";

			const count = reviseEvent(ledger.records, revision(), scope, now()).droppedExceptions;
			const warning = {
				title: t("repeats.dropTitle", { count }),
				message: t("repeats.dropMessage", { count }),
			};
			if (count > 0 && !(await confirm({ ...warning, action: t("repeats.saveAnyway") }))) return "stay";
			const announce = touched.day
				? t("common.movedTo", { date: dates.day(edited.times.start.day) })
				: undefined;
			return commit((records) => reviseEvent(records, revision(), scope, now()).changes, { announce });
		},

		async remove() {
			const choices = deletionScopes(currentEvent(), occurrenceDate).map((value) => ({
				value,
				label: t(`repeats.scope.${value}`),
				// A moved occurrence cuts the series at the date that it was moved from.
				detail:
					value === "following" ? t("repeats.stopFrom", { date: dates.day(occurrenceDate) }) : undefined,
				destructive: true,
			}));
			const scope = choices.length > 1 ? await ask({ title: t("repeats.deleteTitle"), choices }) : "all";
			if (!scope) return "stay";
			const exception = scope === "one" ? exceptionOn(ledger.records, eventId, occurrenceDate) : undefined;
			const announce = t("common.deleted", { name: exception?.title ?? currentEvent().title });
			return commit((records) => deleteOccurrences(records, currentEvent(), occurrenceDate, scope), {
				announce,
			});
		},
	};
}

import {
	changedSpan,
	compareCodes,
	daysTouched,
	plannedSpan,
	restoreOccurrence,
	scheduleOf,
	type CalendarEvent,
	type Day,
	type EventException,
} from "@dayjar/domain";
import type { ReactElement } from "react";
import Button from "../../../../components/Button";
import Field from "../../../../components/forms/Field";
import Row from "../../../../components/Row";
import { useAttempt } from "../../../../hooks/useAttempt";
import { useCommit } from "../../../../hooks/useCommit";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { shelf } from "../../../../store/shelves";
import LongList from "./LongList";

interface Props {
	event: CalendarEvent;
	onRestored: (occurrenceDate: Day) => void;
}

export default function ExceptionList({ event, onRestored }: Props): ReactElement | null {
	const { t, dates } = useWords();
	const { commit } = useCommit();
	const { run, failure } = useAttempt();
	const schedule = scheduleOf(event);
	const exceptions = useAppState(({ records }) => shelf(records.eventException, event.id))
		.filter(({ occurrenceDate }) => schedule.includes(occurrenceDate))
		.sort((a, b) => compareCodes(a.occurrenceDate, b.occurrenceDate));
	if (exceptions.length === 0) return null;

	function describe(exception: EventException): string {
		const { kind, occurrenceDate, title } = exception;
		if (kind === "skipped") return t("repeats.skipped");
		const { from } = daysTouched(changedSpan(plannedSpan(event, occurrenceDate), exception), event.timeZone);
		const what =
			from === occurrenceDate ? t("repeats.changed") : t("common.movedTo", { date: dates.day(from) });
		return title ? `${what} · ${title}` : what;
	}

	const restore = (date: Day): void =>
		run(async () => {
			await commit((records) => restoreOccurrence(records, event.id, date), {
				announce: t("repeats.restored", { date: dates.day(date) }),
			});
			onRestored(date);
		});

	const renderException = (exception: EventException): ReactElement => {
		const date = dates.day(exception.occurrenceDate);
		return (
			<Row
				key={exception.id}
				icon={exception.kind === "skipped" ? "remove-circle-outline" : "create-outline"}
				title={date}
				detail={describe(exception)}
				trailing={
					<Button
						look="link"
						label={t("repeats.restore")}
						aria-label={t("repeats.restoreDate", { date })}
						onPress={() => restore(exception.occurrenceDate)}
					/>
				}
			/>
		);
	};

	return (
		<Field label={t("repeats.exceptions")} error={failure}>
			<LongList items={exceptions} renderItem={renderException} />
		</Field>
	);
}

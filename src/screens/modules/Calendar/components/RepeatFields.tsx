import { anchorOf, FIELD_SCHEMAS, revisedTail, type RepeatRule, type Revision } from "@dayjar/domain";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import Card from "../../../../components/Card";
import Divider from "../../../../components/Divider";
import ChoiceField from "../../../../components/forms/ChoiceField";
import { describeProblem } from "../../../../components/forms/useField";
import { useWords } from "../../../../i18n";
import { draftFrom, problemsIn, type EventForm, type EventFormValues } from "../eventForm";
import RepeatDetails from "./RepeatDetails";
import RepeatEnding from "./RepeatEnding";
import RepeatPreview from "./RepeatPreview";

interface Props extends Pick<EventForm, "control">, Pick<Revision, "opened" | "occurrenceDate"> {
	event: Revision["event"] | undefined;
}

const FREQUENCIES = FIELD_SCHEMAS.event.shape.rrule.unwrap().options;

export default function RepeatFields({ control, event, opened, occurrenceDate }: Props): ReactElement {
	const { t } = useWords();
	const edited = draftFrom(useWatch({ control }) as EventFormValues, opened);
	const start = anchorOf({ opened, edited, occurrenceDate });

	const problems = problemsIn(edited, opened);
	const errorAt = (field: keyof EventFormValues): string | undefined =>
		describeProblem(problems.find(({ path }) => path[0] === field)?.message, t);
	const errors = { every: errorAt("repeatEvery"), ending: errorAt("repeatUntil") ?? errorAt("repeatCount") };
	const sound = !errors.every && !errors.ending;
	const fromHere: RepeatRule =
		event && sound ? revisedTail({ event, opened, edited, occurrenceDate }) : edited.rule;

	return (
		<>
			<ChoiceField
				control={control}
				name="rrule"
				label={t("repeats.repeat")}
				options={FREQUENCIES.map((value) => ({
					value,
					label: t(`repeats.frequency.${value}`),
					stretch: true,
				}))}
			/>
			{edited.rule.rrule !== "none" && (
				<Card>
					<RepeatDetails
						control={control}
						frequency={edited.rule.rrule}
						start={start}
						rule={fromHere}
						error={errors.every}
						isNewSeries={opened.rule.rrule === "none"}
					/>
					<RepeatEnding control={control} start={start} error={errors.ending} />
					{sound && <Divider />}
					{sound && <RepeatPreview start={start} rule={fromHere} total={edited.rule.repeatCount} />}
				</Card>
			)}
		</>
	);
}

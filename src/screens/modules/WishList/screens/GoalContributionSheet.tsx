import { allocate, dayValue, deposit, monthOf } from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import Callout from "../../../../components/Callout";
import ChipChoice from "../../../../components/ChipChoice";
import AmountField from "../../../../components/forms/AmountField";
import { amountSchema } from "../../../../components/forms/amountSchema";
import DayField from "../../../../components/forms/DayField";
import Field from "../../../../components/forms/Field";
import FormSheet from "../../../../components/sheets/FormSheet";
import Sheet from "../../../../components/sheets/Sheet";
import { useCommit } from "../../../../hooks/useCommit";
import { useHeldWhile } from "../../../../hooks/useHeldWhile";
import { useRouteSheet } from "../../../../hooks/useSheet";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectLeftover, selectPurse } from "../../../../store/selectors";
import type { ScreenProps } from "../../../../types/routes";
import GoalBar from "../components/GoalBar";
import NoGoalYet from "../components/NoGoalYet";
import SourceField from "../components/SourceField";
import { selectOpenGoals } from "../selectors";

export default function GoalContributionSheet({
	route: { params },
}: ScreenProps<"GoalContribution">): ReactElement {
	const words = useWords();
	const { t, money } = words;
	const { commit } = useCommit();
	const sheet = useRouteSheet();
	const purse = useAppState(selectPurse);
	const goals = useHeldWhile(sheet.leaving, useAppState(selectOpenGoals));
	const [goalId, setGoalId] = useState(params.goalId);
	const [wantsPlain, setWantsPlain] = useState(params.plain ?? false);
	const suggested = goals.find(({ status }) => status === "active") ?? goals[0];
	// Settled once: if another member archives the goal meanwhile, the money must not go to a different one.
	if (!goalId && suggested) setGoalId(suggested.goal.id);
	const progress = goals.find(({ goal }) => goal.id === goalId);
	const currency = progress?.goal.currency ?? purse.currency;

	const form = useForm({
		defaultValues: { amount: "", localDate: params.day },
		resolver: zodResolver(z.object({ amount: amountSchema(words, currency), localDate: dayValue })),
	});
	const { control } = form;
	const [text, day] = useWatch({ control, name: ["amount", "localDate"] });
	const { month, leftover } = useHeldWhile(
		sheet.leaving,
		useAppState((state) => selectLeftover(state, monthOf(day))),
	);

	if (!progress) {
		return (
			<Sheet control={sheet} title={t("goals.addToGoal")}>
				{goalId ? <Callout hue="red" text={t("goals.noLongerOpen")} /> : <NoGoalYet />}
			</Sheet>
		);
	}

	const { goal, saved } = progress;
	const typed = money.parse(text, currency);
	const foreignCurrency = currency === purse.currency ? undefined : currency;
	const plain = wantsPlain || leftover <= 0 || foreignCurrency !== undefined;

	const add = form.handleSubmit(async ({ amount, localDate }) => {
		if (!plain && amount > leftover)
			return form.setError("amount", { message: t("goals.onlyLeft", { amount: money.full(leftover) }) });
		await commit(
			(records) =>
				plain
					? deposit({ goalId: goal.id, amount, currency, localDate })
					: allocate(records, purse, month, { [goal.id]: amount }, localDate),
			{ announce: t("goals.added", { amount: money.full(amount, currency), name: goal.name }) },
		);
		sheet.close();
	});

	return (
		<FormSheet
			control={sheet}
			title={t("goals.addToGoal")}
			dirty={text !== ""}
			submitLabel={t("goals.addMoney")}
			onSubmit={add}
		>
			<AmountField control={control} name="amount" label={t("common.amount")} currency={currency} autoFocus />
			<SourceField
				month={month}
				leftover={leftover}
				foreignCurrency={foreignCurrency}
				plain={plain}
				onChange={(chosen) => {
					setWantsPlain(chosen);
					form.clearErrors("amount");
				}}
			/>
			<Field
				label={t("goals.goal")}
				hint={t("goals.savedOf", {
					saved: money.full(saved, currency),
					target: money.full(goal.target, currency),
				})}
			>
				<ChipChoice
					label={t("goals.goal")}
					options={goals.map((each) => ({
						value: each.goal.id,
						label: each.goal.name,
						emoji: each.goal.icon,
					}))}
					value={goal.id}
					onChange={setGoalId}
				/>
				<GoalBar progress={progress} gain={typed.ok ? typed.amount : 0} />
			</Field>
			<DayField control={control} name="localDate" />
		</FormSheet>
	);
}

import { balanceOf, takeOut, type Destination } from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import Button from "../../../../components/Button";
import ChipChoice from "../../../../components/ChipChoice";
import AmountField from "../../../../components/forms/AmountField";
import { amountSchema } from "../../../../components/forms/amountSchema";
import Field from "../../../../components/forms/Field";
import FormSheet from "../../../../components/sheets/FormSheet";
import { useCommit } from "../../../../hooks/useCommit";
import { useRouteSheet } from "../../../../hooks/useSheet";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectPurse, selectToday } from "../../../../store/selectors";
import { shelf } from "../../../../store/shelves";
import type { ScreenProps } from "../../../../types/routes";
import { useDestinations } from "../useDestinations";

const keyOf = (destination: Destination): string =>
	destination.to === "goal" ? destination.goalId : destination.to;

export default function TakeOutSheet({ route }: ScreenProps<"TakeOut">): ReactElement {
	const { goalId } = route.params;
	const words = useWords();
	const { t, money } = words;
	const { commit } = useCommit();
	const sheet = useRouteSheet();
	const purse = useAppState(selectPurse);
	const localDate = useAppState(selectToday);
	// Read from the contributions, because the goal itself may no longer be shared with the user.
	const contributions = useAppState(({ records }) => shelf(records.contribution, goalId));
	const { currency } = contributions[0] ?? purse;
	const balance = balanceOf(purse.userId, contributions);
	const owned = { amount: money.full(balance, currency) };

	const destinations = useDestinations()(goalId, currency);
	const [chosenKey, setChosenKey] = useState<string>();
	const chosen = destinations.find(({ value }) => keyOf(value) === chosenKey) ?? destinations[0];
	const destination = chosen?.value ?? { to: "outside" };
	const moves = destination.to === "goal";

	const form = useForm({
		defaultValues: { amount: "" },
		resolver: zodResolver(
			z.object({
				amount: amountSchema(words, currency).pipe(z.number().max(balance, t("goals.onlyYours", owned))),
			}),
		),
	});
	const submit = form.handleSubmit(async ({ amount }) => {
		const announce = t(moves ? "goals.moved" : "goals.tookOut", { amount: money.full(amount, currency) });
		await commit(takeOut({ goalId, amount, currency, localDate }, destination), { announce });
		sheet.close();
	});

	const all = (
		<Button
			look="link"
			label={t("goals.all")}
			onPress={() => form.setValue("amount", money.digits(balance, currency), { shouldValidate: true })}
		/>
	);
	return (
		<FormSheet
			control={sheet}
			title={t("goals.takeOutOrMove")}
			dirty={form.formState.isDirty}
			submitLabel={t(moves ? "goals.move" : "goals.takeOut")}
			onSubmit={submit}
		>
			<AmountField
				control={form.control}
				name="amount"
				label={t("common.amount")}
				hint={t("goals.youHave", owned)}
				currency={currency}
				trailing={all}
			/>
			<Field label={t("goals.goesTo")} hint={chosen?.detail}>
				<ChipChoice
					label={t("goals.goesTo")}
					options={destinations.map(({ value, label }) => ({ value: keyOf(value), label }))}
					value={keyOf(destination)}
					onChange={setChosenKey}
				/>
			</Field>
		</FormSheet>
	);
}

import {
	balanceOf,
	FIELD_SCHEMAS,
	markBought,
	recordPurchase,
	stillInSight,
	type Change,
	type Goal,
	type RecordSet,
} from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import Button from "../../../../components/Button";
import AmountField from "../../../../components/forms/AmountField";
import { amountSchema } from "../../../../components/forms/amountSchema";
import DayField from "../../../../components/forms/DayField";
import SpendingCategoryField from "../../../../components/forms/SpendingCategoryField";
import FormSheet from "../../../../components/sheets/FormSheet";
import { useCommit } from "../../../../hooks/useCommit";
import { useHeldWhile } from "../../../../hooks/useHeldWhile";
import { useOpenedRecord } from "../../../../hooks/useOpenedRecord";
import { useRouteSheet } from "../../../../hooks/useSheet";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectPurse, selectToday } from "../../../../store/selectors";
import { shelf } from "../../../../store/shelves";
import type { ScreenProps } from "../../../../types/routes";

const purchaseSchema = FIELD_SCHEMAS.moneyRecord.pick({ budgetCategoryId: true, localDate: true });

export default function PurchaseSheet({ route }: ScreenProps<"Purchase">): ReactElement {
	const { goalId } = route.params;
	const words = useWords();
	const { t, money } = words;
	const { commit } = useCommit();
	const sheet = useRouteSheet();
	const purse = useAppState(selectPurse);
	const today = useAppState(selectToday);
	const { opened } = useOpenedRecord("goal", goalId);
	const { currency } = opened ?? purse;
	const balance = useHeldWhile(
		sheet.leaving,
		useAppState(({ records }) => balanceOf(purse.userId, shelf(records.contribution, goalId))),
	);

	const form = useForm({
		defaultValues: {
			amount: balance > 0 ? money.digits(Math.min(balance, opened?.target ?? balance), currency) : "",
			budgetCategoryId: "",
			localDate: opened?.boughtOn ?? today,
		},
		resolver: zodResolver(purchaseSchema.extend({ amount: amountSchema(words, currency) })),
	});
	const { control } = form;
	const price = money.parse(useWatch({ control, name: "amount" }), currency);
	const uncovered = price.ok ? price.amount - balance : 0;
	const covered = uncovered === 0 ? "goals.savingsCover" : "goals.savingsRemain";
	const hint = t(uncovered > 0 ? "goals.savingsFallShort" : covered, {
		amount: money.full(Math.abs(uncovered), currency),
	});

	async function conclude(plan: (records: RecordSet, goal: Goal) => Change[]): Promise<void> {
		await commit((records) => plan(records, stillInSight(records, "goal", goalId)), {
			announce: t("goals.bought", { name: opened?.name ?? "" }),
		});
		sheet.close();
	}

	return (
		<FormSheet
			control={sheet}
			title={t(opened?.boughtOn ? "goals.recordMyPart" : "goals.boughtIt")}
			dirty={form.formState.isDirty}
			submitLabel={t("goals.recordExpense")}
			onSubmit={form.handleSubmit((purchase) =>
				conclude((records, goal) => recordPurchase(records, purse.userId, goal, purchase)),
			)}
		>
			<AmountField
				control={control}
				name="amount"
				label={t("goals.youPaid")}
				hint={hint}
				currency={currency}
			/>
			<SpendingCategoryField control={control} name="budgetCategoryId" type="expense" />
			<DayField control={control} name="localDate" />
			{!opened?.boughtOn && (
				<Button
					look="link"
					label={t("goals.archiveOnly")}
					onPress={() =>
						sheet.run(() => conclude((_, goal) => [markBought(goal, form.getValues("localDate"))]))
					}
				/>
			)}
		</FormSheet>
	);
}

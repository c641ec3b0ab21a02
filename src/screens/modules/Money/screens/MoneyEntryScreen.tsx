import {
	changedFields,
	deleteMoneyRecord,
	FIELD_SCHEMAS,
	saveMoneyRecord,
	shiftDay,
	type MoneyRecord,
} from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import Button from "../../../../components/Button";
import Callout from "../../../../components/Callout";
import ChipChoice from "../../../../components/ChipChoice";
import AmountField from "../../../../components/forms/AmountField";
import { amountSchema } from "../../../../components/forms/amountSchema";
import CategoryField from "../../../../components/forms/CategoryField";
import DayField from "../../../../components/forms/DayField";
import SpendingCategoryField from "../../../../components/forms/SpendingCategoryField";
import TextField from "../../../../components/forms/TextField";
import EditorFrame from "../../../../components/frames/EditorFrame";
import { useCommit } from "../../../../hooks/useCommit";
import { useEditor } from "../../../../hooks/useEditor";
import { useLayers } from "../../../../hooks/useLayers";
import { useMemberName } from "../../../../hooks/useMemberName";
import { useOpenedRecord } from "../../../../hooks/useOpenedRecord";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectPurse, selectToday } from "../../../../store/selectors";
import type { ScreenProps } from "../../../../types/routes";
import { useBudgetHint } from "../useBudgetHint";

const TYPES = ["expense", "income"] as const;
const entrySchema = FIELD_SCHEMAS.moneyRecord.omit({ createdAt: true, fromSavings: true, deleted: true });

export default function MoneyEntryScreen({ navigation, route }: ScreenProps<"MoneyEntry">): ReactElement {
	const { day, recordId, copyOf, budgetId = "" } = route.params;
	const words = useWords();
	const { t, dates, money } = words;
	const { commit } = useCommit();
	const layers = useLayers();
	const nameOf = useMemberName();
	const purse = useAppState(selectPurse);
	const today = useAppState(selectToday);
	const { id, opened } = useOpenedRecord("moneyRecord", recordId);
	const model = useOpenedRecord("moneyRecord", copyOf).opened ?? opened;
	const [currency] = useState(model?.currency ?? purse.currency);
	const othersRecord = opened?.ownerId === purse.userId ? undefined : opened;

	const form = useForm({
		defaultValues: {
			...(model ?? { type: "expense", budgetCategoryId: budgetId, categoryId: null, note: "" }),
			currency,
			amount: model ? money.digits(model.amount, currency) : "",
			localDate: opened?.localDate ?? day ?? (model?.localDate === today ? shiftDay(today, 1) : today),
		},
		resolver: zodResolver(entrySchema.extend({ amount: amountSchema(words, currency) })),
	});
	const { control } = form;
	const [type, amount, budgetCategoryId, localDate] = useWatch({
		control,
		name: ["type", "amount", "budgetCategoryId", "localDate"],
	});
	const budgetHint = useBudgetHint({ amount, budgetCategoryId, localDate, currency }, opened);
	const editor = useEditor(
		form,
		async (fields) => {
			const changed = changedFields("moneyRecord", opened, { ...fields, currency });
			await commit((records) => saveMoneyRecord(records, purse.userId, id, changed), {
				announce: opened && changed.localDate && t("common.movedTo", { date: dates.day(changed.localDate) }),
			});
			if (fields.categoryId !== opened?.categoryId) layers.show(fields.categoryId);
		},
		opened && { kind: "moneyRecord", id },
	);

	function changeType(chosen: MoneyRecord["type"]): void {
		if (chosen === type) return;
		form.setValue("type", chosen, { shouldDirty: true });
		form.setValue("budgetCategoryId", chosen === model?.type ? model.budgetCategoryId : "");
	}

	const remove = (): Promise<void> =>
		commit((records) => deleteMoneyRecord(records, id), { announce: t(`money.deleted.${type}`) });
	const blankTitle = t(model ? "money.copy" : `money.new.${type}`);

	return (
		<EditorFrame
			title={opened ? t(`money.edit.${type}`) : blankTitle}
			editor={editor}
			onDelete={opened && !othersRecord ? remove : undefined}
		>
			{othersRecord && (
				<Callout
					icon="people"
					text={t("money.othersRecord", {
						name: nameOf(othersRecord.ownerId),
						budget: othersRecord.budgetName ?? "",
					})}
				/>
			)}
			{!othersRecord && !opened?.fromSavings && (
				<ChipChoice
					label={t("money.type")}
					options={TYPES.map((value) => ({ value, label: t(`money.${value}`), stretch: true }))}
					value={type}
					onChange={changeType}
				/>
			)}
			{opened?.fromSavings && !othersRecord && <Callout icon="gift" text={t("money.paidFromSavings")} />}
			<AmountField
				control={control}
				name="amount"
				label={t("common.amount")}
				currency={currency}
				autoFocus={!model}
			/>
			{!othersRecord && (
				<SpendingCategoryField control={control} name="budgetCategoryId" type={type} hint={budgetHint} />
			)}
			<DayField control={control} name="localDate" />
			<TextField control={control} name="note" label={t("common.note")} />
			{!othersRecord && (
				<CategoryField
					control={control}
					name="categoryId"
					label={t("money.calendarCategory")}
					noneLabel={t("common.none")}
				/>
			)}
			{opened && !othersRecord && (
				<Button
					look="soft"
					icon="copy-outline"
					label={t("money.copy")}
					onPress={() => navigation.replace("MoneyEntry", { copyOf: id })}
				/>
			)}
		</EditorFrame>
	);
}

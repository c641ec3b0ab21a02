import {
	changedFields,
	FIELD_SCHEMAS,
	holdsOthersMoney,
	monthOf,
	monthRange,
	shiftMonth,
} from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import Callout from "../../../../components/Callout";
import AmountField from "../../../../components/forms/AmountField";
import { amountSchema } from "../../../../components/forms/amountSchema";
import CategoryField from "../../../../components/forms/CategoryField";
import EmojiField from "../../../../components/forms/EmojiField";
import OptionalDayField from "../../../../components/forms/OptionalDayField";
import TextField from "../../../../components/forms/TextField";
import EditorFrame from "../../../../components/frames/EditorFrame";
import { useCommit } from "../../../../hooks/useCommit";
import { useEditor } from "../../../../hooks/useEditor";
import { useMemberName } from "../../../../hooks/useMemberName";
import { useOpenedRecord } from "../../../../hooks/useOpenedRecord";
import { useConfirmation } from "../../../../hooks/useQuestion";
import { useWords } from "../../../../i18n";
import { useAppState, useSession } from "../../../../store/hooks";
import { selectPurse, selectToday } from "../../../../store/selectors";
import type { ScreenProps } from "../../../../types/routes";
import { useGoalRemoval } from "../useGoalRemoval";

const EMOJI = "🎯 💻 📱 🎧 📷 🎮 ✈️ 🏝️ ⛺ 🎿 🚲 🚗 🏠 🛋️ 🎓 🎸 👟 💍 👶 🐶 🎁 🎫 ☂️ 💰".split(" ");
const SUGGESTED_MONTHS = 5;
const goalSchema = FIELD_SCHEMAS.goal.pick({
	name: true,
	icon: true,
	deadline: true,
	sharedCategoryId: true,
});

export default function GoalEditorScreen({ route }: ScreenProps<"GoalEditor">): ReactElement {
	const words = useWords();
	const { t, money } = words;
	const { commit } = useCommit();
	const { ledger } = useSession();
	const confirm = useConfirmation();
	const remove = useGoalRemoval();
	const nameOf = useMemberName();
	const purse = useAppState(selectPurse);
	const thisMonth = monthOf(useAppState(selectToday));
	const { id, opened } = useOpenedRecord("goal", route.params.goalId);
	const [{ currency, ownerId }] = useState(opened ?? { currency: purse.currency, ownerId: purse.userId });

	const form = useForm({
		defaultValues: opened
			? { ...opened, target: money.digits(opened.target, currency) }
			: { name: "", icon: EMOJI[0], target: "", deadline: null, sharedCategoryId: null },
		resolver: zodResolver(goalSchema.extend({ target: amountSchema(words, currency) })),
	});
	const { control } = form;
	const editor = useEditor(
		form,
		async (fields) => {
			const shutsOthersOut =
				opened?.sharedCategoryId &&
				opened.sharedCategoryId !== fields.sharedCategoryId &&
				holdsOthersMoney(purse.userId, ledger.records.childrenOf("contribution", id));
			const question = {
				title: t("goals.unshareTitle"),
				message: t("goals.unshareMessage"),
				action: t("repeats.saveAnyway"),
			};
			if (shutsOthersOut && !(await confirm(question))) return "stay";
			return commit([{ kind: "goal", id, fields: changedFields("goal", opened, { ...fields, currency }) }]);
		},
		opened && { kind: "goal", id },
	);

	return (
		<EditorFrame
			title={t(opened ? "goals.edit" : "goals.new")}
			editor={editor}
			onDelete={opened && (() => remove(opened))}
		>
			<TextField
				control={control}
				name="name"
				label={t("common.name")}
				placeholder={t("goals.example")}
				autoFocus={!opened}
			/>
			<AmountField control={control} name="target" label={t("goals.target")} currency={currency} />
			<OptionalDayField
				control={control}
				name="deadline"
				switchLabel={t("goals.setDeadline")}
				label={t("goals.deadline")}
				suggestion={monthRange(shiftMonth(thisMonth, SUGGESTED_MONTHS)).to}
			/>
			<EmojiField control={control} name="icon" emoji={EMOJI} />
			{ownerId === purse.userId ? (
				<CategoryField
					control={control}
					name="sharedCategoryId"
					label={t("goals.sharedCategory")}
					noneLabel={t("goals.justMe")}
				/>
			) : (
				<Callout icon="people" text={t("goals.sharedBy", { name: nameOf(ownerId) })} />
			)}
		</EditorFrame>
	);
}

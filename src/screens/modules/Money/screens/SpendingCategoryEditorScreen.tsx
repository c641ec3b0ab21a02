import {
	changedFields,
	deleteBudgetCategory,
	FIELD_SCHEMAS,
	nextSortOrder,
	recordIdsInBudget,
	type BudgetCategory,
} from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import Callout from "../../../../components/Callout";
import EmojiField from "../../../../components/forms/EmojiField";
import TextField from "../../../../components/forms/TextField";
import EditorFrame from "../../../../components/frames/EditorFrame";
import { useCommit } from "../../../../hooks/useCommit";
import { useEditor, type Conclusion } from "../../../../hooks/useEditor";
import { useOpenedRecord } from "../../../../hooks/useOpenedRecord";
import { useQuestion } from "../../../../hooks/useQuestion";
import { useWords } from "../../../../i18n";
import { useAppState, useSession } from "../../../../store/hooks";
import { selectBudgets, selectCurrency } from "../../../../store/selectors";
import type { ScreenProps } from "../../../../types/routes";

const EMOJI =
	"🏷️ 🛒 🍜 ☕ 🍺 🚃 🚗 ⛽ ✈️ 🏠 💡 📱 🛍️ 👕 💇 🎬 🎮 🎵 ⚽ 📚 🎓 💊 🐾 👶 🧹 🛡️ 🧾 📦 💼 🎁 💰 📈 🏦 💳 🤝 ❤️".split(
		" ",
	);

export default function SpendingCategoryEditorScreen({
	route,
}: ScreenProps<"SpendingCategoryEditor">): ReactElement {
	const { type, budgetId } = route.params;
	const { t } = useWords();
	const { ledger } = useSession();
	const { commit } = useCommit();
	const ask = useQuestion();
	const currency = useAppState(selectCurrency);
	const { id, opened } = useOpenedRecord("budgetCategory", budgetId);
	const others = useAppState((state) => selectBudgets(state, type)).filter((budget) => budget.id !== id);

	const form = useForm({
		defaultValues: opened ?? { name: "", icon: EMOJI[0], type, currency, sortOrder: nextSortOrder(others) },
		resolver: zodResolver(FIELD_SCHEMAS.budgetCategory),
	});
	const editor = useEditor(
		form,
		(fields) =>
			commit([{ kind: "budgetCategory", id, fields: changedFields("budgetCategory", opened, fields) }]),
		opened && { kind: "budgetCategory", id },
	);

	async function remove({ name }: BudgetCategory): Conclusion {
		const count = recordIdsInBudget(ledger.records, id).length;
		const choices = others.map((other) => ({
			value: other.id,
			label: t("common.moveTo", { name: `${other.icon} ${other.name}` }),
		}));
		const moveTo =
			count > 0
				? await ask({
						title: t("common.deleteNamed", { name }),
						message: t("money.moveRecords", { count }),
						choices,
					})
				: null;
		if (moveTo === undefined) return "stay";
		return commit((records) => deleteBudgetCategory(records, id, moveTo), {
			atomic: false,
			announce: t("common.deleted", { name }),
		});
	}

	return (
		<EditorFrame
			title={t(opened ? `money.categoryOf.${type}` : `money.newCategory.${type}`)}
			editor={editor}
			onDelete={opened && others.length > 0 ? () => remove(opened) : undefined}
		>
			<TextField control={form.control} name="name" label={t("common.name")} autoFocus={!opened} />
			<EmojiField control={form.control} name="icon" emoji={EMOJI} />
			{opened && others.length === 0 && <Callout text={t("money.lastCategory")} />}
		</EditorFrame>
	);
}

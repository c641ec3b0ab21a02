import { countFiled, dissolveCategory, type Category } from "@dayjar/domain";
import { useCommit } from "../../../hooks/useCommit";
import type { Conclusion } from "../../../hooks/useEditor";
import { useQuestion, type Choice } from "../../../hooks/useQuestion";
import { useWords } from "../../../i18n";
import { useAppState, useSession } from "../../../store/hooks";
import { selectCategories } from "../../../store/selectors";

/** Deletes a category, first asking what becomes of its items. */
export function useCategoryRemoval(): (category: Category) => Conclusion {
	const { t } = useWords();
	const { ledger, user } = useSession();
	const { commit } = useCommit();
	const ask = useQuestion();
	const categories = useAppState(selectCategories);

	return async ({ id, name, isShared }) => {
		const count = countFiled(ledger.records, id, "event", "todo");
		const consequences = [
			count > 0 && t("categories.holdsItems", { count }),
			countFiled(ledger.records, id, "moneyRecord", "goal") > 0 && t("categories.moneyStays"),
			isShared && t("categories.membersLoseIt"),
		].filter(Boolean);

		const others = count > 0 ? categories.filter((other) => other.id !== id) : [];
		const choices: Choice<string | null>[] = [
			...others.map((other) => ({
				value: other.id,
				label: t("common.moveTo", { name: other.name }),
				detail: other.isShared ? t("common.seenByMembers", { name: other.name }) : undefined,
				color: other.color,
			})),
			{
				value: null,
				label: t(count > 0 ? "categories.deleteWithItems" : "categories.delete"),
				icon: "trash-outline",
				destructive: true,
			},
		];

		const question = { title: t("common.deleteNamed", { name }), message: consequences.join(" "), choices };
		const moveTo = consequences.length > 0 ? await ask(question) : null;
		if (moveTo === undefined) return "stay";
		return commit((records) => dissolveCategory(records, user.id, id, moveTo), {
			atomic: false,
			announce: t("common.deleted", { name }),
		});
	};
}

import { countsFor, monthOf, type MoneyRecord } from "@dayjar/domain";
import { useWords } from "../../../i18n";
import { useAppState } from "../../../store/hooks";
import { selectPurse } from "../../../store/selectors";
import { selectBudgetLines } from "./selectors";

type Entry = Pick<MoneyRecord, "budgetCategoryId" | "localDate" | "currency"> & { amount: string };

/** What the chosen budget will have left once the entry being typed is saved. */
export function useBudgetHint(entry: Entry, replaced: MoneyRecord | undefined): string | undefined {
	const { t, money } = useWords();
	const month = monthOf(entry.localDate);
	const purse = useAppState(selectPurse);
	const line = useAppState((state) => selectBudgetLines(state, month)).find(
		({ budget }) => budget.id === entry.budgetCategoryId,
	);
	if (typeof line?.limit !== "number" || entry.currency !== purse.currency) return undefined;

	const counted =
		replaced &&
		countsFor(purse, replaced) &&
		replaced.budgetCategoryId === line.budget.id &&
		monthOf(replaced.localDate) === month;
	const typed = money.parse(entry.amount);
	const left = line.limit - line.spent + (counted ? replaced.amount : 0) - (typed.ok ? typed.amount : 0);
	return t(left < 0 ? "money.overInBudget" : "money.leftInBudget", {
		amount: money.full(Math.abs(left)),
		name: line.budget.name,
	});
}

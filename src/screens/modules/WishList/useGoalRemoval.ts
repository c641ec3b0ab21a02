import {
	archiveGoal,
	balanceOf,
	deleteGoal,
	holdsOthersMoney,
	type Destination,
	type Goal,
} from "@dayjar/domain";
import { useCommit } from "../../../hooks/useCommit";
import type { Conclusion } from "../../../hooks/useEditor";
import { useQuestion } from "../../../hooks/useQuestion";
import { useWords } from "../../../i18n";
import { useAppState, useSession } from "../../../store/hooks";
import { selectToday } from "../../../store/selectors";
import { useDestinations } from "./useDestinations";

/** Deletes a goal, first asking where its money goes. One that holds others' money can only be archived. */
export function useGoalRemoval(): (goal: Goal) => Conclusion {
	const { t, money } = useWords();
	const { ledger, user } = useSession();
	const { commit } = useCommit();
	const ask = useQuestion();
	const today = useAppState(selectToday);
	const destinationsFrom = useDestinations();

	async function offerArchive({ id, name }: Goal): Conclusion {
		const agreed = await ask({
			title: t("goals.cannotDelete"),
			message: t("errors.refusal.holdsOthersMoney"),
			choices: [{ value: true, label: t("goals.archive") }],
		});
		return agreed ? commit([archiveGoal(id)], { announce: t("goals.archived", { name }) }) : "stay";
	}

	return async (goal) => {
		const { id, name, currency } = goal;
		const contributions = ledger.records.childrenOf("contribution", id);
		if (holdsOthersMoney(user.id, contributions)) return offerArchive(goal);

		const balance = balanceOf(user.id, contributions);
		const question = {
			title: t("common.deleteNamed", { name }),
			message: t("goals.whereTo", { amount: money.full(balance, currency) }),
			choices: destinationsFrom(id, currency),
		};
		const destination: Destination | undefined = balance > 0 ? await ask(question) : { to: "outside" };
		if (!destination) return "stay";
		return commit((records) => deleteGoal(records, user.id, goal, today, destination), {
			announce: t("common.deleted", { name }),
		});
	};
}

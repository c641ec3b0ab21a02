import type { Day } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import { useQuestion } from "../../../hooks/useQuestion";
import { useWords } from "../../../i18n";

/** The choice behind "+". */
export function useAddMenu(): (day: Day) => Promise<void> {
	const navigation = useNavigation();
	const ask = useQuestion();
	const { t, dates } = useWords();

	return async (day) => {
		const editor = await ask<"EventEditor" | "TodoEditor" | "MoneyEntry">({
			title: t("calendar.addOn", { date: dates.day(day) }),
			choices: [
				{ value: "EventEditor", icon: "calendar-outline", label: t("calendar.event") },
				{ value: "TodoEditor", icon: "checkmark-circle-outline", label: t("calendar.todo") },
				{ value: "MoneyEntry", icon: "wallet-outline", label: t("calendar.money") },
			],
		});
		if (editor) navigation.navigate(editor, { day });
	};
}

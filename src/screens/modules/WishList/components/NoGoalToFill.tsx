import type { ReactElement } from "react";
import Button from "../../../../components/Button";
import Label from "../../../../components/Label";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectGoals } from "../selectors";
import NoGoalYet from "./NoGoalYet";

/** Says why no goal can take the leftover: none is active, or those that are have another currency. */
export default function NoGoalToFill({ onDeposit }: { onDeposit: () => void }): ReactElement {
	const { t } = useWords();
	const anyActive = useAppState(selectGoals).some(({ status }) => status === "active");
	if (!anyActive) return <NoGoalYet />;
	return (
		<>
			<Label tone="muted">{t("goals.allInOtherCurrencies")}</Label>
			<Button look="outlined" label={t("goals.makeDeposit")} onPress={onDeposit} />
		</>
	);
}

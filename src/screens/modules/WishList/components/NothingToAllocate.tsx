import { takeBack, type Leftover } from "@dayjar/domain";
import type { ReactElement } from "react";
import Button from "../../../../components/Button";
import Callout from "../../../../components/Callout";
import Label from "../../../../components/Label";
import { showToast } from "../../../../components/toast";
import { useCommit } from "../../../../hooks/useCommit";
import { useWords } from "../../../../i18n";
import { useAppState, useSession } from "../../../../store/hooks";
import { selectPurse, selectToday } from "../../../../store/selectors";

interface Props extends Leftover {
	onDeposit: () => void;
}

/** Says why a month has nothing to allocate, and what can be done instead. */
export default function NothingToAllocate({
	month,
	leftover,
	allocated,
	overAllocated,
	onDeposit,
}: Props): ReactElement {
	const { t, dates, money } = useWords();
	const { ledger } = useSession();
	const { commitOrToast } = useCommit();
	const purse = useAppState(selectPurse);
	const today = useAppState(selectToday);
	const values = { month: dates.month(month), amount: money.full(overAllocated || -leftover) };
	const withoutDeficit = allocated > 0 ? "goals.allAllocated" : "goals.noLeftover";

	function cover(): void {
		if (takeBack(ledger.records, purse, month, today).length === 0)
			return showToast(t("goals.nothingToTakeBack"));
		commitOrToast((records) => takeBack(records, purse, month, today), {
			announce: t("goals.tookBack", values),
		});
	}

	return (
		<>
			{overAllocated > 0 ? (
				<>
					<Callout hue="red" text={t("goals.overAllocated", values)} />
					<Button
						look="outlined"
						icon="return-down-back"
						label={t("goals.takeBack", values)}
						onPress={cover}
					/>
				</>
			) : (
				<Label size="label" tone="muted">
					{t(leftover < 0 ? "goals.overspent" : withoutDeficit, values)}
				</Label>
			)}
			<Button look="outlined" label={t("goals.makeDeposit")} onPress={onDeposit} />
		</>
	);
}

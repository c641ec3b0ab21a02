import type { Leftover } from "@dayjar/domain";
import type { ReactElement } from "react";
import ChipChoice from "../../../../components/ChipChoice";
import Field from "../../../../components/forms/Field";
import { useWords } from "../../../../i18n";

interface Props extends Pick<Leftover, "month" | "leftover"> {
	/** The goal's currency, if it is not the user's. */
	foreignCurrency: string | undefined;
	plain: boolean;
	onChange: (plain: boolean) => void;
}

export default function SourceField({
	month,
	leftover,
	foreignCurrency,
	plain,
	onChange,
}: Props): ReactElement {
	const { t, dates, money } = useWords();
	const obstacle = foreignCurrency
		? t("goals.otherCurrency", { currency: foreignCurrency })
		: leftover <= 0 && t("goals.depositOnly");
	const hints = [
		t("goals.remainingLeftover", { month: dates.month(month), amount: money.full(leftover) }),
		obstacle || (plain && t("goals.leavesLeftoverAlone")),
	];

	return (
		<Field label={t("goals.paidFrom")} hint={hints.filter(Boolean).join("\n")}>
			<ChipChoice
				label={t("goals.paidFrom")}
				options={[
					{ value: false, label: t("money.leftover"), disabled: Boolean(obstacle) },
					{ value: true, label: t("goals.source.plain.in") },
				]}
				value={plain}
				onChange={onChange}
			/>
		</Field>
	);
}

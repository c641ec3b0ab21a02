import type { Month } from "@dayjar/domain";
import type { ReactElement } from "react";
import { useWords } from "../i18n";
import { useAppState } from "../store/hooks";
import { selectMonthSummary } from "../store/selectors";
import Callout from "./Callout";

/** Says which of a month's records its totals leave out for being in another currency. */
export default function LeftOutNote({ month }: { month: Month }): ReactElement {
	const { t } = useWords();
	const { leftOut } = useAppState((state) => selectMonthSummary(state, month));
	return (
		<Callout
			text={Array.from(leftOut, ([currency, count]) => t("money.leftOut", { currency, count })).join(" ")}
		/>
	);
}

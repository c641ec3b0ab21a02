import { sumBy } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import Icon from "../../../../components/Icon";
import Label from "../../../../components/Label";
import Row from "../../../../components/Row";
import RowGroup from "../../../../components/RowGroup";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectEarlierLeftovers } from "../selectors";

export default function EarlierMonths(): ReactElement | null {
	const navigation = useNavigation();
	const { t, dates, money } = useWords();
	const months = useAppState(selectEarlierLeftovers);
	const [unfolded, setUnfolded] = useState(false);
	const several = months.length > 1;
	if (months.length === 0) return null;

	return (
		<RowGroup>
			{several && (
				<Row
					icon="albums-outline"
					title={t("goals.earlierMonths")}
					detail={t("goals.unallocated", { amount: money.full(sumBy(months, ({ leftover }) => leftover)) })}
					trailing={<Icon name={unfolded ? "chevron-up" : "chevron-down"} size={16} />}
					aria-expanded={unfolded}
					onPress={() => setUnfolded(!unfolded)}
				/>
			)}
			{(unfolded || !several) &&
				months.map(({ month, leftover, deficitSince }) => (
					<Row
						key={month}
						icon="time-outline"
						title={t("goals.leftoverOf", { month: dates.month(month) })}
						detail={
							deficitSince > 0 ? t("goals.deficitSince", { amount: money.full(deficitSince) }) : undefined
						}
						trailing={<Label strong>{money.full(leftover)}</Label>}
						leadsOn
						onPress={() => navigation.navigate("Allocate", { month })}
					/>
				))}
		</RowGroup>
	);
}

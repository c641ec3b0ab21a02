import { sumBy, type EarlierLeftover } from "@dayjar/domain";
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

	const ifAny = (
		key: "unallocated" | "tooMuchAllocated" | "deficitSince",
		amount: number,
	): string | undefined => (amount > 0 ? t(`goals.${key}`, { amount: money.full(amount) }) : undefined);
	const detailOf = ({ overAllocated, deficitSince }: EarlierLeftover): string | undefined =>
		ifAny("tooMuchAllocated", overAllocated) ?? ifAny("deficitSince", deficitSince);
	const unallocated = sumBy(months, ({ leftover }) => Math.max(0, leftover));
	const overAllocated = sumBy(months, (month) => month.overAllocated);
	const summary = [ifAny("unallocated", unallocated), ifAny("tooMuchAllocated", overAllocated)];

	return (
		<RowGroup>
			{several && (
				<Row
					icon="albums-outline"
					title={t("goals.earlierMonths")}
					detail={summary.filter(Boolean).join("\n")}
					trailing={<Icon name={unfolded ? "chevron-up" : "chevron-down"} size={16} />}
					aria-expanded={unfolded}
					onPress={() => setUnfolded(!unfolded)}
				/>
			)}
			{(unfolded || !several) &&
				months.map((earlier) => (
					<Row
						key={earlier.month}
						icon={earlier.overAllocated > 0 ? "alert-circle-outline" : "time-outline"}
						title={t("goals.leftoverOf", { month: dates.month(earlier.month) })}
						detail={detailOf(earlier)}
						trailing={
							<Label strong tone={earlier.leftover < 0 ? "red" : "text"}>
								{money.full(earlier.leftover)}
							</Label>
						}
						leadsOn
						onPress={() => navigation.navigate("Allocate", { month: earlier.month })}
					/>
				))}
		</RowGroup>
	);
}

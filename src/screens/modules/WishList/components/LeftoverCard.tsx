import { monthOf } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../../../components/Button";
import Card from "../../../../components/Card";
import FigureRow from "../../../../components/FigureRow";
import Label from "../../../../components/Label";
import LeftOutNote from "../../../../components/LeftOutNote";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectLeftover, selectToday } from "../../../../store/selectors";
import { layout, RADIUS, usePalette } from "../../../../theme";
import { selectEarlierLeftovers } from "../selectors";
import CoinJar from "./CoinJar";
import NothingToAllocate from "./NothingToAllocate";

const LONG_FIGURE = 10;

export default function LeftoverCard(): ReactElement {
	const navigation = useNavigation();
	const { t, dates, money } = useWords();
	const { accent, card } = usePalette();
	const day = useAppState(selectToday);
	const working = useAppState((state) => selectLeftover(state, monthOf(day)));
	const { month, income, expense, allocated, fromGoals, leftover } = working;
	const earlier = useAppState(selectEarlierLeftovers).find((each) => each.leftover > 0);
	const figure = money.full(leftover);

	return (
		<Card>
			<LinearGradient colors={[accent.soft, card]} style={[StyleSheet.absoluteFill, styles.glow]} />
			<View style={layout.spread}>
				<View style={layout.fill}>
					<Label size="label" tone="accent" strong>
						{t("goals.leftoverOf", { month: dates.month(month) })}
					</Label>
					<Label
						testID="leftover"
						size={figure.length > LONG_FIGURE ? "title" : "display"}
						tone={leftover < 0 ? "red" : "text"}
					>
						{figure}
					</Label>
				</View>
				<CoinJar fullness={leftover > 0 ? leftover / Math.max(income, leftover) : 0} />
			</View>
			<FigureRow
				figures={[
					{ name: t("money.income"), text: money.full(income) },
					{ name: `− ${t("money.expenses")}`, text: money.full(expense) },
					{ name: `− ${t("goals.allocated")}`, text: money.full(allocated) },
					...(fromGoals > 0 ? [{ name: `+ ${t("goals.fromSavings")}`, text: money.full(fromGoals) }] : []),
				]}
			/>
			<LeftOutNote month={month} />
			{leftover <= 0 && earlier ? (
				<Button
					icon="sparkles"
					label={t("goals.allocateFrom", {
						month: dates.month(earlier.month),
						amount: money.full(earlier.leftover),
					})}
					onPress={() => navigation.navigate("Allocate", { month: earlier.month })}
				/>
			) : (
				<Button
					icon="sparkles"
					label={t("goals.allocate")}
					disabled={leftover <= 0}
					onPress={() => navigation.navigate("Allocate", { month })}
				/>
			)}
			{leftover <= 0 && (
				<NothingToAllocate
					{...working}
					onDeposit={() => navigation.navigate("GoalContribution", { day, plain: true })}
				/>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({ glow: { borderRadius: RADIUS.card } });

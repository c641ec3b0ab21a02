import { budgetLevel, type Month } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import EmojiTile from "../../../../components/EmojiTile";
import IconButton from "../../../../components/IconButton";
import Label from "../../../../components/Label";
import Touch from "../../../../components/Touch";
import { useWords } from "../../../../i18n";
import { layout, SPACE } from "../../../../theme";
import type { BudgetLine } from "../selectors";
import LimitControls from "./LimitControls";
import SpendingBar from "./SpendingBar";

interface Props extends BudgetLine {
	month: Month;
	monthTotal: number;
	adjusting: boolean;
	onAdjust: (budgetId: string | null) => void;
}

function BudgetRow({ month, monthTotal, adjusting, onAdjust, ...line }: Props): ReactElement {
	const { budget, spent } = line;
	const navigation = useNavigation();
	const { t, money } = useWords();
	const [dragged, setDragged] = useState<number>();
	const limit = dragged ?? line.limit;
	const over = budgetLevel(spent, limit) === "over";

	const amounts =
		limit === null
			? money.full(spent)
			: t("money.spentOf", { spent: money.full(spent), limit: money.full(limit) });
	const standing =
		limit === null
			? t("money.noLimit")
			: t(over ? "money.overBy" : "money.left", { amount: money.full(Math.abs(limit - spent)) });

	return (
		<View style={styles.row}>
			<View style={layout.tight}>
				{/* Behind its content and not around it, so that the bar and the button keep their own roles. */}
				<Touch
					aria-label={t("money.recordsOf", { name: budget.name })}
					onPress={() => navigation.navigate("MoneyRecords", { month, budgetId: budget.id })}
					style={StyleSheet.absoluteFill}
				/>
				<View style={[layout.row, styles.passThrough]}>
					<View style={[layout.row, layout.fill, styles.inert]}>
						<EmojiTile emoji={budget.icon} />
						<View style={layout.fill}>
							<Label strong>{budget.name}</Label>
							<View style={layout.wrap}>
								<Label size="note">{amounts}</Label>
								<Label size="note" tone={over ? "red" : "muted"} strong={over}>
									{standing}
								</Label>
							</View>
						</View>
					</View>
					<IconButton
						icon={adjusting ? "chevron-up" : "options-outline"}
						size={22}
						label={t("money.adjustLimit", { name: budget.name })}
						aria-expanded={adjusting}
						onPress={() => onAdjust(adjusting ? null : budget.id)}
					/>
				</View>
				<SpendingBar
					label={budget.name}
					text={`${amounts}, ${standing}`}
					spent={spent}
					limit={limit}
					monthTotal={monthTotal}
				/>
			</View>
			{adjusting && (
				<LimitControls key={month} {...line} limit={limit} month={month} onPreview={setDragged} />
			)}
		</View>
	);
}

export default memo(BudgetRow);

const styles = StyleSheet.create({
	row: { paddingHorizontal: SPACE.medium, paddingTop: 10, paddingBottom: 14, gap: 12 },
	passThrough: { pointerEvents: "box-none", marginRight: -10 },
	inert: { pointerEvents: "none", gap: 12 },
});

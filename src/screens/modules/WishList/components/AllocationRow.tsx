import { decimalsOf, percentOf, type GoalProgress } from "@dayjar/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AmountSlider from "../../../../components/AmountSlider";
import Card from "../../../../components/Card";
import ExactAmountInput from "../../../../components/forms/ExactAmountInput";
import Field from "../../../../components/forms/Field";
import Label from "../../../../components/Label";
import { useWords } from "../../../../i18n";
import { layout } from "../../../../theme";
import type { Allocation } from "../useAllocation";
import GoalBar from "./GoalBar";

interface Props extends Pick<Allocation, "drag" | "type" | "ceilingOf"> {
	progress: GoalProgress;
	leftover: number;
	share: number;
	typed: string | undefined;
	error: string | undefined;
}

function AllocationRow({
	progress,
	leftover,
	share,
	typed,
	error,
	drag,
	type,
	ceilingOf,
}: Props): ReactElement {
	const { goal, saved, remaining, percent, pace } = progress;
	const { id, name, icon, currency, target } = goal;
	const { t, money } = useWords();
	const need = pace?.dueNow
		? t("goals.dueNow", { amount: money.full(pace.dueNow) })
		: t("goals.toGo", { amount: money.full(remaining) });

	return (
		<Card style={styles.card}>
			<View style={layout.spread}>
				<View style={layout.fill}>
					<Label strong>{`${icon} ${name}`}</Label>
					<Label size="note" tone="muted">
						{need}
					</Label>
				</View>
				<Label size="label" tone={share > 0 ? "accent" : "muted"} strong>
					{share > 0
						? t("goals.gain", { from: percent, to: percentOf(saved + share, target) })
						: t("common.percent", { percent })}
				</Label>
			</View>
			<GoalBar progress={progress} gain={share} />
			<Field error={error}>
				<View style={layout.row}>
					<View style={layout.fill}>
						<AmountSlider
							label={t("goals.shareOf", { name })}
							text={money.full(share)}
							amount={share}
							end={Math.min(leftover, remaining)}
							step={10 ** decimalsOf(currency)}
							ceiling={() => ceilingOf(id)}
							onDrag={(amount) => drag(id, amount)}
							onRelease={(amount) => drag(id, amount)}
						/>
					</View>
					<ExactAmountInput
						aria-label={t("goals.exactShareOf", { name })}
						currency={currency}
						placeholder={money.digits(0)}
						value={typed ?? (share > 0 ? money.digits(share) : "")}
						invalid={error !== undefined}
						onChangeText={(text) => type(id, text)}
					/>
				</View>
			</Field>
		</Card>
	);
}

export default memo(AllocationRow);

const styles = StyleSheet.create({ card: { paddingVertical: 12, gap: 10 } });

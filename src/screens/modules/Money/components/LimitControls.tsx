import { setLimit, SLIDER_STEP, sliderEnd, type Month } from "@dayjar/domain";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import AmountSlider from "../../../../components/AmountSlider";
import Button from "../../../../components/Button";
import { describeAmountProblem } from "../../../../components/forms/amountSchema";
import ExactAmountInput from "../../../../components/forms/ExactAmountInput";
import Field from "../../../../components/forms/Field";
import Label from "../../../../components/Label";
import { useCommit } from "../../../../hooks/useCommit";
import { useHeldWhile } from "../../../../hooks/useHeldWhile";
import { useOnLeaving } from "../../../../hooks/useOnLeaving";
import { useWords } from "../../../../i18n";
import { describeFailure } from "../../../../i18n/describeFailure";
import { useAppState } from "../../../../store/hooks";
import { selectCurrency } from "../../../../store/selectors";
import { layout } from "../../../../theme";
import type { BudgetLine } from "../selectors";

interface Props extends BudgetLine {
	month: Month;
	/** The limit under the finger, until it is saved. */
	onPreview: (limit: number | undefined) => void;
}

export default function LimitControls({
	budget,
	spent,
	spentLastMonth,
	limit,
	month,
	onPreview,
}: Props): ReactElement {
	const words = useWords();
	const { t, dates, money } = words;
	const { commit } = useCommit();
	const [typed, setTyped] = useState<string>();
	const currency = useHeldWhile(typed !== undefined, useAppState(selectCurrency));
	const [error, setError] = useState<string>();

	async function save(amount: number | null): Promise<void> {
		try {
			await commit([setLimit(budget.id, month, currency, amount)]);
			setTyped(undefined);
			setError(undefined);
		} catch (failure) {
			setError(describeFailure(failure, t));
		}
		onPreview(undefined);
	}

	function saveTyped(): void {
		if (typed === undefined) return;
		const parsed = money.parse(typed, currency);
		if (parsed.ok) void save(parsed.amount);
		else if (parsed.reason === "empty" || parsed.reason === "zero")
			void save(parsed.reason === "zero" ? 0 : null);
		else setError(describeAmountProblem(words, parsed.reason, currency));
	}

	// On a phone, tapping a button does not blur the field, so it can go away with its text unsaved.
	useOnLeaving(saveTyped);

	return (
		<Field error={error}>
			<View style={layout.row}>
				<View style={layout.fill}>
					<AmountSlider
						label={t("money.limitOf", { name: budget.name })}
						text={limit === null ? t("money.noLimit") : money.full(limit)}
						amount={limit ?? 0}
						end={sliderEnd(spentLastMonth, spent)}
						step={SLIDER_STEP}
						onDrag={onPreview}
						onRelease={(amount) => {
							onPreview(amount);
							void save(amount);
						}}
					/>
				</View>
				<ExactAmountInput
					aria-label={t("money.exactLimitOf", { name: budget.name })}
					currency={currency}
					placeholder={t("money.noLimit")}
					value={typed ?? (limit === null ? "" : money.digits(limit))}
					invalid={error !== undefined}
					onChangeText={setTyped}
					onBlur={saveTyped}
				/>
			</View>
			<View style={layout.spread}>
				<Label size="note" tone="muted" style={layout.shrink}>
					{t("money.appliesFrom", { month: dates.month(month) })}
				</Label>
				<Button
					look="link"
					label={t("money.removeLimit")}
					disabled={limit === null}
					onPress={() => void save(null)}
				/>
			</View>
		</Field>
	);
}

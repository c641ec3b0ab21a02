import { allocate, totalOf, type GoalProgress } from "@dayjar/domain";
import { useRef, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import Chip from "../../../../components/Chip";
import Label from "../../../../components/Label";
import FormSheet from "../../../../components/sheets/FormSheet";
import Sheet from "../../../../components/sheets/Sheet";
import { useFocusInView } from "../../../../components/sheets/useFocusInView";
import { useCommit } from "../../../../hooks/useCommit";
import { useHeldWhile } from "../../../../hooks/useHeldWhile";
import { useRouteSheet } from "../../../../hooks/useSheet";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectLeftover, selectPurse, selectToday } from "../../../../store/selectors";
import { layout, SPACE } from "../../../../theme";
import type { ScreenProps } from "../../../../types/routes";
import AllocationRow from "../components/AllocationRow";
import NoGoalToFill from "../components/NoGoalToFill";
import NothingToAllocate from "../components/NothingToAllocate";
import { selectAllocatableGoals } from "../selectors";
import { useAllocation } from "../useAllocation";

const SPLIT_NAMES = ["evenly", "byPriority", "byDeadline"] as const;

export default function AllocateSheet({ navigation, route }: ScreenProps<"Allocate">): ReactElement {
	const { month } = route.params;
	const { t, dates, money } = useWords();
	const { commit } = useCommit();
	const sheet = useRouteSheet();
	const purse = useAppState(selectPurse);
	const today = useAppState(selectToday);
	const goals = useHeldWhile(sheet.leaving, useAppState(selectAllocatableGoals));
	const working = useHeldWhile(
		sheet.leaving,
		useAppState((state) => selectLeftover(state, month)),
	);
	const { leftover } = working;
	const { shares, remaining, typed, errors, split, applySplit, ...rowActions } = useAllocation(
		goals,
		leftover,
		purse.currency,
	);
	const total = totalOf(shares);
	const list = useRef<FlatList<GoalProgress>>(null);
	useFocusInView(() => list.current?.getNativeScrollRef());

	if (leftover <= 0 || goals.length === 0) {
		const deposit = (): void => navigation.replace("GoalContribution", { day: today, plain: true });
		return (
			<Sheet control={sheet} title={t("goals.allocate")}>
				{leftover > 0 ? (
					<NoGoalToFill onDeposit={deposit} />
				) : (
					<NothingToAllocate {...working} onDeposit={deposit} />
				)}
			</Sheet>
		);
	}

	async function confirm(): Promise<void> {
		const announce = t("goals.allocatedAmount", { amount: money.full(total) });
		await commit((records) => allocate(records, purse, month, shares, today), { announce });
		sheet.close();
	}

	const header = (
		<View>
			<Label testID="remaining" size="figure" tone="accent">
				{money.full(remaining)}
			</Label>
			<Label size="note" tone="muted">
				{t("goals.remainsOf", { month: dates.month(month), amount: money.full(leftover) })}
			</Label>
		</View>
	);
	const splits = (
		<View style={layout.wrap}>
			{SPLIT_NAMES.map((name) => (
				<Chip
					key={name}
					stretch
					label={t(`goals.split.${name}`)}
					disabled={name === "byDeadline" && !goals.some(({ pace }) => pace?.dueNow)}
					chosen={name === split || undefined}
					onPress={() => applySplit(name)}
				/>
			))}
		</View>
	);

	return (
		<FormSheet
			holdsList
			control={sheet}
			title={t("goals.allocate")}
			header={header}
			dirty={total > 0}
			disabled={total === 0 || Object.values(errors).some(Boolean)}
			submitLabel={t("goals.allocateAmount", { amount: money.full(total) })}
			onSubmit={confirm}
		>
			<FlatList
				ref={list}
				data={goals}
				ListHeaderComponent={splits}
				keyExtractor={({ goal }) => goal.id}
				initialNumToRender={5}
				windowSize={3}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.rows}
				renderItem={({ item }) => {
					const { id } = item.goal;
					return (
						<AllocationRow
							{...rowActions}
							progress={item}
							leftover={leftover}
							share={shares[id] ?? 0}
							typed={typed[id]}
							error={errors[id]}
						/>
					);
				}}
			/>
		</FormSheet>
	);
}

const styles = StyleSheet.create({
	rows: { gap: SPACE.small, paddingHorizontal: SPACE.medium, paddingBottom: SPACE.tiny },
});

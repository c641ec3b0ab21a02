import { undoContribution, type GoalEntry } from "@dayjar/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Badge from "../../../../components/Badge";
import Button from "../../../../components/Button";
import Card from "../../../../components/Card";
import Label from "../../../../components/Label";
import { useCommit } from "../../../../hooks/useCommit";
import { useMemberName } from "../../../../hooks/useMemberName";
import { useConfirmation } from "../../../../hooks/useQuestion";
import { useWords } from "../../../../i18n";
import { describeSource } from "../../../../i18n/describeSource";
import { useSession } from "../../../../store/hooks";
import { layout, SPACE } from "../../../../theme";

export default function HistoryRow({ contribution, undone }: GoalEntry): ReactElement {
	const { userId, localDate, currency, purpose } = contribution;
	const words = useWords();
	const { t, dates, money } = words;
	const { ledger, user } = useSession();
	const { commitOrToast } = useCommit();
	const confirm = useConfirmation();
	const nameOf = useMemberName();
	const amount = money.signed(contribution.amount, currency);
	const details = [
		dates.day(localDate, "short"),
		userId !== user.id && nameOf(userId),
		describeSource(contribution, words),
	];

	async function undo(): Promise<void> {
		const reachesFurther = undoContribution(ledger.records, contribution).length > 1;
		const question = {
			title: t("goals.undoTitle"),
			message: t(`goals.undoMessage.${purpose}`),
			action: t("goals.undoAll"),
		};
		if (!reachesFurther || (await confirm(question)))
			commitOrToast((records) => undoContribution(records, contribution));
	}

	return (
		<Card flush style={[layout.row, styles.row]}>
			<View style={layout.fill}>
				<Label tone={undone ? "muted" : "text"} strong style={undone && styles.undone}>
					{amount}
				</Label>
				<Label size="note" tone="muted">
					{details.filter(Boolean).join(" · ")}
				</Label>
			</View>
			{undone && <Badge text={t("goals.undone")} />}
			{!undone && userId === user.id && (
				<Button
					look="link"
					label={t("common.undo")}
					aria-label={t("goals.undoEntry", { amount })}
					onPress={() => void undo()}
				/>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: 60, paddingHorizontal: SPACE.medium, paddingVertical: SPACE.small },
	undone: { textDecorationLine: "line-through" },
});

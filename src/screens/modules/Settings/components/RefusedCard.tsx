import { isOutdated, refilableEdit, refileChanges, retryChanges, type RefusedItem } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import Button from "../../../../components/Button";
import Callout from "../../../../components/Callout";
import Card from "../../../../components/Card";
import Label from "../../../../components/Label";
import { useAttempt } from "../../../../hooks/useAttempt";
import { useCommit } from "../../../../hooks/useCommit";
import { useConfirmation, useQuestion, type Choice } from "../../../../hooks/useQuestion";
import { useWords } from "../../../../i18n";
import { describeRecord } from "../../../../i18n/describeRecord";
import { useAppState, useSession } from "../../../../store/hooks";
import { selectCategories, selectTimeZone } from "../../../../store/selectors";
import { layout } from "../../../../theme";

export default function RefusedCard({ item }: { item: RefusedItem }): ReactElement {
	const navigation = useNavigation();
	const { t, dates, money } = useWords();
	const { ledger, user } = useSession();
	const { commit } = useCommit();
	const { run, failure } = useAttempt();
	const ask = useQuestion();
	const confirm = useConfirmation();
	const categories = useAppState(selectCategories);
	const timeZone = useAppState(selectTimeZone);

	const refilable = refilableEdit(item, user.id);
	const headline = refilable ?? item.find((edit) => edit.kind === "moneyRecord") ?? item[0];
	const { kind, id, refusal = "invalid" } = headline;
	const { record } = item.filter((edit) => edit.id === id).at(-1) ?? item[0];
	const { name, day, note } = describeRecord(ledger.records, kind, record, timeZone);
	const amount = "amount" in record && record.amount !== null && money.full(record.amount, record.currency);

	async function refile(): Promise<void> {
		const choices: Choice<string | null>[] = categories.map((each) => ({
			value: each.id,
			label: each.name,
			detail: each.isShared ? t("common.seenByMembers", { name: each.name }) : undefined,
			color: each.color,
		}));
		if (kind === "moneyRecord" || kind === "goal")
			choices.unshift({ value: null, label: t("sync.keepPrivate"), icon: "person-outline" });
		const categoryId = await ask({
			title: t("sync.refileTitle"),
			message: choices.length === 0 ? t("sync.needsCategory") : undefined,
			choices,
		});
		if (categoryId !== undefined)
			await commit((records) => refileChanges(records, user.id, item, categoryId), { replacing: item });
	}

	async function discard(): Promise<void> {
		if (await confirm({ title: t("sync.discardTitle"), action: t("sync.discardForGood") }))
			await commit([], { replacing: item });
	}

	function findRemedy(): { label: string; onPress: () => void } | undefined {
		if (refilable) return { label: t("sync.refile"), onPress: () => run(refile) };
		if (!isOutdated(item))
			return {
				label: t("common.tryAgain"),
				onPress: () => run(() => commit(retryChanges(item), { replacing: item })),
			};
		return day
			? { label: t("sync.openDay"), onPress: () => navigation.navigate("DayDetail", { day }) }
			: undefined;
	}
	const remedy = findRemedy();

	return (
		<Card>
			<View>
				<Label size="heading" selectable>
					{name ?? t(`sync.kinds.${kind}`)}
				</Label>
				<Label size="note" tone="muted">
					{[t(`sync.kinds.${kind}`), day && dates.day(day), amount].filter(Boolean).join(" · ")}
				</Label>
			</View>
			{note ? <Label selectable>{note}</Label> : null}
			<Callout hue={failure ? "red" : "amber"} text={failure ?? t(`errors.refusal.${refusal}`)} />
			<View style={layout.row}>
				<Button look="danger" label={t("common.discard")} style={layout.fill} onPress={() => run(discard)} />
				{remedy && <Button {...remedy} style={layout.fill} />}
			</View>
		</Card>
	);
}

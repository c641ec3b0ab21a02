import type { Day } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Card from "../../../../components/Card";
import Label from "../../../../components/Label";
import MoneyRow from "../../../../components/MoneyRow";
import Section from "../../../../components/Section";
import SignedAmount from "../../../../components/SignedAmount";
import TotalsRow from "../../../../components/TotalsRow";
import { useMemberName } from "../../../../hooks/useMemberName";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectPurse } from "../../../../store/selectors";
import { layout, SPACE } from "../../../../theme";
import { selectDayMoney } from "../selectors";
import AddRow from "./AddRow";
import LongList from "./LongList";

/** The user's own money with its totals, then each other member's or other currency's with a subtotal. */
export default function DayMoney({ day }: { day: Day }): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	const nameOf = useMemberName();
	const purse = useAppState(selectPurse);
	const purses = useAppState((state) => selectDayMoney(state, day));
	const own = purses.find(({ userId, currency }) => userId === purse.userId && currency === purse.currency);

	return (
		<Section title={t("calendar.money")}>
			{own && (
				<Card>
					<TotalsRow {...own} />
				</Card>
			)}
			<LongList
				items={own?.records ?? []}
				renderItem={(record) => <MoneyRow key={record.id} record={record} />}
			>
				<AddRow label={t("money.addRecord")} onPress={() => navigation.navigate("MoneyEntry", { day })} />
			</LongList>
			{purses
				.filter((each) => each !== own)
				.map(({ userId, currency, records, net }) => (
					<Fragment key={userId + currency}>
						<View style={[layout.spread, styles.subtotal]}>
							<Label size="label" tone="muted" strong style={layout.shrink}>
								{userId === purse.userId ? t("money.inCurrency", { currency }) : nameOf(userId)}
							</Label>
							<SignedAmount size="label" amount={net} currency={currency} />
						</View>
						<LongList items={records} renderItem={(record) => <MoneyRow key={record.id} record={record} />} />
					</Fragment>
				))}
		</Section>
	);
}

const styles = StyleSheet.create({ subtotal: { paddingHorizontal: SPACE.medium, paddingTop: SPACE.tiny } });

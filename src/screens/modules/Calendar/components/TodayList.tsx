import { monthOf } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import Button from "../../../../components/Button";
import Card from "../../../../components/Card";
import EmojiTile from "../../../../components/EmojiTile";
import Label from "../../../../components/Label";
import LeftOutNote from "../../../../components/LeftOutNote";
import MoneyRow from "../../../../components/MoneyRow";
import Row from "../../../../components/Row";
import RowGroup from "../../../../components/RowGroup";
import Section from "../../../../components/Section";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectLeftover, selectToday, selectUserId } from "../../../../store/selectors";
import { selectDayEvents, selectDayMoney, selectDayTodos } from "../selectors";
import { useAddMenu } from "../useAddMenu";
import AddRow from "./AddRow";
import DayEventRow, { keyOfDayEvent } from "./DayEventRow";
import TodoRow from "./TodoRow";

const MOST_OF_EACH = 4;

/** What stands under the grid: today's items, and this month's leftover. */
function TodayList(): ReactElement {
	const navigation = useNavigation();
	const { t, dates, money } = useWords();
	const addOn = useAddMenu();
	const day = useAppState(selectToday);
	const ownId = useAppState(selectUserId);
	const events = useAppState((state) => selectDayEvents(state, day));
	const todos = useAppState((state) => selectDayTodos(state, day));
	const purses = useAppState((state) => selectDayMoney(state, day));
	const { month, leftover } = useAppState((state) => selectLeftover(state, monthOf(day)));

	const records = purses.flatMap((purse) => (purse.userId === ownId ? purse.records : []));
	const rows = [
		...events
			.slice(0, MOST_OF_EACH)
			.map((item) => <DayEventRow key={keyOfDayEvent(item)} item={item} day={day} brief />),
		...todos.slice(0, MOST_OF_EACH).map((item) => <TodoRow key={item.todo.id} {...item} day={day} />),
		...records.slice(0, MOST_OF_EACH).map((record) => <MoneyRow key={record.id} record={record} />),
	];
	const count = events.length + todos.length + records.length - rows.length;
	const openDay = (): void => navigation.navigate("DayDetail", { day });

	return (
		<Section
			title={t("calendar.today")}
			action={<Button look="link" label={dates.day(day)} onPress={openDay} />}
		>
			<RowGroup>
				{rows}
				{count > 0 && <Button look="link" label={t("common.showMore", { count })} onPress={openDay} />}
				{rows.length === 0 && <AddRow label={t("calendar.planToday")} onPress={() => void addOn(day)} />}
			</RowGroup>
			<Card flush>
				<Row
					leading={<EmojiTile emoji="🪙" hue="amber" />}
					title={t("goals.leftoverOf", { month: dates.month(month) })}
					trailing={
						<Label size="heading" tone={leftover < 0 ? "red" : "text"}>
							{money.full(leftover)}
						</Label>
					}
					leadsOn
					onPress={() => navigation.navigate("Tabs", { screen: "WishList" })}
				/>
			</Card>
			<LeftOutNote month={month} />
		</Section>
	);
}

export default memo(TodayList);

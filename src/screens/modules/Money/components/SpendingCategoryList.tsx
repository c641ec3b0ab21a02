import type { MoneyRecord } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Button from "../../../../components/Button";
import EmojiTile from "../../../../components/EmojiTile";
import Row from "../../../../components/Row";
import RowGroup from "../../../../components/RowGroup";
import Section from "../../../../components/Section";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectBudgets } from "../../../../store/selectors";

interface Props {
	type: MoneyRecord["type"];
	title: string;
}

export default function SpendingCategoryList({ type, title }: Props): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	const budgets = useAppState((state) => selectBudgets(state, type));
	const edit = (budgetId?: string): void => navigation.navigate("SpendingCategoryEditor", { type, budgetId });

	return (
		<Section
			title={title}
			action={
				<Button
					look="link"
					icon="add"
					label={t("common.new")}
					aria-label={t(`money.newCategory.${type}`)}
					onPress={() => edit()}
				/>
			}
		>
			<RowGroup>
				{budgets.map(({ id, name, icon }) => (
					<Row key={id} leading={<EmojiTile emoji={icon} />} title={name} leadsOn onPress={() => edit(id)} />
				))}
			</RowGroup>
		</Section>
	);
}

import { useState, type ReactElement } from "react";
import { FlatList } from "react-native";
import { useSheet } from "../../hooks/useSheet";
import { useWords } from "../../i18n";
import { RADIUS, SPACE, themed } from "../../theme";
import Divider from "../Divider";
import EmptyState from "../EmptyState";
import Input from "../forms/Input";
import Icon from "../Icon";
import Label from "../Label";
import Row from "../Row";
import Sheet from "./Sheet";

export interface PickerProps<Value> {
	title: string;
	message?: string;
	options: readonly { value: Value; label: string; detail?: string }[];
	value: Value | undefined;
	onPick: (value: Value) => void;
	onClosed: () => void;
}

const searchKey = (text: string): string => text.normalize("NFKC").toLowerCase().trim();

/** One out of a long list, with a search field. */
export default function PickerSheet<Value extends string>({
	title,
	message,
	options,
	value,
	onPick,
	onClosed,
}: PickerProps<Value>): ReactElement {
	const styles = useThemedStyles();
	const { t } = useWords();
	const sheet = useSheet(onClosed);
	const [query, setQuery] = useState("");
	const matches = options.filter((option) =>
		searchKey(Object.values(option).join(" ")).includes(searchKey(query)),
	);

	const header = (
		<>
			{message ? (
				<Label size="label" tone="muted">
					{message}
				</Label>
			) : null}
			<Input
				aria-label={t("common.search")}
				placeholder={t("common.search")}
				leading={<Icon name="search" />}
				autoCorrect={false}
				value={query}
				onChangeText={setQuery}
			/>
		</>
	);

	return (
		<Sheet control={sheet} title={title} header={header} holdsList>
			<FlatList
				data={matches}
				keyExtractor={(option) => option.value}
				keyboardShouldPersistTaps="handled"
				ItemSeparatorComponent={Divider}
				ListEmptyComponent={<EmptyState icon="search" text={t("common.noMatches")} />}
				style={styles.list}
				renderItem={({ item }) => (
					<Row
						role="radio"
						aria-checked={item.value === value}
						title={item.label}
						value={item.detail}
						trailing={item.value === value && <Icon name="checkmark" tone="accent" />}
						onPress={() => sheet.close(() => onPick(item.value))}
					/>
				)}
			/>
		</Sheet>
	);
}

const useThemedStyles = themed(({ card }) => ({
	list: { height: 480, margin: SPACE.medium, marginTop: 0, borderRadius: RADIUS.card, backgroundColor: card },
}));

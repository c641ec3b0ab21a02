import { refusedItems } from "@dayjar/domain";
import type { ReactElement } from "react";
import { FlatList } from "react-native";
import EmptyState from "../../../../components/EmptyState";
import DetailFrame from "../../../../components/frames/DetailFrame";
import { useBodyStyle } from "../../../../components/frames/useBodyStyle";
import Label from "../../../../components/Label";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import RefusedCard from "../components/RefusedCard";

export default function NotSyncedScreen(): ReactElement {
	const { t } = useWords();
	const items = refusedItems(useAppState(({ sync }) => sync.refused));
	const explanation = (
		<Label size="label" tone="muted">
			{t("sync.notSyncedHelp")}
		</Label>
	);

	return (
		<DetailFrame title={t("sync.notSynced")} withoutBanner>
			<FlatList
				data={items}
				keyExtractor={([{ key }]) => String(key)}
				contentContainerStyle={useBodyStyle()}
				renderItem={({ item }) => <RefusedCard item={item} />}
				ListHeaderComponent={items.length > 0 ? explanation : null}
				ListEmptyComponent={<EmptyState icon="cloud-done" text={t("sync.nothingRefused")} />}
			/>
		</DetailFrame>
	);
}

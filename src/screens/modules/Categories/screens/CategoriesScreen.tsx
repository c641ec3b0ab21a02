import { reorderList, type Category } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../../../components/Button";
import Dot from "../../../../components/Dot";
import EmptyState from "../../../../components/EmptyState";
import Field from "../../../../components/forms/Field";
import ScrollBody from "../../../../components/frames/ScrollBody";
import TabFrame from "../../../../components/frames/TabFrame";
import IconButton from "../../../../components/IconButton";
import Label from "../../../../components/Label";
import ReorderList from "../../../../components/ReorderList";
import SharedBadge from "../../../../components/SharedBadge";
import Touch from "../../../../components/Touch";
import { useCommit } from "../../../../hooks/useCommit";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectCategories, selectIsOffline, selectUserId } from "../../../../store/selectors";
import { layout, SPACE } from "../../../../theme";

export default function CategoriesScreen(): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	const { commitOrToast } = useCommit();
	const userId = useAppState(selectUserId);
	const categories = useAppState(selectCategories);
	const offline = useAppState(selectIsOffline);
	const create = (): void => navigation.navigate("CategoryEditor", {});

	const renderCategory = ({ id: categoryId, name, color, isShared }: Category): ReactElement => (
		<View style={layout.row}>
			<Touch
				onPress={() => navigation.navigate("CategoryEditor", { categoryId })}
				style={[layout.row, layout.fill, styles.name]}
			>
				<Dot color={color} size={18} />
				<View style={[layout.wrap, layout.fill]}>
					<Label size="heading" style={layout.shrink}>
						{name}
					</Label>
					{isShared && <SharedBadge />}
				</View>
			</Touch>
			<IconButton
				icon={isShared ? "people-outline" : "person-add-outline"}
				size={21}
				label={t("sharing.shareNamed", { name })}
				disabled={offline}
				onPress={() => navigation.navigate("Share", { categoryId })}
			/>
		</View>
	);

	return (
		<TabFrame title={t("tabs.Categories")} add={{ label: t("categories.new"), onPress: create }}>
			<ScrollBody>
				{categories.length === 0 ? (
					<EmptyState icon="layers" text={t("categories.none")}>
						<Button label={t("categories.createFirst")} onPress={create} />
					</EmptyState>
				) : (
					<ReorderList
						items={categories}
						nameOf={({ name }) => name}
						renderItem={renderCategory}
						onReorder={(ordered) => commitOrToast([reorderList(userId, "categories", ordered)])}
					/>
				)}
				<Field hint={offline ? t("sharing.needsConnection") : undefined}>
					<Button
						look="soft"
						icon="enter-outline"
						label={t("sharing.joinWithCode")}
						disabled={offline}
						onPress={() => navigation.navigate("Join")}
					/>
				</Field>
			</ScrollBody>
		</TabFrame>
	);
}

const styles = StyleSheet.create({
	name: { minHeight: 60, paddingLeft: SPACE.medium, paddingVertical: SPACE.small, gap: 12 },
});

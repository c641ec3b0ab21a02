import { use, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";
import { useWords } from "../i18n";
import { layout, SPACE, TOUCH_TARGET } from "../theme";
import Card from "./Card";
import { ScrollerContext } from "./frames/ScrollerContext";
import Icon from "./Icon";

interface Props<Item> {
	items: Item[];
	nameOf: (item: Item) => string;
	renderItem: (item: Item, index: number) => ReactElement;
	onReorder: (items: Item[]) => void;
}

/** Cards that are dragged into order by a handle. A screen reader moves them with the handle's actions. */
export default function ReorderList<Item extends { id: string }>({
	items,
	nameOf,
	renderItem,
	onReorder,
}: Props<Item>): ReactElement {
	const { t } = useWords();

	function move(item: Item, places: number): void {
		const others = items.filter((each) => each !== item);
		others.splice(Math.max(0, items.indexOf(item) + places), 0, item);
		onReorder(others);
	}

	return (
		<Sortable.Grid
			data={items}
			columns={1}
			rowGap={SPACE.small}
			scrollableRef={use(ScrollerContext)}
			customHandle
			dragActivationDelay={0}
			dragActivationFailOffset={Infinity}
			activeItemScale={1.02}
			overDrag="vertical"
			itemEntering={null}
			itemExiting={null}
			onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onReorder(data)}
			renderItem={({ item, index }) => (
				<Card flush style={styles.card}>
					<View style={layout.fill}>{renderItem(item, index)}</View>
					<Sortable.Handle>
						<View
							accessible
							role="button"
							aria-label={t("common.reorder", { name: nameOf(item) })}
							accessibilityActions={[
								{ name: "up", label: t("common.moveUp") },
								{ name: "down", label: t("common.moveDown") },
							]}
							onAccessibilityAction={({ nativeEvent }) =>
								move(item, nativeEvent.actionName === "up" ? -1 : 1)
							}
							style={[layout.center, styles.handle]}
						>
							<Icon name="reorder-two" size={24} />
						</View>
					</Sortable.Handle>
				</Card>
			)}
		/>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", paddingRight: SPACE.tiny },
	handle: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});

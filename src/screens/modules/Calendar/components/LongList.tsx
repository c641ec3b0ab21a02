import { useState, type PropsWithChildren, type ReactElement } from "react";
import Button from "../../../../components/Button";
import RowGroup from "../../../../components/RowGroup";
import { useWords } from "../../../../i18n";

interface Props<Item> extends PropsWithChildren {
	items: readonly Item[];
	renderItem: (item: Item) => ReactElement;
}

const FIRST_ROWS = 15;
const MORE_ROWS = 50;

/** Shows a crowded day's rows a stretch at a time, so that the sections below stay within reach. */
export default function LongList<Item>({ items, renderItem, children }: Props<Item>): ReactElement {
	const { t } = useWords();
	const [shown, setShown] = useState(FIRST_ROWS);
	const count = Math.min(items.length - shown, MORE_ROWS);
	return (
		<RowGroup>
			{items.slice(0, shown).map(renderItem)}
			{count > 0 && (
				<Button
					look="link"
					label={t("common.showMore", { count })}
					onPress={() => setShown(shown + MORE_ROWS)}
				/>
			)}
			{children}
		</RowGroup>
	);
}

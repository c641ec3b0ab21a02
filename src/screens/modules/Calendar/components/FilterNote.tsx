import type { ReactElement } from "react";
import Button from "../../../../components/Button";
import Card from "../../../../components/Card";
import Row from "../../../../components/Row";
import { useLayers } from "../../../../hooks/useLayers";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectCategories } from "../../../../store/selectors";

/** The chips are out of sight in Day Detail, so it says when they hide something. */
export default function FilterNote(): ReactElement | null {
	const { t } = useWords();
	const { hidden, setHidden } = useLayers();
	const count = useAppState(selectCategories).filter(({ id }) => hidden.includes(id)).length;
	if (count === 0) return null;

	const showAll = <Button look="link" label={t("calendar.showAll")} onPress={() => setHidden([])} />;
	return (
		<Card flush>
			<Row icon="eye-off-outline" title={t("calendar.hiddenCategories", { count })} trailing={showAll} />
		</Card>
	);
}

import type { ReactElement } from "react";
import DetailFrame from "../../../../components/frames/DetailFrame";
import ScrollBody from "../../../../components/frames/ScrollBody";
import { useWords } from "../../../../i18n";
import SpendingCategoryList from "../components/SpendingCategoryList";

export default function SpendingCategoriesScreen(): ReactElement {
	const { t } = useWords();
	return (
		<DetailFrame title={t("money.categories")}>
			<ScrollBody>
				<SpendingCategoryList type="expense" title={t("money.expenses")} />
				<SpendingCategoryList type="income" title={t("money.income")} />
			</ScrollBody>
		</DetailFrame>
	);
}

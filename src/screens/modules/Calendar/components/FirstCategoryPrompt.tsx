import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import Button from "../../../../components/Button";
import Card from "../../../../components/Card";
import Dot from "../../../../components/Dot";
import Label from "../../../../components/Label";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectDisplayName } from "../../../../store/selectors";
import { CATEGORY_SWATCHES, layout } from "../../../../theme";

export default function FirstCategoryPrompt(): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	const name = useAppState(selectDisplayName);
	return (
		<Card>
			<View style={layout.row}>
				{Object.values(CATEGORY_SWATCHES)
					.slice(0, 5)
					.map((color) => (
						<Dot key={color} color={color} size={14} />
					))}
			</View>
			<Label role="heading" size="title">
				{t("calendar.welcome", { name })}
			</Label>
			<Label tone="muted">{t("categories.none")}</Label>
			<Button label={t("categories.createFirst")} onPress={() => navigation.navigate("CategoryEditor", {})} />
		</Card>
	);
}

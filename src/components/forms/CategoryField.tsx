import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useWords } from "../../i18n";
import { useAppState } from "../../store/hooks";
import { selectCategories } from "../../store/selectors";
import Chip from "../Chip";
import ChipChoice from "../ChipChoice";
import Field from "./Field";
import NewOptionChip from "./NewOptionChip";
import { useField, type FieldBinding } from "./useField";

interface Props<Values extends FieldValues> extends FieldBinding<Values> {
	label: string;
	/** Makes the category optional, and names the choice of none. */
	noneLabel?: string;
}

const MOST_FOLDED = 5;

export default function CategoryField<Values extends FieldValues>({
	label,
	noneLabel,
	...binding
}: Props<Values>): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	const categories = useAppState(selectCategories);
	const { value, onChange, error } = useField(binding);
	const chosen = categories.find(({ id }) => id === value);
	const [unfolded, setUnfolded] = useState(categories.length <= MOST_FOLDED + 2);
	const shown = categories.filter(
		(category, place) => unfolded || place < MOST_FOLDED || category === chosen,
	);
	const options = shown.map(({ id, name, color, isShared }) => ({
		value: id,
		label: name,
		color,
		shared: isShared,
	}));

	return (
		<Field
			label={label}
			error={error && t("errors.chooseCategory")}
			hint={chosen?.isShared ? t("common.seenByMembers", { name: chosen.name }) : undefined}
		>
			<ChipChoice<string | null>
				label={label}
				options={noneLabel ? [{ value: null, label: noneLabel }, ...options] : options}
				value={value}
				onChange={onChange}
			>
				{!unfolded && (
					<Chip
						icon="chevron-down"
						label={t("common.showMore", { count: categories.length - shown.length })}
						onPress={() => setUnfolded(true)}
					/>
				)}
				<NewOptionChip
					existing={categories}
					onCreate={(categoryId) => navigation.navigate("CategoryEditor", { categoryId })}
					onCreated={onChange}
				/>
			</ChipChoice>
		</Field>
	);
}

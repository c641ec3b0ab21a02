import { newId, type Category, type Day } from "@dayjar/domain";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Callout from "../../../../components/Callout";
import Chip from "../../../../components/Chip";
import QuickEntry from "../../../../components/forms/QuickEntry";
import { useCommit } from "../../../../hooks/useCommit";
import { useOnLeaving } from "../../../../hooks/useOnLeaving";
import { useQuestion } from "../../../../hooks/useQuestion";
import { useWords } from "../../../../i18n";
import { describeFailure } from "../../../../i18n/describeFailure";
import { useAppState } from "../../../../store/hooks";
import { selectCategories } from "../../../../store/selectors";

interface Props {
	day: Day;
	category: Category;
	onCategoryChange: (categoryId: string) => void;
}

/** The chip shows where the to-do will go, so that nothing is shared by accident. */
export default function TodoEntry({ day, category: suggested, onCategoryChange }: Props): ReactElement {
	const { t } = useWords();
	const { commit } = useCommit();
	const ask = useQuestion();
	const categories = useAppState(selectCategories);
	const [title, setTitle] = useState("");
	const [failure, setFailure] = useState<string>();
	// What has been typed keeps its category, whatever the suggestion does meanwhile.
	const [typedUnder, setTypedUnder] = useState(suggested);
	const category = title === "" ? suggested : typedUnder;

	function type(text: string): void {
		setTypedUnder(category);
		setTitle(text);
	}

	function add(): void {
		if (title.trim() === "") return;
		// Cleared at once, for the next to-do may be typed before this one is stored.
		setTitle("");
		setFailure(undefined);
		commit([{ kind: "todo", id: newId(), fields: { title, date: day, categoryId: category.id } }]).catch(
			(error: unknown) => {
				setTitle((typedSince) => `${title} ${typedSince}`.trim());
				setFailure(describeFailure(error, t));
			},
		);
	}

	useOnLeaving(add);

	async function chooseCategory(): Promise<void> {
		const choices = categories.map((each) => ({
			value: each,
			label: each.name,
			color: each.color,
			detail: each.isShared ? t("common.shared") : undefined,
		}));
		const chosen = await ask({ title: t("calendar.addTodosTo"), choices });
		if (!chosen) return;
		setTypedUnder(chosen);
		onCategoryChange(chosen.id);
	}

	const chip = (
		<View style={styles.chip}>
			<Chip
				label={category.name}
				color={category.color}
				shared={category.isShared}
				chosen
				onPress={() => void chooseCategory()}
			/>
		</View>
	);
	return (
		<>
			<QuickEntry
				placeholder={t("calendar.addTodo")}
				value={title}
				onChangeText={type}
				onSubmitEditing={add}
				trailing={chip}
			/>
			<Callout hue="red" text={failure} />
		</>
	);
}

const styles = StyleSheet.create({ chip: { maxWidth: "42%" } });

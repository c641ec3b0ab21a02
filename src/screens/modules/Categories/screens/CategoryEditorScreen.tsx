import { changedFields, FIELD_SCHEMAS, nextSortOrder } from "@dayjar/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import Card from "../../../../components/Card";
import Dot from "../../../../components/Dot";
import TextField from "../../../../components/forms/TextField";
import TileField from "../../../../components/forms/TileField";
import EditorFrame from "../../../../components/frames/EditorFrame";
import Row from "../../../../components/Row";
import { useCommit } from "../../../../hooks/useCommit";
import { useEditor } from "../../../../hooks/useEditor";
import { useOpenedRecord } from "../../../../hooks/useOpenedRecord";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectCategories, selectUserId } from "../../../../store/selectors";
import { CATEGORY_SWATCHES } from "../../../../theme";
import type { ScreenProps } from "../../../../types/routes";
import { useCategoryRemoval } from "../useCategoryRemoval";

const COLOR_NAMES = Object.keys(CATEGORY_SWATCHES) as (keyof typeof CATEGORY_SWATCHES)[];

export default function CategoryEditorScreen({
	navigation,
	route,
}: ScreenProps<"CategoryEditor">): ReactElement {
	const { t } = useWords();
	const { commit } = useCommit();
	const remove = useCategoryRemoval();
	const userId = useAppState(selectUserId);
	const categories = useAppState(selectCategories);
	const { id, opened } = useOpenedRecord("category", route.params.categoryId);
	const current = opened && categories.find((category) => category.id === id);

	const unusedColor = Object.values(CATEGORY_SWATCHES).find(
		(each) => !categories.some(({ color }) => color === each),
	);
	const form = useForm({
		defaultValues: opened ?? {
			name: "",
			color: unusedColor ?? CATEGORY_SWATCHES.blue,
			sortOrder: nextSortOrder(categories),
		},
		resolver: zodResolver(FIELD_SCHEMAS.category),
	});
	const editor = useEditor(
		form,
		(fields) => commit([{ kind: "category", id, fields: changedFields("category", opened, fields) }]),
		opened && { kind: "category", id },
	);

	const typedName = useWatch({ control: form.control, name: "name" }).trim().toLowerCase();
	const nameTaken = categories.some((other) => other.id !== id && other.name.toLowerCase() === typedName);

	const swatches = COLOR_NAMES.map((name) => ({
		value: CATEGORY_SWATCHES[name],
		name: t(`categories.colors.${name}`),
		face: <Dot color={CATEGORY_SWATCHES[name]} size={32} />,
	}));

	return (
		<EditorFrame
			title={t(opened ? "categories.edit" : "categories.new")}
			editor={editor}
			onDelete={current?.ownerId === userId ? () => remove(current) : undefined}
		>
			<TextField
				control={form.control}
				name="name"
				label={t("common.name")}
				placeholder={t("categories.example")}
				hint={nameTaken ? t("categories.nameTaken") : undefined}
				autoFocus={!opened}
			/>
			<TileField control={form.control} name="color" label={t("categories.color")} tiles={swatches} />
			{current && (
				<Card flush>
					<Row
						icon="people-outline"
						title={t("sharing.title")}
						value={t(current.isShared ? "common.shared" : "sharing.onlyYou")}
						leadsOn
						onPress={() => navigation.navigate("Share", { categoryId: id })}
					/>
				</Card>
			)}
		</EditorFrame>
	);
}

import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Conclusion, Editor } from "../../hooks/useEditor";
import { useWords } from "../../i18n";
import { layout, SPACE } from "../../theme";
import Button from "../Button";
import Callout from "../Callout";
import IconButton from "../IconButton";
import Page from "./Page";
import ScrollBody from "./ScrollBody";
import TitleBar from "./TitleBar";

interface Props extends PropsWithChildren {
	title: string;
	editor: Editor;
	onDelete?: () => Conclusion;
}

export default function EditorFrame({ title, editor, onDelete, children }: Props): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	return (
		<Page>
			<TitleBar
				title={title}
				left={
					<IconButton
						icon="close"
						size={28}
						tone="text"
						label={t("common.close")}
						onPress={() => navigation.goBack()}
					/>
				}
				right={
					<IconButton
						filled
						icon="checkmark"
						label={t("common.save")}
						aria-busy={editor.busy}
						onPress={editor.save}
					/>
				}
			/>
			{editor.failure ? (
				<View style={[layout.column, styles.failure]}>
					<Callout hue="red" text={editor.failure} />
				</View>
			) : null}
			<ScrollBody>
				{children}
				{onDelete && (
					<Button
						look="danger"
						icon="trash-outline"
						label={t("common.delete")}
						style={styles.delete}
						onPress={() => editor.conclude(onDelete)}
					/>
				)}
			</ScrollBody>
		</Page>
	);
}

const styles = StyleSheet.create({
	failure: { paddingHorizontal: SPACE.medium, paddingBottom: SPACE.tiny },
	delete: { marginTop: SPACE.small },
});

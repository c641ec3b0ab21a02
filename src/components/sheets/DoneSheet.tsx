import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { useSheet } from "../../hooks/useSheet";
import { useWords } from "../../i18n";
import { layout } from "../../theme";
import Button from "../Button";
import Sheet from "./Sheet";

interface Props extends PropsWithChildren {
	title: string;
	onClosed: () => void;
}

/** Holds a control whose changes take effect at once. */
export default function DoneSheet({ title, onClosed, children }: Props): ReactElement {
	const { t } = useWords();
	const sheet = useSheet(onClosed);
	return (
		<Sheet
			control={sheet}
			title={title}
			footer={<Button label={t("common.done")} onPress={() => sheet.close()} />}
		>
			<View style={layout.center}>{children}</View>
		</Sheet>
	);
}

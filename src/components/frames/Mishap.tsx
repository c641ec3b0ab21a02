import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { useWords } from "../../i18n";
import { layout } from "../../theme";
import Button from "../Button";
import EmptyState from "../EmptyState";
import Page from "./Page";

interface Props extends PropsWithChildren {
	text: string;
	onRetry: () => void;
}

/** Stands in for a screen that could not be shown. */
export default function Mishap({ text, onRetry, children }: Props): ReactElement {
	const { t } = useWords();
	return (
		<Page>
			<View style={[layout.fill, layout.center]}>
				<EmptyState icon="bandage-outline" text={text}>
					<Button label={t("common.tryAgain")} onPress={onRetry} />
					{children}
				</EmptyState>
			</View>
		</Page>
	);
}

import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import Button from "../components/Button";
import Mishap from "../components/frames/Mishap";
import QuestionHost from "../components/sheets/QuestionHost";
import { useWords } from "../i18n";
import type { Accent } from "../theme";
import Accented from "../theme/Accented";

/** What every screen stands in: its module's accent, a place for questions, and a way back if it throws. */
export default function ScreenShell({
	accent,
	children,
}: PropsWithChildren<{ accent: Accent }>): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();

	const wayBack = ({ resetErrorBoundary }: FallbackProps): ReactElement => (
		<Mishap text={t("errors.screen")} onRetry={() => resetErrorBoundary()}>
			{navigation.canGoBack() && (
				<Button look="link" label={t("common.back")} onPress={() => navigation.goBack()} />
			)}
		</Mishap>
	);

	return (
		<Accented accent={accent}>
			<ErrorBoundary fallbackRender={wayBack}>
				<QuestionHost>{children}</QuestionHost>
			</ErrorBoundary>
		</Accented>
	);
}

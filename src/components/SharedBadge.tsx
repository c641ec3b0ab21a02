import type { ReactElement } from "react";
import { useWords } from "../i18n";
import Badge from "./Badge";

export default function SharedBadge(): ReactElement {
	const { t } = useWords();
	return <Badge text={t("common.shared")} icon="people" hue="violet" />;
}

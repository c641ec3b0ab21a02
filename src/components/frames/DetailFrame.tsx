import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useWords } from "../../i18n";
import IconButton from "../IconButton";
import Page from "./Page";
import SyncBanner from "./SyncBanner";
import TitleBar from "./TitleBar";

interface Props extends PropsWithChildren {
	title: string;
	action?: ReactNode;
	withoutBanner?: boolean;
}

export default function DetailFrame({ title, action, withoutBanner, children }: Props): ReactElement {
	const navigation = useNavigation();
	const { t } = useWords();
	const back = (
		<IconButton icon="arrow-back" tone="text" label={t("common.back")} onPress={() => navigation.goBack()} />
	);
	return (
		<Page>
			<TitleBar title={title} left={back} right={action} />
			{!withoutBanner && <SyncBanner />}
			{children}
		</Page>
	);
}

import { localTimeAt, type InviteReply } from "@dayjar/domain";
import type { ReactElement } from "react";
import { Share, StyleSheet, View } from "react-native";
import Button from "../../../../components/Button";
import Card from "../../../../components/Card";
import CopyButton from "../../../../components/CopyButton";
import Label from "../../../../components/Label";
import { useAttempt } from "../../../../hooks/useAttempt";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectTimeZone } from "../../../../store/selectors";
import { layout } from "../../../../theme";

interface Props extends InviteReply {
	categoryName: string;
}

export default function InviteCard({ code, expiresAt, categoryName }: Props): ReactElement {
	const { t, dates } = useWords();
	const { run, failure } = useAttempt();
	const { day, minutes } = localTimeAt(Date.parse(expiresAt), useAppState(selectTimeZone));
	const send = (): void =>
		run(() => Share.share({ message: t("sharing.invitation", { name: categoryName, code }) }));

	return (
		<Card>
			<Label
				testID="invite-code"
				selectable
				size="display"
				tone="accent"
				centered
				maxFontSizeMultiplier={1.2}
				style={styles.code}
			>
				{code}
			</Label>
			<Label size="note" tone="muted" centered>
				{failure
					? t("sharing.cannotSend")
					: t("sharing.expiry", { date: dates.day(day), time: dates.time(minutes) })}
			</Label>
			<View style={layout.row}>
				<CopyButton text={code} style={layout.fill} />
				<Button icon="share-outline" label={t("sharing.send")} onPress={send} style={layout.fill} />
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({ code: { letterSpacing: 8, paddingLeft: 8 } });

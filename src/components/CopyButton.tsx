import { setStringAsync } from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { useWords } from "../i18n";
import Button from "./Button";
import type { TouchProps } from "./Touch";

export default function CopyButton({
	text,
	style,
}: { text: string } & Pick<TouchProps, "style">): ReactElement {
	const { t } = useWords();
	const [copiedText, setCopiedText] = useState<string>();
	const copied = copiedText === text;
	return (
		<Button
			look="soft"
			icon={copied ? "checkmark" : "copy-outline"}
			label={t(copied ? "common.copied" : "common.copy")}
			style={style}
			onPress={() => void setStringAsync(text).then((stored) => stored && setCopiedText(text))}
		/>
	);
}

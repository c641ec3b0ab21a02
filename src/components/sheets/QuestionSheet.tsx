import type { ReactElement } from "react";
import type { Question } from "../../hooks/useQuestion";
import { useSheet } from "../../hooks/useSheet";
import { useWords } from "../../i18n";
import Button from "../Button";
import Dot from "../Dot";
import Label from "../Label";
import Row from "../Row";
import RowGroup from "../RowGroup";
import Sheet from "./Sheet";

interface Props extends Question<unknown> {
	onChoose: (value: unknown) => void;
	onClosed: () => void;
}

export default function QuestionSheet({
	title,
	message,
	choices,
	cancelLabel,
	onChoose,
	onClosed,
}: Props): ReactElement {
	const { t } = useWords();
	const sheet = useSheet(onClosed);
	const only = choices.length === 1 && !choices[0]?.detail ? choices[0] : undefined;

	function choose(value: unknown): void {
		if (sheet.visible) onChoose(value);
		sheet.close();
	}

	return (
		<Sheet control={sheet} title={title}>
			{message ? <Label tone="muted">{message}</Label> : null}
			{only ? (
				<Button
					look={only.destructive ? "danger" : "filled"}
					label={only.label}
					onPress={() => choose(only.value)}
				/>
			) : (
				<RowGroup>
					{choices.map(({ value, label, color, ...row }, index) => (
						<Row
							key={index}
							{...row}
							title={label}
							leading={color ? <Dot color={color} size={14} /> : null}
							onPress={() => choose(value)}
						/>
					))}
				</RowGroup>
			)}
			{(only ?? cancelLabel) && (
				<Button look="outlined" label={cancelLabel ?? t("common.cancel")} onPress={() => sheet.close()} />
			)}
		</Sheet>
	);
}

import type { ReactElement } from "react";
import { useDiscardQuestion } from "../../hooks/useQuestion";
import type { RouteSheetControl } from "../../hooks/useSheet";
import Button from "../Button";
import Callout from "../Callout";
import Sheet, { type SheetProps } from "./Sheet";

interface Props extends Omit<SheetProps, "footer" | "onDismiss"> {
	control: RouteSheetControl;
	submitLabel: string;
	onSubmit: () => Promise<unknown>;
	disabled?: boolean;
	/** Closing asks first. */
	dirty?: boolean;
}

/** A sheet with one main button, above which a failure shows. */
export default function FormSheet({ submitLabel, onSubmit, disabled, dirty, ...sheet }: Props): ReactElement {
	const { control } = sheet;
	const mayDiscard = useDiscardQuestion();

	async function dismiss(): Promise<void> {
		if (!dirty || (await mayDiscard())) control.close();
	}

	const footer = (
		<>
			<Callout hue="red" text={control.failure} />
			<Button
				label={submitLabel}
				busy={control.busy}
				disabled={disabled}
				onPress={() => control.run(onSubmit)}
			/>
		</>
	);
	return <Sheet {...sheet} footer={footer} onDismiss={() => void dismiss()} />;
}

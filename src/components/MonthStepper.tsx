import { stepMonth, type Month } from "@dayjar/domain";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useWords } from "../i18n";
import { layout, SPACE, TOUCH_TARGET } from "../theme";
import Icon from "./Icon";
import Label from "./Label";
import MonthSheet from "./sheets/MonthSheet";
import Stepper from "./Stepper";
import Touch from "./Touch";

interface Props {
	month: Month;
	onChange: (month: Month) => void;
}

export default function MonthStepper({ month, onChange }: Props): ReactElement {
	const { t, dates } = useWords();
	const [picking, setPicking] = useState(false);
	const name = dates.monthAndYear(month);
	const step = (months: number): void => onChange(stepMonth(month, months));

	return (
		<>
			<Stepper previousLabel={t("common.previousMonth")} nextLabel={t("common.nextMonth")} onStep={step}>
				<Touch
					aria-label={t("common.monthButton", { month: name })}
					onPress={() => setPicking(true)}
					style={[layout.row, layout.shrink, styles.name]}
				>
					<Label size="heading" style={layout.shrink}>
						{name}
					</Label>
					<Icon name="chevron-down" size={14} />
				</Touch>
			</Stepper>
			{picking && <MonthSheet month={month} onPick={onChange} onClosed={() => setPicking(false)} />}
		</>
	);
}

const styles = StyleSheet.create({ name: { minHeight: TOUCH_TARGET, gap: SPACE.tiny } });

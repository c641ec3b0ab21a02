import { shiftMonth, stepMonth, type Month } from "@dayjar/domain";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSheet } from "../../hooks/useSheet";
import { useWords } from "../../i18n";
import { SPACE } from "../../theme";
import Button from "../Button";
import Label from "../Label";
import Stepper from "../Stepper";
import Sheet from "./Sheet";

interface Props {
	month: Month;
	onPick: (month: Month) => void;
	onClosed: () => void;
}

export default function MonthSheet({ month, onPick, onClosed }: Props): ReactElement {
	const { t, dates } = useWords();
	const sheet = useSheet(onClosed);
	const [january, setJanuary] = useState(`${month.slice(0, 4)}-01`);
	const stepYear = (years: number): void => setJanuary(stepMonth(january, years * 12));

	return (
		<Sheet control={sheet} title={t("common.chooseMonth")}>
			<Stepper previousLabel={t("common.previousYear")} nextLabel={t("common.nextYear")} onStep={stepYear}>
				<Label size="title">{t("common.year", { year: january.slice(0, 4) })}</Label>
			</Stepper>
			<View style={styles.grid}>
				{Array.from({ length: 12 }, (_, index) => shiftMonth(january, index)).map((each) => (
					<Button
						key={each}
						look={each === month ? "filled" : "outlined"}
						label={dates.shortMonth(each)}
						aria-label={dates.monthAndYear(each)}
						style={styles.month}
						onPress={() => {
							onPick(each);
							sheet.close();
						}}
					/>
				))}
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
	month: { flexBasis: "30%", flexGrow: 1 },
});

import { daysApart, monthOf, shiftDay } from "@dayjar/domain";
import type { ReactElement } from "react";
import Callout from "../../../../components/Callout";
import Card from "../../../../components/Card";
import DetailFrame from "../../../../components/frames/DetailFrame";
import ScrollBody from "../../../../components/frames/ScrollBody";
import IconButton from "../../../../components/IconButton";
import Label from "../../../../components/Label";
import Stepper from "../../../../components/Stepper";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectToday } from "../../../../store/selectors";
import { layout } from "../../../../theme";
import type { ScreenProps } from "../../../../types/routes";
import DayEvents from "../components/DayEvents";
import DayGoals from "../components/DayGoals";
import DayMoney from "../components/DayMoney";
import DayTodos from "../components/DayTodos";
import FilterNote from "../components/FilterNote";
import { selectHolidayLookup } from "../selectors";
import { useAddMenu } from "../useAddMenu";
import { useDeviceEventsAround } from "../useDeviceEventsAround";

export default function DayDetailScreen({ navigation, route }: ScreenProps<"DayDetail">): ReactElement {
	const { day } = route.params;
	const { t, dates } = useWords();
	const addOn = useAddMenu();
	const ahead = daysApart(useAppState(selectToday), day);
	const holidays = useAppState(selectHolidayLookup)(day);
	useDeviceEventsAround(monthOf(day));

	const distance = t(ahead > 0 ? "calendar.daysAhead" : "calendar.daysAgo", { count: Math.abs(ahead) });
	return (
		<DetailFrame
			title={ahead === 0 ? t("calendar.today") : distance}
			action={
				<IconButton filled icon="add" size={28} label={t("common.add")} onPress={() => void addOn(day)} />
			}
		>
			<ScrollBody>
				<Card flush>
					<Stepper
						previousLabel={t("calendar.previousDay")}
						nextLabel={t("calendar.nextDay")}
						onStep={(days) => navigation.setParams({ day: shiftDay(day, days) })}
					>
						<Label role="heading" size="heading" centered style={layout.shrink}>
							{dates.day(day, "long")}
						</Label>
					</Stepper>
				</Card>
				<Callout hue="amber" icon="balloon" text={holidays.join(" · ")} />
				<FilterNote />
				<DayEvents day={day} />
				<DayTodos day={day} />
				<DayMoney day={day} />
				<DayGoals day={day} />
			</ScrollBody>
		</DetailFrame>
	);
}

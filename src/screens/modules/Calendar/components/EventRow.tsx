import { daysApart, type Day } from "@dayjar/domain";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Row from "../../../../components/Row";
import { useWords, type Words } from "../../../../i18n";
import { layout } from "../../../../theme";
import type { Timed } from "../selectors";

interface Props {
	item: Timed;
	day: Day;
	layer: { name: string; color: string };
	trailing?: ReactNode;
	onPress?: () => void;
}

function hoursOn(
	day: Day,
	{ allDay, startAt, endAt, firstDay, lastDay }: Timed,
	{ t, dates }: Words,
): string {
	if (allDay || (day !== firstDay && day !== lastDay)) return t("calendar.allDay");
	if (day !== lastDay) return t("calendar.fromTime", { time: dates.timeAt(startAt) });
	if (day !== firstDay) return t("calendar.untilTime", { time: dates.timeAt(endAt) });
	return startAt === endAt ? dates.timeAt(startAt) : `${dates.timeAt(startAt)} – ${dates.timeAt(endAt)}`;
}

/** An event of ours or of the device's, as it stands on one day. */
export default function EventRow({ item, day, layer, trailing, onPress }: Props): ReactElement {
	const words = useWords();
	const { t } = words;
	const total = daysApart(item.firstDay, item.lastDay) + 1;
	const details = [
		hoursOn(day, item, words),
		total > 1 && t("calendar.dayOf", { number: daysApart(item.firstDay, day) + 1, total }),
		layer.name,
	];
	return (
		<Row
			leading={<View style={[styles.stripe, { backgroundColor: layer.color }]} />}
			title={item.title || t("calendar.untitled")}
			detail={details.filter(Boolean).join(" · ")}
			trailing={trailing}
			onPress={onPress}
			style={onPress && layout.fill}
		/>
	);
}

const styles = StyleSheet.create({ stripe: { width: 4, alignSelf: "stretch", borderRadius: 2 } });

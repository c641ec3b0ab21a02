import type { Month } from "@dayjar/domain";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useSession } from "../../../store/hooks";

export function useDeviceEventsAround(month: Month): void {
	const { deviceCalendar } = useSession();
	useFocusEffect(useCallback(() => deviceCalendar.refresh(month), [deviceCalendar, month]));
}

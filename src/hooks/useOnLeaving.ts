import { useEffect, useEffectEvent } from "react";

/** Runs the latest `act` when the component goes away. */
export function useOnLeaving(act: () => void): void {
	const latest = useEffectEvent(act);
	useEffect(() => () => latest(), []);
}

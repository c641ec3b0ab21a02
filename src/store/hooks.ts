import { createContext, use, type Context } from "react";
import { useSelector } from "react-redux";
import type { ActiveSession, Runtime } from "./Runtime";
import type { AppState } from "./state";

export const RuntimeContext = createContext<Runtime | undefined>(undefined);
export const SessionContext = createContext<ActiveSession | undefined>(undefined);

export function useProvided<Value>(context: Context<Value | undefined>): Value {
	const value = use(context);
	if (value === undefined) throw new Error("A component is outside the provider that it needs.");
	return value;
}

export const useAppState = useSelector.withTypes<AppState>();

export const useRuntime = (): Runtime => useProvided(RuntimeContext);

export const useSession = (): ActiveSession => useProvided(SessionContext);

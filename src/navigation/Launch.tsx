import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, useState, type ReactElement } from "react";
import { useStore } from "react-redux";
import Mishap from "../components/frames/Mishap";
import { DatabaseTooNew } from "../database/migrations";
import { useWords } from "../i18n";
import type { Services } from "../services/types";
import { RuntimeContext } from "../store/hooks";
import { Runtime } from "../store/Runtime";
import type { AppState } from "../store/state";
import Screens from "./Screens";

/** Opens the device's data behind the splash screen, then shows the app or says why it cannot. */
export default function Launch({ services }: { services: Services }): ReactElement | null {
	const store = useStore<AppState>();
	const { t } = useWords();
	const [attempt, setAttempt] = useState(0);
	const [outcome, setOutcome] = useState<{ runtime?: Runtime; error?: unknown }>();

	useEffect(() => {
		const launched = Runtime.launch(services, store).then(
			(runtime) => ({ runtime }),
			(error: unknown) => ({ runtime: undefined, error }),
		);
		void launched.then(setOutcome).then(hideSplash);
		return () => void launched.then(({ runtime }) => runtime?.stop());
	}, [services, store, attempt]);

	if (!outcome) return null;
	if (!outcome.runtime) {
		const text = t(outcome.error instanceof DatabaseTooNew ? "errors.databaseTooNew" : "errors.cannotOpen");
		return <Mishap text={text} onRetry={() => setAttempt(attempt + 1)} />;
	}
	return (
		<RuntimeContext value={outcome.runtime}>
			<Screens />
		</RuntimeContext>
	);
}

import { useRef, useState } from "react";
import { useWords } from "../i18n";
import { describeFailure } from "../i18n/describeFailure";

export interface Attempt {
	/** Does nothing while an earlier run is under way, so a double tap acts once. */
	run: (work: () => Promise<unknown>) => void;
	busy: boolean;
	/** Why the last run failed, in the user's language. */
	failure: string | undefined;
}

export function useAttempt(): Attempt {
	const { t } = useWords();
	const running = useRef(false);
	const [state, setState] = useState<Omit<Attempt, "run">>({ busy: false, failure: undefined });

	function finish(failure: string | undefined): void {
		running.current = false;
		setState({ busy: false, failure });
	}

	function run(work: () => Promise<unknown>): void {
		if (running.current) return;
		running.current = true;
		setState({ busy: true, failure: undefined });
		work().then(
			() => finish(undefined),
			(error: unknown) => finish(describeFailure(error, t)),
		);
	}

	return { ...state, run };
}

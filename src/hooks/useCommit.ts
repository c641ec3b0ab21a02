import { useMemo } from "react";
import { showToast } from "../components/toast";
import { useWords } from "../i18n";
import { describeFailure } from "../i18n/describeFailure";
import { useSession } from "../store/hooks";
import type { CommitOptions, Plan } from "../sync/Ledger";

interface Options extends CommitOptions {
	/** Shown in a toast that offers Undo. */
	announce?: string;
}

interface Committers {
	/** Throws on failure, for forms that show it in place. */
	commit: (plan: Plan, options?: Options) => Promise<void>;
	/** Shows a failure in a toast. */
	commitOrToast: (plan: Plan, options?: Options) => void;
}

export function useCommit(): Committers {
	const { ledger } = useSession();
	const { t } = useWords();

	return useMemo(() => {
		const commit: Committers["commit"] = async (plan, { announce, ...options } = {}) => {
			const undo = await ledger.commit(plan, options);
			const onPress = (): void => commitOrToast(undo, { atomic: options.atomic });
			if (announce) showToast(announce, { label: t("common.undo"), onPress });
		};
		const commitOrToast: Committers["commitOrToast"] = (plan, options) => {
			commit(plan, options).catch((error: unknown) => showToast(describeFailure(error, t)));
		};
		return { commit, commitOrToast };
	}, [ledger, t]);
}

import { SPLITS, totalOf, type GoalProgress, type Shares } from "@dayjar/domain";
import { useCallback, useEffect, useRef, useState } from "react";
import { describeAmountProblem } from "../../../components/forms/amountSchema";
import { useWords } from "../../../i18n";

export interface Allocation {
	shares: Shares;
	/** Never below zero. */
	remaining: number;
	/** By goal id, for the rows whose amount was typed and not dragged. */
	typed: Partial<Record<string, string>>;
	errors: Partial<Record<string, string>>;
	/** The one-tap split that the shares come from, until the user adjusts them. */
	split?: keyof typeof SPLITS;
	applySplit: (split: keyof typeof SPLITS) => void;
	drag: (goalId: string, amount: number) => void;
	type: (goalId: string, text: string) => void;
	/** The most that a goal can get while the others keep theirs. */
	ceilingOf: (goalId: string) => number;
}

interface Draft extends Pick<Allocation, "shares" | "typed" | "errors" | "split"> {
	lastTouched?: string;
}

/** The split being worked on. Its callbacks are stable, so a drag renders one row and not fifty. */
export function useAllocation(
	goals: readonly GoalProgress[],
	leftover: number,
	currency: string,
): Allocation {
	const words = useWords();
	const [draft, setDraft] = useState<Draft>({ shares: {}, typed: {}, errors: {} });
	const { lastTouched } = draft;
	// Another member may finish or archive a goal meanwhile, and its row must take its share with it.
	const listed = <Value>(byGoal: Record<string, Value>): Record<string, Value> =>
		Object.fromEntries(Object.entries(byGoal).filter(([id]) => goals.some(({ goal }) => goal.id === id)));
	const shares = listed(draft.shares);
	const spare = leftover - totalOf(shares);

	const latest = useRef({ shares, spare });
	useEffect(() => void (latest.current = { shares, spare }));
	const ceilingOf = useCallback(
		(goalId: string) => Math.max(0, latest.current.spare + (latest.current.shares[goalId] ?? 0)),
		[],
	);

	const setRow = useCallback((goalId: string, amount: number, text?: string, error?: string) => {
		setDraft((before) => ({
			shares: { ...before.shares, [goalId]: amount },
			typed: { ...before.typed, [goalId]: text },
			errors: { ...before.errors, [goalId]: error },
			lastTouched: goalId,
		}));
	}, []);

	const type = useCallback(
		(goalId: string, text: string) => {
			const parsed = words.money.parse(text, currency);
			const unreadable = !parsed.ok && parsed.reason !== "empty" && parsed.reason !== "zero";
			setRow(
				goalId,
				parsed.ok ? parsed.amount : 0,
				text,
				unreadable ? describeAmountProblem(words, parsed.reason, currency) : undefined,
			);
		},
		[setRow, words, currency],
	);

	const errors = listed(draft.errors);
	if (spare < 0 && lastTouched) {
		errors[lastTouched] ??= words.t("goals.onlyLeft", {
			amount: words.money.full(Math.max(0, spare + (shares[lastTouched] ?? 0))),
		});
	}

	return {
		shares,
		typed: draft.typed,
		errors,
		remaining: Math.max(0, spare),
		split: draft.split,
		applySplit: (split) => setDraft({ split, shares: SPLITS[split](leftover, goals), typed: {}, errors: {} }),
		drag: setRow,
		type,
		ceilingOf,
	};
}

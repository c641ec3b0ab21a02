import type { GoalProgress } from "@dayjar/domain";
import type { ReactElement } from "react";
import ProgressBar from "../../../../components/ProgressBar";
import { usePartColor } from "../usePartColor";

interface Props {
	progress: GoalProgress;
	/** An amount about to be added. */
	gain?: number;
	height?: number;
}

/** A goal's bar, in one colour for each member who has money in it. */
export default function GoalBar({ progress, gain = 0, height }: Props): ReactElement {
	const { goal, saved, remaining, percent, parts } = progress;
	const colorOf = usePartColor(progress);
	const whole = Math.max(goal.target, saved);
	return (
		<ProgressBar
			label={goal.name}
			percent={percent}
			height={height}
			parts={parts.map(({ userId, amount }) => ({ fraction: amount / whole, color: colorOf(userId) }))}
			preview={Math.min(gain, remaining) / whole}
		/>
	);
}

import type { GoalProgress } from "@dayjar/domain";
import { useAppState } from "../../../store/hooks";
import { selectUserId } from "../../../store/selectors";
import { CATEGORY_SWATCHES, usePalette } from "../../../theme";

const { violet, sky, pink, teal, slate } = CATEGORY_SWATCHES;
const OTHERS = [violet, sky, pink, teal];

/** The user's own part is amber, and green once the goal is reached. */
export function usePartColor({ parts, status }: GoalProgress): (userId: string | null) => string {
	const { amber, green } = usePalette();
	const ownId = useAppState(selectUserId);
	const others = parts
		.map(({ userId }) => userId)
		.filter((userId) => userId !== ownId)
		.sort();
	const own = status === "reached" ? green.fill : amber.fill;
	return (userId) => (userId === ownId ? own : (OTHERS[others.indexOf(userId)] ?? slate));
}

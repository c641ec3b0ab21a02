import { reversalOf } from "../goals/balances";
import { newId } from "../ids";
import { traitsOf } from "../records/kinds";
import type { RecordSource } from "../records/RecordSet";
import { removeException } from "../repeats/exceptionPlans";
import type { Applied } from "./applyEdit";
import { pickFields, type Change, type Edit } from "./changes";

/** The change that takes an edit back. A tick has none: it is taken back by ticking again. */
export function undoOf(
	source: RecordSource,
	{ kind, id, fields }: Edit,
	{ before, after }: Applied,
): Change | undefined {
	if ("reverses" in after) {
		// Taking an undo back enters the original afresh, so that it stands in the history again.
		const original = after.reverses ? source.get("contribution", after.reverses) : undefined;
		if (!original) return reversalOf(after);
		return {
			kind: "contribution",
			id: newId(),
			fields: { ...original, deleted: false },
			premise: { that: "isUndone", kind: "contribution", id: original.id },
		};
	}
	if (kind === "eventException" && !before) return removeException(after);
	if (traitsOf(kind).appendOnly) return undefined;
	return { kind, id, fields: before ? pickFields(before, Object.keys(fields)) : { deleted: true } };
}

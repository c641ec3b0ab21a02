import { reversalOf } from "../goals/balances";
import { traitsOf } from "../records/kinds";
import type { Contribution } from "../records/types";
import type { Applied } from "./applyEdit";
import { pickFields, type Change, type Edit } from "./changes";

/** The change that takes an edit back. A tick has none: it is taken back by ticking again. */
export function undoOf({ kind, id, fields }: Edit, { before, after }: Applied): Change | undefined {
	if (kind === "contribution") return reversalOf(after as Contribution);
	if (traitsOf(kind).appendOnly) return undefined;
	return { kind, id, fields: before ? pickFields(before, Object.keys(fields)) : { deleted: true } };
}

import { isLive } from "../records/order";
import type { RecordSet, RecordSource } from "../records/RecordSet";
import type { Change, LooseFields } from "./changes";
import { countFiled } from "./premises";

type FiledKind = "event" | "todo" | "moneyRecord" | "goal";

/**
 * With `moveTo`, the category's events and to-dos go there. Without, they
 * follow their category, which Undo revives with them. Money and goals are never deleted, only detached:
 * the user's own here, so that Undo attaches them again, and other members' by the server.
 */
export function dissolveCategory(
	source: RecordSource,
	userId: string,
	id: string,
	moveTo: string | null,
): Change[] {
	function refile(kind: FiledKind, fields: LooseFields): Change[] {
		const movable = source
			.childrenOf(kind, id)
			.filter((record) => isLive(record) && (!("ownerId" in record) || record.ownerId === userId));
		return movable.map((record) => ({ kind, id: record.id, fields }));
	}

	const keepsItems = moveTo !== null || countFiled(source, id, "event", "todo") === 0;
	return [
		...(moveTo
			? [...refile("event", { categoryId: moveTo }), ...refile("todo", { categoryId: moveTo })]
			: []),
		...refile("moneyRecord", { categoryId: null }),
		...refile("goal", { sharedCategoryId: null }),
		{
			kind: "category",
			id,
			fields: { deleted: true },
			premise: keepsItems ? { that: "isEmpty", kind: "category", id } : undefined,
		},
	];
}

export const recordIdsInBudget = (records: RecordSet, budgetId: string): string[] =>
	records
		.all("moneyRecord")
		.filter((record) => isLive(record) && record.budgetCategoryId === budgetId)
		.map(({ id }) => id);

export function deleteBudgetCategory(records: RecordSet, budgetId: string, moveTo: string | null): Change[] {
	const moves = recordIdsInBudget(records, budgetId).flatMap((id): Change[] =>
		moveTo ? [{ kind: "moneyRecord", id, fields: { budgetCategoryId: moveTo } }] : [],
	);
	return [...moves, { kind: "budgetCategory", id: budgetId, fields: { deleted: true } }];
}

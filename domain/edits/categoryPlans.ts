import { isLive } from "../records/order";
import type { RecordSet, RecordSource } from "../records/RecordSet";
import type { Change } from "./changes";

type FiledKind = "event" | "todo" | "moneyRecord" | "goal";

export const countFiled = (source: RecordSource, categoryId: string, ...kinds: FiledKind[]): number =>
	kinds.flatMap((kind) => source.childrenOf(kind, categoryId)).filter(isLive).length;

/**
 * With `moveTo`, events, to-dos and the user's money records go there. Without, the events and to-dos
 * follow their category, which Undo revives with them. Money and goals are never deleted, only detached:
 * the user's own here, so that Undo attaches them again, and other members' by the server.
 */
export function deleteCategory(
	source: RecordSource,
	userId: string,
	id: string,
	moveTo: string | null,
): Change[] {
	function refile<K extends FiledKind>(kind: K, fields: Change<K>["fields"]): Change[] {
		const movable = source
			.childrenOf(kind, id)
			.filter((record) => isLive(record) && (!("ownerId" in record) || record.ownerId === userId));
		return movable.map((record) => ({ kind, id: record.id, fields }) as Change);
	}

	return [
		...(moveTo
			? [...refile("event", { categoryId: moveTo }), ...refile("todo", { categoryId: moveTo })]
			: []),
		...refile("moneyRecord", { categoryId: moveTo }),
		...refile("goal", { sharedCategoryId: null }),
		{ kind: "category", id, fields: { deleted: true } },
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

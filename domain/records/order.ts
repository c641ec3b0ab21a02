import { compareCodes } from "../collections";
import type { Change } from "../edits/changes";
import { listOrderId } from "../ids";
import type { ListOrder, Synced } from "./types";

interface Sortable {
	id: string;
	sortOrder?: number;
}

export const isLive = ({ deleted }: Pick<Synced, "deleted">): boolean => !deleted;

export const bySortOrder = (a: Sortable, b: Sortable): number =>
	(a.sortOrder ?? 0) - (b.sortOrder ?? 0) || compareCodes(a.id, b.id);

export const nextSortOrder = (items: readonly Sortable[]): number =>
	items.reduce((next, { sortOrder = 0 }) => Math.max(next, sortOrder + 1), 0);

/** Items that the user has not placed yet come last. */
export function inUserOrder<Item extends Sortable>(
	items: readonly Item[],
	order: ListOrder | undefined,
): Item[] {
	const places = new Map(order?.ids.map((id, place) => [id, place]));
	const placeOf = ({ id }: Item): number => places.get(id) ?? Number.MAX_SAFE_INTEGER;
	return [...items].sort((a, b) => placeOf(a) - placeOf(b) || bySortOrder(a, b));
}

export function reorderList(userId: string, list: ListOrder["list"], items: readonly Sortable[]): Change {
	return {
		kind: "listOrder",
		id: listOrderId(userId, list),
		fields: { list, ids: items.map(({ id }) => id) },
	};
}

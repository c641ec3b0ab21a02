import { exceptionId, newId } from "../ids";
import { keyText, ownerOf, parentKeyOf, traitsOf } from "../records/kinds";
import type { RecordSource } from "../records/RecordSet";
import { pickFields, writableNamesIn, type Change } from "./changes";
import type { UnsentEdit } from "./prepare";

/** Refused edits that the user thinks of as one thing, such as an event with its subtasks. In order. */
export type RefusedItem = [UnsentEdit, ...UnsentEdit[]];

export function refusedItems(edits: readonly UnsentEdit[]): RefusedItem[] {
	const items: RefusedItem[] = [];
	const byTie = new Map<string | undefined, RefusedItem>();
	for (const edit of edits) {
		const parent = parentKeyOf(edit.kind, edit.record);
		const tied = byTie.get(edit.group) ?? byTie.get(keyText(edit)) ?? byTie.get(parent && keyText(parent));
		const item = tied ?? [edit];
		if (tied) tied.push(edit);
		else items.push(item);

		byTie.set(keyText(edit), item);
		if (edit.group) byTie.set(edit.group, item);
	}
	return items;
}

const sitsInCategory = ({ kind }: UnsentEdit): boolean => traitsOf(kind).parent?.kind === "category";

/** Someone else's money or goal never becomes the user's. */
const isOthers = ({ kind, record }: UnsentEdit, userId: string): boolean =>
	(ownerOf(kind, record) ?? userId) !== userId;

/** It was made on a footing that is gone, so it can be neither refiled nor sent again. */
export const isOutdated = (item: RefusedItem): boolean =>
	item.some(({ refusal }) => refusal === "changedMeanwhile");

const lacksHome = ({ refusal = "invalid" }: UnsentEdit): boolean =>
	["noAccess", "categoryDeleted", "invalid"].includes(refusal);

/** The edit whose record another category could take. */
export const refilableEdit = (item: RefusedItem, userId: string): UnsentEdit | undefined =>
	isOutdated(item)
		? undefined
		: item.find((edit) => sitsInCategory(edit) && !isOthers(edit, userId) && lacksHome(edit));

export const retryChanges = (item: RefusedItem): Change[] =>
	item.map(({ kind, id, fields, premise }) => ({ kind, id, fields, premise }));

/**
 * People never lose sight of what they own, so a missing record of theirs was never stored, and keeps the id
 * by which others refer to it. Any other may live on in its old category, and is copied under a new id.
 */
function idOfCopy({ kind, id, record }: UnsentEdit, parentId: string | null | undefined): string {
	if (ownerOf(kind, record)) return id;
	return parentId && "occurrenceDate" in record ? exceptionId(parentId, record.occurrenceDate) : newId();
}

/** Makes the same edits in another category. Those to things that cannot come along are left out. */
export function refileChanges(
	source: RecordSource,
	userId: string,
	item: RefusedItem,
	categoryId: string | null,
): Change[] {
	const copyIds = new Map<string, string>();

	return item.flatMap((edit): Change[] => {
		const { kind, id, record } = edit;
		if (isOthers(edit, userId)) return [];

		const link = traitsOf(kind).parent;
		const parent = parentKeyOf(kind, record);
		const parentId = sitsInCategory(edit) ? categoryId : copyIds.get(parent?.id ?? "");
		const relinked = link && parentId !== undefined ? { [link.field]: parentId } : {};
		if (source.get(kind, id)) return [{ kind, id, fields: { ...edit.fields, ...relinked } }];

		const orphaned = parent && parentId === undefined && !source.get(parent.kind, parent.id);
		// Half of a purchase or of a move would make or lose money, so those are tried whole.
		const balancesAnother = "purpose" in record && record.purpose !== "saving";
		if (orphaned && !balancesAnother) return [];

		const copyId = copyIds.get(id) ?? idOfCopy(edit, parentId);
		copyIds.set(id, copyId);
		return [
			{
				kind,
				id: copyId,
				fields: { ...pickFields(record, writableNamesIn(kind, record)), ...relinked },
			},
		];
	});
}

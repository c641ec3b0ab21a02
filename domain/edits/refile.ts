import { exceptionId, newId } from "../ids";
import { keyText, ownerOf, parentKeyOf, traitsOf } from "../records/kinds";
import type { RecordSource } from "../records/RecordSet";
import { changedNames, pickFields, type Change } from "./changes";
import type { UnsentEdit } from "./prepare";

/** Refused edits that the user thinks of as one thing, such as an event with its subtasks. In order. */
export type RefusedItem = [UnsentEdit, ...UnsentEdit[]];

export function refusedItems(edits: readonly UnsentEdit[]): RefusedItem[] {
	const items: RefusedItem[] = [];
	const byTie = new Map<string | undefined, RefusedItem>();
	for (const edit of edits) {
		const parent = parentKeyOf(edit.kind, edit.record);
		let item = byTie.get(edit.group) ?? byTie.get(keyText(edit)) ?? byTie.get(parent && keyText(parent));
		if (item) item.push(edit);
		else items.push((item = [edit]));

		byTie.set(keyText(edit), item);
		if (edit.group) byTie.set(edit.group, item);
	}
	return items;
}

const sitsInCategory = ({ kind }: UnsentEdit): boolean => traitsOf(kind).parent?.kind === "category";

/** The edit whose record another category could take. Someone else's money or goal never becomes the user's. */
export const refilableEdit = (item: RefusedItem, userId: string): UnsentEdit | undefined =>
	item.find(
		(edit) =>
			sitsInCategory(edit) &&
			(ownerOf(edit.kind, edit.record) ?? userId) === userId &&
			["noAccess", "categoryDeleted", "invalid"].includes(edit.refusal ?? ""),
	);

export const retryChanges = (item: RefusedItem): Change[] =>
	item.map(({ kind, id, fields }) => ({ kind, id, fields }));

/** Makes the same edits in another category. A record that the user no longer has is copied under a new id. */
export function refileChanges(source: RecordSource, item: RefusedItem, categoryId: string | null): Change[] {
	const copyIds = new Map<string, string>();

	return item.flatMap((edit): Change[] => {
		const { kind, id, record } = edit;
		const link = traitsOf(kind).parent;
		const parent = parentKeyOf(kind, record);
		const parentId = sitsInCategory(edit) ? categoryId : copyIds.get(parent?.id ?? "");
		const relinked = link && parentId !== undefined ? { [link.field]: parentId } : {};
		if (source.get(kind, id)) return [{ kind, id, fields: { ...edit.fields, ...relinked } }];
		if (parent && parentId === undefined && !source.get(parent.kind, parent.id)) return [];

		const derivedId =
			parentId && "occurrenceDate" in record ? exceptionId(parentId, record.occurrenceDate) : undefined;
		const copyId = copyIds.get(id) ?? derivedId ?? newId();
		copyIds.set(id, copyId);
		return [
			{
				kind,
				id: copyId,
				fields: { ...pickFields(record, changedNames(kind, undefined, record)), ...relinked },
			},
		];
	});
}

import type { AnyRecord, FieldName, Kind, RecordKey } from "./types";

interface Link<K extends Kind> {
	field: FieldName<K>;
	kind: Kind;
}

export interface Traits<K extends Kind = Kind> {
	/** Names the user who always sees the record. */
	owner?: FieldName<K>;
	/** Whoever sees the parent sees the record. */
	parent?: Link<K>;
	/** Fields that must agree, so they travel together and win or lose a conflict together. */
	bundles?: readonly (readonly FieldName<K>[])[];
	/** Fields that other members may not change. */
	ownerOnly?: readonly FieldName<K>[];
	/** Fields that never change once the record is made. */
	fixed?: readonly FieldName<K>[];
	appendOnly?: true;
}

/** Parents come before their children. */
const TRAITS: { [K in Kind]: Traits<K> } = {
	profile: { owner: "id" },
	listOrder: { owner: "ownerId", fixed: ["list"] },
	category: { owner: "ownerId", ownerOnly: ["sortOrder", "deleted"] },
	membership: { parent: { field: "categoryId", kind: "category" } },
	event: {
		parent: { field: "categoryId", kind: "category" },
		// The ending stands apart, or a new hour from one device would undo a split or a deletion from another.
		bundles: [
			[
				"startAt",
				"endAt",
				"allDay",
				"timeZone",
				"rrule",
				"repeatEvery",
				"repeatWeekdays",
				"repeatMonthlyBy",
				"repeatDay",
				"repeatMinutes",
			],
			["repeatUntil", "repeatCount"],
		],
	},
	eventException: {
		parent: { field: "eventId", kind: "event" },
		bundles: [["startAt", "endAt", "allDay"]],
		fixed: ["eventId", "occurrenceDate"],
	},
	subtask: { parent: { field: "eventId", kind: "event" } },
	subtaskCompletion: { parent: { field: "subtaskId", kind: "subtask" }, appendOnly: true },
	todo: { parent: { field: "categoryId", kind: "category" }, bundles: [["date", "repeat"]] },
	todoCompletion: { parent: { field: "todoId", kind: "todo" }, appendOnly: true },
	budgetCategory: { owner: "ownerId", bundles: [["monthlyLimit", "currency"]] },
	budgetLimit: {
		parent: { field: "budgetCategoryId", kind: "budgetCategory" },
		fixed: ["budgetCategoryId", "month", "currency"],
	},
	moneyRecord: {
		owner: "ownerId",
		parent: { field: "categoryId", kind: "category" },
		bundles: [
			["amount", "currency"],
			["type", "budgetCategoryId"],
		],
		ownerOnly: ["categoryId", "type", "currency", "budgetCategoryId", "deleted"],
		fixed: ["fromSavings"],
	},
	goal: {
		owner: "ownerId",
		parent: { field: "sharedCategoryId", kind: "category" },
		ownerOnly: ["sharedCategoryId"],
		fixed: ["currency"],
	},
	contribution: { owner: "userId", parent: { field: "goalId", kind: "goal" }, appendOnly: true },
};

export const KINDS = Object.keys(TRAITS) as Kind[];

export const traitsOf = (kind: Kind): Traits => TRAITS[kind] as Traits;

/** The fields that travel with a field, itself among them. */
export function bundleOf(kind: Kind, field: string): readonly string[] {
	const bundles: readonly (readonly string[])[] = traitsOf(kind).bundles ?? [];
	return bundles.find((bundle) => bundle.includes(field)) ?? [field];
}

export const childKindsOf = (kind: Kind): Kind[] =>
	KINDS.filter((child) => TRAITS[child].parent?.kind === kind);

/** Reads a field by name, for code that serves every kind. */
export const fieldOf = (record: object, name: string): unknown => (record as Record<string, unknown>)[name];

function idIn(record: object, field: string | undefined): string | undefined {
	const id = field && fieldOf(record, field);
	return typeof id === "string" ? id : undefined;
}

export const ownerOf = (kind: Kind, record: AnyRecord): string | undefined =>
	idIn(record, TRAITS[kind].owner);

export const fieldsClosedTo = (userId: string, kind: Kind, record: AnyRecord): readonly string[] =>
	ownerOf(kind, record) === userId ? [] : (traitsOf(kind).ownerOnly ?? []);

/** Works on an edit's fields as well as on a whole record. */
export function parentKeyOf(kind: Kind, record: object): RecordKey | undefined {
	const { parent } = TRAITS[kind];
	const id = idIn(record, parent?.field);
	return parent && id !== undefined ? { kind: parent.kind, id } : undefined;
}

export const keyText = ({ kind, id }: RecordKey): string => `${kind}/${id}`;

import type { z } from "zod";
import type { FIELD_SCHEMAS } from "./schemas";

export type WritableKind = keyof typeof FIELD_SCHEMAS;
export type FieldsOf<K extends WritableKind> = z.output<(typeof FIELD_SCHEMAS)[K]>;

export interface Synced {
	id: string;
	updatedAt: string;
	deleted: boolean;
	/** Counted up by the server. It is 0 until the server has the record. */
	version: number;
}

interface Owned {
	ownerId: string;
}

interface Ticked {
	/** Null once that account is deleted. */
	completedBy: string | null;
}

type Written<K extends WritableKind> = Synced & Omit<FieldsOf<K>, "deleted">;

/** Its id is its user's. */
export type Profile = Written<"profile">;
export type ListOrder = Written<"listOrder"> & Owned;
export type Category = Written<"category"> & Owned & { isShared: boolean };
export type CalendarEvent = Written<"event">;
export type EventException = Written<"eventException">;
export type Subtask = Written<"subtask">;
export type SubtaskCompletion = Written<"subtaskCompletion"> & Ticked;
export type Todo = Written<"todo">;
export type TodoCompletion = Written<"todoCompletion"> & Ticked;
export type BudgetCategory = Written<"budgetCategory"> & Owned;
export type BudgetLimit = Written<"budgetLimit">;
export type Goal = Written<"goal"> & Owned;

export interface Membership extends Synced {
	categoryId: string;
	userId: string;
	role: "owner" | "member";
	displayName: string;
	joinedAt: string;
}

export interface MoneyRecord extends Written<"moneyRecord">, Owned {
	/** Set while the record is attached to a category, whose members cannot see the spending category. */
	budgetName: string | null;
	budgetIcon: string | null;
}

export interface Contribution extends Written<"contribution"> {
	/** Null once that account is deleted. */
	userId: string | null;
	/** The goal as its contributor last saw it, set when they lose access. */
	goalName: string | null;
	goalIcon: string | null;
}

export interface RecordsByKind {
	profile: Profile;
	listOrder: ListOrder;
	category: Category;
	membership: Membership;
	event: CalendarEvent;
	eventException: EventException;
	subtask: Subtask;
	subtaskCompletion: SubtaskCompletion;
	todo: Todo;
	todoCompletion: TodoCompletion;
	budgetCategory: BudgetCategory;
	budgetLimit: BudgetLimit;
	moneyRecord: MoneyRecord;
	goal: Goal;
	contribution: Contribution;
}

export type Kind = keyof RecordsByKind;
export type RecordOf<K extends Kind> = RecordsByKind[K];
export type AnyRecord = RecordOf<Kind>;
export type FieldName<K extends Kind> = K extends Kind ? keyof RecordOf<K> & string : never;

export interface RecordKey {
	kind: Kind;
	id: string;
}

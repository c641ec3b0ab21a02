import { z } from "zod";
import type { Edit } from "../edits/changes";
import { premiseSchema } from "../edits/premises";
import type { Refusal } from "../edits/refusals";
import { FIELD_SCHEMAS } from "../records/schemas";
import type { AnyRecord, RecordKey } from "../records/types";
import { anyTimestampValue, idValue } from "../records/values";

export const editSchema: z.ZodType<Edit> = z.object({
	kind: z.object(FIELD_SCHEMAS).keyof(),
	id: idValue,
	fields: z.record(z.string(), z.unknown()),
	updatedAt: anyTimestampValue,
	premise: premiseSchema.optional(),
});

/** The record is null if a later edit in the same push took it out of the user's sight. */
export type EditResult = { status: "ok"; record: AnyRecord | null } | { status: "rejected"; reason: Refusal };

export interface PushReply {
	results: EditResult[];
	serverTime: string;
}

/** A record's present state. Null means that the user no longer sees it. */
export interface RecordUpdate extends RecordKey {
	record: AnyRecord | null;
}

export interface PullReply {
	changes: RecordUpdate[];
	cursor: string;
	more: boolean;
	/** How far along the user's feed the cursor is, and where that feed ends. */
	position: number;
	head: number;
	serverTime: string;
}

export interface LiveChange extends RecordUpdate {
	type: "change";
	categoryId: string | null;
	position: number;
}

/** `ready` and `pull` both ask the device to pull. `ping` only shows that the socket is alive. */
export type LiveFrame = LiveChange | { type: "ready" | "pull" | "ping" };

/** The socket's close code for a missing, expired or revoked token. */
export const LIVE_UNAUTHORIZED = 4401;

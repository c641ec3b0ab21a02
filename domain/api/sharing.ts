import { z } from "zod";
import type { RecordKey } from "../records/types";
import { codeValue } from "./accounts";

export const INVITE_CODE_LENGTH = 6;
export const INVITE_HOURS = 48;

export const joinSchema = z.object({ code: codeValue });

export interface InviteReply {
	code: string;
	expiresAt: string;
}

/** One member's recent edits in one category, by the latest record's key. It holds no text and no amounts. */
export interface Notice extends RecordKey {
	categoryId: string;
	actorId: string;
	count: number;
}

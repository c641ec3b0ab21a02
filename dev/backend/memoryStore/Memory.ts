import { getOrCreate, type Kind, type Notice } from "@dayjar/domain";
import type {
	Account,
	Attempts,
	FeedEntry,
	FeedHead,
	Invite,
	Session,
	StoredRecord,
} from "../../../server/store/Store";
import { Journal, Rows } from "./Journal";

/** A table's methods, answering at once. */
export type Immediate<Table> = {
	[Name in keyof Table]: Table[Name] extends (...parameters: infer Parameters) => Promise<infer Result>
		? (...parameters: Parameters) => Result
		: never;
};

export class Memory {
	readonly journal = new Journal();
	readonly accounts = new Rows<Account>(this.journal);
	readonly sessions = new Rows<Session>(this.journal);
	readonly attempts = new Rows<Attempts>(this.journal);
	readonly invites = new Rows<Invite>(this.journal);
	readonly notices = new Rows<{ sessionId: string; notice: Notice }>(this.journal);
	readonly feeds = new Rows<FeedHead & { entries: Rows<FeedEntry> }>(this.journal);
	private readonly recordsByKind = new Map<Kind, Rows<StoredRecord>>();

	records<K extends Kind>(kind: K): Rows<StoredRecord<K>> {
		return getOrCreate(this.recordsByKind, kind, () => new Rows(this.journal)) as Rows<StoredRecord<K>>;
	}
}

import type { FieldName, Kind, Notice, RecordKey, RecordOf } from "@dayjar/domain";

/** What the server remembers about a record in order to settle conflicts. */
export interface Stamps {
	/** When each field was last written, in milliseconds. `*` stands for the fields not listed. */
	fields: Record<string, number>;
	/** Fingerprints of edits whose stamp was lowered, which their stamp alone would not show to be repeats. */
	lowered?: string[];
	/** For a deleted category: the money records and goals that its deletion detached. */
	detached?: { at: number; ids: string[] };
}

export interface StoredRecord<K extends Kind = Kind> {
	record: RecordOf<K>;
	stamps: Stamps;
}

export interface RecordTable {
	find<K extends Kind>(kind: K, field: FieldName<K>, ids: readonly string[]): Promise<StoredRecord<K>[]>;
	/** False if a row is not at the version before the one given: the transaction must then be rolled back. */
	save(kind: Kind, rows: readonly StoredRecord[]): Promise<boolean>;
	erase(kind: Kind, ids: readonly string[]): Promise<void>;
}

export interface FeedEntry extends RecordKey {
	position: number;
	categoryId: string | null;
	/** The record as JSON, ready to send. Null once the user no longer sees it. */
	json: string | null;
}

export interface FeedHead {
	/** Differs between users, and between a database and its restored copy. */
	epoch: string;
	head: number;
}

export interface FeedTable {
	/** Locks the feeds of these users and of all who share a category with them, and gives each feed's head. */
	lock(userIds: readonly string[]): Promise<Map<string, number>>;
	/** Each entry replaces the user's earlier one for that record. Moves the heads and signals `feed`. */
	append(entries: readonly (FeedEntry & { userId: string })[]): Promise<void>;
	head(userId: string): Promise<FeedHead | undefined>;
	read(userId: string, after: number, limit: number): Promise<FeedEntry[]>;
}

export interface Account {
	id: string;
	authId: string;
	passwordHash: string | null;
	recoveryHash: string | null;
	createdAt: string;
}

export interface AccountTable {
	/** Also starts the user's feed. False if the `authId` is taken. */
	create(account: Account): Promise<boolean>;
	find(field: "id" | "authId", value: string): Promise<Account | undefined>;
	update(id: string, secrets: Partial<Pick<Account, "passwordHash" | "recoveryHash">>): Promise<void>;
	/** Clears the recovery code if it matches, so that it works once. */
	spendRecoveryCode(authId: string, recoveryHash: string): Promise<Account | undefined>;
	/** Takes the user's feed, sessions and invites with it. */
	erase(id: string): Promise<void>;
}

export interface Session {
	id: string;
	userId: string;
	tokenHash: string;
	previousHash: string | null;
	expiresAt: string;
	wantsNotices: boolean;
}

export interface SessionTable {
	/** Also drops the user's sessions that expired before `now`. */
	create(session: Session, now: string): Promise<void>;
	exists(id: string): Promise<boolean>;
	/** Matches the current token and the one before it. */
	findByToken(hash: string): Promise<Session | undefined>;
	update(id: string, fields: Partial<Omit<Session, "id" | "userId">>): Promise<void>;
	wantingNotices(userIds: readonly string[]): Promise<Session[]>;
	/** Ends all of the user's sessions unless narrowed, and signals `sessions`. */
	end(userId: string, scope?: { only?: string; except?: string }): Promise<void>;
}

export interface Invite {
	code: string;
	categoryId: string;
	createdBy: string;
	expiresAt: string;
	usedBy: string | null;
}

export interface InviteTable {
	/** False if the code is taken. */
	create(invite: Invite): Promise<boolean>;
	find(code: string): Promise<Invite | undefined>;
	/** False if it is gone or someone else was first. */
	redeem(code: string, userId: string): Promise<boolean>;
	cancelOpen(categoryId: string): Promise<void>;
}

export interface Attempts {
	key: string;
	count: number;
	resetAt: string;
}

export interface AttemptTable {
	/** Adds one. A count whose time is up starts again, and then runs until `resetAt`. */
	add(key: string, now: string, resetAt: string): Promise<Attempts>;
	takeBack(key: string): Promise<void>;
	prune(now: string): Promise<void>;
}

export interface NoticeTable {
	/** Folds into the notice that already waits for the same session, category and actor. */
	add(sessionId: string, notice: Notice): Promise<void>;
	take(sessionId: string): Promise<Notice[]>;
}

export interface Tables {
	records: RecordTable;
	feeds: FeedTable;
	accounts: AccountTable;
	sessions: SessionTable;
	invites: InviteTable;
	attempts: AttemptTable;
	notices: NoticeTable;
}

export type Topic = "feed" | "sessions";

export interface SignalListener {
	/** Called in every server process, once the transaction that signalled has committed. */
	onSignal(topic: Topic, userId: string): void;
	/** Listening has begun again after a gap, in which signals may have been missed. */
	onResume(): void;
}

export interface Store {
	/** Each statement commits by itself. */
	run<Result>(work: (tables: Tables) => Promise<Result>): Promise<Result>;
	transaction<Result>(work: (tables: Tables) => Promise<Result>): Promise<Result>;
	/** Resolves to a function that stops listening. */
	listen(listener: SignalListener): Promise<() => Promise<void>>;
	ping(): Promise<void>;
	close(): Promise<void>;
}

import type {
	Edit,
	InviteReply,
	Notice,
	PasswordChange,
	PasswordProof,
	PullReply,
	PushReply,
} from "@dayjar/domain";
import type { Http } from "./http";

/** The calls of a signed-in user. */
export interface UserApi {
	pull(since: string | undefined): Promise<PullReply>;
	push(edits: Edit[]): Promise<PushReply>;
	createInvite(categoryId: string): Promise<InviteReply>;
	join(code: string): Promise<{ categoryId: string }>;
	removeMember(categoryId: string, userId: string): Promise<void>;
	changePassword(change: PasswordChange): Promise<void>;
	issueRecoveryCode(proof: PasswordProof): Promise<{ recoveryCode: string }>;
	deleteAccount(): Promise<void>;
	registerForNotices(): Promise<{ token: string }>;
	unregisterFromNotices(): Promise<void>;
	collectNotices(): Promise<{ notices: Notice[] }>;
}

/** A full page on a poor connection takes longer than anyone would wait at a form. */
const SYNC_TIMEOUT_MS = 45_000;

export const createUserApi = (http: Http): UserApi => ({
	pull: (since) => http({ url: "/sync", params: { since }, timeout: SYNC_TIMEOUT_MS }),
	push: (edits) => http({ method: "post", url: "/sync", data: { edits }, timeout: SYNC_TIMEOUT_MS }),
	createInvite: (categoryId) => http({ method: "post", url: `/categories/${categoryId}/invites`, data: {} }),
	join: (code) => http({ method: "post", url: "/invites/join", data: { code } }),
	removeMember: (categoryId, userId) =>
		http({ method: "delete", url: `/categories/${categoryId}/members/${userId}` }),
	changePassword: (data) => http({ method: "put", url: "/me/password", data }),
	issueRecoveryCode: (data) => http({ method: "post", url: "/me/recovery-code", data }),
	deleteAccount: () => http({ method: "delete", url: "/me" }),
	registerForNotices: () => http({ method: "put", url: "/notices/registration", data: {} }),
	unregisterFromNotices: () => http({ method: "delete", url: "/notices/registration" }),
	collectNotices: () => http({ method: "post", url: "/notices/collect", data: {} }),
});

/** Each reason for refusing a request, with its HTTP status and its English message. */
export const API_ERRORS = {
	invalidRequest: [400, "The request is not valid."],
	wrongCredentials: [401, "Wrong email or password"],
	unauthorized: [401, "The access token is missing, expired or revoked."],
	sessionEnded: [401, "The refresh token is not valid. Sign in again."],
	identityRefused: [401, "The identity token is not valid."],
	wrongRecoveryCode: [401, "Wrong email or recovery code."],
	wrongPassword: [403, "The current password is wrong."],
	ownerOnly: [403, "Only the category's owner can do this."],
	notFound: [404, "There is nothing here."],
	inviteUnknown: [404, "No invite has this code."],
	alreadyMember: [409, "You are already a member of this category."],
	inviteUsed: [409, "This invite has been used."],
	categoryFull: [409, "This category has as many members as it can have."],
	ownerCannotLeave: [409, "The owner cannot leave a category."],
	inviteExpired: [410, "This invite has expired."],
	emailTaken: [409, "An account with this email already exists."],
	unknownCursor: [410, "The cursor is not known. Pull again without one."],
	requestTooLarge: [413, "The request is too large."],
	tooManyEdits: [413, "The push holds too many edits."],
	tooManyAttempts: [429, "Too many attempts. Try again later."],
	serverError: [500, "The server could not handle the request."],
	unavailable: [503, "The server cannot reach its database."],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorReason = keyof typeof API_ERRORS;

export interface ErrorReply {
	reason: ErrorReason;
	message: string;
}

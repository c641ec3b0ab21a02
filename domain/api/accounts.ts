import { z } from "zod";
import { LIMITS } from "../limits";
import { FIELD_SCHEMAS } from "../records/schemas";
import { problem } from "../records/values";

export const LANGUAGES = ["en", "ja"] as const;
export type Language = (typeof LANGUAGES)[number];

const emailValue = z
	.string()
	.normalize("NFKC")
	.trim()
	.toLowerCase()
	.min(1, problem("required"))
	.max(LIMITS.email, problem("tooLong", LIMITS.email))
	.pipe(z.email(problem("invalidEmail")));

/** Normalised, because keyboards spell the same accented letter in different ways. */
const passwordValue = z
	.string()
	.normalize("NFKC")
	.min(1, problem("required"))
	.max(LIMITS.passwordMax, problem("tooLong", LIMITS.passwordMax));

const newPasswordValue = passwordValue.min(LIMITS.passwordMin, problem("passwordTooShort"));

export const profileSchema = FIELD_SCHEMAS.profile.omit({ deleted: true });

/** The language names the starter spending categories. */
export const newUserSchema = profileSchema.extend({ language: z.enum(LANGUAGES).default("en") });

export const loginSchema = z.object({ email: emailValue, password: passwordValue });

export const registrationSchema = newUserSchema.extend({ email: emailValue, password: newPasswordValue });

export const refreshSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const IDENTITY_PROVIDERS = ["apple", "google"] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

/** The name and currency are read only when the user is new. */
export const socialLoginSchema = newUserSchema.partial({ displayName: true, currency: true }).extend({
	provider: z.enum(IDENTITY_PROVIDERS),
	identityToken: z.string().min(1),
	nonce: z.string().max(200).nullish(),
});

/** A code as people copy it: in either case, full-width, or broken up by spaces and dashes. */
export const codeValue = z
	.string()
	.max(LIMITS.typedCode, problem("tooLong", LIMITS.typedCode))
	.normalize("NFKC")
	.toUpperCase()
	.overwrite((code) => code.replace(/[\s\p{Pd}\p{C}]/gu, ""))
	.min(1, problem("required"));

export const recoverySchema = z.object({
	email: emailValue,
	recoveryCode: codeValue,
	password: newPasswordValue,
});

export const passwordProofSchema = z.object({ currentPassword: passwordValue });

export const passwordChangeSchema = passwordProofSchema.extend({ newPassword: newPasswordValue });

export type SocialLogin = z.input<typeof socialLoginSchema>;
export type Recovery = z.input<typeof recoverySchema>;
export type PasswordProof = z.input<typeof passwordProofSchema>;
export type PasswordChange = z.input<typeof passwordChangeSchema>;
export type NewUser = z.output<typeof newUserSchema>;
export type Login = z.input<typeof loginSchema>;
export type Registration = z.input<typeof registrationSchema>;

export interface User {
	id: string;
	/** `email:<address>`, or `<provider>:<subject>`. */
	authId: string;
	email: string | null;
	displayName: string;
	currency: string;
	createdAt: string;
}

export interface Tokens {
	accessToken: string;
	refreshToken: string;
}

export interface SignedIn extends Tokens {
	user: User;
}

import { z } from "zod";

const commaSeparated = z
	.string()
	.default("")
	.transform((text) => text.split(/[\s,]+/).filter(Boolean));

const DATABASE_URL_HINT = "must be PostgreSQL's address, such as postgres://dayjar@localhost/dayjar";
const TOKEN_SECRET_HINT = "must be at least 32 random characters; `openssl rand -hex 32` makes some";

const settingsSchema = z.object({
	DATABASE_URL: z.string(DATABASE_URL_HINT).regex(/^postgres(ql)?:\/\//, DATABASE_URL_HINT),
	TOKEN_SECRET: z.string(TOKEN_SECRET_HINT).min(32, TOKEN_SECRET_HINT),
	HOST: z.string().default("127.0.0.1"),
	PORT: z.coerce.number("must be a port number").int().min(0).max(65_535).default(4000),
	TRUSTED_PROXIES: commaSeparated,
	APPLE_CLIENT_IDS: commaSeparated,
	GOOGLE_CLIENT_IDS: commaSeparated,
});

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
	const given = Object.entries(environment).filter(([, value]) => value !== "");
	const parsed = settingsSchema.safeParse(Object.fromEntries(given));
	if (parsed.success) return parsed.data;
	throw new Error(parsed.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`).join("\n"));
}

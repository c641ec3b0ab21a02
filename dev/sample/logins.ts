const password = "dayjar-dev";

/** Two sample accounts that share a category and a goal. */
export const TEST_LOGINS = [
	{ displayName: "Mika", email: "mika@example.com", password },
	{ displayName: "Sam", email: "sam@example.com", password },
] as const;

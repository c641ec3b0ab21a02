import type {
	FastifyBaseLogger,
	FastifyInstance,
	RawReplyDefaultExpression,
	RawRequestDefaultExpression,
	RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { IdentityIssuers } from "./accounts/identity";
import type { TokenSigner } from "./accounts/tokens";
import type { Notifier } from "./notices/notifier";
import type { Store } from "./store/Store";

/** Everything that routes and rules need from outside. */
export interface Context {
	store: Store;
	tokens: TokenSigner;
	issuers: IdentityIssuers;
	notifier: Notifier;
	now: () => number;
}

export type Server = FastifyInstance<
	RawServerDefault,
	RawRequestDefaultExpression,
	RawReplyDefaultExpression,
	FastifyBaseLogger,
	ZodTypeProvider
>;

import { LIMITS } from "@dayjar/domain";
import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import websocket from "@fastify/websocket";
import Fastify, { type FastifyLoggerOptions } from "fastify";
import { validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import { authRoutes } from "./accounts/authRoutes";
import { meRoutes } from "./accounts/meRoutes";
import { requireSession } from "./accounts/sessions";
import { createTokenSigner } from "./accounts/tokens";
import type { Context, Server } from "./context";
import { Refused, sendError } from "./errors";
import { liveRoutes } from "./live/routes";
import { privateLogging } from "./logging";
import { noticeRoutes } from "./notices/routes";
import { sharingRoutes } from "./sharing/routes";
import { syncRoutes } from "./sync/routes";

export interface ServerOptions extends Omit<Context, "tokens" | "now"> {
	tokenSecret: string;
	now?: Context["now"];
	/** Addresses or ranges whose `X-Forwarded-For` is believed. */
	trustedProxies?: string[];
	log?: FastifyLoggerOptions["stream"];
}

export async function buildServer(options: ServerOptions): Promise<Server> {
	const { store, issuers, notifier, tokenSecret, now = Date.now, trustedProxies = [], log } = options;
	const context: Context = {
		store,
		issuers,
		notifier,
		now,
		tokens: await createTokenSigner(tokenSecret, now),
	};

	const server = Fastify({
		logger: log ? privateLogging(log) : false,
		bodyLimit: LIMITS.requestBytes,
		requestTimeout: 60_000,
		trustProxy: trustedProxies.length > 0 && trustedProxies,
	}).withTypeProvider<ZodTypeProvider>();

	server.setValidatorCompiler(validatorCompiler);
	server.setErrorHandler(sendError);
	server.setNotFoundHandler((request, reply) => sendError(new Refused("notFound"), request, reply));

	// Any origin may call: requests prove themselves with a bearer token, never with a cookie.
	await server.register(cors, {
		methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
		exposedHeaders: ["retry-after"],
		maxAge: 7_200,
	});
	await server.register(websocket, { options: { maxPayload: LIMITS.socketFrameBytes } });
	server.addHook("onRequest", (_request, reply, done) => {
		reply.header("cache-control", "no-store");
		done();
	});

	server.get("/health", { logLevel: "warn" }, async () => {
		await store.ping().catch(() => Promise.reject(new Refused("unavailable")));
		return { status: "ok" };
	});

	await server.register(async (open: Server) => {
		await open.register(rateLimit, { max: LIMITS.authRequestsPerMinute, timeWindow: "1 minute" });
		authRoutes(open, context);
	});
	await server.register((signedIn: Server, _options, done) => {
		requireSession(signedIn, context);
		for (const routes of [meRoutes, syncRoutes, sharingRoutes, noticeRoutes]) routes(signedIn, context);
		done();
	});
	await liveRoutes(server, context);

	return server;
}

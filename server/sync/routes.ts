import { canSee, LIMITS, toTimestamp, type EditResult, type PushReply } from "@dayjar/domain";
import { z } from "zod";
import type { Context, Server } from "../context";
import { Refused } from "../errors";
import { announceEdits } from "../notices/announce";
import type { Draft } from "./Draft";
import { pull } from "./pull";
import { applyPush, type Verdict } from "./push";
import { writeRecords } from "./writeRecords";

const pullOptions = { schema: { querystring: z.object({ since: z.string().optional() }) } };
const pushOptions = {
	schema: { body: z.object({ edits: z.array(z.unknown()) }) },
	bodyLimit: LIMITS.pushBytes,
};

function resultOf(published: Draft, userId: string, verdict: Verdict): EditResult {
	if (typeof verdict === "string") return { status: "rejected", reason: verdict };
	const record = canSee(published, userId, verdict) ? published.get(verdict.kind, verdict.id) : undefined;
	return { status: "ok", record: record ?? null };
}

export function syncRoutes(server: Server, context: Context): void {
	server.get("/sync", pullOptions, async ({ caller, query }, reply) =>
		reply.type("application/json").send(await pull(context, caller.userId, query.since)),
	);

	server.post(
		"/sync",
		pushOptions,
		async ({ caller: { userId }, body: { edits }, log }): Promise<PushReply> => {
			if (edits.length > LIMITS.editsPerPush) {
				throw new Refused("tooManyEdits", { message: `A push holds at most ${LIMITS.editsPerPush} edits.` });
			}

			const { draft, verdicts } = await writeRecords(context, [userId], async (draft) => ({
				draft,
				verdicts: await applyPush(draft, userId, edits),
			}));

			// The edits are safe by now, so a notice that fails must not make the device send them again.
			await announceEdits(context, draft, userId, verdicts).catch((error: unknown) => {
				log.error({ err: error }, "notices failed");
			});
			return {
				results: verdicts.map((verdict) => resultOf(draft, userId, verdict)),
				serverTime: toTimestamp(context.now()),
			};
		},
	);
}

import { LIMITS, LIVE_UNAUTHORIZED, MINUTE_MS, newId } from "@dayjar/domain";
import { describe, expect, test } from "vitest";
import { createAuthApi } from "../../src/services/api/authApi";
import { registerCouple, registerUser } from "../support/ApiUser";
import { listenLive } from "../support/liveClient";
import { onEachStore } from "../support/onEachStore";
import { sampleFields } from "../support/samples";

const manyTodos = (length, categoryId) =>
	Array.from({ length }, () => ({
		kind: "todo",
		id: newId(),
		fields: { ...sampleFields("todo"), categoryId },
	}));

onEachStore((backend) => {
	const listen = ({ accessToken }) => listenLive(backend.url, accessToken);

	describe("the socket", () => {
		test("carries a shared edit with its category, and nothing private", async () => {
			const { owner, member, family } = await registerCouple(backend);
			const { frames } = await listen(member);
			await owner.add("event", { categoryId: await owner.add("category") });
			const eventId = await owner.add("event", { categoryId: family });
			const id = await owner.add("subtask", { eventId });

			await expect
				.poll(() => frames)
				.toMatchObject([
					{ type: "ready" },
					{ categoryId: family, kind: "event", id: eventId, record: { title: "Lecture", version: 1 } },
					{ categoryId: family, kind: "subtask", id },
				]);
		});

		test("turns a large push into one prompt to pull", async () => {
			const { owner, member, family } = await registerCouple(backend);
			const { frames } = await listen(member);
			await owner.push(...manyTodos(500, family));
			await expect.poll(() => frames).toEqual([{ type: "ready" }, { type: "pull" }]);
		});

		test("tells a removed member what to drop, and then nothing more of that category", async () => {
			const { owner, member, family } = await registerCouple(backend);
			const { frames } = await listen(member);
			await owner.api.removeMember(family, member.id);
			await owner.add("event", { categoryId: family });
			const own = await member.add("goal");

			await expect.poll(() => frames.at(-1).id).toBe(own);
			expect(frames.slice(1, -1).map(({ record }) => record)).toEqual([null, null, null]);
		});

		test("closes on a bad token, on sign-out and when the token expires", async () => {
			expect(await listen({ accessToken: "forged" })).toMatchObject({
				frames: [],
				closeCode: LIVE_UNAUTHORIZED,
			});

			const [leaving, staying] = [await registerUser(backend), await registerUser(backend)];
			const signedOut = await listen(leaving);
			await createAuthApi(backend.http).logout(leaving.refreshToken);
			await expect.poll(() => signedOut.closeCode).toBe(LIVE_UNAUTHORIZED);

			backend.clock.ahead = 15 * MINUTE_MS - 2_000;
			const expiring = await listen(staying);
			await expect.poll(() => expiring.closeCode).toBe(LIVE_UNAUTHORIZED);
			backend.clock.ahead = 0;
		});

		test("closes on a frame past the limit", async () => {
			expect(await listen({ accessToken: "x".repeat(LIMITS.socketFrameBytes) })).toMatchObject({
				closeCode: 1009,
			});
		});
	});

	describe("notices", () => {
		const waitingFor = async ({ api }) => (await api.collectNotices()).notices;

		test("wait for other members who turned them on, with a burst folded into one and no amounts", async () => {
			const { owner, member, family } = await registerCouple(backend);
			const quiet = await registerUser(backend);
			await owner.invite(quiet, family);
			for (const { api } of [owner, member]) await api.registerForNotices();

			await owner.add("goal");
			await owner.push(...manyTodos(3, family));
			const id = await owner.add("moneyRecord", { categoryId: family });

			expect(await waitingFor(member)).toEqual([
				{ categoryId: family, actorId: owner.id, kind: "moneyRecord", id, count: 4 },
			]);
			expect([await waitingFor(member), await waitingFor(owner), await waitingFor(quiet)]).toEqual([
				[],
				[],
				[],
			]);
		});

		test("tell of an item that was moved out of the category", async () => {
			const { owner, member, family } = await registerCouple(backend);
			const id = await owner.add("event", { categoryId: family });
			await owner.api.registerForNotices();
			await member.edit("event", id, { categoryId: await member.add("category") });
			expect(await waitingFor(owner)).toEqual([
				{ categoryId: family, actorId: member.id, kind: "event", id, count: 1 },
			]);
		});

		test("stop once they are turned off", async () => {
			const { owner, member, family } = await registerCouple(backend);
			await member.api.registerForNotices();
			await member.api.unregisterFromNotices();
			await owner.add("todo", { categoryId: family });
			expect(await waitingFor(member)).toEqual([]);
		});
	});
});

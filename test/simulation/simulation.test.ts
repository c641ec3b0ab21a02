import { expect, test } from "vitest";
import { createMemoryStore } from "../../dev/backend/memoryStore";
import { backendForSuite } from "../support/onEachStore";
import { simulate } from "./simulate";

const postgres = backendForSuite("postgres");

test.each([
	["in memory", 60, createMemoryStore],
	["on PostgreSQL", 4, () => postgres.store],
])("devices converge through every fault %s, over %i seeds", async (_, seeds, openStore) => {
	const runs = [];
	for (let seed = 1; seed <= seeds; seed++) runs.push(await simulate(seed, openStore()));

	// Runs in which nothing happened would prove nothing.
	expect(Math.min(...runs.map(({ accepted }) => accepted))).toBeGreaterThan(5);
	expect(Math.max(...runs.map(({ accepted }) => accepted))).toBeGreaterThan(30);
});

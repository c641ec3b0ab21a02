import seedrandom from "seedrandom";

/** Seeded choices. */
export function diceFrom(seed) {
	const random = seedrandom(String(seed));
	const int = (below: number) => Math.floor(random() * below);
	return {
		int,
		chance: (odds: number) => random() < odds,
		pick: <Item>(items: readonly Item[]) => items[int(items.length)],
	};
}

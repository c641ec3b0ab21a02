interface Cache<Key, Value> {
	get(key: Key): Value | undefined;
	set(key: Key, value: Value): unknown;
}

export function getOrCreate<Key, Value>(
	cache: Cache<Key, Value>,
	key: Key,
	create: (key: Key) => NoInfer<Value>,
): Value {
	let value = cache.get(key);
	if (value === undefined) cache.set(key, (value = create(key)));
	return value;
}

/** Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
	const groups = new Map<Key, Item[]>();
	for (const item of items) getOrCreate(groups, keyOf(item), () => []).push(item);
	return groups;
}

export function sumBy<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
	return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** Orders days, timestamps and ids, for which `localeCompare` is needlessly slow. */
export function compareCodes(a: string, b: string): number {
	return a < b ? -1 : Number(a > b);
}

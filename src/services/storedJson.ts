import type { KeyValueStore } from "./types";

export interface StoredJson<Value> {
	read(): Promise<Value | null>;
	write(value: Value): Promise<void>;
	remove(): Promise<void>;
}

export const storedJson = <Value>(store: KeyValueStore, key: string): StoredJson<Value> => ({
	read: async () => JSON.parse((await store.getItem(key)) ?? "null") as Value | null,
	write: (value) => store.setItem(key, JSON.stringify(value)),
	remove: () => store.removeItem(key),
});

import * as SecureStore from "expo-secure-store";
import type { KeyValueStore } from "../types";

/** Writable while the phone is locked, as a refresh may finish then, and never copied to another phone. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychainSecrets: KeyValueStore = {
	getItem: (key) => SecureStore.getItemAsync(key, options),
	setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
	removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};

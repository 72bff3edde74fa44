import { createStore, del, get, keys, set } from 'idb-keyval';
import type { LocalDatabase } from '../stores.ts';

/** IndexedDB, because several tabs can share it. */
function openStore(name: string): LocalDatabase {
  const store = createStore(name, 'records');
  return {
    get: async (key) => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
    keys: () => keys<string>(store),
  };
}

export const localDatabase = openStore('city-transport');

/** A browser has no keychain. Only the same-origin rule guards this. */
export const secureStorage = openStore('city-transport-secrets');

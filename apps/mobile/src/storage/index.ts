import type { LocalDatabase } from '../device/index.ts';

const FORMAT_KEY = 'format';
const FORMAT_VERSION = 1;

/** Names one stored value and carries its type. */
export interface StoredRecord<T> {
  key: string;
  value?: T;
}

/** A user's record goes when they sign out. A device's record stays. */
export function defineRecord<T>(owner: 'device' | 'user', name: string): StoredRecord<T> {
  return { key: `${owner}/${name}` };
}

export function createStorage(database: LocalDatabase) {
  return {
    isNewInstall: async () => (await database.get(FORMAT_KEY)) === null,
    markInstalled: () => database.set(FORMAT_KEY, String(FORMAT_VERSION)),

    async read<T>({ key }: StoredRecord<T>): Promise<T | undefined> {
      const text = await database.get(key);
      return text === null ? undefined : (JSON.parse(text) as T);
    },
    write: <T>({ key }: StoredRecord<T>, value: T) => database.set(key, JSON.stringify(value)),
    remove: ({ key }: StoredRecord<unknown>) => database.remove(key),

    async forgetUser(): Promise<void> {
      const keys = (await database.keys()).filter((key) => key.startsWith('user/'));
      await Promise.all(keys.map((key) => database.remove(key)));
    },
  };
}

export type Storage = ReturnType<typeof createStorage>;

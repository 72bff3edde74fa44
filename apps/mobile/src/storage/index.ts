import type { Device } from '../device/index.ts';
import { readJson } from './read-json.ts';
import { upgradeFrom1 } from './upgrade.ts';

const FORMAT_KEY = 'format';
/** Raise it, and add an upgrade, when something saved changes shape. */
const FORMAT_VERSION = '2';
const COPIES = 'user/copies/';
const MAX_COPIES = 400;
const UNSENT = 'unsent.';

/** Names one stored value and carries its type. */
export interface StoredRecord<T> {
  key: string;
  value?: T;
}

/** A user's record goes when they sign out. A device's record stays. */
export function defineRecord<T>(owner: 'device' | 'user', name: string): StoredRecord<T> {
  return { key: `${owner}/${name}` };
}

/**
 * Work that the server has not got yet. It outlasts an expired sign-in, as does the folder of files
 * that its key names, and goes when its user signs out or deletes their account.
 */
export function defineUnsent<T>(userId: string, name = ''): StoredRecord<T> {
  return { key: `${UNSENT}${userId}.${name}` };
}

export interface Copy {
  data: unknown;
  etag?: string;
  readAtMs: number;
}

/** An answer of the server's, which can be dropped because it can be read again. */
export const defineCopy = (name: string): StoredRecord<Copy> => ({ key: COPIES + name });

export function createStorage(device: Device) {
  const { localDatabase: database, files } = device;
  const keysUnder = async (prefix: string) =>
    (await database.keys()).filter((key) => key.startsWith(prefix));
  const removeAll = (keys: string[]) => Promise.all(keys.map((key) => database.remove(key)));

  const removeFolders = async (isRemoved: (folder: string) => boolean) =>
    Promise.all((await files.folders()).filter(isRemoved).map((folder) => files.remove(folder)));

  const read = <T>({ key }: StoredRecord<T>) => readJson<T>(database, key);

  async function dropOlderHalf(keys: string[]): Promise<void> {
    const copies = await Promise.all(
      keys.map(async (key) => ({ key, readAtMs: (await read<Copy>({ key }))?.readAtMs ?? 0 })),
    );
    copies.sort((a, b) => a.readAtMs - b.readAtMs);
    await removeAll(copies.slice(0, keys.length / 2).map(({ key }) => key));
  }

  return {
    isNewInstall: async () => (await database.get(FORMAT_KEY)) === null,

    /** Run at each start, before anything is read. */
    async prepare(): Promise<void> {
      const [format, copies] = await Promise.all([database.get(FORMAT_KEY), keysUnder(COPIES)]);
      if (format !== FORMAT_VERSION) {
        // Any other format is a later release's, whose copies this one may not understand.
        await (format === '1' ? upgradeFrom1(device) : removeAll(copies));
        await database.set(FORMAT_KEY, FORMAT_VERSION);
      } else if (copies.length > MAX_COPIES) await dropOlderHalf(copies);
    },

    read,
    write: <T>({ key }: StoredRecord<T>, value: T) => database.set(key, JSON.stringify(value)),
    remove: ({ key }: StoredRecord<unknown>) => database.remove(key),

    /** Every record whose name starts as this one's does. */
    async readUnsent<T>({ key: prefix }: StoredRecord<T>): Promise<T[]> {
      const values = await Promise.all((await keysUnder(prefix)).map((key) => read<T>({ key })));
      return values.filter((value) => value !== undefined);
    },

    /** The ids of the users who have unsent work here. */
    async unsentOwners(): Promise<string[]> {
      const names = [...(await database.keys()), ...(await files.folders())];
      const unsent = names.filter((name) => name.startsWith(UNSENT));
      return [...new Set(unsent.map((name) => name.split('.')[1] ?? ''))];
    },

    /** Every record and folder whose name starts as this one's does. */
    async removeUnsent({ key: prefix }: StoredRecord<unknown>): Promise<void> {
      await removeAll(await keysUnder(prefix));
      await removeFolders((folder) => folder.startsWith(prefix));
    },

    async forgetUser(): Promise<void> {
      await removeAll(await keysUnder('user/'));
      await removeFolders((folder) => !folder.startsWith(UNSENT));
    },
  };
}

export type Storage = ReturnType<typeof createStorage>;

import type { Device } from '../device/index.ts';

/** A record that is not JSON can never be read, so it is dropped. */
export async function readJson<T>(
  store: Device['secureStorage'],
  key: string,
): Promise<T | undefined> {
  const text = await store.get(key);
  try {
    return text === null ? undefined : (JSON.parse(text) as T);
  } catch {
    await store.remove(key);
    return undefined;
  }
}

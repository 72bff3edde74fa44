import type { Encryption } from '../../platform/encryption.ts';
import type { FileStore } from './file-store.ts';

/** Any upload may be a picture of an Emirates ID, so the store is given only ciphertext. */
export const encrypted = (store: FileStore, encryption: Encryption): FileStore => ({
  put: (id, bytes) => store.put(id, encryption.encrypt(bytes, id)),
  async get(id) {
    const bytes = await store.get(id);
    return bytes && encryption.decryptBytes(bytes, id);
  },
  remove: (id) => store.remove(id),
});

import type { Encryption } from '../../platform/encryption.ts';
import type { FileStore } from './file-store.ts';

/** Any upload may be a picture of an Emirates ID, so the store is given only ciphertext. */
export const encrypted = (store: FileStore, encryption: Encryption): FileStore => ({
  put: (id, bytes) => store.put(id, encryption.encrypt(bytes, id)),
  get: async (id) => encryption.decryptBytes(await store.get(id), id),
  remove: (id) => store.remove(id),
});

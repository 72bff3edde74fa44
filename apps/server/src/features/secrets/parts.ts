import type { FileStore } from '../../integrations/file-store/index.ts';
import type { Database, Tables } from '../../platform/database/connection.ts';
import type { Encryption } from '../../platform/encryption.ts';

export interface Stores {
  db: Database;
  /** As it is, with no decryption on the way. */
  fileStore: FileStore;
}

/** Values that are kept under ENCRYPTION_SECRET, each by the id of a row. */
export interface EncryptedData {
  table: keyof Tables;
  /** Throws if they are not where the values are kept, so that a rotation would miss them all. */
  checkStores?(stores: Stores): Promise<void>;
  /** Undefined for a row that has none. */
  read(stores: Stores, id: string): Promise<{ bytes: Buffer; ownerId: string } | undefined>;
  write(
    stores: Stores,
    id: string,
    value: { bytes: Buffer; plain: Buffer; ownerId: string; encryption: Encryption },
  ): Promise<unknown>;
}

export interface SecretParts {
  encryptedData: EncryptedData[];
}

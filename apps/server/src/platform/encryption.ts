import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Protects a value at rest. It is bound to its owner's id, so it is useless in another's row. */
export function createEncryption(secret: string) {
  const keyFor = (purpose: string) => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  const [key, fingerprintKey] = [keyFor('encryption'), keyFor('fingerprint')];

  function decryptBytes(stored: Buffer, ownerId: string): Buffer {
    const decipher = createDecipheriv(ALGORITHM, key, stored.subarray(0, NONCE_BYTES))
      .setAAD(Buffer.from(ownerId))
      .setAuthTag(stored.subarray(-TAG_BYTES));
    const body = stored.subarray(NONCE_BYTES, -TAG_BYTES);
    return Buffer.concat([decipher.update(body), decipher.final()]);
  }

  return {
    encrypt(value: string | Buffer, ownerId: string): Buffer {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(ownerId));
      return Buffer.concat([nonce, cipher.update(value), cipher.final(), cipher.getAuthTag()]);
    },

    decryptBytes,
    decrypt: (stored: Buffer, ownerId: string) => decryptBytes(stored, ownerId).toString(),

    /** The same for the same text, so that an encrypted value can be looked up or kept unique. */
    fingerprint: (text: string) =>
      createHmac('sha256', fingerprintKey).update(text).digest('base64url'),
  };
}

export type Encryption = ReturnType<typeof createEncryption>;

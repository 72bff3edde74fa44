import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { EncryptedData } from '../secrets/index.ts';
import { readOwnProfile } from './read-profile.ts';

type Source = Pick<Context, 'db' | 'encryption'>;

const TYPED_ID = /(?<=(?<!\p{Nd})[7٧۷][8٨۸][4٤۴])([\s\p{Pd}\p{Cf}_.]{0,3}\p{Nd}){12}(?!\p{Nd})/gu;

/** Null for a basic or visitor account. */
export async function readNationalId(source: Source, userId: string): Promise<string | null> {
  return (await readOwnProfile(source, userId)).nationalId;
}

export async function requireNationalId(source: Source, userId: string): Promise<string> {
  const nationalId = await readNationalId(source, userId);
  if (!nationalId) throw new Refusal('emiratesIdRequired');
  return nationalId;
}

/** For typed text, which is stored unencrypted: `784-••••-•••••••-•`. */
export const maskNationalIds = (text: string) =>
  text.replace(TYPED_ID, (digits) => digits.replace(/\p{Nd}/gu, '•'));

export const encryptedNationalIds: EncryptedData = {
  table: 'users',
  read: ({ db }, id) =>
    db
      .selectFrom('users')
      .select(['encrypted_national_id as bytes', 'uae_pass_uuid as ownerId'])
      .where('id', '=', id)
      .where('encrypted_national_id', 'is not', null)
      .$narrowType<{ bytes: Buffer; ownerId: string }>()
      .executeTakeFirst(),
  write: ({ db }, id, { bytes, plain, encryption }) =>
    db
      .updateTable('users')
      .set({
        encrypted_national_id: bytes,
        national_id_fingerprint: encryption.fingerprint(plain.toString()),
      })
      .where('id', '=', id)
      .execute(),
};

import { parse } from 'node:path/win32';
import { setTimeout as sleep } from 'node:timers/promises';
import type { StoredFile } from '@city/contract';
import { normaliseLine } from '@city/domain';
import { inUserTransaction } from '../../platform/database/locks.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import type { Upload } from '../../platform/http/uploads.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { maskNationalIds } from '../profile/index.ts';
import { isUnattached, selectStoredFiles } from './attachments.ts';
import { cleanContent } from './clean-content.ts';
import type { FilesContext } from './context.ts';
import { withFileLease } from './file-lease.ts';
import { sweepTime } from './sweep-time.ts';

const MAX_UNUSED_UPLOADS = 50;
const MAX_NAME_LENGTH = 80;
const RETRY_MS = 200;

/** The extension always tells the truth, and no direction mark can disguise it. */
function nameFor(givenName: string, extension: string): string {
  const stem = normaliseLine(parse(givenName.toWellFormed()).name);
  return `${Array.from(maskNationalIds(stem)).slice(0, MAX_NAME_LENGTH).join('') || 'file'}.${extension}`;
}

/** The row comes before the bytes, and counts from then on, so uploads sent together cannot all pass. */
function reserve(
  { db, clock }: FilesContext,
  { userId, id }: OwnedKey,
  file: { name: string; content_type: StoredFile['contentType']; size_bytes: number },
): Promise<void> {
  const now = clock.now();
  const details = { ...file, sweep_at: sweepTime(now) };
  return inUserTransaction(db, userId, async (tx) => {
    const unused = await tx
      .selectFrom('files')
      .select('id')
      .where('user_id', '=', userId)
      .where('id', '<>', id)
      .where('sweep_at', '>', now)
      .where(isUnattached)
      .execute();
    if (unused.length >= MAX_UNUSED_UPLOADS) throw new Refusal('tooManyUploads');
    found(
      await tx
        .insertInto('files')
        .values({ ...details, id, user_id: userId })
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet(details).where('files.user_id', '=', userId),
        )
        .returning('id')
        .executeTakeFirst(),
    );
  });
}

async function storeOnce(
  context: FilesContext,
  key: OwnedKey,
  upload: Upload,
): Promise<StoredFile> {
  const { db, clock, fileStore } = context;
  const own = { id: key.id, user_id: key.userId };
  const stored = selectStoredFiles(db).where((eb) => eb.and(own));
  const earlier = await stored.executeTakeFirst();
  if (earlier) return earlier;

  const { bytes, contentType, extension } = await cleanContent(upload.bytes);
  await reserve(context, key, {
    name: nameFor(upload.name, extension),
    content_type: contentType,
    size_bytes: bytes.length,
  });
  const update = db.updateTable('files').where((eb) => eb.and(own));
  try {
    await fileStore.put(key.id, bytes);
  } catch (error) {
    await update.set({ sweep_at: clock.now() }).execute();
    throw error;
  }
  await update.set({ is_stored: true }).execute();
  return found(await stored.executeTakeFirst());
}

/** Of two uploads with one id, the second waits, and is answered with the first. */
export async function storeUpload(
  context: FilesContext,
  userId: string,
  givenId: string,
  upload: Upload,
): Promise<StoredFile> {
  // As PostgreSQL gives it back, since the store is asked by that.
  const id = givenId.toLowerCase();
  for (;;) {
    const file = await withFileLease(context, id, () => storeOnce(context, { userId, id }, upload));
    if (file) return file;
    await sleep(RETRY_MS);
  }
}

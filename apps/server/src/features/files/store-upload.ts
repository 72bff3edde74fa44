import { parse } from 'node:path/win32';
import type { StoredFile } from '@city/contract';
import { normaliseLine } from '@city/domain';
import type { Upload } from '../../platform/http/uploads.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { maskNationalIds } from '../profile/index.ts';
import { isUnattached, selectStoredFiles } from './attachments.ts';
import { cleanContent } from './clean-content.ts';
import type { FilesContext } from './context.ts';
import { sweepTime } from './sweep-time.ts';

const MAX_UNUSED_UPLOADS = 50;
const MAX_NAME_LENGTH = 80;

/** The extension always tells the truth, and no direction mark can disguise it. */
function nameFor(givenName: string, extension: string): string {
  const stem = normaliseLine(
    parse(givenName.toWellFormed()).name.replace(/\p{Bidi_Control}/gu, ''),
  );
  return `${Array.from(maskNationalIds(stem)).slice(0, MAX_NAME_LENGTH).join('') || 'file'}.${extension}`;
}

export async function storeUpload(
  { db, clock, fileStore }: FilesContext,
  userId: string,
  id: string,
  upload: Upload,
): Promise<StoredFile> {
  const own = selectStoredFiles(db).where('user_id', '=', userId);
  const stored = own.where('id', '=', id);
  const earlier = await stored.executeTakeFirst();
  if (earlier) return earlier;
  if ((await own.where(isUnattached).execute()).length >= MAX_UNUSED_UPLOADS)
    throw new Refusal('tooManyUploads');

  const { bytes, contentType, extension } = await cleanContent(upload.bytes);
  const details = {
    name: nameFor(upload.name, extension),
    content_type: contentType,
    size_bytes: bytes.length,
    sweep_at: sweepTime(clock.now()),
  };
  await db
    .insertInto('files')
    .values({ ...details, id, user_id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  // Under the row's lock, so that of two uploads with one id only the first writes any bytes.
  await db.transaction().execute(async (tx) => {
    const claimed = await tx
      .updateTable('files')
      .set({ ...details, is_stored: true })
      .where((eb) => eb.and({ id, user_id: userId, is_stored: false }))
      .returning('id')
      .executeTakeFirst();
    if (claimed) await fileStore.put(claimed.id, bytes);
  });
  return found(await stored.executeTakeFirst());
}

import type { StoredFile } from '@city/contract';
import { download } from '../../platform/http/raw-replies.ts';
import { found } from '../../platform/refusal.ts';
import { selectStoredFiles } from './attachments.ts';
import type { FilesContext } from './context.ts';

type Source = Pick<FilesContext, 'db' | 'fileStore' | 'log'>;

/** Undefined for a file that the store has lost, as after restoring it from an older backup. */
export async function readBytes({ fileStore, log }: Source, id: string) {
  const bytes = await fileStore.get(id);
  if (!bytes) log.error({ fileId: id }, 'a file is missing from the store');
  return bytes;
}

async function send(source: Source, file: StoredFile | undefined) {
  const { id, name, contentType } = found(file);
  return download({ name, contentType, bytes: found(await readBytes(source, id)) });
}

export async function sendOwnFile(source: Source, userId: string, id: string) {
  return send(
    source,
    await selectStoredFiles(source.db)
      .where('id', '=', id)
      .where('user_id', '=', userId)
      .executeTakeFirst(),
  );
}

/** For a caller whose right to see the record has been checked. */
export async function sendAttachment(source: Source, recordId: string, fileId: string) {
  const attached = selectStoredFiles(source.db)
    .innerJoin('attachments', 'file_id', 'files.id')
    .where('record_id', '=', recordId);
  return send(source, await attached.where('file_id', '=', fileId).executeTakeFirst());
}

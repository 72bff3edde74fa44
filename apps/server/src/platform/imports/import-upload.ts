import type { ImportReview } from '@city/contract';
import type { Localised } from '@city/domain';
import type { Database } from '../database/connection.ts';
import { applyEdit, type Editor } from '../edits.ts';
import { Refusal } from '../refusal.ts';
import type { Named } from './define-import.ts';
import { rehearse, type Importer } from './importer.ts';

export type UploadRequest = Editor & {
  query: { columns?: string; isConfirmed?: boolean };
  upload: { bytes: Buffer };
};

const shown = ({ id, name, point, polygon }: Named) => ({ id, name, point, polygon });

/** Its revision is that of the records which the file names, and of what the yes was given to. */
export async function importUpload<T extends Named, Given extends { id: string }>(
  tx: Database,
  importer: Importer<T, Given>,
  request: UploadRequest,
  audit: (record: T, details: Localised) => Promise<void>,
): Promise<ImportReview> {
  const { stored, changes, added, changed, effects, save, ...findings } = await rehearse(
    tx,
    importer,
    uploadedFile(request),
  );
  const toConfirm = effects.filter(({ flag }) => flag);
  const review = await applyEdit(request, {
    stored: [...stored, ...toConfirm],
    effects,
    async save() {
      if (toConfirm.length > 0 && !request.query.isConfirmed)
        throw new Refusal('confirmationRequired');
      await save();
      for (const { after, words } of changes) await audit(after, words);
    },
  });
  return {
    ...findings,
    ...review,
    added: added.map(({ after, words }) => ({ ...shown(after), details: words })),
    changed: changed.map(({ after, words }) => ({ ...shown(after), changes: words })),
    needsConfirmation: toConfirm.length > 0,
  };
}

export const uploadedFile = ({ upload, query }: UploadRequest) => ({
  bytes: upload.bytes,
  columns: query.columns?.split('\n').filter(Boolean),
});

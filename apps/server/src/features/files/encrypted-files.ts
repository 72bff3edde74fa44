import { OperatorError } from '../../platform/operator-error.ts';
import type { EncryptedData } from '../secrets/index.ts';
import { selectStoredFiles } from './attachments.ts';

const SAMPLE_SIZE = 100;

export const encryptedFiles: EncryptedData = {
  table: 'files',
  async checkStores({ db, fileStore }) {
    const sample = await selectStoredFiles(db).limit(SAMPLE_SIZE).execute();
    for (const { id } of sample) if (await fileStore.get(id)) return;
    if (sample.length > 0)
      throw new OperatorError(
        'The uploads are not in this store. Check FILES_DIR or S3_BUCKET_URL.',
      );
  },
  async read({ fileStore }, id) {
    const bytes = await fileStore.get(id);
    return bytes && { bytes, ownerId: id };
  },
  write: ({ fileStore }, id, { bytes }) => fileStore.put(id, bytes),
};

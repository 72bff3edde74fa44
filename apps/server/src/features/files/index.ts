import { HOUR_MS } from '@city/domain';
import { sql } from 'kysely';
import { defineFeature } from '../../define-feature.ts';
import { NOBODY, ownRows, rowsThrough } from '../../platform/database/owners.ts';
import { encryptedFiles } from './encrypted-files.ts';
import { routes } from './routes.ts';
import { sweepFiles, sweepJob } from './sweep-files.ts';

export { attachFiles, attachmentsOf, nameOfFile } from './attachments.ts';
export { readBytes, sendAttachment } from './send-file.ts';
export { sweepFilesNow } from './sweep-files.ts';

export const files = defineFeature({
  routes: [routes],
  schedules: [{ ...sweepJob.handle(sweepFiles), everyMs: HOUR_MS }],
  encryptedData: [encryptedFiles],
  personalData: {
    attachments: { rows: rowsThrough('file_id', 'files') },
    files: {
      rows: ownRows,
      // The sweep deletes each row with its bytes.
      onDeletion: (now) =>
        sql`user_id = ${NOBODY}, name = '', is_stored = false, sweep_at = ${now}`,
    },
  },
});

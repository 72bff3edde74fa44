import { HOUR_MS } from '@city/domain';
import type { Feature } from '../../platform/feature.ts';
import type { FilesContext } from './context.ts';
import { sendOwnFile } from './send-file.ts';
import { storeUpload } from './store-upload.ts';
import { sweepFiles, sweepJob } from './sweep-files.ts';

export function filesFeature(context: FilesContext): Feature {
  return {
    routes: {
      'PUT /v1/files/:id': ({ userId, params, upload }) =>
        storeUpload(context, userId, params.id, upload),
      'GET /v1/files/:id': ({ userId, params }) => sendOwnFile(context, userId, params.id),
    },
    schedules: [{ ...sweepJob.handle(() => sweepFiles(context)), everyMs: HOUR_MS }],
  };
}

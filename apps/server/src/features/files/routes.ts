import type { Routes } from '../../platform/http/routes.ts';
import type { FilesContext } from './context.ts';
import { sendOwnFile } from './send-file.ts';
import { storeUpload } from './store-upload.ts';

export const routes = (context: FilesContext): Partial<Routes> => ({
  'PUT /v1/files/:id': ({ userId, params, upload }) =>
    storeUpload(context, userId, params.id, upload),
  'GET /v1/files/:id': ({ userId, params }) => sendOwnFile(context, userId, params.id),
});

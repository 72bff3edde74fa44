import type { InputOf } from '@city/contract';
import type { Context } from '../../platform/context.ts';
import { applyEdit, type Editor } from '../../platform/edits.ts';
import {
  importUpload,
  uploadedFile,
  type UploadRequest,
} from '../../platform/imports/import-upload.ts';
import { found } from '../../platform/refusal.ts';
import { audit } from '../audit/index.ts';
import { inLocationsTransaction } from './import-locations.ts';
import { locationImporter, usersOfLocations } from './importer.ts';
import { parseLocationFile } from './parse-location-file.ts';
import type { LocationParts } from './parts.ts';
import { listLocations } from './read-locations.ts';

export async function uploadLocations(
  context: Context & LocationParts,
  request: UploadRequest & InputOf<'POST /v1/staff/locations/import'>,
) {
  const { staffId, query } = request;
  // A large workbook takes too long to read under the lock.
  const parsed = await parseLocationFile(uploadedFile(request), query.category);
  return inLocationsTransaction(context.db, (tx) => {
    const now = context.clock.now();
    const importer = locationImporter(tx, () => parsed, usersOfLocations(tx, context, now));
    return importUpload(tx, importer, request, ({ name }, details) =>
      audit(tx, { staffId, now, action: 'locationImported', subject: name.en, details }),
    );
  });
}

export function removeLocation(
  context: Context & LocationParts,
  request: Editor & InputOf<'DELETE /v1/staff/locations/:id'>,
) {
  return inLocationsTransaction(context.db, async (tx) => {
    const [{ staffId, params }, now] = [request, context.clock.now()];
    const before = found((await listLocations(tx)).find((one) => one.id === params.id));
    const { id, name } = before;
    const [users, changes] = [usersOfLocations(tx, context, now), [{ before, after: undefined }]];
    return applyEdit(request, {
      stored: before,
      effects: await users.effectsOf(changes),
      async save() {
        await tx.updateTable('locations').set({ removed_at: now }).where('id', '=', id).execute();
        await audit(tx, { staffId, now, action: 'locationRemoved', subject: name.en });
        await users.follow(changes);
      },
    });
  });
}

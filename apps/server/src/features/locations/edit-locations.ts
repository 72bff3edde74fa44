import type { InputOf } from '@city/contract';
import type { Context } from '../../platform/context.ts';
import { applyEdit, type Editor } from '../../platform/edits.ts';
import { importUpload, type UploadRequest } from '../../platform/imports/importer.ts';
import { found } from '../../platform/refusal.ts';
import { audit } from '../audit/index.ts';
import { inLocationsTransaction, locationsChangedJob } from './import-locations.ts';
import { effectsOnLocations, locationImporter } from './importer.ts';
import { parseLocationFile } from './parse-location-file.ts';
import { listLocations } from './read-locations.ts';

export async function uploadLocations(
  { db, clock }: Context,
  request: UploadRequest & InputOf<'POST /v1/staff/locations/import'>,
) {
  const { staffId, query, upload } = request;
  // A large workbook takes too long to read under the lock.
  const parsed = await parseLocationFile(upload.bytes, query.category);
  return inLocationsTransaction(db, (tx) => {
    const now = clock.now();
    const importer = { ...locationImporter(tx, query.category, now), parse: () => parsed };
    return importUpload(tx, importer, request, ({ name }, details) =>
      audit(tx, { staffId, now, action: 'locationImported', subject: name.en, details }),
    );
  });
}

export function removeLocation(
  { db, clock }: Context,
  request: Editor & InputOf<'DELETE /v1/staff/locations/:id'>,
) {
  return inLocationsTransaction(db, async (tx) => {
    const [{ staffId, params }, now] = [request, clock.now()];
    const before = found((await listLocations(tx)).find((one) => one.id === params.id));
    const { id, name } = before;
    return applyEdit(request, {
      stored: before,
      effects: await effectsOnLocations(tx, [{ before }], now),
      async save() {
        await tx.updateTable('locations').set({ removed_at: now }).where('id', '=', id).execute();
        await audit(tx, { staffId, now, action: 'locationRemoved', subject: name.en });
        await locationsChangedJob.enqueue(tx, 'due', {});
      },
    });
  });
}

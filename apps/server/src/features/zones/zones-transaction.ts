import { underLock } from '../../platform/imports/define-import.ts';

export const inZonesTransaction = underLock((tx) =>
  tx.selectFrom('zones_revision').select('revision').forUpdate().execute(),
);

import { takingTurns } from '../../platform/imports/define-import.ts';

export const inZonesTransaction = takingTurns((tx) =>
  tx.selectFrom('zones_revision').select('revision').forUpdate().execute(),
);

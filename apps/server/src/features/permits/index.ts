import { MINUTE_MS } from '@city/domain';
import { defineFeature } from '../../define-feature.ts';
import { ownRows, rowsThrough } from '../../platform/database/owners.ts';
import { homeList } from '../dashboard/index.ts';
import { advanceDuePermits } from './advance-permits.ts';
import { permitAnswers } from './answers.ts';
import { permitCover } from './cover.ts';
import { effectOnPermits } from './fee-effect.ts';
import { listPermitPapers } from './paper.ts';
import { permitProduct } from './applying/permit-product.ts';
import {
  hasVehiclePermit,
  permitAsOf,
  selectCurrentIds,
  selectCurrentPermits,
  selectGrantedIds,
} from './read-permits.ts';
import { permitOutbox, permitReports } from './report-permit.ts';
import { routes } from './routes.ts';
import { support } from './support.ts';

export { selectPermitDays } from './cover.ts';
export type { PermitMoveCheck } from './parts.ts';
export { hasPermit, listPermits } from './read-permits.ts';

export const permits = defineFeature({
  routes: [routes],
  ...support,
  schedules: [{ name: 'advance-permits', everyMs: MINUTE_MS, run: advanceDuePermits }],
  deliveries: [permitReports],
  products: { permit: permitProduct },
  home: { permits: homeList(selectCurrentPermits, permitAsOf) },
  documents: { permit: listPermitPapers },
  covers: [permitCover],
  usesVehicle: [hasVehiclePermit],
  answers: permitAnswers,
  blocksDeletion: {
    permit: (db, owner) =>
      selectCurrentIds(db, owner)
        .where('status', '<>', 'underReview')
        .unionAll(permitOutbox.selectWaiting(db).where('user_id', '=', owner.userId)),
    // Told apart, since it cannot be cancelled.
    review: (db, owner) => selectCurrentIds(db, owner).where('status', '=', 'underReview'),
  },
  // For its renewal.
  keepsCaseFiles: [selectGrantedIds],
  feeEffects: [effectOnPermits],
  personalData: {
    permit_spare_vehicles: { rows: rowsThrough('permit_id', 'permits') },
    permit_former_vehicles: { rows: rowsThrough('permit_id', 'permits') },
    permits: { rows: ownRows },
  },
});

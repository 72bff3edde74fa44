import { MINUTE_MS, SECOND_MS } from '@city/domain';
import { sql } from 'kysely';
import { defineFeature } from '../../define-feature.ts';
import { NOBODY, ownRows, rowsThrough } from '../../platform/database/owners.ts';
import { homeList } from '../dashboard/index.ts';
import { advanceDueFines } from './advance-fines.ts';
import { fineAnswers } from './answers.ts';
import { cancellations } from './cancel-fine.ts';
import { fetchChanges, fetchJob } from './fetch-changes.ts';
import { advanceJob, refreshFines } from './fine-copies.ts';
import { fineProduct } from './fine-product.ts';
import { countWrongFines, selectUnpaidFines, selectUnsettledPayments } from './read-fines.ts';
import { routes } from './routes.ts';
import { payments } from './send-payment.ts';
import { support } from './support.ts';

export { catchUpWithFines } from './advance-fines.ts';
export type { FinesContext } from './context.ts';
export { hasFinesOnTheirWay, sumFinesOnTheirWay } from './read-fines.ts';

export const fines = defineFeature({
  routes: [routes],
  ...support,
  answers: fineAnswers,
  schedules: [
    { ...fetchJob.handle(fetchChanges), everyMs: MINUTE_MS },
    { ...advanceJob.handle(advanceDueFines), everyMs: 10 * SECOND_MS },
  ],
  deliveries: [payments, cancellations],
  products: { fine: fineProduct },
  home: { unpaidFines: homeList(selectUnpaidFines) },
  overview: { wrongFinesCancelled: { roles: ['officer', 'administrator'], read: countWrongFines } },
  registryCopies: [refreshFines],
  blocksDeletion: { fine: selectUnsettledPayments },
  personalData: {
    disputes: { rows: rowsThrough('id', 'cases') },
    // The card is still refunded if the fine is cancelled later.
    fine_payments: { rows: ownRows, onDeletion: () => sql`user_id = ${NOBODY}, fine_id = null` },
    fines: {
      rows: ownRows,
      // It can name another account's records.
      withheld: ['evidence'],
      // It then goes the way of any fine that is no user's.
      onDeletion: (now) => sql`user_id = null, listed_at = null, announced = null, due_at = ${now}`,
    },
  },
});

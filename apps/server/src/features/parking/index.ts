import { MINUTE_MS, SECOND_MS } from '@city/domain';
import { sql } from 'kysely';
import { defineFeature } from '../../define-feature.ts';
import { NOBODY, ownRows, rowsThrough } from '../../platform/database/owners.ts';
import { homeList } from '../dashboard/index.ts';
import { hasParkingRunning, parkingAnswers } from './answers/index.ts';
import { correctionProduct } from './corrections/correction-product.ts';
import { countParked } from './count-parked.ts';
import { selectPaymentsUnderWay, sessionCover } from './cover.ts';
import { expireSessions } from './end-sessions.ts';
import { extensionProduct } from './extension-product.ts';
import { meteredProduct } from './metered/metered-product.ts';
import { runMeters } from './metered/run-meters.ts';
import { outageCover, selectOwnCovers } from './outages/read-covers.ts';
import { remindToPay } from './outages/remind-to-pay.ts';
import { parkingProduct } from './parking-product.ts';
import { selectActiveSessions } from './read-sessions.ts';
import { remindDrivers } from './remind-drivers.ts';
import { pointsOfRunningSessions } from './pending-points.ts';
import { refuseIfPermitInUse } from './permit-in-use.ts';
import { routes } from './routes.ts';
import { explainSession, parkingHelp } from './support/help.ts';
import { parkingTimelines } from './support/timeline.ts';
import { isVehicleParking } from './vehicle-holds.ts';

export { listStays } from './list-stays.ts';
export { listSessionsBetween } from './sessions-between.ts';

/** An exact time would lead back to the payment, whose payer the acquirer knows. */
const toTheMinute = (...columns: string[]) =>
  sql.join(columns.map((name) => sql`${sql.ref(name)} = date_trunc('minute', ${sql.ref(name)})`));

export const parking = defineFeature({
  routes: [routes],
  schedules: [
    { name: 'remind-drivers', everyMs: 2 * SECOND_MS, run: remindDrivers },
    { name: 'expire-sessions', everyMs: MINUTE_MS, run: expireSessions },
    { name: 'run-meters', everyMs: 5 * SECOND_MS, run: runMeters },
    { name: 'remind-to-pay', everyMs: 10 * SECOND_MS, run: remindToPay },
  ],
  products: {
    parking: parkingProduct,
    parkingExtension: extensionProduct,
    meteredParking: meteredProduct,
    parkingCorrection: correctionProduct,
  },
  home: { activeSessions: homeList(selectActiveSessions), outageCovers: homeList(selectOwnCovers) },
  overview: { parkedNow: { roles: ['inspector', 'finance', 'administrator'], read: countParked } },
  covers: [sessionCover, outageCover],
  pendingPoints: [pointsOfRunningSessions],
  paymentsUnderWay: [selectPaymentsUnderWay],
  usesVehicle: [isVehicleParking],
  permitMoveChecks: [refuseIfPermitInUse],
  answers: parkingAnswers,
  situations: { parkingRunning: hasParkingRunning },
  helpAnswers: parkingHelp,
  helpRecords: [explainSession],
  timelines: parkingTimelines,
  // Without its session, a parked car would be fined.
  blocksDeletion: { parking: selectActiveSessions },
  personalData: {
    parking_holds: { rows: ownRows },
    outage_covers: {
      rows: ownRows,
      retention: { from: 'ends_at', days: 'PLATE_CHECK_RETENTION_DAYS' },
    },
    parking_corrections: { rows: rowsThrough('session_id', 'parking_sessions') },
    // The forecast counts the cars that stood in each zone.
    parking_extensions: {
      rows: rowsThrough('session_id', 'parking_sessions'),
      onDeletion: () => toTheMinute('extended_at', 'former_ends_at'),
    },
    parking_sessions: {
      rows: ownRows,
      onDeletion:
        () => sql`user_id = ${NOBODY}, vehicle_id = ${NOBODY}, fee_fils = 0, points_earned = 0,
      status = case status when 'active' then 'expired' else status end, reminded_of_end = null, meter = null,
      needs_permit_until = null, ${toTheMinute('starts_at', 'ends_at', 'ended_at')}`,
    },
  },
});

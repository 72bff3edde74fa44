import type { FineDetails, FineEvidence } from '@city/contract';
import { addMinutes, isSamePlate, PAYMENT_GRACE_MINUTES, type Plate } from '@city/domain';
import { findPlateCheck, readCoversAt } from '../enforcement/index.ts';
import { listPaymentsUnderWay } from '../payments/index.ts';
import { selectDrivers } from '../vehicles/index.ts';
import type { FinesContext } from './context.ts';

/** The check that a fine names, unless that was of another plate or zone. */
export async function findCheck(
  { db }: FinesContext,
  { checkReference, plate, zoneId }: FineDetails,
) {
  if (!checkReference) return undefined;
  const check = await findPlateCheck(db, { reference: checkReference });
  return check?.zoneId === zoneId && isSamePlate(check.plate, plate) ? check : undefined;
}

/** All that we hold for a plate in a zone at one moment, whichever account it came from. */
export async function gatherEvidence(
  context: FinesContext,
  sighting: { plate: Plate; zoneId: string; at: Date },
): Promise<FineEvidence[]> {
  const { plate, zoneId, at } = sighting;
  const covers = await readCoversAt(context, sighting);
  const period = { at, confirmedBy: addMinutes(at, PAYMENT_GRACE_MINUTES) };
  const payments = (
    await listPaymentsUnderWay(context, selectDrivers(context.db, plate), period)
  ).filter(({ subject }) => subject?.zoneId === zoneId && isSamePlate(subject.plate, plate));
  return [
    ...covers.map(({ kind, id, from, until, recordedAt }) => ({
      kind,
      id,
      from,
      until,
      recordedAt,
    })),
    ...payments.map(({ id, begunAt, coveredUntil, confirmedAt }) => ({
      kind: 'payment' as const,
      id,
      from: begunAt,
      until: coveredUntil,
      recordedAt: confirmedAt,
    })),
  ];
}

import { randomInt } from 'node:crypto';
import type { OrderOf } from '@city/contract';
import {
  bookableDays,
  dubaiDate,
  formats,
  isSlotOf,
  PASS_CODE_DIGITS,
  plateFact,
  TRANSACTION_KIND_NAMES,
} from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { takeLock } from '../../platform/database/locks.ts';
import { Refusal } from '../../platform/refusal.ts';
import { readFees } from '../fees/index.ts';
import { metresMoved } from '../locations/index.ts';
import { heldByLine, itemTexts, type Product, type Sale } from '../payments/index.ts';
import { readVehicle, type VehicleUsageCheck } from '../vehicles/index.ts';
import { reminderTimeOf } from './advance-bookings.ts';
import { endBooking } from './cancel-booking.ts';
import { tellOfMove } from './centre-changes.ts';
import { findCentre } from './free-slots.ts';
import { texts } from './paper.ts';
import { isComingOrHeld, markMissed, readBooking } from './read-bookings.ts';

const findComingTest = (db: Database, vehicleId: string, now: Date) =>
  db
    .selectFrom('test_bookings')
    .select(['id', 'status'])
    .where('user_id', '=', db.selectFrom('vehicles').select('user_id').where('id', '=', vehicleId))
    .where('vehicle_id', '=', vehicleId)
    .where(isComingOrHeld(now))
    .executeTakeFirst();

export const hasComingTest: VehicleUsageCheck = async (tx, vehicleId, now) =>
  (await findComingTest(tx, vehicleId, now)) !== undefined;

/** The order's centre, if it is there and has such a slot. */
async function findHost(db: Database, order: OrderOf<'vehicleTest'>, now: Date) {
  const slot = new Date(order.slot);
  const centre = await findCentre(db, order.centreId, { now, from: slot, until: slot });
  return centre && isSlotOf(centre, slot) ? centre : undefined;
}

/** Those who want one slot take turns here, and each first clears the holds that have lapsed. */
async function takeLane(tx: Database, { item }: Sale<'vehicleTest'>, now: Date) {
  const place = { centre_id: item.centre.id, slot: new Date(item.slot) };
  await takeLock(tx, item.centre.id + item.slot);
  await tx
    .deleteFrom('test_bookings')
    .where((eb) => eb.and({ ...place, status: 'held' }))
    .where(sql<boolean>`status <> 'cancelled' and held_until <= ${now}`)
    .execute();

  const { lanes, taken } = await tx
    .selectFrom('locations')
    .select([
      'lanes',
      sql<number[]>`array(select lane from test_bookings
        where centre_id = locations.id and slot = ${place.slot} and status <> 'cancelled')`.as(
        'taken',
      ),
    ])
    .where('id', '=', place.centre_id)
    .executeTakeFirstOrThrow();
  if (taken.length >= lanes) throw new Refusal('slotTaken');
  let lane = 1;
  while (taken.includes(lane)) lane++;
  return { ...place, lane };
}

const newPassCode = () => Array.from({ length: PASS_CODE_DIGITS }, () => randomInt(10)).join('');

export const testProduct: Product<'vehicleTest'> = {
  kind: 'test',
  service: 'bookVehicleTest',

  subjectOf: ({ plate }) => ({ plate }),
  describe: ({ plate, centre, slot }, locale) => ({
    title: TRANSACTION_KIND_NAMES.test[locale],
    facts: [
      plateFact(itemTexts[locale].vehicle, plate, locale),
      [itemTexts[locale].place, centre.name[locale]],
    ],
    particulars: [[texts[locale].appointment, formats[locale].dateTime(slot)]],
  }),

  async price(db, userId, order, now) {
    const { plate } = await readVehicle(db, userId, order.vehicleId);
    const other = await findComingTest(db, order.vehicleId, now);
    if (other?.status === 'held') throw await heldByLine(db, { userId, id: other.id });
    if (other) throw new Refusal('testAlreadyBooked', { bookingId: other.id });

    const slot = new Date(order.slot);
    const isInRange = slot > now && bookableDays(now).includes(dubaiDate(slot));
    const centre = isInRange && (await findHost(db, order, now));
    if (!centre) throw new Refusal('slotNotOffered');
    if (centre.fullSlotsMs.length > 0) throw new Refusal('slotTaken');
    return {
      amountFils: (await readFees(db)).vehicleTestFeeFils,
      item: { product: order.product, plate, centre: centre.place, slot: slot.toISOString() },
    };
  },

  async hold(tx, sale, now) {
    await tx
      .insertInto('test_bookings')
      .values({
        ...(await takeLane(tx, sale, now)),
        id: sale.lineId,
        user_id: sale.userId,
        vehicle_id: sale.order.vehicleId,
        status: 'held',
        held_until: sale.heldUntil,
        qr_code: newPassCode(),
      })
      .execute();
  },

  async release(tx, { lineId: id }) {
    await tx
      .deleteFrom('test_bookings')
      .where((eb) => eb.and({ id, status: 'held' }))
      .execute();
  },

  async deliver(tx, { lineId: id, userId, order, item }, now) {
    // An edit of the centre is then either seen here, or sees this booking.
    await tx
      .selectFrom('locations')
      .select('id')
      .where('id', '=', order.centreId)
      .forShare()
      .execute();
    const host = await findHost(tx, order, now);
    if (!host) return undefined;
    await markMissed(tx, now).where('vehicle_id', '=', order.vehicleId).execute();
    const booked = await tx
      .updateTable('test_bookings')
      .set({ status: 'booked', remind_at: reminderTimeOf(order.slot, now) })
      .where((eb) => eb.and({ id, status: 'held' }))
      .returning('id')
      .executeTakeFirst();
    const metres = metresMoved(item.centre, host.place);
    if (booked && metres > 0) await tellOfMove(tx, [{ ...item, id, userId, metres }], now);
    return booked;
  },

  isFinal: async (db, { lineId: id, userId }, now) =>
    (await readBooking(db, { id, userId }, now)).status === 'done',

  async withdraw(tx, _sale, id) {
    await endBooking(tx, id, 'cancelled');
    return true;
  },
};

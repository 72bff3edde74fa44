import type { BookingSummary } from '@city/contract';
import {
  dubaiDate,
  formats,
  isSlotOf,
  linkTo,
  type Instant,
  type OpeningHours,
} from '@city/domain';
import { sum } from 'd3-array';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { counted, effect, ifAny } from '../../platform/edits.ts';
import { defineJob } from '../../platform/jobs/job.ts';
import { metresMoved, type LocationChange, type LocationUser } from '../locations/index.ts';
import { notify } from '../notifications/index.ts';
import { refundWithdrawn } from '../payments/index.ts';
import { endBooking } from './cancel-booking.ts';
import {
  isComingOrHeld,
  isRecordedBooked,
  selectSummaries,
  selectWithHeld,
} from './read-bookings.ts';

const { en, ar } = formats;

const CANCELLED = effect(
  '# booked test is cancelled and refunded.',
  '# booked tests are cancelled and refunded.',
  'الفحوص المحجوزة التي تُلغى وتُرد رسومها',
);
const MOVED = effect(
  '# booked test moves with its centre, and its holder is told.',
  '# booked tests move with their centre, and their holders are told.',
  'الفحوص المحجوزة التي تنتقل مع مركزها ويُبلَّغ أصحابها',
);
const WITHOUT_HOURS = effect(
  '# booked test stays as it is, though its centre’s hours are not known.',
  '# booked tests stay as they are, though their centre’s hours are not known.',
  'الفحوص المحجوزة التي تبقى كما هي مع أن ساعات عمل مركزها غير معروفة',
);
const WITHOUT_LANE = effect(
  '# booked test stays as it is, though no lane is left for it.',
  '# booked tests stay as they are, though no lane is left for them.',
  'الفحوص المحجوزة التي تبقى كما هي مع أنها تزيد على عدد المسارات',
);

const apology = ({ centre: { name }, slot }: BookingSummary) => ({
  en: {
    title: 'Your vehicle test is cancelled',
    body: `${name.en} will be closed on ${en.dateTime(slot)}. We are refunding the fee. Please book another time.`,
  },
  ar: {
    title: 'أُلغي موعد الفحص الفني',
    body: `سيكون ${name.ar} مغلقًا في ${ar.dateTime(slot)}. سنعيد الرسوم إليك، ويرجى حجز موعد آخر.`,
  },
});

type MovedBooking = Pick<BookingSummary, 'id' | 'centre' | 'slot'> & {
  userId: string;
  metres: number;
};

const newsOfMove = ({ centre: { name }, slot, metres }: MovedBooking) => ({
  en: {
    title: 'Your test centre has moved',
    body: `${name.en} is now ${en.distance(metres)} from where you booked. Your test is still on ${en.dateTime(slot)}. Open your pass for directions, or to cancel for a full refund.`,
  },
  ar: {
    title: 'انتقل مركز الفحص الفني',
    body: `أصبح ${name.ar} على بعد ${ar.distance(metres)} من الموقع الذي حجزت فيه. موعدك باقٍ في ${ar.dateTime(slot)}. افتح بطاقة الموعد لمعرفة الاتجاهات، أو للإلغاء واسترداد الرسوم كاملة.`,
  },
});

/** Tells the holders, and lets them cancel without notice. */
export async function tellOfMove(tx: Database, moved: MovedBooking[], now: Date): Promise<void> {
  await notify(
    tx,
    moved.map((booking) => ({
      userId: booking.userId,
      now,
      link: linkTo('/vehicle-tests/:id', { id: booking.id }),
      text: newsOfMove(booking),
    })),
  );
  await tx
    .updateTable('test_bookings')
    .set({ has_centre_moved: true })
    .where('id', '=', sql<string>`any(${moved.map(({ id }) => id)})`)
    .execute();
}

/** Hours that are missing, or were not understood, do not say that a centre is closed. */
const isClosedFor = (hours: OpeningHours, slot: Instant) =>
  hours.schedule ? !isSlotOf(hours, slot) : hours.closures.includes(dubaiDate(slot));

/** The bookings at the changed centres, paid or being paid for: those that lose their slot, and those that keep it. */
async function sortBookings(db: Database, changes: LocationChange[], now: Date) {
  const changeAt = new Map(changes.map((change) => [change.before.id, change]));
  const bookings = await selectWithHeld(db)
    .select(['test_bookings.user_id as userId', isRecordedBooked.as('isPaid')])
    .where(isComingOrHeld(now))
    .where('centre_id', '=', sql<string>`any(${[...changeAt.keys()]})`)
    .execute();
  const kept = bookings.flatMap((booking) => {
    const { before, after } = changeAt.get(booking.centre.id) as LocationChange;
    if (!after || isClosedFor(after, booking.slot)) return [];
    return { ...booking, after, metres: metresMoved(before, after) };
  });
  const countAhead = (some: { slot: string }[]) =>
    some.filter(({ slot }) => new Date(slot) > now).length;
  return {
    kept,
    moved: kept.filter(({ metres }) => metres > 0),
    strandedCount: countAhead(bookings) - countAhead(kept),
  };
}

const strandedJob = defineJob('locations-changed');

export const bookingsAtCentres: LocationUser = {
  async effectsOf(db, changes, now) {
    if (!changes.some(({ before }) => before.category === 'testCentre')) return [];
    const { kept, moved, strandedCount } = await sortBookings(db, changes, now);
    const slots = Map.groupBy(kept, ({ centre, slot }) => centre.id + slot).values();
    const overbooked = sum(slots, (rivals) => rivals.slice(rivals[0]?.after.lanes).length);
    return [
      {
        ...counted(CANCELLED, strandedCount),
        ...(strandedCount > 0 && { flag: 'cancel-bookings' }),
      },
      ...ifAny(MOVED, moved.length).map((words) => ({ ...words, flag: 'move-bookings' })),
      ...ifAny(WITHOUT_HOURS, kept.filter(({ after }) => !after.schedule).length),
      ...ifAny(WITHOUT_LANE, overbooked),
    ];
  },

  async follow(tx, changes, now) {
    const { moved } = await sortBookings(tx, changes, now);
    // The others are told when their payment arrives.
    await tellOfMove(
      tx,
      moved.filter(({ isPaid }) => isPaid),
      now,
    );
    // Always, since a payment may be settling at this moment.
    await strandedJob.enqueue(tx, 'due', {});
  },
};

/** New hours, a closure or a removal can take away a slot that is already sold. */
export const cancelStrandedBookings = strandedJob.handle(async ({ db, clock }: Context) => {
  const now = clock.now();
  const coming = await selectSummaries(db)
    .select(['test_bookings.user_id as userId', 'schedule', 'closures', 'locations.removed_at'])
    .where(isRecordedBooked)
    .where('slot', '>', now)
    .execute();

  for (const booking of coming.filter((one) => one.removed_at || isClosedFor(one, one.slot))) {
    const { id, userId, vehicleId } = booking;
    await inUserTransaction(db, userId, async (tx) => {
      if (!(await endBooking(tx, id, 'cancelled'))) return;
      await refundWithdrawn(tx, id, now);
      const link = linkTo('/vehicle-tests/book', { vehicle: vehicleId });
      await notify(tx, { userId, now, link, text: apology(booking) });
    });
  }
});

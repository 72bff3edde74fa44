import {
  addMinutes,
  addMs,
  defineTexts,
  formats,
  hasPassed,
  HOUR_MS,
  hourlyReminder,
  linkTo,
  localise,
  msBetween,
  plateText,
  readMeter,
  type Instant,
} from '@city/domain';
import type { Context } from '../../../platform/context.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { inUserTransaction } from '../../../platform/database/locks.ts';
import type { OwnedKey } from '../../../platform/database/owners.ts';
import { claimBatch, processBatches } from '../../../platform/jobs/sweeps.ts';
import { notify } from '../../notifications/index.ts';
import { orderCapture } from '../../payments/index.ts';
import { readSession } from '../read-sessions.ts';
import { updateSession } from '../update-session.ts';

const texts = defineTexts({
  en: {
    title: (time: string) => `Parking reached its limit at ${time}`,
    body: (plate: string, amount: string) =>
      `${plate} is no longer covered. We are charging ${amount}.`,
  },
  ar: {
    title: (time) => `بلغ الوقوف حدّه الأقصى الساعة ${time}`,
    body: (plate, amount) => `لم يعد وقوف المركبة ${plate} مدفوعًا. سنخصم ${amount}.`,
  },
});

const hoursParked = (startsAt: Instant, now: Date) =>
  Math.floor(msBetween(startsAt, now) / HOUR_MS);

/** The next whole hour, or the limit. */
export function nextMeterEvent(
  { startsAt, endsAt }: Record<'startsAt' | 'endsAt', Instant>,
  now: Date,
): Date {
  const nextHour = addMs(startsAt, (hoursParked(startsAt, now) + 1) * HOUR_MS);
  return hasPassed(endsAt, nextHour) ? new Date(endsAt) : nextHour;
}

/** Orders the one charge of a session that is over. Resolves to its amount, or undefined if it was ordered before. */
export async function chargeMeter(tx: Database, { userId, id }: OwnedKey, now: Date) {
  const session = await tx
    .selectFrom('parking_sessions')
    .select(['meter', 'held_line_id', 'starts_at', 'ends_at', 'ended_at'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (!session.meter || !session.held_line_id) return undefined;

  const coveredUntil = session.ended_at ?? session.ends_at;
  const { feeFils, minutes } = readMeter(session.meter, session.starts_at, coveredUntil);
  await updateSession(tx, id, { fee_fils: feeFils, held_line_id: null, meter_due_at: null });
  await orderCapture(
    tx,
    { userId, id: session.held_line_id },
    { amountFils: feeFils, item: { durationMinutes: minutes }, coveredUntil },
    now,
  );
  return feeFils;
}

async function advanceMeter(tx: Database, { userId, id }: OwnedKey, now: Date): Promise<void> {
  const session = await readSession(tx, userId, id, now);
  if (session.status === 'active' && session.meter) {
    const expiresAt = nextMeterEvent(session, now);
    await updateSession(tx, id, { meter_due_at: expiresAt });
    return notify(tx, {
      userId,
      now,
      expiresAt,
      ...hourlyReminder(session, session.meter, hoursParked(session.startsAt, now)),
    });
  }
  const feeFils = await chargeMeter(tx, { userId, id }, now);
  if (feeFils === undefined) return;
  const text = localise((locale) => {
    const [t, { code, money, time }] = [texts[locale], formats[locale]];
    return {
      title: t.title(time(session.endsAt)),
      body: t.body(code(plateText(session.plate)), money(feeFils)),
    };
  });
  await notify(tx, { userId, now, text, link: linkTo('/parking/sessions/:id', { id }) });
}

/** Reminds each hour that a session is still running, and charges it at its limit. */
export function runMeters({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const due = db
    .selectFrom('parking_sessions')
    .select('id')
    .where('meter_due_at', '<=', now)
    .orderBy('meter_due_at');
  const lease = db
    .updateTable('parking_sessions')
    .set({ meter_due_at: addMinutes(now, 1) })
    .where('id', '=', claimBatch(due))
    .returning(['id', 'user_id as userId']);
  return processBatches(
    lease,
    (key) => inUserTransaction(db, key.userId, (tx) => advanceMeter(tx, key, clock.now())),
    2,
  );
}

import type { Dispute, Fine } from '@city/contract';
import { addMs, DAY_MS, type DisputeStatus, type FineStatus, type Plate } from '@city/domain';
import { sql, type InferResult } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../platform/context.ts';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import type { Database } from '../../platform/database/connection.ts';
import { isoText, type Operand } from '../../platform/database/expressions.ts';
import { NOBODY, type OwnedKey, type Owner } from '../../platform/database/owners.ts';
import { found } from '../../platform/refusal.ts';
import { selectTimeline } from '../cases/index.ts';
import { attachmentsOf } from '../files/index.ts';

const plateOfFine = sql<Plate>`details -> 'plate'`;
const totalOfFine = sql<number>`(details ->> 'amountFils')::integer + (details ->> 'feesFils')::integer`;
const isUnpaidAtRegistry = sql<boolean>`fines.status = 'unpaid'`;
const isBeingPaid = sql<boolean>`exists (
  select from fine_payments where fine_id = fines.id and fine_payments.status = 'sending')`;

const statusOfFine = sql<FineStatus>`case
  when fines.status <> 'cancelled' and cancel_reason is not null then 'cancelling'
  when ${isUnpaidAtRegistry} and ${isBeingPaid} then 'paying'
  else fines.status end`;

const selectDisputes = (db: Database) =>
  db
    .selectFrom('disputes')
    .innerJoin('cases', 'cases.id', 'disputes.id')
    .select((eb) => [
      'disputes.id',
      'reference',
      eb.ref('cases.status').$castTo<DisputeStatus>().as('status'),
      eb('cases.user_id', '<>', NOBODY).$castTo<boolean>().as('isOwn'),
      eb.ref('category').$castTo<Dispute['ground']>().as('ground'),
      'explanation',
      'sessions',
      attachmentsOf(db, eb.ref('disputes.id')).as('files'),
      jsonArrayFrom(selectTimeline<DisputeStatus>(db, eb.ref('disputes.id'))).as('timeline'),
    ])
    .orderBy('cases.position');

/** With one person's disputes and our referrals. A fine can pass to someone else, but their words do not. */
export const selectFines = (db: Database, disputantId: Operand<string>) =>
  db
    .selectFrom('fines')
    .select((eb) => [
      'fines.id',
      'details',
      statusOfFine.as('status'),
      'cancel_reason as cancelReason',
      isoText(eb.ref('cancelled_at')).as('cancelledAt'),
      sql<boolean>`was_paid_elsewhere and not ${isBeingPaid}`.as('wasPaidElsewhere'),
      jsonArrayFrom(
        selectDisputes(db)
          .where('fine_id', '=', eb.ref('fines.id'))
          .where('cases.user_id', 'in', [disputantId, NOBODY]),
      ).as('disputes'),
    ]);

export const toFine = ({
  details,
  ...standing
}: InferResult<ReturnType<typeof selectFines>>[number]): Fine => ({ ...details, ...standing });

const selectOwn = (db: Database, userId: Operand<string>) =>
  selectFines(db, userId).where('user_id', '=', userId);

const selectLatestFirst = compileOnce((db, { userId }: Params<{ userId: string }>) =>
  selectOwn(db, userId)
    .orderBy(sql`details ->> 'issuedAt'`, 'desc')
    .orderBy('number', 'desc'),
);

/** From our copy, the latest first. */
export const listFines = async (db: Database, userId: string): Promise<Fine[]> =>
  (await selectLatestFirst(db, { userId })).map(toFine);

export const readFine = async (db: Database, { userId, id }: OwnedKey) =>
  toFine(found(await selectOwn(db, userId).where('id', '=', id).executeTakeFirst()));

export const selectUnpaidFines = (db: Database, { userId }: Owner) =>
  db
    .selectFrom('fines')
    .select(['id', plateOfFine.as('plate'), totalOfFine.as('totalFils')])
    .where('user_id', '=', userId)
    .where(sql<boolean>`${isUnpaidAtRegistry} and cancel_reason is null and not ${isBeingPaid}`);

/** What is paid or cancelled here, while the registry still counts it as unpaid. */
export async function sumFinesOnTheirWay(db: Database, userId: string, plate?: Plate) {
  const { fils } = await db
    .selectFrom('fines')
    .select(sql<number>`coalesce(sum(${totalOfFine}), 0)`.as('fils'))
    .where('user_id', '=', userId)
    .where(sql<boolean>`${isUnpaidAtRegistry} and (cancel_reason is not null or ${isBeingPaid})`)
    .$if(plate !== undefined, (query) => query.where(sql<boolean>`${plateOfFine} = ${plate}`))
    .executeTakeFirstOrThrow();
  return fils;
}

export const hasFinesOnTheirWay = async (db: Database, userId: string) =>
  (await sumFinesOnTheirWay(db, userId)) > 0;

/** Payments that the registry has not confirmed, or that a cancellation or an officer may yet return. */
export const selectUnsettledPayments = (db: Database, { userId }: Owner) =>
  db
    .selectFrom('fine_payments as payment')
    .innerJoin('fines', 'fines.id', 'fine_id')
    .select('payment.id')
    .where('payment.user_id', '=', userId)
    .where(
      sql<boolean>`(payment.status = 'sending' or payment.status = 'paid' and (
        fines.status = 'cancelled' or cancel_reason is not null or exists (
          select from disputes join cases using (id) where fine_id = fines.id and closed_at is null)))`,
    );

export const countWrongFines = ({ db, clock }: Context) =>
  db
    .selectFrom('fines')
    .select((eb) => eb.fn.countAll<number>().as('lastWeek'))
    .where('cancel_reason', 'is not', null)
    .where('cancelled_at', '>', addMs(clock.now(), -7 * DAY_MS))
    .where(
      sql<boolean>`not exists (
        select from disputes join cases using (id) where fine_id = fines.id and cases.status = 'upheld')`,
    )
    .executeTakeFirstOrThrow();

import { addDays, addMinutes, dubaiDate, endOfDubaiDay, startOfDubaiDay } from '@city/domain';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Database, Tables } from '../../platform/database/connection.ts';
import { dubaiDay } from '../../platform/database/expressions.ts';
import { selectCredited, selectInvoiced } from '../payments/index.ts';

/** Longer than a payment takes to commit, or than a stay can be moved to another zone. */
export const CLOSING_DELAY_MINUTES = 10;

const addUp = (db: Database, period: Parameters<typeof selectInvoiced>[1]) => sql`
  select ${dubaiDay(sql<Date>`"issuedAt"`)}, kind, "zoneId", "vatPercent" > 0, sum(gross), sum(refunds), sum(vat)
  from (
    select "issuedAt", kind, "zoneId", "vatPercent", "amountFils" as gross, 0 as refunds, "vatFils" as vat
    from ${selectInvoiced(db, period)} invoiced
    union all
    select "issuedAt", kind, "zoneId", "vatPercent", 0, "amountFils", -"vatFils"
    from ${selectCredited(db, period)} credited) entries
  group by 1, 2, 3, 4`;

export async function lastClosedDay(db: Database): Promise<string | null> {
  const last = db.selectFrom('closed_days').select(db.fn.max<string | null>('day').as('day'));
  return (await last.executeTakeFirstOrThrow()).day;
}

/** The closed days as they were closed, and later ones as they stand. */
export function totalsOf(
  db: Database,
  firstDay: string,
  lastDay: string,
  closedDay: string | null,
) {
  const firstOpenDay = closedDay && closedDay >= firstDay ? addDays(closedDay, 1) : firstDay;
  const open = { from: startOfDubaiDay(firstOpenDay), until: endOfDubaiDay(lastDay) };
  return sql<Tables['day_totals']>`(
    select day, kind, zone_id, is_taxed, gross_fils, refunds_fils, vat_fils from day_totals
    where day between ${firstDay} and ${lastDay} and day < ${firstOpenDay}
    union all ${addUp(db, open)})`.as('totals');
}

export async function closeDays({ db, clock }: Context): Promise<void> {
  const now = addMinutes(clock.now(), -CLOSING_DELAY_MINUTES);
  const last = await lastClosedDay(db);
  const first = last ? addDays(last, 1) : dubaiDate((await firstInvoiceTime(db, now)) ?? now);

  for (let day = first; day < dubaiDate(now); day = addDays(day, 1)) {
    const period = { from: startOfDubaiDay(day), until: endOfDubaiDay(day) };
    await sql`
      with closed as (insert into closed_days values (${day}) on conflict do nothing returning day)
      insert into day_totals select totals.* from closed, (${addUp(db, period)}) totals`.execute(
      db,
    );
  }
}

async function firstInvoiceTime(db: Database, until: Date) {
  const invoices = selectInvoiced(db, { from: new Date(0), until });
  return (await invoices.orderBy('dated_at').limit(sql.lit(1)).executeTakeFirst())?.issuedAt;
}

import type { Figures, Statement, Takings } from '@city/contract';
import { addDays, dubaiDate, keysOf, lastDayOfMonth, periodOfMonth, recordOf } from '@city/domain';
import { sum } from 'd3-array';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Database, Tables } from '../../platform/database/connection.ts';
import { readBankTotals } from '../payments/index.ts';
import { lastClosedDay, totalsOf } from './day-totals.ts';
import type { BookParts } from './parts.ts';

const CHARTED_DAYS = 28;
const NOTHING: Figures = { grossFils: 0, refundsFils: 0, netFils: 0, vatFils: 0 };

const figures =
  sql<Figures>`json_build_object('grossFils', sum(gross_fils), 'refundsFils', sum(refunds_fils),
  'netFils', sum(gross_fils - refunds_fils), 'vatFils', sum(vat_fils))`.as('figures');

const totalOf = (rows: Figures[]) =>
  recordOf(keysOf(NOTHING), (name) => sum(rows.map((row) => row[name])));

type Books = BookParts & { db: Database };

async function readCosts({ db, costs }: Books, month: string) {
  const entries = await Array.fromAsync(
    keysOf(costs),
    async (name) => [name, await costs[name](db, periodOfMonth(month))] as const,
  );
  return Object.fromEntries(entries) as Statement['costs'];
}

export async function readStatement(books: Books, month: string): Promise<Statement> {
  const { db } = books;
  const [firstDay, lastDay] = [`${month}-01`, lastDayOfMonth(month)];
  const closedDay = await lastClosedDay(db);
  const takenByDay = await readBankTotals(db, firstDay, lastDay);
  // One statement, so that the breakdowns of a running month agree with each other.
  const rows = await db
    .selectFrom(totalsOf(db, firstDay, lastDay, closedDay))
    .select(['kind', 'day', 'zone_id', 'is_taxed', figures])
    .$castTo<
      { [Name in keyof Tables['day_totals']]: Tables['day_totals'][Name] | null } & {
        figures: Figures;
      }
    >()
    .groupBy(sql`grouping sets (kind, day, is_taxed, zone_id)`)
    .orderBy('day')
    .orderBy(sql`sum(gross_fils)`, 'desc')
    .orderBy('zone_id')
    .execute();

  const byService = rows.flatMap(({ kind, ...row }) => (kind ? { kind, ...row.figures } : []));
  const byDay = rows.flatMap(({ day, ...row }) => {
    if (!day) return [];
    // A refund is recorded only on the bank's word.
    const takenFils = takenByDay.get(day) ?? null;
    return {
      day,
      ...row.figures,
      bankFils: takenFils === null ? null : takenFils - row.figures.refundsFils,
    };
  });
  const reconciled = byDay.filter(({ bankFils }) => bankFils !== null);
  const taxed = rows.find(({ is_taxed }) => is_taxed)?.figures ?? NOTHING;

  return {
    month,
    isClosed: closedDay !== null && closedDay >= lastDay,
    total: totalOf(byService),
    byService,
    byDay,
    byZone: rows
      .filter(({ kind, day, is_taxed }) => (kind ?? day ?? is_taxed) === null)
      .map((row) => ({ zoneId: row.zone_id, ...row.figures })),
    reconciled: {
      days: reconciled.length,
      bankFils: sum(reconciled.map(({ bankFils }) => bankFils ?? 0)),
      netFils: totalOf(reconciled).netFils,
    },
    vatReturn: { amountFils: taxed.netFils - taxed.vatFils, vatFils: taxed.vatFils },
    costs: await readCosts(books, month),
  };
}

export async function readTakings({ db, clock }: Context): Promise<Takings> {
  const today = dubaiDate(clock.now());
  const firstDay = addDays(today, 1 - CHARTED_DAYS);
  const rows = await db
    .selectFrom(totalsOf(db, firstDay, today, await lastClosedDay(db)))
    .select(['day', 'kind', figures])
    .groupBy(['day', 'kind'])
    .execute();
  const rowsOn = (day: string) => rows.filter((row) => row.day === day);

  return {
    today: totalOf(rowsOn(today).map((row) => row.figures)),
    days: Array.from({ length: CHARTED_DAYS }, (_, index) => addDays(firstDay, index)).map(
      (day) => ({
        day,
        byService: rowsOn(day).map(({ kind, ...row }) => ({
          kind,
          grossFils: row.figures.grossFils,
        })),
      }),
    ),
  };
}

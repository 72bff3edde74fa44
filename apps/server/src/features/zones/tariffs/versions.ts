import type { TariffVersion, Zone } from '@city/contract';
import { dubaiDate, firstHourFils, type PriceStep } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';

export type NewVersion = Omit<TariffVersion, 'versionId'>;
export type VersionKey = Pick<TariffVersion, 'tariffId' | 'firstDay'>;
export type Pricing = Pick<Zone, 'tariffId' | 'rateFilsPerHour' | 'maxMinutes' | 'schedule'>;

export const keyOf = ({ tariffId, firstDay }: VersionKey) => `${tariffId} ${firstDay}`;

export const inOrder = (prices: PriceStep[]) => prices.toSorted((a, b) => a.minutes - b.minutes);

/** Of steps in order: no stay has two prices, and a longer one never costs less. */
export const stepsRise = (prices: PriceStep[]) =>
  prices.slice(1).every(({ minutes, totalFils }, index) => {
    const shorter = prices[index] as PriceStep;
    return minutes > shorter.minutes && totalFils >= shorter.totalFils;
  });

export const listVersions = (db: Database): Promise<TariffVersion[]> =>
  db
    .selectFrom('tariff_versions')
    .select([
      'id as versionId',
      'tariff_id as tariffId',
      'name',
      'first_day as firstDay',
      'prices',
      'schedule',
      'max_minutes as maxMinutes',
      'cap_fils as capFils',
    ])
    .where('is_withdrawn', '=', false)
    .orderBy('tariff_id')
    .orderBy('first_day')
    .execute();

/** What a zone that follows it would show, for each tariff in force. */
export async function readPricings(db: Database, now: Date): Promise<Map<string, Pricing>> {
  const begun = (await listVersions(db)).filter(({ firstDay }) => firstDay <= dubaiDate(now));
  return new Map(
    begun.map(({ tariffId, prices, maxMinutes, schedule }) => [
      tariffId,
      { tariffId, rateFilsPerHour: firstHourFils(prices), maxMinutes, schedule },
    ]),
  );
}

export async function withdrawVersion(tx: Database, key: VersionKey): Promise<void> {
  await tx
    .updateTable('tariff_versions')
    .set({ is_withdrawn: true })
    .where('tariff_id', '=', key.tariffId)
    .where('first_day', '=', key.firstDay)
    .execute();
}

export async function saveVersions(tx: Database, versions: NewVersion[]): Promise<void> {
  for (const version of versions) {
    await withdrawVersion(tx, version);
    await tx
      .insertInto('tariff_versions')
      .values({
        tariff_id: version.tariffId,
        first_day: version.firstDay,
        name: version.name,
        prices: sql`${JSON.stringify(version.prices)}`,
        first_hour_fils: firstHourFils(version.prices),
        schedule: version.schedule,
        max_minutes: version.maxMinutes,
        cap_fils: version.capFils,
      })
      .execute();
  }
}

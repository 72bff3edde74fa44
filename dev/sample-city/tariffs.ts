import type { TariffVersion } from '@city/contract';
import { DAY_MINUTES, LONGEST_STAY_MINUTES, weeklySchedule, type PaidPeriod } from '@city/domain';

const exceptSunday = (paid: PaidPeriod[]) => weeklySchedule((day) => (day === 'sun' ? [] : paid));

export const daytime = exceptSunday([{ from: '08:00', to: '22:00' }]);
export const withPeaks = (rateFilsPerHour: number) =>
  exceptSunday([
    { from: '08:00', to: '10:00', rateFilsPerHour },
    { from: '10:00', to: '16:00' },
    { from: '16:00', to: '20:00', rateFilsPerHour },
    { from: '20:00', to: '22:00' },
  ]);

const hourByHour = (...dirhams: number[]) =>
  dirhams.map((total, index) => ({ minutes: 60 * (index + 1), totalFils: 100 * total }));

const firstDay = '2025-04-04';
const roadside = { firstDay, maxMinutes: 240, capFils: null };
const carPark = (capFils: number) => ({ firstDay, maxMinutes: DAY_MINUTES, capFils });

/** Dubai's letters, at their reported prices. */
const LETTERS = [
  ['A', 'Commercial street', 'شارع تجاري', hourByHour(4), roadside],
  ['B', 'Commercial lot', 'ساحة تجارية', hourByHour(3), carPark(2000)],
  ['C', 'Street', 'شارع', hourByHour(2, 5, 8, 11), roadside],
  ['D', 'Lot', 'ساحة', hourByHour(2, 4, 5, 7), carPark(1000)],
] as const;

export const sampleTariffs: Omit<TariffVersion, 'versionId'>[] = [
  ...LETTERS.flatMap(([letter, en, ar, prices, terms]) => [
    { ...terms, prices, tariffId: letter, name: { en, ar }, schedule: withPeaks(400) },
    {
      ...terms,
      prices,
      tariffId: `${letter}P`,
      name: { en: `Premium ${en.toLowerCase()}`, ar: `${ar} (فئة مميزة)` },
      schedule: withPeaks(600),
    },
  ]),
  {
    ...carPark(4000),
    tariffId: 'M',
    name: { en: 'Multi-storey', ar: 'مبنى مواقف' },
    prices: hourByHour(5),
    schedule: null,
    maxMinutes: LONGEST_STAY_MINUTES,
  },
];

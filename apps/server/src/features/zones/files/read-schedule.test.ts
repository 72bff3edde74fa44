import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { zoneFeature, zoneFile } from '../../../../../../test/support/zone-files.ts';
import { parseZoneFile } from './parse-zone-file.ts';
import { readSchedule } from './read-schedule.ts';

const parse = (schedule: unknown) =>
  parseZoneFile(
    { bytes: Buffer.from(zoneFile(zoneFeature({ schedule }))) },
    { tariffs: new Map(), zones: new Map() },
  );
const day = [
  { from: '08:00', to: '10:00', rateFilsPerHour: 650 },
  { from: '10:00', to: '24:00' },
];

test.each([
  'Sat-Mon 08:00-10:00 @ 6.50, 10:00-24:00',
  ' saturday – MONDAY:  10:00–0:00 , 8:00 - 10:00@6,5 ;',
  'Mon, Sat-Sun ٠٨:٠٠-١٠:٠٠ @ ٦٫٥, 10:00-24:00; Tue free',
])('"%s" is the same long weekend', async (text) => {
  expect((await parse(text)).records[0].schedule).toEqual({
    mon: day,
    tue: [],
    wed: [],
    thu: [],
    fri: [],
    sat: day,
    sun: day,
  });
});

test.each([
  ['08:00-22:00', 'must be days and hours'],
  ['Weekdays 08:00-22:00', 'must be led by days'],
  ['Mon 8-22', 'must be hours such as'],
  ['Mon 22:00-02:00', 'end later on the same day'],
  ['Mon 08:00-25:00', 'by 24:00'],
  ['Mon 08:00-22:00, 16:00-20:00 @ 6', 'overlap at 16:00'],
  ['Mon-Sat 08:00-22:00; Fri free', 'names fri twice'],
])('"%s" is refused with its cause', (text, message) => {
  expect(() => readSchedule(text)).toThrow(message);
});

test('any jumble gives a schedule or a problem, never a crash', async () => {
  const unit = fc.constantFrom('Mon ', '-', 'Sun', '08:00-10:00', '24:00', ',', ';', '@', '6', ' ');
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string({ unit }), fc.jsonValue()), async (text) => {
      const { records, problems } = await parse(text);
      expect(records.length + problems.length).toBe(1);
    }),
  );
});

test.each([',', ';'])('a second shift after "%s" is added to the first', (joint) => {
  expect(readSchedule(`Sat-Thu 08:00-12:00${joint} Sat-Thu 14:00-18:00 @ 6`)).toEqual(
    readSchedule('Sat-Thu 08:00-12:00, 14:00-18:00 @ 6'),
  );
});

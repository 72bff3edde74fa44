import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { tariffEntry } from '../../../../../../test/support/zone-files.ts';
import { parseTariffFile } from './parse-tariff-file.ts';

const parse = (...entries: object[]) =>
  parseTariffFile(Buffer.from(JSON.stringify(entries.map(tariffEntry))));

test('loosely typed values read as clean ones do', () => {
  const loose = {
    id: ' t',
    from: '2029/01/01',
    prices: { '١٢٠': '5,00', ' 60': '2' },
    capPer24Hours: '9',
  };
  expect(parse(loose)).toEqual(parse({}));
  expect(parse({}).records).toMatchObject([
    {
      prices: [
        { minutes: 60, totalFils: 200 },
        { minutes: 120, totalFils: 500 },
      ],
      capFils: 900,
    },
  ]);
});

test.each([
  [{ cap: 20 }, 'Unknown fields: "cap"'],
  [{ id: 'T' }, 'Tariff 2 (T 2029-01-01): id is already used by tariff 1'],
  [{ from: '01/02/2030' }, 'could be 2030-02-01 or 2030-01-02'],
  [{ prices: {} }, 'prices must be 1 to 48 pairs'],
  [{ prices: [2, 5] }, 'prices must be 1 to 48 pairs'],
  [{ prices: { '1h': 2 } }, 'prices must be a whole number'],
  [{ prices: { 60: 0 } }, 'prices must be dirhams from 0.01'],
  [{ prices: { 60: 4, 120: 3 } }, 'no less than a shorter stay’s'],
])('%j is refused with its cause', (fields, message) => {
  expect(parse({}, { id: 'U', ...fields })).toMatchObject({
    records: [],
    problems: [{ en: expect.stringContaining(message) }],
  });
});

test('any value in any field gives a version or a problem, never a crash', async () => {
  await fc.assert(
    fc.property(fc.constantFrom(...Object.keys(tariffEntry())), fc.jsonValue(), (name, value) => {
      const { records, problems } = parse({ [name]: value });
      expect(records.length + problems.length).toBe(1);
    }),
  );
});

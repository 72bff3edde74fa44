import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { isPlate, PLATE_ISSUERS, plateName } from '../../basics/plates.ts';
import { isContactDetail, readDeskSearch } from './desk-search.ts';

const read = (typed: string) => readDeskSearch(typed, '2030-01-07');

test.each([
  ['784-1990-1234567-1', { nationalId: '784199012345671' }],
  ['4242 today', { card: { lastDigits: '4242', day: '2030-01-07' } }],
  ['Visa •••• 4242, yesterday', { card: { day: '2030-01-06' } }],
  ['٤٢٤٢ أمس', { card: { lastDigits: '4242', day: '2030-01-06' } }],
  ['4242 28/12', { card: { day: '2029-12-28' } }],
  ['4242 on 5 January', { card: { day: '2030-01-05' } }],
  ['4242 5 ديسمبر 2028', { card: { day: '2028-12-05' } }],
  ['4242 2030-01-02', { card: { day: '2030-01-02' } }],
  ['d12345', { plate: { code: 'D', number: '12345' } }],
  ['12345', { plate: { code: undefined, number: '12345' } }],
  ['7653 abj', { plate: { code: 'ABJ', number: '7653' } }],
  ['XKD KSA 8888', { plate: { emirate: 'saudiArabia', code: 'XKD', number: '8888' } }],
  ['Saudi 8888 r a k', { plate: { emirate: 'saudiArabia', code: 'RAK', number: '8888' } }],
  ['د ك ص ٨٨٨٨', { plate: { code: 'XKD', number: '8888' } }],
  ['RAK A 123', { plate: { emirate: 'rasAlKhaimah', code: 'A', number: '123' } }],
  ['r-10000001', { code: 'R10000001', plate: undefined }],
  ['Receipt: R-10000001.', { code: 'R10000001' }],
  ['my request h-wg9h-qndq, please', { code: 'HWG9HQNDQ' }],
  ['M AB-1234', { code: 'MAB1234' }],
  ['Mariam al-Suwaidi', { name: ['MARIAM', 'ALSUWAIDI'] }],
])('%s is read as %j', (typed, expected) => {
  expect(read(typed)).toMatchObject(expected);
});

test('a mobile number is told from what can be searched for, however it is pasted', () => {
  const contacts = [
    '+971 50 123 4567',
    '\u202A050-123 4567\u202C',
    '00971501234567',
    '٠٥٠١٢٣٤٥٦٧',
    '+971 (0)55 1234 567',
    '+966501234567',
    'noor@example.com',
  ];
  const others = ['784-1990-1234567-1', 'D 50123', 'R-10000001', '4242 5 Jan', '31234567'];
  expect([...contacts, ...others].filter(isContactDetail)).toEqual(contacts);
});

test('a day that does not exist is not a card’s', () => {
  expect(read('4242 31/11').card).toBeUndefined();
});

test('a plate is read as the product writes it, in either language', async () => {
  const plates = fc
    .record({
      emirate: fc.constantFrom(...PLATE_ISSUERS),
      code: fc.constantFrom('', 'D', 'AB', 'ABJ', '14'),
      number: fc.integer({ min: 1, max: 99_999 }).map(String),
      isMotorcycle: fc.constantFrom(true, undefined),
    })
    .filter(isPlate);
  await fc.assert(
    fc.property(plates, fc.constantFrom('en', 'ar'), (plate, locale) => {
      expect(read(plateName(plate, locale)).plate).toEqual({
        ...plate,
        code: plate.code || undefined,
      });
    }),
  );
});

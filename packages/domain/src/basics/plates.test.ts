import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { isPlate, normalisePlate } from './plates.ts';

test('a plate is the same in any digits, case, spacing or hyphenation', async () => {
  const noise = fc.constantFrom('', ' ', '-', '\u00A0', '\u200F', '–');
  const zero = fc.constantFrom(0x30, 0x660, 0x6f0, 0xff10);
  await fc.assert(
    fc.property(
      fc.stringMatching(/^[a-zA-Z]{1,2}$/),
      fc.integer({ min: 1, max: 99_999 }),
      zero,
      noise,
      (code, number, base, gap) => {
        const typedNumber = String(number).replace(
          /\d/g,
          (digit) => String.fromCharCode(base + Number(digit)) + gap,
        );
        const typed = { emirate: 'dubai' as const, code: gap + code, number: typedNumber };
        expect(isPlate(typed)).toBe(true);
        expect(normalisePlate(typed)).toEqual({
          emirate: 'dubai',
          code: code.toUpperCase(),
          number: String(number),
        });
      },
    ),
  );
});

test.each([
  ['abuDhabi', '50', '1', true],
  ['sharjah', '', '4521', true],
  ['sharjah', '3', '00452', true],
  ['abuDhabi', 'A', '1', false],
  ['dubai', '', '12345', false],
  ['dubai', '7', '12345', false],
  ['dubai', 'D', '123456', false],
  ['dubai', 'D', '000', false],
  ['ajman', 'B', '12O45', false],
] as const)('%s "%s" %s is a plate: %s', (emirate, code, number, expected) => {
  expect(isPlate({ emirate, code, number })).toBe(expected);
});

test.each([
  ['أ ب ح', 'JBA'],
  ['هـ م ى', 'VZH'],
  ['j b a', 'JBA'],
  ['ا ب ج', 'ابج'],
])('the Saudi letters %s are %s', (typed, code) => {
  expect(normalisePlate({ emirate: 'saudiArabia', code: typed, number: '1' }).code).toBe(code);
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { normaliseCode } from '../../basics/typed-input.ts';
import { formatAccountNumber, isTagId, readRechargeAmount } from './rules.ts';

test.each(['50', '٥٠', '۵۰', ' 50.00 ', '٥٠٫٠', '\u200F50'])('%j is AED 50', (typed) => {
  expect(readRechargeAmount(typed)).toBe(5000);
});

test.each(['', '٥٥', '10', '510', '-50', '5e1', '0x32', '50.001', '5 0'])(
  '%j is not a recharge amount',
  (typed) => expect(readRechargeAmount(typed)).toBeUndefined(),
);

test('a tag ID can be typed as it is shown', async () => {
  await fc.assert(
    fc.property(fc.stringMatching(/^\d{10}$/), (tagId) => {
      const shown = formatAccountNumber(tagId);
      expect([isTagId(shown), normaliseCode(shown)]).toEqual([true, tagId]);
    }),
  );
});

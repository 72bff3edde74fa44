import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { pointsToEarn, pointsToTakeBack } from './rules.ts';

test('a session has the floor of its fee, and refunds in any order leave it no more than that', async () => {
  const payment = fc.record({ feeFils: fc.integer({ min: 1, max: 2000 }), turn: fc.nat() });
  await fc.assert(
    fc.property(fc.array(payment), (payments) => {
      const session = { feeFils: 0, pointsEarned: 0 };
      const paid = payments.map(({ feeFils, turn }) => {
        const pointsEarned = pointsToEarn(feeFils, session);
        session.feeFils += feeFils;
        session.pointsEarned += pointsEarned;
        expect(session.pointsEarned).toBe(Math.floor(session.feeFils / 100));
        return { feeFils, pointsEarned, turn };
      });
      for (const refunded of paid.sort((a, b) => a.turn - b.turn)) {
        session.pointsEarned -= pointsToTakeBack(session, refunded);
        session.feeFils -= refunded.feeFils;
        expect(session.pointsEarned).toBeLessThanOrEqual(session.feeFils / 100);
      }
      expect(session.pointsEarned).toBe(0);
    }),
  );
});

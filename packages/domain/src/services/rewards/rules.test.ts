import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextReward, pointsToEarn, pointsToTakeBack } from './rules.ts';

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

test('a reward is never under the least amount, and earning what is missing brings exactly that one', async () => {
  const count = (min, max) => fc.integer({ min, max });
  const balances = fc.record({ points: count(-500, 90_000), pendingPoints: count(0, 200) });
  const rates = fc.record({ pointValueFils: count(1, 300), leastRewardFils: count(1, 80_000) });
  await fc.assert(
    fc.property(balances, rates, (balance, terms) => {
      const reward = nextReward(balance, terms);
      const points = balance.points + reward.missingPoints;
      expect(reward.creditFils).toBeGreaterThanOrEqual(terms.leastRewardFils);
      expect(reward.points).toBeLessThanOrEqual(points - balance.pendingPoints);
      expect(nextReward({ ...balance, points }, terms)).toEqual({ ...reward, missingPoints: 0 });
    }),
  );
});

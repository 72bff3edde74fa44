import { RECHARGE_FILS } from '../accounts/rules.ts';

const FILS_PER_POINT = 100;

interface Earning {
  feeFils: number;
  pointsEarned: number;
}

const pointsFor = (feeFils: number) => Math.floor(feeFils / FILS_PER_POINT);

/** A payment brings a session's points up to the floor of its whole fee. */
export const pointsToEarn = (
  amountFils: number,
  session: Earning = { feeFils: 0, pointsEarned: 0 },
) => Math.max(0, pointsFor(session.feeFils + amountFils) - session.pointsEarned);

/** A refund takes the payment's own points, and any that the remaining fee no longer supports. */
export function pointsToTakeBack(session: Earning, refunded: Earning): number {
  const kept = Math.min(
    session.pointsEarned - refunded.pointsEarned,
    pointsFor(session.feeFils - refunded.feeFils),
  );
  return session.pointsEarned - Math.max(0, kept);
}

/** Points are below zero when a refund took back some that were spent. */
interface PointsBalance {
  points: number;
  pendingPoints: number;
}

/** What can be had now, or how many points short of it the user is. */
export function nextReward(
  { points, pendingPoints }: PointsBalance,
  { pointValueFils, leastRewardFils }: { pointValueFils: number; leastRewardFils: number },
) {
  const spendable = points - pendingPoints;
  const leastPoints = Math.ceil(leastRewardFils / pointValueFils);
  // Or a large balance might never fit on a card.
  const mostPoints = Math.max(leastPoints, Math.floor(RECHARGE_FILS.max / pointValueFils));
  const cost = Math.min(Math.max(spendable, leastPoints), mostPoints);
  return {
    points: cost,
    creditFils: cost * pointValueFils,
    missingPoints: Math.max(0, cost - spendable),
  };
}

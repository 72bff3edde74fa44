import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { nextReward } from '@city/domain';
import type { Cluster } from './cluster.ts';
import type { Dice } from './dice.ts';
import { unlessRefused, type Shopper } from './shopper.ts';

/** One visit earns too few points for the usual least reward. */
export const lowerLeastReward = ({ select }: Cluster) =>
  select(`
    insert into fees (key, value) values ('leastRewardFils', 10)
    on conflict (key) do update set value = excluded.value`);

/** Spends all that can be spent, at times tapping twice, or on two phones at once. */
export async function spendPoints(dice: Dice, { call }: Shopper) {
  const balance = await call('GET /v1/rewards');
  const { points, creditFils, missingPoints } = nextReward(balance, balance.terms);
  if (missingPoints > 0) return;

  const redeem = (idempotencyKey: string) =>
    unlessRefused(
      call('POST /v1/rewards/redemptions', { body: { idempotencyKey, points, creditFils } }),
    );
  const key = randomUUID();
  const [load, again] = await Promise.all([
    redeem(key),
    dice.chance(0.3) && redeem(key),
    dice.chance(0.3) && redeem(randomUUID()),
  ]);
  if (load && again) assert.equal(again.id, load.id);
}

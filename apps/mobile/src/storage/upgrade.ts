import type { Device } from '../device/index.ts';
import { readJson } from './read-json.ts';

/** Format 1 had no failed payments on Home, and kept one unanswered purchase, under its own name. */
export async function upgradeFrom1({
  localDatabase: database,
  secureStorage,
}: Device): Promise<void> {
  const HOME = 'user/copies/dashboard/null';
  const CART = 'user/cart';

  const home = await readJson<{ data: object }>(database, HOME);
  if (home)
    await database.set(
      HOME,
      JSON.stringify({ ...home, data: { failedPurchases: [], ...home.data } }),
    );

  const cart = await readJson<{ contents: string; idempotencyKey: string }>(database, CART);
  const profile = await readJson<{ id: string }>(secureStorage, 'profile');
  if (cart && profile) {
    const { idempotencyKey } = cart;
    const { amountFils } = JSON.parse(cart.contents) as { amountFils: number };
    const attempt = { userId: profile.id, idempotencyKey, amountFils };
    await database.set(`unsent.${profile.id}.purchase.${idempotencyKey}`, JSON.stringify(attempt));
  }
  await database.remove(CART);
}

import type { Device } from '../device/index.ts';
import { readJson } from './read-json.ts';

type Row = Record<string, unknown>;

/** Gives the API's saved answers the fields that it has gained. */
function addFields(_name: string, value: unknown): unknown {
  const row = (value ?? {}) as Row;
  if (row.openPurchases)
    return {
      failedPurchases: [],
      outageCovers: [],
      unpaidFines: [],
      unlistedDueVehicles: [],
      ...row,
    };
  if (row.entries && 'points' in row)
    return { pendingPoints: 0, terms: null, redemptions: [], ...row };
  if (row.timeline && 'renewalStartsOn' in row) return { spareVehicleIds: [], ...row };
  if (row.firstMonth) return { plates: [], ...row };
  if (row.stage && row.order) return { lines: [row], ...row };
  if (row.stage && row.title)
    return {
      purchaseId: row.id,
      datedAt: row.createdAt,
      correction: { en: '', ar: '' },
      plate: null,
      refunds: [],
      ...row,
    };
  return value;
}

/** Format 1 also kept one unanswered purchase, under its own name. */
export async function upgradeFrom1({
  localDatabase: database,
  secureStorage,
}: Device): Promise<void> {
  for (const key of (await database.keys()).filter((each) => each.startsWith('user/copies/'))) {
    const text = await database.get(key);
    if (text) await database.set(key, JSON.stringify(JSON.parse(text, addFields)));
  }

  const CART = 'user/cart';

  const cart = await readJson<{ contents: string; idempotencyKey: string }>(database, CART);
  const profile = await readJson<{ id: string }>(secureStorage, 'profile');
  if (cart && profile) {
    const { idempotencyKey } = cart;
    const { amountFils } = JSON.parse(cart.contents) as { amountFils: number };
    const attempt = { userId: profile.id, idempotencyKey, amountFils, step: 'asking' };
    await database.set(`unsent.${profile.id}.purchase.${idempotencyKey}`, JSON.stringify(attempt));
  }
  await database.remove(CART);
}

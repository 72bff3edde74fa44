import { PARKING_FAILURE_TITLES } from '@city/domain';
import type { Product } from '../payments/index.ts';
import { recordPoints } from '../rewards/index.ts';
import { lengthenSession, quoteExtension } from './extend-session.ts';
import { readSession } from './read-sessions.ts';
import { stayProduct } from './stay-product.ts';
import { openSession } from './stays.ts';

export const extensionProduct: Product<'parkingExtension'> = {
  ...stayProduct,
  failureTitle: PARKING_FAILURE_TITLES.parkingExtension,
  price: quoteExtension,

  async deliver(tx, sale, now) {
    const session = await readSession(tx, sale.userId, sale.order.sessionId, now);
    if (session.status === 'ended') return undefined;
    // The gap was not paid for, so it is neither charged nor shown as covered.
    if (session.status === 'expired') return openSession(tx, sale, now);

    const covers = await lengthenSession(tx, session, sale, now);
    await recordPoints(tx, sale, sale.item.points, now);
    return { id: session.id, covers };
  },
};

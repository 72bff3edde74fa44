import type { CardChoice, Order, Purchase } from '@city/contract';
import { addMinutes, hasPassed, PAYMENT_HOLD_MINUTES } from '@city/domain';
import { createSlice } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { serverNow, type Thunk } from '../../api/index.ts';
import { defineRecord } from '../../storage/index.ts';
import { paymentsChanged } from './queries.ts';

interface Cart {
  order: Order;
  amountFils: number;
}

export interface WithCart {
  cart: {
    checkingOut: Cart | null;
    /** Not in the link, since only the payer may ask for it. */
    savesCard: boolean;
  };
}

const initialState: WithCart['cart'] = { checkingOut: null, savesCard: false };

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    savingChosen: (state, { payload }: { payload: boolean }) => ({ ...state, savesCard: payload }),
    checkoutBegan: (state, { payload }: { payload: Cart }) => ({ ...state, checkingOut: payload }),
    checkoutEnded: (state) => ({ ...state, checkingOut: null }),
  },
});

/** Kept until the server's answer arrives, so that asking again, even after a restart, is a replay. */
const unansweredCart = defineRecord<{
  contents: string;
  idempotencyKey: string;
  expiresAt: string;
}>('user', 'cart');

const sendCart =
  (cart: Cart, card: CardChoice): Thunk<Purchase> =>
  async (_dispatch, _getState, { client, device, storage }) => {
    const contents = JSON.stringify(cart);
    const earlier = await storage.read(unansweredCart);
    const isReplay = earlier?.contents === contents && !hasPassed(earlier.expiresAt, serverNow());
    const idempotencyKey = isReplay ? earlier.idempotencyKey : randomUUID();
    const expiresAt = addMinutes(serverNow(), PAYMENT_HOLD_MINUTES).toISOString();
    await storage.write(unansweredCart, { contents, idempotencyKey, expiresAt });

    const purchase = await client.call('POST /v1/purchases', {
      body: { ...cart, card, idempotencyKey, returnUrl: device.externalPages.returnUrl },
    });
    await storage.remove(unansweredCart);
    return purchase;
  };

/** Begins the purchase and opens the bank's page if needed. A second tap meanwhile gives undefined. */
export const checkOut =
  (cart: Cart, card: CardChoice): Thunk<Purchase | undefined, WithCart> =>
  async (dispatch, getState, { device }) => {
    if (getState().cart.checkingOut) return undefined;
    dispatch(cartSlice.actions.checkoutBegan(cart));
    // A saved card seldom needs the page, so no window flashes open for it.
    const page = 'savedId' in card ? undefined : device.externalPages.reserve();
    let purchase: Purchase | undefined;
    try {
      purchase = await dispatch(sendCart(cart, card));
      return purchase;
    } finally {
      // Where the page cannot open, the payment screen offers to open it again.
      if (purchase?.payUrl)
        (page ?? device.externalPages.reserve()).show(purchase.payUrl).catch(() => {});
      else page?.discard();
      dispatch(cartSlice.actions.checkoutEnded());
      dispatch(paymentsChanged());
    }
  };

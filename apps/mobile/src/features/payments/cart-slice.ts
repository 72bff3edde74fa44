import type { Item, Purchase } from '@city/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import type { Failure } from '../../api/index.ts';
import { sessionSlice } from '../auth/index.ts';

/** A purchase that was sent. It is kept until its outcome has been shown, and no other is sent before. */
export interface Attempt {
  userId: string;
  idempotencyKey: string;
  amountFils: number;
  item?: Item;
  /** Tells the form that sent it from any other, even one opened by the same link. */
  formId?: string;
  /** Home's `paymentsRevision` from before it was sent. */
  formerRevision?: string;
}

/** An answer with no purchase means that the request was refused, or never arrived and now never will. */
export type Progress =
  | { step: 'sending' | 'asking'; purchase?: undefined; refusal?: undefined }
  | { step: 'answered'; purchase: Purchase | null; refusal?: Failure };

interface Cart {
  attempt?: Attempt & Progress;
  /** Not in the link, since only the payer may ask for it. */
  savesCard: boolean;
}

export interface WithCart {
  cart: Cart;
}

const initialState: Cart = { savesCard: false };

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    savingChosen(cart, { payload }: PayloadAction<boolean>) {
      cart.savesCard = payload;
    },
    attemptBegan(cart, { payload }: PayloadAction<Attempt & Progress>) {
      cart.attempt = payload;
    },
    attemptProgressed(
      { attempt },
      { payload }: PayloadAction<{ idempotencyKey: string } & Progress>,
    ) {
      if (attempt?.idempotencyKey === payload.idempotencyKey) Object.assign(attempt, payload);
    },
    attemptEnded(cart, { payload }: PayloadAction<Attempt>) {
      if (cart.attempt?.idempotencyKey === payload.idempotencyKey) delete cart.attempt;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionSlice.actions.signedOut, () => initialState),
});

export const { savingChosen, attemptBegan, attemptProgressed, attemptEnded } = cartSlice.actions;

export const useAttempt = () => useSelector(({ cart }: WithCart) => cart.attempt);

import type { CardChoice, Order, Purchase } from '@city/contract';
import { isFulfilled } from '@city/domain';
import { randomUUID } from 'expo-crypto';
import { asFailure, isTransient, type Thunk } from '../../api/index.ts';
import { defineRecord, defineUnsent, type Storage } from '../../storage/index.ts';
import {
  attemptBegan,
  attemptEnded,
  attemptProgressed,
  type Attempt,
  type Progress,
  type WithCart,
} from './cart-slice.ts';
import { paymentsChanged } from './queries.ts';

/** The key alone outlasts a sign-out, so that whoever comes back cannot pay twice. */
const recordsOf = ({ userId, idempotencyKey }: Pick<Attempt, 'userId' | 'idempotencyKey'>) => ({
  whole: defineUnsent<Attempt & Progress>(userId, `purchase.${idempotencyKey}`),
  bare: defineRecord<Attempt & Progress>('device', `purchase.${userId}.${idempotencyKey}`),
});

/** One that was left by the last run of the app, or by another tab. */
async function findLeftAttempt(storage: Storage, userId: string) {
  const { whole, bare } = recordsOf({ userId, idempotencyKey: '' });
  return (await storage.readUnsent(whole))[0] ?? (await storage.readUnsent(bare))[0];
}

const noteAnswer =
  (attempt: Attempt, purchase: Purchase | null): Thunk =>
  async (dispatch, _getState, { storage }) => {
    const answer = { step: 'answered', purchase } as const;
    // Should this write fail, the next start asks again.
    if (isFulfilled(purchase?.stage))
      await storage.write(recordsOf(attempt).whole, { ...attempt, ...answer }).catch(() => {});
    dispatch(attemptProgressed({ idempotencyKey: attempt.idempotencyKey, ...answer }));
    dispatch(paymentsChanged());
  };

export const restoreAttempt =
  (userId: string): Thunk<void, WithCart> =>
  async (dispatch, getState, { storage }) => {
    const left = await findLeftAttempt(storage, userId);
    if (left && !getState().cart.attempt) dispatch(attemptBegan(left));
  };

/** Asking never buys. */
export const askForOutcome: Thunk<void, WithCart> = async (dispatch, getState, { client }) => {
  const { attempt } = getState().cart;
  if (!attempt) return;
  const body = { idempotencyKey: attempt.idempotencyKey };
  const { purchase } = await client.call('POST /v1/purchases/outcome', { body });
  await dispatch(noteAnswer(attempt, purchase));
};

export const spendKey =
  (attempt: Attempt): Thunk =>
  async (_dispatch, _getState, { storage }) => {
    await Promise.all(Object.values(recordsOf(attempt)).map(storage.remove));
  };

interface Request {
  order: Order;
  moreOrders?: Order[];
  card: CardChoice;
}

/** Rejects only when nothing can have been bought. */
const send =
  (attempt: Attempt, request: Request): Thunk<Purchase | undefined> =>
  async (dispatch, _getState, { client, device, storage }) => {
    const { userId, idempotencyKey, amountFils } = attempt;
    const left = await findLeftAttempt(storage, userId);
    if (left) {
      dispatch(attemptBegan(left));
      return undefined;
    }

    const { whole, bare } = recordsOf(attempt);
    await Promise.all([
      storage.write(whole, { ...attempt, step: 'asking' }),
      storage.write(bare, { userId, idempotencyKey, amountFils, step: 'asking' }),
    ]);
    const body = {
      ...request,
      idempotencyKey,
      amountFils,
      returnUrl: device.externalPages.returnUrl,
    };
    try {
      const purchase = await client.call('POST /v1/purchases', { body });
      await dispatch(noteAnswer(attempt, purchase));
      return purchase;
    } catch (error) {
      if (!isTransient(asFailure(error))) throw error;
      dispatch(attemptProgressed({ idempotencyKey, step: 'asking' }));
      return undefined;
    }
  };

/** Begins a purchase, and opens the bank's page if it needs one and the payer has not gone elsewhere. */
export const checkOut =
  (
    shown: Omit<Attempt, 'idempotencyKey'>,
    request: Request,
    isPayerWaiting: () => boolean,
  ): Thunk<void, WithCart> =>
  async (dispatch, getState, { device: { externalPages } }) => {
    const earlier = getState().cart.attempt;
    if (earlier && earlier.step !== 'answered') return;
    const attempt = { ...shown, idempotencyKey: randomUUID() };
    dispatch(attemptBegan({ ...attempt, step: 'sending' }));

    // A saved card seldom needs the page, so no window flashes open for it.
    const page = 'savedId' in request.card ? undefined : externalPages.reserve();
    let payUrl: string | null | undefined;
    try {
      // Its outcome stood above the button, though Home may not have heard of it yet.
      if (earlier) await dispatch(spendKey(earlier));
      payUrl = (await dispatch(send(attempt, request)))?.payUrl;
    } catch (error) {
      dispatch(paymentsChanged());
      if (isPayerWaiting()) {
        dispatch(attemptEnded(attempt));
        await dispatch(spendKey(attempt));
        throw error;
      }
      // The form cannot say it, so it stays as the attempt's outcome until another screen has.
      const { idempotencyKey } = attempt;
      const refusal = asFailure(error);
      dispatch(attemptProgressed({ idempotencyKey, step: 'answered', purchase: null, refusal }));
    } finally {
      // Where the page cannot open, the payment screen offers to open it again.
      if (payUrl && isPayerWaiting())
        (page ?? externalPages.reserve()).show(payUrl).catch(() => {});
      else page?.discard();
    }
  };

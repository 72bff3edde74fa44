import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Order, Purchase } from '@city/contract';
import type { Person } from '../../dev/stand-ins/people.ts';
import { followRedirect, submitForm } from '../support/pages.ts';
import { RETURN_URL, signIn } from '../support/users.ts';
import type { Cluster } from './cluster.ts';
import type { Dice } from './dice.ts';

const RETRY_MS = 100;
const MOST_RETRIES = 600;

const AT_THE_PAY_PAGE = {
  pays: 12,
  paysAndNeverReturns: 3,
  paysWhileCancelling: 2,
  isDeclined: 1,
  isApprovedLate: 1,
  walksAway: 1,
};

const isRefusal = (error) => error.status >= 400 && error.status < 500;

/** Tries again, as someone with a bad signal would, until the server says yes or no. */
export async function persist<T>(attempt: () => Promise<T>): Promise<T> {
  for (let retries = 0; ; retries++) {
    try {
      return await attempt();
    } catch (error) {
      if (isRefusal(error) || error.name === 'AssertionError' || retries === MOST_RETRIES)
        throw error;
      await sleep(RETRY_MS);
    }
  }
}

export const unlessRefused = (attempt: Promise<unknown>) =>
  attempt.catch((error) => {
    if (!isRefusal(error)) throw error;
  });

/** Someone who buys as people do: tapping twice, changing their mind and closing the browser. */
export async function newShopper(
  cluster: Cluster,
  dice: Dice,
  onPurchase: () => void,
  traits: Partial<Person>,
) {
  const person = await cluster.standIns.people.invent(traits);
  const user = await persist(() => signIn(cluster, person.key));
  const call = (route, input?) => persist(() => user.call(route, input));

  async function answerPayPage({ id, payUrl }: Purchase) {
    const press = (choice: string) => persist(() => submitForm(payUrl!, { choice }));
    const comeBack = (url: string) => persist(() => followRedirect(url));
    const behaviours = {
      pays: () => press('pay').then(comeBack),
      paysAndNeverReturns: () => press('pay'),
      paysWhileCancelling: () =>
        Promise.all([call('POST /v1/purchases/:id/cancel', { params: { id } }), press('pay')]),
      isDeclined: () => press('decline').then(comeBack),
      isApprovedLate: () => press('late').then(comeBack),
      walksAway: async () => {},
    };
    await behaviours[dice.weighted(AT_THE_PAY_PAGE)]();
  }

  /** Gives the id of what was bought, if it has been delivered by now. */
  async function buy(order: Order, ...moreOrders: Order[]): Promise<string | null> {
    const { amountFils } = await call('POST /v1/quotes', { body: { order, moreOrders } });
    const [saved] = dice.chance(0.5) ? await call('GET /v1/saved-cards') : [];
    const body = {
      order,
      moreOrders,
      amountFils,
      card: saved ? { savedId: saved.id } : { save: true },
      idempotencyKey: randomUUID(),
      returnUrl: RETURN_URL,
    };
    const send = () => call('POST /v1/purchases', { body });
    const [purchase] = await Promise.all([send(), dice.chance(0.2) && send()]);
    onPurchase();
    if (purchase.payUrl) await answerPayPage(purchase);
    return (await persist(() => user.reread(purchase))).deliveredId;
  }

  return { person, accessToken: user.accessToken, call, buy };
}

export type Shopper = Awaited<ReturnType<typeof newShopper>>;

import type { LoadMethod } from '@city/domain';
import { relay } from '../../apps/mobile/src/features/accounts/relay.ts';
import { createSimulatedCard } from '../../dev/mobile/fare-card/simulated-card.ts';
import type { City } from './start-city.ts';
import { signIn } from './users.ts';

let issued = 0;

/** A new number each time, and never one of those that the stand-ins refuse. */
export const newNumber = (digits: number) => `${++issued}1`.padStart(digits, '0');

/** Someone new, with a linked fare card that holds AED 10. */
export async function newRider(city: City, tagId = newNumber(10)) {
  const user = await signIn(city);
  const account = await user.call('POST /v1/accounts/fare-card', { body: { tagId } });
  const card = createSimulatedCard(tagId);
  return {
    ...user,
    account,
    card,
    recharge: (amountFils: number, method: LoadMethod = 'tap') => ({
      product: 'fareCardRecharge' as const,
      accountId: account.id,
      amountFils,
      method,
    }),
    tap: (transceive = card.transceive) => relay(user, transceive),
    loadStatus: async ({ id }: { id: string }) =>
      (await user.call('GET /v1/loads/:id', { params: { id } })).status,
    balanceFils: async () => (await user.call('GET /v1/accounts')).accounts[0].balanceFils,
    unlink: () => user.call('DELETE /v1/accounts/:id', { params: { id: account.id } }),
  };
}

/** Links a toll account that holds AED 40, and gives the order to recharge it by AED 50. */
export async function linkToll(
  { call }: Awaited<ReturnType<typeof signIn>>,
  number = newNumber(8),
) {
  const { id } = await call('POST /v1/accounts/toll', { body: { number, pin: '4821' } });
  return { product: 'tollRecharge' as const, accountId: id, amountFils: 5000 };
}

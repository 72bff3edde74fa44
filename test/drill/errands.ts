import { randomUUID } from 'node:crypto';
import { relay } from '../../apps/mobile/src/features/accounts/relay.ts';
import { createSimulatedCard, pulledAway } from '../../dev/mobile/fare-card/simulated-card.ts';
import { newNumber } from '../support/account-holders.ts';
import { createApiClient } from '../support/api-client.ts';
import { extension } from '../support/drivers.ts';
import { SAMPLE_PDF, uploadFile } from '../support/files.ts';
import { ALWAYS_OPEN, findLocation, slotAfter, testOrder } from '../support/vehicle-tests.ts';
import type { Cluster } from './cluster.ts';
import type { Dice } from './dice.ts';
import { fineWrongly, payFines } from './fine-errands.ts';
import { newShopper, persist, unlessRefused } from './shopper.ts';
import { spendPoints } from './spend-points.ts';

const ERRANDS_EACH = 14;
const ERRANDS = {
  park: 4,
  parkUntilLeaving: 2,
  rechargeCard: 3,
  rechargeToll: 1,
  rechargeBoth: 2,
  bookTest: 3,
  apply: 1,
  renew: 1,
  payFines: 2,
  renewRegistration: 1,
  spendPoints: 2,
};
/** So many neighbours want the same two slots, which is more than the centre has lanes. */
const RIVALS = 12;

/** One person's visit. Resolves to what their fare card's chip has been credited. */
export async function runErrands(
  cluster: Cluster,
  dice: Dice,
  ordinal: number,
  onPurchase: () => void,
) {
  const plates = ['D', 'E'].map((code) => ({ emirate: 'dubai', code, number: `${ordinal + 1}` }));
  const shopper = await newShopper(cluster, dice, onPurchase, {
    vehicles: plates.map((plate) => ({ plate, make: 'Kia Rio', expiresInDays: 19 })),
  });
  const { call, buy } = shopper;

  // The reply to a first try may be lost, and the second then refused as a repeat.
  const add = (route, body) => unlessRefused(call(route, { body }));
  // An operator refuses every recharge for a number that ends in 9999.
  const anyNumber = (digits: number) =>
    dice.chance(0.1) ? `${ordinal}9999`.padStart(digits, '0') : newNumber(digits);
  const tagId = anyNumber(10);
  await add('POST /v1/accounts/fare-card', { tagId });
  await add('POST /v1/accounts/toll', { number: anyNumber(8), pin: '4821' });
  for (const plate of plates) await add('POST /v1/vehicles', { plate });
  const vehicles = await call('GET /v1/vehicles');
  const { accounts } = await call('GET /v1/accounts');

  const card = createSimulatedCard(tagId);
  const server = { call: createApiClient(cluster.apiUrl, shopper.accessToken) };
  const tap = (transceive) => relay(server, transceive).catch(() => undefined);
  const recharge = (kind) => ({
    product: `${kind}Recharge`,
    accountId: accounts.find((account) => account.kind === kind).id,
    amountFils: dice.pick([2000, 5000]),
  });

  const stay = () => ({
    product: 'parking',
    zoneId: 'Z214',
    vehicleId: dice.pick(vehicles).id,
    durationMinutes: dice.pick([30, 60, 90]),
  });

  const errands = {
    async parkUntilLeaving() {
      const id = await buy({ ...stay(), product: 'meteredParking' });
      const stop = () =>
        call('POST /v1/parking/sessions/:id/stop', {
          params: { id },
          body: { tappedAt: cluster.clock.now().toISOString() },
        });
      if (id && dice.chance(0.8)) await Promise.all([stop(), dice.chance(0.3) && stop()]);
    },
    async park() {
      const order = stay();
      const onSecondPhone = dice.chance(0.2) && unlessRefused(buy(order));
      const [id] = await Promise.all([unlessRefused(buy(order)), onSecondPhone]);
      if (id && dice.chance(0.2))
        await fineWrongly(cluster, await call('GET /v1/parking/sessions/:id', { params: { id } }));
      const changes = {
        none: async () => {},
        extend: () => buy(extension({ id }, 30)),
        moveToDearer: () => buy({ product: 'parkingCorrection', sessionId: id, zoneId: 'Z112' }),
        moveToCheaper: () =>
          call('POST /v1/parking/sessions/:id/correct', {
            params: { id },
            body: { zoneId: 'Z123' },
          }),
      };
      if (id)
        await changes[dice.weighted({ none: 2, extend: 4, moveToDearer: 1, moveToCheaper: 1 })]();
      if (id && dice.chance(0.8))
        await call('POST /v1/parking/sessions/:id/end', { params: { id } });
    },
    async rechargeCard() {
      const method = dice.pick(['tap', 'number']);
      await buy({ ...recharge('fareCard'), method });
      const cut = dice.pick([undefined, 'beforeCommit', 'afterCommit']);
      if (method === 'tap') await tap(cut ? pulledAway(card, cut) : card.transceive);
    },
    rechargeToll: () => buy(recharge('toll')),
    rechargeBoth: () => buy({ ...recharge('fareCard'), method: 'number' }, recharge('toll')),
    async bookTest() {
      const centre = await persist(() => findLocation(cluster, ALWAYS_OPEN));
      const slot = slotAfter(cluster, 48 + Math.floor(ordinal / RIVALS) + dice.pick([0, 0.5]));
      const id = await buy(testOrder({ vehicle: dice.pick(vehicles) }, centre, slot));
      if (id && dice.chance(0.5))
        await call('POST /v1/vehicle-tests/:id/cancel', { params: { id } });
    },
    async apply() {
      const params = { id: randomUUID() };
      const file = await persist(() => uploadFile(cluster, shopper, SAMPLE_PDF));
      const vehicleId = dice.pick(vehicles).id;
      await call('PUT /v1/permits/:id', {
        params,
        body: { type: 'resident', vehicleId, zoneId: 'Z214', documentIds: [file.id] },
      });
      if ((await buy({ product: 'permit', permitId: params.id })) && dice.chance(0.5))
        await call('POST /v1/permits/:id/cancel', { params, body: { status: 'submitted' } });
    },
    renew: () => buy({ product: 'licenceRenewal', delivery: { method: 'digital' } }),
    renewRegistration: () =>
      buy({
        product: 'registrationRenewal',
        vehicleId: dice.pick(vehicles).id,
        delivery: { method: 'kiosk' },
      }),
    spendPoints: () => spendPoints(dice, shopper),
    payFines: () => payFines(cluster, dice, shopper),
  };
  for (let done = 0; done < ERRANDS_EACH; done++)
    await unlessRefused(errands[dice.weighted(ERRANDS)]());

  // Only the card can settle a write in doubt, so everyone leaves after one whole tap.
  await persist(async () => (await tap(card.transceive)) ?? Promise.reject(new Error('No tap')));
  return { tagId, creditedFils: card.memory().creditedFils };
}

import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createClient } from '../../../../../bench/client.ts';
import {
  chargesFor,
  cityForFile,
  newRider,
  RETURN_URL,
} from '../../../../../test/support/index.ts';
import { RUNS_SWEEPS } from '../../../../../test/support/sweeps.ts';
import { relay } from '../../../../mobile/src/features/accounts/relay.ts';

const city = await cityForFile();
// The usual test client checks every reply, which would cost more here than the server does.
const client = createClient(city.apiUrl);
afterAll(client.close);

/** A whole write is six calls to the server and five to the card. Each has a way there and a way back. */
const LEGS = 2 * (6 + 5);
const RUNS = RUNS_SWEEPS ? 1000 : 200;
const LANES = 4;
const LOAD_FILS = 2000;
const CUT = new Error('cut');
const legsCut = new Set<number>();

async function tapCutAt(cutLeg: number, call, card) {
  let leg = 0;
  const cross = () => {
    if (leg++ === cutLeg) throw CUT;
  };
  const cuttable =
    (send) =>
    async (...message) => {
      cross();
      const answer = await send(...message);
      cross();
      return answer;
    };
  await relay({ call: cuttable(call) }, cuttable(card.transceive)).catch((error) => {
    if (error !== CUT) throw error;
    legsCut.add(cutLeg);
  });
}

/** One rider's share of the runs. Every run has a cut, and some have another while recovering. */
async function runLane(lane: number) {
  const { card, account, recharge, accessToken } = await newRider(city);
  const call = client.callWith({ authorization: `Bearer ${await accessToken()}` });
  const anyLeg = fc.noBias(fc.nat(LEGS - 1));
  const anyCuts = fc.oneof({ arbitrary: fc.tuple(anyLeg), weight: 4 }, fc.tuple(anyLeg, anyLeg));

  const property = fc.asyncProperty(anyCuts, async (cuts) => {
    const creditedBefore = card.memory().creditedFils;
    const purchase = await call('POST /v1/purchases', {
      body: {
        order: recharge(LOAD_FILS),
        amountFils: LOAD_FILS,
        idempotencyKey: crypto.randomUUID(),
        returnUrl: RETURN_URL,
      },
    });
    await client.answerPage(purchase.payUrl, { choice: 'pay' });
    for (const cutLeg of cuts) await tapCutAt(cutLeg, call, card);
    // A trip of the same price, so that the balance cannot tell whether the load landed.
    await city.standIns.fareCardIssuer.balances.add(account.number, -LOAD_FILS);
    await relay({ call }, card.transceive);

    expect(card.memory().creditedFils - creditedBefore).toBe(LOAD_FILS);
    expect(chargesFor(city, purchase)).toHaveLength(1);
    expect(await call('GET /v1/accounts')).toMatchObject({
      accounts: [{ balanceFils: 1000 }],
      openLoads: [],
    });
  });
  // Runs share a card, so one that failed would spoil any attempt to shrink it.
  await fc.assert(property, {
    endOnFailure: true,
    numRuns: RUNS / LANES,
    seed: fc.readConfigureGlobal().seed + lane,
  });
}

test('wherever taps are cut, the card is credited once and the user charged once', async () => {
  await Promise.all(Array.from({ length: LANES }, (_, lane) => runLane(lane)));
  expect(legsCut.size).toBe(LEGS);
}, 240_000);

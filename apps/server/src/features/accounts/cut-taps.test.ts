import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { chargesFor, cityForFile, newRider } from '../../../../../test/support/index.ts';
import { relay } from '../../../../mobile/src/features/accounts/relay.ts';

const city = await cityForFile();

/** A whole write is six calls to the server and five to the card. Each has a way there and a way back. */
const LEGS = 2 * (6 + 5);
const RUNS = 1000;
const LANES = 4;
const LOAD_FILS = 2000;
const CUT = new Error('cut');

async function tapCutAt(rider, cutLeg: number, legsCut: Set<number>) {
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
  await relay(cuttable(rider.call), cuttable(rider.card.transceive)).catch((error) => {
    if (error !== CUT) throw error;
    legsCut.add(cutLeg);
  });
}

test(
  'wherever taps are cut, the card is credited once and the user charged once',
  { timeout: 240_000 },
  async () => {
    const legsCut = new Set<number>();
    const anyLeg = fc.noBias(fc.nat(LEGS - 1));

    const runLane = async (lane: number) => {
      const rider = await newRider(city);
      const property = fc.asyncProperty(
        fc.array(anyLeg, { minLength: 1, maxLength: 2 }),
        async (cuts) => {
          const creditedBefore = rider.card.memory().creditedFils;
          const purchase = await rider.buy(rider.recharge(LOAD_FILS));
          for (const cutLeg of cuts) await tapCutAt(rider, cutLeg, legsCut);
          // A trip of the same price, so that the balance cannot tell whether the load landed.
          await city.standIns.fareCardIssuer.balances.add(rider.account.number, -LOAD_FILS);
          await rider.tap();

          expect(rider.card.memory().creditedFils - creditedBefore).toBe(LOAD_FILS);
          expect(chargesFor(city, purchase)).toHaveLength(1);
          expect(await rider.call('GET /v1/accounts')).toMatchObject({
            accounts: [{ balanceFils: 1000 }],
            openLoads: [],
          });
        },
      );
      await fc.assert(property, {
        numRuns: RUNS / LANES,
        seed: fc.readConfigureGlobal().seed + lane,
      });
    };

    await Promise.all(Array.from({ length: LANES }, (_, lane) => runLane(lane)));
    expect(legsCut.size).toBe(LEGS);
  },
);

import type { ParkingSession } from '@city/contract';
import { fineTotalFils, sum } from '@city/domain';
import { fineOrder } from '../support/fines.ts';
import type { Cluster } from './cluster.ts';
import type { Dice } from './dice.ts';
import type { Shopper } from './shopper.ts';

/** Only these have a zone, which is how the audit knows them. */
export const fineWrongly = ({ standIns }: Cluster, { plate, zone, startsAt }: ParkingSession) =>
  standIns.registry.fines.issue('unpaidParking', { plate, zoneId: zone.id, issuedAt: startsAt });

/** Pays several at once, at times with the licence, while one of them is settled elsewhere. */
export async function payFines({ standIns }: Cluster, dice: Dice, { person, call, buy }: Shopper) {
  const { fines } = standIns.registry;
  const issue = () => fines.issue('speeding', { plate: person.vehicles[0].plate }, person);
  const [, { number }] = [await issue(), await issue()];
  const unpaid = (await call('GET /v1/fines')).fines.filter(({ status }) => status === 'unpaid');
  if (unpaid.length === 0) return;

  const finesFils = sum(unpaid.map(fineTotalFils));
  const renewal = { product: 'licenceRenewal', delivery: { method: 'digital' }, finesFils };
  await buy(...(dice.chance(0.2) ? [renewal] : []), ...unpaid.map(fineOrder));
  const status = dice.pick([undefined, 'paid', 'cancelled']);
  if (status) await fines.change(number, { status });
}

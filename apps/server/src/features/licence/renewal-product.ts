import assert from 'node:assert';
import type { Delivery, Licence } from '@city/contract';
import { deliveryFeeFils, isAddress, readMobileNumber, renewalObstacle } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { Refusal } from '../../platform/refusal.ts';
import { readFees } from '../fees/index.ts';
import { findPendingPurchaseId, type Product } from '../payments/index.ts';
import type { RegistryContext } from '../registry/index.ts';
import { describeRenewal } from './describe-renewal.ts';
import { readFreshLicence, readLicence } from './licence-copy.ts';
import { findOpenRenewalId } from './read-renewals.ts';
import { renewalOutbox } from './send-renewal.ts';

/** Nothing is sold on an old copy's word. */
async function requireFreshLicence(context: RegistryContext, userId: string): Promise<void> {
  if ((await readFreshLicence(context, userId)).isStale) throw new Refusal('registryUnavailable');
}

async function checkNoneUnderWay(db: Database, userId: string, now: Date): Promise<void> {
  if (await findOpenRenewalId(db, userId)) throw new Refusal('renewalInProgress');
  const purchaseId = await findPendingPurchaseId(db, { userId, now }, 'licence');
  if (purchaseId) throw new Refusal('paymentPending', { purchaseId });
}

function offerFor(licence: Licence, now: Date) {
  const obstacle = renewalObstacle(licence, now);
  if (obstacle?.code === 'renewalTooEarly') throw new Refusal(obstacle.code, obstacle.params);
  if (obstacle?.code === 'finesUnpaid') throw new Refusal(obstacle.code, obstacle.params);
  if (obstacle) throw new Refusal(obstacle.code);
  assert(licence.renewal.state === 'open');
  return licence.renewal;
}

function checkDelivery(delivery: Delivery): void {
  if (delivery.method !== 'courier') return;
  if (!isAddress(delivery.address)) throw new Refusal('invalidAddress');
  if (!readMobileNumber(delivery.mobile)) throw new Refusal('invalidMobile');
}

export const renewalProduct: Product<'licenceRenewal'> = {
  kind: 'licence',
  service: 'renewLicence',
  isIndivisible: true,
  describe: describeRenewal,
  beforePricing: requireFreshLicence,

  async price(db, userId, { product, delivery }, now) {
    const licence = await readLicence(db, userId);
    if (!licence) throw new Refusal('noLicence');
    const { feeFils, lateFeeFils, newExpiry } = offerFor(licence, now);
    await checkNoneUnderWay(db, userId, now);
    checkDelivery(delivery);

    const item = {
      product,
      licenceNumber: licence.number,
      feeFils,
      lateFeeFils,
      newExpiry,
      method: delivery.method,
      deliveryFeeFils: deliveryFeeFils(delivery.method, await readFees(db)),
    };
    return { amountFils: feeFils + lateFeeFils + item.deliveryFeeFils, item };
  },

  // The pending payment is itself what keeps a second renewal out.
  hold: async () => {},
  release: async () => {},

  async deliver(tx, { lineId: id, userId }, now) {
    await tx
      .insertInto('licence_renewals')
      .values({ id, user_id: userId, status: 'inProgress' })
      .execute();
    await renewalOutbox.enqueue(tx, { id, userId }, now);
    return { id };
  },

  // It is on its way to the registry from the moment that it is paid for.
  isFinal: async () => true,
  withdraw: async () => false,
};

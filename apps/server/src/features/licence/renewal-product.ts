import assert from 'node:assert';
import type { Licence, RenewalOffer } from '@city/contract';
import { defineTexts, formats, renewalObstacle } from '@city/domain';
import { Refusal } from '../../platform/refusal.ts';
import type { Product } from '../payments/index.ts';
import type { RegistryContext } from '../registry/index.ts';
import {
  checkNonePending,
  describeRenewal,
  priceRenewal,
  RENEWAL_STEPS,
} from '../renewals/index.ts';
import { readFreshLicence, readLicence } from './licence-copy.ts';
import { findOpenRenewalId } from './read-renewals.ts';
import { renewalOutbox } from './send-renewal.ts';

const texts = defineTexts({
  en: { title: 'Licence renewal', number: 'Licence number' },
  ar: { title: 'تجديد رخصة القيادة', number: 'رقم الرخصة' },
});

/** Nothing is sold on an old copy's word. */
async function requireFreshLicence(context: RegistryContext, userId: string): Promise<void> {
  if ((await readFreshLicence(context, userId)).isStale) throw new Refusal('registryUnavailable');
}

function offerFor(licence: Licence, finesInPurchaseFils: number, now: Date): RenewalOffer {
  const { renewal } = licence;
  const obstacle = renewalObstacle(licence, now);
  if (obstacle?.code === 'finesUnpaid') {
    const offer = renewal.state === 'finesUnpaid' && renewal.offer;
    if (offer && finesInPurchaseFils >= renewal.finesFils) return offer;
    throw new Refusal(obstacle.code, obstacle.params);
  }
  if (obstacle?.code === 'renewalTooEarly') throw new Refusal(obstacle.code, obstacle.params);
  if (obstacle) throw new Refusal(obstacle.code);
  assert(renewal.state === 'open');
  return renewal;
}

export const renewalProduct: Product<'licenceRenewal'> = {
  ...RENEWAL_STEPS,
  kind: 'licence',
  service: 'renewLicence',
  beforePricing: requireFreshLicence,

  describe(item, locale) {
    const { title, number } = texts[locale];
    return describeRenewal(title, [number, formats[locale].code(item.licenceNumber)], item, locale);
  },

  async price(db, userId, { product, delivery, finesFils = 0 }, now) {
    const licence = await readLicence(db, userId);
    if (!licence) throw new Refusal('noLicence');
    const offer = offerFor(licence, finesFils, now);
    if (await findOpenRenewalId(db, userId)) throw new Refusal('renewalInProgress');
    await checkNonePending(db, { userId, now }, 'licence');
    const { amountFils, terms } = await priceRenewal(db, 'Licence', offer, delivery);
    return { amountFils, item: { product, licenceNumber: licence.number, ...terms } };
  },

  async deliver(tx, { lineId: id, userId }, now) {
    await tx
      .insertInto('licence_renewals')
      .values({ id, user_id: userId, status: 'inProgress' })
      .execute();
    await renewalOutbox.enqueue(tx, { id, userId }, now);
    return { id };
  },
};

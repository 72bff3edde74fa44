import type { Checklist } from '@city/contract';
import { plateFact, unmetConditions } from '@city/domain';
import { Refusal } from '../../platform/refusal.ts';
import { itemTexts, type Product } from '../payments/index.ts';
import {
  checkNonePending,
  describeRenewal,
  priceRenewal,
  RENEWAL_STEPS,
} from '../renewals/index.ts';
import { readVehicle } from '../vehicles/index.ts';
import { findChecklist, refreshChecklists } from './checklist-copy.ts';
import { findOpenRenewalId } from './read-renewals.ts';
import { renewalOutbox } from './send-renewal.ts';

const TITLE = { en: 'Registration renewal', ar: 'تجديد ملكية المركبة' };

function checkConditions(checklist: Checklist): void {
  const [unmet] = unmetConditions(checklist);
  if (unmet === 'fines') throw new Refusal('finesUnpaid', { finesFils: checklist.finesFils });
  if (unmet === 'insurance') throw new Refusal('insuranceRequired', { until: checklist.newExpiry });
  if (unmet === 'test') throw new Refusal('vehicleTestRequired');
}

export const renewalProduct: Product<'registrationRenewal'> = {
  ...RENEWAL_STEPS,
  kind: 'registration',
  service: 'renewRegistration',
  subjectOf: ({ plate }) => ({ plate }),

  describe(item, locale) {
    const vehicle = plateFact(itemTexts[locale].vehicle, item.plate, locale);
    return describeRenewal(TITLE[locale], vehicle, item, locale);
  },

  // Nothing is sold on an old copy's word.
  beforePricing: async (context, userId) => {
    if (!(await refreshChecklists(context, userId))) throw new Refusal('registryUnavailable');
  },

  async price(db, userId, { product, vehicleId, delivery }, now) {
    const { plate } = await readVehicle(db, userId, vehicleId);
    const renewal = (await findChecklist(db, userId, plate))?.renewal;
    if (!renewal) throw new Refusal('notTheOwner');
    if (renewal.state === 'tooEarly')
      throw new Refusal('renewalTooEarly', { opensOn: renewal.opensOn });
    if (await findOpenRenewalId(db, userId, plate)) throw new Refusal('renewalInProgress');
    checkConditions(renewal);
    await checkNonePending(db, { userId, now }, 'registration');
    const { amountFils, terms } = await priceRenewal(db, 'Registration', renewal, delivery);
    return { amountFils, item: { product, plate, ...terms } };
  },

  async deliver(tx, { lineId: id, userId, item: { plate } }, now) {
    await tx
      .insertInto('registration_renewals')
      .values({ id, user_id: userId, plate, status: 'inProgress' })
      .execute();
    await renewalOutbox.enqueue(tx, { id, userId }, now);
    return { id };
  },
};

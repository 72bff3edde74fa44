import type { ItemOf } from '@city/contract';
import { defineTexts, DELIVERY_NAMES, formats, keysOf, type Fact, type Locale } from '@city/domain';
import type { ItemDescription } from '../payments/index.ts';

const texts = defineTexts({
  en: {
    licenceRenewal: 'Licence renewal',
    licenceNumber: 'Licence number',
    delivery: 'Delivery',
    newExpiry: 'New expiry',
    fees: { feeFils: 'Renewal fee', lateFeeFils: 'Late fee', deliveryFeeFils: 'Delivery fee' },
  },
  ar: {
    licenceRenewal: 'تجديد رخصة القيادة',
    licenceNumber: 'رقم الرخصة',
    delivery: 'طريقة الاستلام',
    newExpiry: 'تاريخ الانتهاء الجديد',
    fees: {
      feeFils: 'رسوم التجديد',
      lateFeeFils: 'غرامة التأخير',
      deliveryFeeFils: 'رسوم التوصيل',
    },
  },
});

export function describeRenewal(item: ItemOf<'licenceRenewal'>, locale: Locale): ItemDescription {
  const [t, { code, date, money }] = [texts[locale], formats[locale]];
  return {
    title: t.licenceRenewal,
    facts: [
      [t.licenceNumber, code(item.licenceNumber)],
      [t.delivery, DELIVERY_NAMES[item.method][locale]],
    ],
    particulars: [
      [t.newExpiry, date(item.newExpiry)],
      ...keysOf(t.fees)
        .filter((fee) => item[fee] > 0)
        .map((fee): Fact => [t.fees[fee], money(item[fee])]),
    ],
  };
}

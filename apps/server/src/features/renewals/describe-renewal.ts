import type { RenewalTerms } from '@city/contract';
import { defineTexts, DELIVERY_NAMES, formats, keysOf, type Fact, type Locale } from '@city/domain';
import type { ItemDescription } from '../payments/index.ts';

const texts = defineTexts({
  en: {
    delivery: 'Delivery',
    newExpiry: 'New expiry',
    fees: { feeFils: 'Renewal fee', lateFeeFils: 'Late fee', deliveryFeeFils: 'Delivery fee' },
  },
  ar: {
    delivery: 'طريقة الاستلام',
    newExpiry: 'تاريخ الانتهاء الجديد',
    fees: {
      feeFils: 'رسوم التجديد',
      lateFeeFils: 'غرامة التأخير',
      deliveryFeeFils: 'رسوم التوصيل',
    },
  },
});

export function describeRenewal(
  title: string,
  subject: Fact,
  terms: RenewalTerms,
  locale: Locale,
): ItemDescription {
  const [t, { date, money }] = [texts[locale], formats[locale]];
  return {
    title,
    facts: [subject, [t.delivery, DELIVERY_NAMES[terms.method][locale]]],
    particulars: [
      [t.newExpiry, date(terms.newExpiry)],
      ...keysOf(t.fees)
        .filter((fee) => terms[fee] > 0)
        .map((fee): Fact => [t.fees[fee], money(terms[fee])]),
    ],
  };
}
